"""What Home's Nearby list and the planner read."""

from unittest.mock import Mock

import pytest

from daohang.bus.boarding import find_live_departure
from daohang.bus.nearby import list_nearby_buses
from daohang.context import RequestContext
from daohang.timetable.entities import Run
from tests.builders import TODAY, parse_time
from tests.bus.builders import (
    build_dataset,
    build_schedule,
    build_stop_list,
    build_trip,
    decode_reports,
    report_stop,
)

pytestmark = pytest.mark.anyio


def build_context(*reports, time="08:00"):
    """One trip leaves a at 08:10, b at 08:15 and c at 08:20."""

    async def get_snapshot(feed):
        return decode_reports(reports) if reports and "Estimated" in feed.key else None

    schedule = build_schedule(build_trip("08:10", "08:15", "08:20"))
    dataset = build_dataset([build_stop_list("abc")], [schedule])
    return RequestContext(parse_time(time), dataset, Mock(get_snapshot=get_snapshot), None)


async def list_nearby_names(context, letter="b", radius_m=100):
    point = context.timetable.stops[f"BUS:TPE{letter}"]
    return [item.stop.name_zh for item in await list_nearby_buses(context, point, radius_m)]


async def find_delay_sec(context):
    boarding = Run(context.timetable.patterns[0].trips[0], TODAY).list_stop_times()[1]
    departure = await find_live_departure(context, boarding)
    return departure and departure.departure_at - boarding.departure_at


@pytest.mark.parametrize(("time", "expected_names"), [("08:05:00", ["B"]), ("08:05:01", [])])
async def test_nearby_hides_data_older_than_five_minutes(time, expected_names):
    context = build_context(report_stop("b", EstimateTime=900), time=time)

    assert await list_nearby_names(context) == expected_names


async def test_nearby_hides_a_bus_that_has_passed():
    assert (
        await list_nearby_names(build_context(report_stop("b", EstimateTime=10), time="08:02"))
        == []
    )


@pytest.mark.parametrize("code", [2, 3, 4])
async def test_nearby_hides_a_stop_with_no_bus_to_come(code):
    assert await list_nearby_names(build_context(report_stop("b", StopStatus=code))) == []


async def test_nearby_uses_the_timetable_during_an_outage():
    assert await list_nearby_names(build_context()) == ["B"]


async def test_nearby_lists_a_route_only_at_its_nearest_stop():
    assert await list_nearby_names(build_context(), radius_m=600) == ["B"]


async def test_nearby_skips_the_last_stop():
    assert await list_nearby_names(build_context(), "c", radius_m=600) == ["B"]


async def test_boarding_takes_the_estimate_near_its_time():
    assert await find_delay_sec(build_context(report_stop("b", EstimateTime=1020))) == 120


async def test_boarding_ignores_an_earlier_bus():
    assert await find_delay_sec(build_context(report_stop("b", EstimateTime=60))) is None


async def test_boarding_has_no_estimate_during_an_outage():
    assert await find_delay_sec(build_context()) is None
