"""Sends the sign-in code over SMTP."""

from email.message import EmailMessage
from email.utils import format_datetime, make_msgid

import aiosmtplib

from treeward.clock import get_current_time
from treeward.config import get_settings
from treeward.errors import InvalidInputError, UnavailableError
from treeward.languages import Language

SMTP_TIMEOUT_SECONDS = 10
IMPLICIT_TLS_PORT = 465

SUBJECTS: dict[Language, str] = {
    "en": "{code} is your Treeward code",
    "de": "{code} ist dein Treeward-Code",
}
BODIES: dict[Language, str] = {
    "en": (
        "Enter this code in Treeward to sign in:\n\n{code}\n\n"
        "It works once, for 10 minutes.\nIf you did not ask for it, you can ignore this e-mail.\n"
    ),
    "de": (
        "Gib diesen Code in Treeward ein, um dich anzumelden:\n\n{code}\n\n"
        "Er gilt einmal und für 10 Minuten.\n"
        "Wenn du ihn nicht angefordert hast, ignoriere diese E-Mail.\n"
    ),
}


def build_code_message(email: str, code: str, language: Language) -> EmailMessage:
    message = EmailMessage()
    message["From"] = get_settings().smtp_from
    message["To"] = email
    message["Subject"] = SUBJECTS[language].format(code=code)
    message["Date"] = format_datetime(get_current_time())
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message.set_content(BODIES[language].format(code=code))
    return message


async def send_code_mail(email: str, code: str, language: Language) -> None:
    settings = get_settings()
    uses_implicit_tls = settings.smtp_port == IMPLICIT_TLS_PORT
    # With `start_tls=None`, aiosmtplib sends the password in clear text if TLS is not offered.
    requires_start_tls = settings.smtp_username is not None and not uses_implicit_tls
    try:
        await aiosmtplib.send(
            build_code_message(email, code, language),
            recipients=[email],
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=uses_implicit_tls,
            start_tls=True if requires_start_tls else None,
            timeout=SMTP_TIMEOUT_SECONDS,
        )
    except (aiosmtplib.SMTPRecipientsRefused, aiosmtplib.SMTPNotSupported) as error:
        raise InvalidInputError(
            "EMAIL_UNDELIVERABLE", "The mail server does not accept this address."
        ) from error
    except (aiosmtplib.SMTPException, OSError) as error:
        raise UnavailableError("MAIL_UNAVAILABLE", "The mail server is unavailable.") from error
