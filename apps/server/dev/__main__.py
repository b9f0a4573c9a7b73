"""The dev entry: prepares the database, then serves the fake TDX and the API."""

import asyncio
import time
from typing import Annotated

import typer
import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from sqlalchemy.exc import DBAPIError

from daohang.app import create_app, create_services
from daohang.cli import import_with_progress
from daohang.clock import TAIPEI, get_midnight, to_date
from daohang.database import migrate_database
from daohang.logs import configure_logging
from daohang.refresh import reload_dataset
from daohang.registry import SOURCES
from daohang.settings import Settings, load_settings
from dev.clock import AdjustableClock
from dev.controls import create_controls_router
from dev.data_origin import claim_database
from dev.database import add_database_suffix, create_database_if_missing, drop_database
from dev.fake_tdx.app import create_fake_tdx
from dev.fake_tdx.state import FakeState
from dev.settings import DevSettings, create_fake_settings

DEFAULT_START_TIME = 8 * 3600


def get_start_time(dev_settings: DevSettings) -> float:
    if start_time := dev_settings.dev_start_time:
        return start_time.replace(tzinfo=start_time.tzinfo or TAIPEI).timestamp()
    if dev_settings.tdx_client_id:
        return time.time()
    return get_midnight(to_date(time.time())) + DEFAULT_START_TIME


def prepare_database(database_url: str, is_scratch: bool) -> None:
    try:
        if is_scratch:
            drop_database(database_url)
        create_database_if_missing(database_url)
    except DBAPIError as error:
        reason = str(error.orig).splitlines()[0]
        raise SystemExit(
            f"Cannot use PostgreSQL ({reason}). Start it, or set DATABASE_URL to a server on which "
            "your role can create a database."
        ) from None
    migrate_database(database_url)


def create_server(app: FastAPI, host: str, port: int) -> uvicorn.Server:
    config = uvicorn.Config(
        app, host, port, lifespan="off", log_level="warning", timeout_graceful_shutdown=1
    )
    return uvicorn.Server(config)


async def serve(dev_settings: DevSettings, database_url: str) -> None:
    clock = AdjustableClock(get_start_time(dev_settings))
    fake = FakeState(clock)
    fake_port = dev_settings.dev_api_port + 1
    fake_tdx = create_fake_tdx(fake, dev_settings.dev_synthetic_stop_count)
    fake_server = create_server(fake_tdx, "127.0.0.1", fake_port)
    fake_task = asyncio.create_task(fake_server.serve())
    if dev_settings.tdx_client_id:
        settings = load_settings(Settings, database_url=database_url)
    else:
        settings = create_fake_settings(database_url, f"http://127.0.0.1:{fake_port}")

    services = create_services(settings, clock)
    claim_database(services.database.engine, not dev_settings.tdx_client_id, to_date(clock()))
    await services.feeds.clear_payloads()
    await import_with_progress(SOURCES, services, skip_current=True)
    await reload_dataset(services)
    app = create_app(services, refreshes_daily=False)
    app.include_router(create_controls_router(services, clock, fake))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
    )
    print(f"API: http://{dev_settings.dev_host}:{dev_settings.dev_api_port}", flush=True)
    await create_server(app, dev_settings.dev_host, dev_settings.dev_api_port).serve()
    await fake_task


def run_dev_server(
    check: Annotated[bool, typer.Option(help="Prepare the database and exit.")] = False,
    scratch: Annotated[str, typer.Option(help="Use an emptied database with this suffix.")] = "",
) -> None:
    configure_logging()
    dev_settings = load_settings(DevSettings)
    database_url = dev_settings.database_url
    if scratch:
        database_url = add_database_suffix(database_url, scratch)
    prepare_database(database_url, is_scratch=bool(scratch))
    if not check:
        asyncio.run(serve(dev_settings, database_url))


typer.run(run_dev_server)
