from typing import Annotated, Literal

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    """Each field is read from the environment variable with the same name in upper case."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = 10
    secret_key: Annotated[SecretStr, Field(min_length=32)]
    encryption_keys: SecretStr
    file_storage_url: str

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: str

    code_hash_rounds: int = 10
    code_resend_seconds: int = 60
    codes_per_email_per_hour: int = 5
    codes_per_ip_per_hour: int = 60
    invite_attempts_per_hour: int = 10
