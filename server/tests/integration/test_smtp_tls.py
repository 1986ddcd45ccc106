import ssl

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Mailbox

from tests.support.certificates import HOST, create_certificate
from tests.support.deployment import find_free_port
from vereda.config import parse_smtp_url
from vereda.extensions import mail
from vereda.mail import send_mail

pytestmark = pytest.mark.integration

TLS_OPTION_BY_SCHEME = {"smtps": "ssl_context", "smtp+starttls": "tls_context"}


@pytest.fixture
def certificate_paths(tmp_path):
    return create_certificate(tmp_path)


@pytest.fixture(params=TLS_OPTION_BY_SCHEME)
def mailbox(request, app, certificate_paths, tmp_path, monkeypatch):
    """The mailbox of an SMTP server with a self-signed certificate, which `app` sends to."""
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(*certificate_paths)
    options = {TLS_OPTION_BY_SCHEME[request.param]: context}
    server = Controller(Mailbox(tmp_path / "mail"), HOST, find_free_port(), **options)
    config = {**app.config, **parse_smtp_url(f"{request.param}://{HOST}:{server.port}")}
    monkeypatch.setitem(app.extensions, "mail", mail.init_mail(config))
    server.start()
    yield server.handler.mailbox
    server.stop()


def test_mail_arrives_when_the_certificate_is_trusted(mailbox, certificate_paths, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_paths[0]))

    send_mail("ana@example.org", "Invitation", "Hello")

    assert [message["Subject"] for message in mailbox] == ["Invitation"]


def test_mail_is_not_sent_when_the_certificate_is_untrusted(mailbox):
    with pytest.raises(ssl.SSLCertVerificationError):
        send_mail("ana@example.org", "Invitation", "Hello")
