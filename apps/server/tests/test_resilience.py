"""Failures of PostgreSQL and of the server's own processes."""

import asyncio

import httpx2
import pytest
from sqlalchemy import event, text

from daohang.app import close_services, create_app
from daohang.database import to_driver_url
from daohang.importing.runner import import_sources
from daohang.rail.thsr_importer import THSR_SOURCE
from daohang.rail.tra_importer import TRA_SOURCE
from daohang.refresh import reload_dataset
from dev.database import create_maintenance_engine
from tests.builders import TOMORROW, parse_time
from tests.conftest import create_test_services, run_import

pytestmark = pytest.mark.anyio


@pytest.fixture
async def client(services):
    await run_import(services, [TRA_SOURCE])
    await reload_dataset(services)
    transport = httpx2.ASGITransport(create_app(services))
    async with httpx2.AsyncClient(transport=transport, base_url="http://127.0.0.1") as client:
        yield client


def set_database_available(database_url, is_available):
    """Refuse or accept connections to the test's own database, and end the open ones."""
    name = to_driver_url(database_url).database
    with create_maintenance_engine(database_url).connect() as connection:
        connection.exec_driver_sql(f'ALTER DATABASE "{name}" ALLOW_CONNECTIONS {is_available}')
        statement = "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = :name"
        connection.execute(text(statement), {"name": name})


async def get_board(client):
    return (await client.get("/boards/tra/1000")).raise_for_status().json()


async def test_board_stays_live_while_database_is_down(client, clock, empty_database_url):
    await get_board(client)

    set_database_available(empty_database_url, False)
    clock.now += 120

    assert (await get_board(client))["updatedAt"] == "2027-03-08T08:02:00+08:00"


async def test_import_works_again_after_database_restart(client, services, empty_database_url):
    set_database_available(empty_database_url, False)
    set_database_available(empty_database_url, True)

    assert (await run_import(services, [THSR_SOURCE]))["THSR"].outcome == "imported"


async def test_import_that_loses_its_connection_halfway_keeps_the_timetable(client, services):
    def end_connection(_connection, cursor, statement, *_):
        if statement.startswith("INSERT INTO trips"):
            cursor.execute("SELECT pg_terminate_backend(pg_backend_pid())")

    event.listen(services.database.engine, "before_cursor_execute", end_connection)
    results = await run_import(services, [TRA_SOURCE])
    await reload_dataset(services)

    assert (results["TRA"].outcome, len((await get_board(client))["departures"])) == ("failed", 40)


async def test_daily_refresh_drops_no_request(client, services, clock):
    async def refresh_for_tomorrow():
        async for _ in import_sources([TRA_SOURCE], services.upstream, services.database, TOMORROW):
            await reload_dataset(services)

    clock.now = parse_time("23:59")
    refresh = asyncio.create_task(refresh_for_tomorrow())
    departure_counts = set()
    while not refresh.done():
        clock.now = min(clock.now + 10, parse_time("03:30", TOMORROW))
        departure_counts.add(len((await get_board(client))["departures"]))
        await asyncio.sleep(0.01)
    await refresh

    assert departure_counts == {40}


async def test_replicas_that_start_together_import_once(empty_database_url, fake):
    replicas = [create_test_services(empty_database_url, fake) for _ in range(2)]

    results = await asyncio.gather(
        *(run_import(replica, [THSR_SOURCE], skip_current=True) for replica in replicas)
    )
    await asyncio.gather(*map(close_services, replicas))

    assert sorted(map(len, results)) == [0, 1]
