from datetime import datetime

from pydantic import Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from daohang.settings import Settings
from dev.fake_tdx.app import CLIENT_ID, CLIENT_SECRET


class DevSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = "postgresql:///daohang"
    tdx_client_id: str | None = None
    # Without an offset, Taipei time.
    dev_start_time: datetime | None = None
    dev_host: str = "127.0.0.1"
    # The fake TDX takes the next port.
    dev_api_port: int = 8000
    dev_synthetic_stop_count: int = Field(default=0, ge=0, le=500_000)


def create_fake_settings(database_url: str, fake_url: str) -> Settings:
    """Point every upstream address at the fake."""
    return Settings(
        database_url=database_url,
        tdx_client_id=CLIENT_ID,
        tdx_client_secret=SecretStr(CLIENT_SECRET),
        tdx_base_url=HttpUrl(fake_url),
        tdx_requests_per_second=1000,
        timetable_day_count=7,
        speed_camera_url=HttpUrl(f"{fake_url}/open-data/speed-cameras.csv"),
        taipei_metro_base_url=HttpUrl(fake_url),
        taipei_metro_username=CLIENT_ID,
        taipei_metro_password=SecretStr(CLIENT_SECRET),
    )
