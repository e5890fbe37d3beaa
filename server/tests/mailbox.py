from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from tests.production import get_free_port


class Mailbox:
    """A local SMTP server that keeps each message."""

    def __init__(self):
        self.messages = []
        self.controller = Controller(self, hostname="127.0.0.1", port=get_free_port(), ready_timeout=60)
        self.controller.start()
        self.environment = {"EMAIL_URL": f"smtp://127.0.0.1:{self.controller.port}"}

    async def handle_DATA(self, server, session, envelope):
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def stop(self):
        self.controller.stop()
