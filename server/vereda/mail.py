"""Outgoing mail."""

from celery import shared_task
from flask_mail import Message

from vereda.extensions import mail


# smtplib's errors are subclasses of OSError.
@shared_task(autoretry_for=(OSError,), retry_backoff=30, max_retries=8)
def send_mail(recipient: str, subject: str, body: str) -> None:
    mail.send(Message(" ".join(subject.split()), recipients=[recipient], body=body))
