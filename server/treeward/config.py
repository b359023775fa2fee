"""Server configuration, read from environment variables."""

from functools import cache
from pathlib import Path
from typing import TypeVar

from pydantic import Field, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url


class DatabaseSettings(BaseSettings):
    """The subset of the configuration that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+\w+)?://")

    @field_validator("database_url")
    @classmethod
    def normalise_scheme(cls, database_url: str) -> str:
        """SQLAlchemy rejects `postgres://`, which libpq accepts as an alias."""
        url = make_url(database_url).set(drivername="postgresql")
        return url.render_as_string(hide_password=False)


class Settings(DatabaseSettings):
    redis_url: str = "redis://localhost:6379/0"
    secret_key: SecretStr = Field(min_length=16)
    smtp_host: str = "localhost"
    smtp_port: int = 25
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_from: str = Field(default="Treeward <treeward@localhost>", pattern=r".@.")
    media_directory: Path = Path("media")
    public_url: str = Field(default="http://localhost:8000", pattern=r"^https?://[^/]")
    recognition_model_directory: Path | None = None
    guest_game_directory: Path = Path(__file__).parents[2] / "guest" / "dist"
    ios_app_id: str | None = None
    android_certificate_sha256: str | None = None
    cors_origins: list[str] = []
    # The default lets several school classes sign in from behind one IP address.
    sign_in_codes_per_ip_hour: int = Field(default=300, gt=0)

    @field_validator("public_url")
    @classmethod
    def strip_trailing_slash(cls, public_url: str) -> str:
        return public_url.rstrip("/")

    @property
    def redis_key_prefix(self) -> str:
        """Isolates installations that share one Redis server but not one database."""
        return f"treeward:{make_url(self.database_url).database}:"


SettingsModel = TypeVar("SettingsModel", bound=DatabaseSettings)


def load_settings(model: type[SettingsModel]) -> SettingsModel:
    """Exit with one line for each environment variable that is missing or invalid."""
    try:
        return model()
    except ValidationError as error:
        problems = [f"{str(entry['loc'][0]).upper()}: {entry['msg']}" for entry in error.errors()]
        raise SystemExit("\n".join(["Invalid environment variables:", *problems])) from None


@cache
def get_settings() -> Settings:
    return load_settings(Settings)
