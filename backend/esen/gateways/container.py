from dataclasses import dataclass

from esen.config import Settings
from esen.gateways.database import Database
from esen.gateways.file_storage import FileStorage
from esen.gateways.mail import Mailer, SmtpMailer
from esen.gateways.matcher import ClassifierMatcher, Matcher
from esen.gateways.push import PushGateway, SocketPushGateway
from esen.security.encryption import KeyRing


@dataclass(frozen=True)
class Gateways:
    database: Database
    file_storage: FileStorage
    key_ring: KeyRing
    mailer: Mailer
    matcher: Matcher
    push: PushGateway


def create_gateways(settings: Settings) -> Gateways:
    key_ring = KeyRing(settings.encryption_keys.get_secret_value())
    database = Database(settings.database_url, key_ring, settings.database_pool_size)
    return Gateways(
        database=database,
        file_storage=FileStorage(settings.file_storage_url, key_ring),
        key_ring=key_ring,
        mailer=SmtpMailer(settings),
        matcher=ClassifierMatcher(database),
        push=SocketPushGateway(database),
    )
