import base64
from pathlib import Path
from urllib.parse import urlsplit

from pydantic import SecretStr

from esen.config import Settings

DEFAULT_DATABASE_URL = "postgresql://localhost/esen_dev"
DATA_DIRECTORY = Path(__file__).parent.parent / ".data"
UNLIMITED = 1_000_000


def create_dev_settings(database_url: str = DEFAULT_DATABASE_URL) -> Settings:
    """Fixed, public secrets and no rate limits. The SMTP values are never used."""
    encryption_key = base64.urlsafe_b64encode(b"esen-development-encryption-key!").decode()
    return Settings(
        database_url=database_url,
        secret_key=SecretStr("esen-development-secret-key-not-for-production"),
        encryption_keys=SecretStr(f"dev:{encryption_key}"),
        file_storage_url=str(DATA_DIRECTORY / urlsplit(database_url).path.lstrip("/")),
        smtp_host="localhost",
        mail_sender="Esen <hello@esen.test>",
        code_hash_rounds=4,
        code_resend_seconds=0,
        codes_per_email_per_hour=UNLIMITED,
        codes_per_ip_per_hour=UNLIMITED,
        invite_attempts_per_hour=UNLIMITED,
    )
