import pytest
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from daohang.bus import importer, run_time_importer
from daohang.bus.importer import CITY_SOURCES
from daohang.bus.run_time_importer import RUN_TIME_SOURCE
from daohang.timetable.loader import load_timetable
from daohang.timetable.models import RunTimesRow
from tests.conftest import run_import

pytestmark = pytest.mark.anyio

SOURCES = [source for source in CITY_SOURCES if source.id in ("bus-Taipei", "bus-Taichung")]
TAIPEI_ROUTE_COUNT = 8


def load_routes(services):
    with Session(services.database.engine) as session:
        return load_timetable(session).routes


def list_requested_paths(fake, resource):
    return [path for path in fake.request_counts.elements() if f"/{resource}/" in path]


async def test_one_city_failure_leaves_the_others(services, fake):
    fake.fault, fake.fault_path = "serverError", "City/Taipei"

    await run_import(services, SOURCES)

    assert list(load_routes(services)) == ["TXG300"]


async def test_unchanged_city_is_not_downloaded_again(services, fake):
    await run_import(services, SOURCES)
    fake.request_counts.clear()

    await run_import(services, SOURCES)

    assert list(fake.request_counts.elements()) == list_requested_paths(fake, "DataVersion")


@pytest.mark.parametrize("resource", ["Route", "StopOfRoute", "Schedule"])
async def test_empty_answer_keeps_the_stored_city(services, fake, monkeypatch, resource):
    await run_import(services, SOURCES)
    monkeypatch.setattr(importer, "ROW_FORMAT_VERSION", -1)
    fake.fault, fake.fault_path = "emptyBody", f"/{resource}/"

    results = await run_import(services, SOURCES)

    trips = load_routes(services)["TXG300"].patterns[0].trips
    assert (results["bus-Taichung"].outcome, len(trips)) == ("empty", 53)


async def test_city_without_its_fares_is_imported_and_tried_again(services, fake):
    fake.fault, fake.fault_path = "serverError", "RouteFare"
    first_results = await run_import(services, SOURCES)
    fake.fault = "none"

    second_results = await run_import(services, SOURCES)

    assert [item["bus-Taipei"].outcome for item in (first_results, second_results)] == [
        "imported"
    ] * 2


async def test_run_times_are_not_fetched_for_a_full_timetable(services, fake):
    await run_import(services, [*SOURCES, RUN_TIME_SOURCE])

    assert [
        path for path in list_requested_paths(fake, "S2STravelTime") if "Taichung" in path
    ] == []


async def test_run_times_replace_the_estimate_from_distance(services):
    def get_duration_sec():
        times = load_routes(services)["TPE10850"].patterns[0].departure_times[0]
        return times[-1] - times[0]

    await run_import(services, SOURCES)
    estimated_sec = get_duration_sec()
    await run_import(services, [RUN_TIME_SOURCE])

    assert (estimated_sec, get_duration_sec()) == (691, 900)


async def test_run_time_import_resumes_without_repeating_a_route(services, fake, monkeypatch):
    monkeypatch.setattr(run_time_importer, "BATCH_ROUTE_COUNT", 5)
    await run_import(services, SOURCES)

    for _ in range(3):
        await run_import(services, [RUN_TIME_SOURCE])

    paths = list_requested_paths(fake, "S2STravelTime")
    assert (len(paths), len(set(paths))) == (TAIPEI_ROUTE_COUNT, TAIPEI_ROUTE_COUNT)


async def test_run_time_failure_keeps_the_other_routes(services, fake):
    await run_import(services, SOURCES)
    fake.fault, fake.fault_path = "serverError", "S2STravelTime/City/Taipei/10417"

    await run_import(services, [RUN_TIME_SOURCE])

    with Session(services.database.engine) as session:
        assert session.scalar(select(func.count()).select_from(RunTimesRow)) == 15
