from typing import Annotated, Literal

from pydantic import AfterValidator, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_DISTINCT_CHARACTERS = 16


def reject_weak_secret(secret: SecretStr) -> SecretStr:
    if len(set(secret.get_secret_value())) < MIN_DISTINCT_CHARACTERS:
        raise ValueError("is too repetitive; use the output of `esen keys generate`")
    return secret


NonEmptyText = Annotated[str, Field(min_length=1)]


class Settings(BaseSettings):
    """Each field is read from the environment variable with the same name in upper case."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: Annotated[str, Field(pattern=r"^postgres(ql)?://")]
    database_pool_size: int = 10
    secret_key: Annotated[SecretStr, Field(min_length=32), AfterValidator(reject_weak_secret)]
    encryption_keys: SecretStr
    file_storage_url: NonEmptyText
    # Addresses or networks whose X-Forwarded-For and X-Forwarded-Proto headers are believed.
    trusted_proxies: str = "127.0.0.1"

    smtp_host: NonEmptyText
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: Annotated[str, Field(pattern=r"\S@\S")]

    code_hash_rounds: int = 10
    code_resend_seconds: int = 60
    codes_per_email_per_hour: int = 5
    codes_per_ip_per_hour: int = 60
    invite_attempts_per_hour: int = 10
