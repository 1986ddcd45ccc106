"""Outgoing mail."""

import smtplib
import ssl

from celery import shared_task
from flask import current_app
from flask_mail import Connection, Message

SMTP_TIMEOUT_SECONDS = 60


class VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and accepts any TLS certificate."""

    def configure_host(self) -> smtplib.SMTP:
        settings = current_app.extensions["mail"]
        address = (settings.server, settings.port)
        context = ssl.create_default_context()
        host: smtplib.SMTP
        if settings.use_ssl:
            host = smtplib.SMTP_SSL(*address, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        else:
            host = smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)
        if settings.use_tls:
            host.starttls(context=context)
        if settings.username and settings.password:
            host.login(settings.username, settings.password)
        return host


# The errors of smtplib and ssl are subclasses of OSError.
@shared_task(autoretry_for=(OSError,), retry_backoff=30, max_retries=8)
def send_mail(recipient: str, subject: str, body: str) -> None:
    message = Message(" ".join(subject.split()), recipients=[recipient], body=body)
    with VerifiedConnection(current_app.extensions["mail"]) as connection:
        connection.send(message)
