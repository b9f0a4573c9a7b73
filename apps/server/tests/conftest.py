"""Fixtures on a real PostgreSQL: temporary databases beside the one at DATABASE_URL."""

import asyncio
from contextlib import contextmanager
from dataclasses import dataclass
from uuid import uuid4

import httpx2
import pytest
import stamina
from fastapi.testclient import TestClient
from hypothesis import settings

from daohang.app import close_services, create_app, create_services
from daohang.database import migrate_database
from daohang.importing.runner import import_sources
from daohang.registry import SOURCES
from daohang.tdx.backoff import MAX_DELAY_SEC
from dev.database import add_database_suffix, create_database_if_missing, drop_database
from dev.fake_tdx.app import create_fake_tdx
from dev.fake_tdx.state import FakeState
from dev.settings import DevSettings, create_fake_settings
from tests.builders import TODAY, parse_time

FAKE_URL = "http://127.0.0.1"

settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
settings.load_profile("seeded")


@dataclass
class FixedClock:
    now: float

    def __call__(self):
        return self.now


@contextmanager
def create_temporary_database():
    database_url = add_database_suffix(DevSettings().database_url, f"test_{uuid4().hex[:8]}")
    create_database_if_missing(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)


def create_test_services(database_url, fake, transport=None):
    transport = transport or httpx2.ASGITransport(create_fake_tdx(fake))
    return create_services(create_fake_settings(database_url, FAKE_URL), fake.clock, transport)


async def run_import(services, sources=SOURCES, **options):
    results = import_sources(sources, services.upstream, services.database, TODAY, **options)
    return {result.source_id: result async for result in results}


@pytest.fixture(autouse=True, scope="session")
def disable_retry_delays():
    with stamina.set_testing(True, attempts=10, cap=True):
        yield


@pytest.fixture(scope="session")
def anyio_backend():
    return "asyncio"


@pytest.fixture
def clock():
    return FixedClock(parse_time("08:00"))


@pytest.fixture
def fake(clock):
    return FakeState(clock)


@pytest.fixture
def empty_database_url():
    with create_temporary_database() as database_url:
        yield database_url


@pytest.fixture
async def services(empty_database_url, fake):
    """Services on an empty database, in front of the fake TDX."""
    services = create_test_services(empty_database_url, fake)
    yield services
    await close_services(services)


@pytest.fixture(scope="session")
def api_session():
    fake = FakeState(FixedClock(parse_time("08:00")))

    async def import_fake_network(services):
        results = await run_import(services)
        await close_services(services)
        assert [result for result in results.values() if result.outcome == "failed"] == []

    with create_temporary_database() as database_url:
        asyncio.run(import_fake_network(create_test_services(database_url, fake)))
        app = create_app(create_test_services(database_url, fake), refreshes_daily=False)
        with TestClient(app, client=("127.0.0.1", 1)) as client:
            client.fake = fake
            yield client


@pytest.fixture
def api(api_session):
    """The API on the whole fake network at 08:00 with no cached feed; see `api.fake`."""
    api_session.portal.call(api_session.app.state.services.feeds.clear_payloads)
    api_session.app.state.services.responses.clear()
    api_session.fake.fault, api_session.fake.fault_path = "none", ""
    # A successful call after the longest back-off resets the one that an earlier test caused.
    api_session.fake.clock.now += MAX_DELAY_SEC
    api_session.portal.call(
        api_session.app.state.services.upstream.tdx.download, "/v3/Rail/TRA/Line"
    )
    api_session.fake.clock.now = parse_time("08:00")
    api_session.fake.request_counts.clear()
    return api_session
