"""Settings, read from environment variables of the same name in upper case."""

from typing import Annotated

from pydantic import Field, NonNegativeInt, PositiveInt, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import URL, make_url


class Settings(BaseSettings):
    # database_url can contain a password, so validation errors must not echo their input.
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)
    cors_origins: Annotated[list[str], NoDecode] = []
    trusted_proxy_count: NonNegativeInt = 0
    workspace_creations_per_hour: PositiveInt = 10

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, origins: str | list[str]) -> list[str]:
        return origins.replace(",", " ").split() if isinstance(origins, str) else origins


def parse_database_url(database_url: str) -> URL:
    """Convert a libpq-style URL to a SQLAlchemy URL that selects the psycopg driver."""
    return make_url(database_url).set(drivername="postgresql+psycopg")
