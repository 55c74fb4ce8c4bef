from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib

from esen.config import Settings
from esen.errors import ErrorCode, ServiceUnavailableError

SMTP_TIMEOUT_SECONDS = 8


class Mailer(Protocol):
    async def send(self, recipient: str, subject: str, body: str) -> None:
        """Raises `ServiceUnavailableError` when the message was not accepted."""


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send(self, recipient: str, subject: str, body: str) -> None:
        settings = self._settings
        password = settings.smtp_password
        message = EmailMessage()
        message["From"] = settings.mail_sender
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(body)
        try:
            await aiosmtplib.send(
                message,
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise ServiceUnavailableError(
                f"SMTP delivery failed: {type(error).__name__}", ErrorCode.MAIL_UNAVAILABLE
            ) from error
