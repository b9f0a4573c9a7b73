"""Settings, read from environment variables of the same name in upper case."""

from typing import Any, TypeVar

from pydantic import Field, HttpUrl, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class Settings(DatabaseSettings):
    tdx_client_id: str
    tdx_client_secret: SecretStr
    tdx_base_url: HttpUrl = HttpUrl("https://tdx.transportdata.tw")
    tdx_requests_per_second: float = Field(default=4, gt=0)
    timetable_day_count: int = Field(default=28, ge=1, le=60)
    # Many riders share one mobile carrier's address.
    client_requests_per_second: int = Field(default=200, ge=1)
    speed_camera_url: HttpUrl | None = None
    taipei_metro_base_url: HttpUrl = HttpUrl("https://api.metro.taipei")
    taipei_metro_username: str | None = None
    taipei_metro_password: SecretStr | None = None


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT], **overrides: Any) -> SettingsT:
    """Read `settings_class` from the environment, or exit naming each invalid variable."""
    try:
        return settings_class(**overrides)
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit(f"Invalid settings. {'; '.join(problems)}") from None
