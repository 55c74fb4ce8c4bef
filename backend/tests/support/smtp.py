import email
import email.policy
from contextlib import contextmanager

from aiosmtpd.controller import Controller


class RecordingHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"


@contextmanager
def run_smtp_server(port):
    """Yields the list to which received messages are appended."""
    controller = Controller(RecordingHandler(), hostname="127.0.0.1", port=int(port))
    controller.start()
    try:
        yield controller.handler.messages
    finally:
        controller.stop()
