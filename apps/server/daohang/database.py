"""PostgreSQL engines, the declarative base and migrations."""

from datetime import date
from typing import Any

import msgspec
from alembic import command
from alembic.config import Config
from sqlalchemy import URL, MetaData, Text, create_engine, make_url
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.ext.asyncio import create_async_engine
from sqlalchemy.orm import DeclarativeBase, MappedAsDataclass
from sqlalchemy.types import Boolean, Date, Float, Integer


class Base(MappedAsDataclass, DeclarativeBase, kw_only=True):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text,
        list[str]: ARRAY(Text),
        list[int]: ARRAY(Integer, dimensions=1),
        list[float]: ARRAY(Float),
        list[bool]: ARRAY(Boolean),
        list[date]: ARRAY(Date),
        dict[str, Any]: JSONB,
    }


def to_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


class Database:
    """`engine` serves bulk work in threads; `async_engine` serves the event loop."""

    def __init__(self, database_url: str) -> None:
        url = to_driver_url(database_url)
        options = {"pool_pre_ping": True, "connect_args": {"connect_timeout": 3}}
        self.engine = create_engine(url, json_deserializer=msgspec.json.decode, **options)
        # Each feed that is being refreshed holds one connection for its advisory lock.
        self.async_engine = create_async_engine(url, max_overflow=25, pool_timeout=3, **options)

    async def close(self) -> None:
        self.engine.dispose()
        await self.async_engine.dispose()


def migrate_database(database_url: str) -> None:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "daohang:migrations")
    command.upgrade(config, "head")
