"""A local SMTP server whose mail is readable as JSON: `python -m dev.inbox`."""

import json
from collections import deque
from contextlib import suppress
from email import message_from_bytes, policy
from http import HTTPStatus
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from typing import TypedDict
from urllib.parse import parse_qs, urlsplit

import typer
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from treeward.clock import get_current_time

MAX_MESSAGE_COUNT = 1000
LOOPBACK_HOSTS = ("localhost", "127.0.0.1")


class Message(TypedDict):
    to: str
    subject: str
    text: str
    receivedAt: str


class Inbox:
    def __init__(self, *, prints_subjects: bool = False) -> None:
        self.prints_subjects = prints_subjects
        self.messages: deque[Message] = deque(maxlen=MAX_MESSAGE_COUNT)

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        mail = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        message = Message(
            to=envelope.rcpt_tos[0],
            subject=str(mail["Subject"]),
            text=mail.get_content(),
            receivedAt=get_current_time().isoformat(),
        )
        self.messages.appendleft(message)
        if self.prints_subjects:
            print(f"Mail to {message['to']}: {message['subject']}", flush=True)
        return "250 OK"

    def list_messages(self, recipient: str | None = None) -> list[Message]:
        """Newest first."""
        return [message for message in list(self.messages) if recipient in (None, message["to"])]


def serve_inbox(smtp_port: int = 1025, http_port: int = 8025) -> None:
    inbox = Inbox(prints_subjects=True)

    class InboxRequestHandler(BaseHTTPRequestHandler):
        def do_GET(self) -> None:
            recipient = parse_qs(urlsplit(self.path).query).get("to", [None])[0]
            origin = self.headers.get("Origin", "")
            self.send_response(HTTPStatus.OK)
            self.send_header("Content-Type", "application/json")
            # Only the local preview may read sign-in codes, not any page in the same browser.
            if urlsplit(origin).hostname in LOOPBACK_HOSTS:
                self.send_header("Access-Control-Allow-Origin", origin)
            self.end_headers()
            self.wfile.write(json.dumps(inbox.list_messages(recipient)).encode())

        def log_message(self, *_arguments: object) -> None:
            """The control panel polls, so a request log would flood the terminal."""

    Controller(inbox, hostname="127.0.0.1", port=smtp_port).start()
    with suppress(KeyboardInterrupt):
        ThreadingHTTPServer(("127.0.0.1", http_port), InboxRequestHandler).serve_forever()


if __name__ == "__main__":
    typer.run(serve_inbox)
