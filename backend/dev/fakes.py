import logging
import re
from dataclasses import dataclass
from uuid import UUID

from esen.errors import ErrorCode, ServiceUnavailableError
from esen.gateways.push import PushGateway
from esen.schemas.events import NotificationLink

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class SentEmail:
    recipient: str
    subject: str
    body: str


@dataclass(frozen=True)
class SentPush:
    user_id: UUID
    title: str
    body: str
    link: NotificationLink


class CapturingMailer:
    def __init__(self) -> None:
        self.sent: list[SentEmail] = []
        self.is_failing = False

    async def send(self, recipient: str, subject: str, body: str) -> None:
        if self.is_failing:
            raise ServiceUnavailableError("is_failing is set", ErrorCode.MAIL_UNAVAILABLE)
        logger.info("Email to %s: %s", recipient, body.splitlines()[0])
        self.sent.append(SentEmail(recipient, subject, body))

    def find_latest_code(self, recipient: str) -> str | None:
        for email in reversed(self.sent):
            if email.recipient == recipient and (match := re.search(r"\b\d{6}\b", email.body)):
                return match[0]
        return None


class FakePushGateway:
    """Logs and records each push, then feeds it to the app through `delivery`."""

    def __init__(self, delivery: PushGateway) -> None:
        self.sent: list[SentPush] = []
        self.is_failing = False
        self._delivery = delivery

    async def register(self, user_id: UUID, token: str) -> None:
        await self._delivery.register(user_id, token)

    async def send(self, user_id: UUID, title: str, body: str, link: NotificationLink) -> None:
        if self.is_failing:
            raise ConnectionError("is_failing is set")
        logger.info("Push to %s: %s", user_id, title)
        self.sent.append(SentPush(user_id, title, body, link))
        await self._delivery.send(user_id, title, body, link)
