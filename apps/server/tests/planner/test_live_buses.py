import asyncio

import pytest

from daohang.bus.boarding import LiveDeparture
from daohang.planner import live_buses
from daohang.planner.live_buses import apply_bus_delays, load_bus_delays
from daohang.planner.plans import describe_options, find_options
from daohang.planner.query import PlanQuery
from daohang.timetable.overlay import TIMETABLE_ONLY
from tests.builders import format_time, parse_time
from tests.planner.networks import build_network, list_routes, specify_trip

pytestmark = pytest.mark.anyio

POSITIONS = {"A": (0, 0), "M": (4000, 0), "B": (9000, 0)}
TRIPS = (
    specify_trip("feeder", "bus", ("A", "08:00"), ("M", "08:10")),
    specify_trip("connection", "bus", ("M", "08:15"), ("B", "08:30")),
    specify_trip("direct", "bus", ("A", "08:20"), ("B", "08:55")),
)


def estimate_route(route_id, time):
    async def find_departure(boarding):
        is_estimated = boarding.pattern.route.id == route_id
        return LiveDeparture(parse_time(time), parse_time("07:58")) if is_estimated else None

    return find_departure


async def plan_trip(find_departure):
    network = build_network(POSITIONS, *TRIPS)
    stops = network.dataset.timetable.stops
    query = PlanQuery(stops["A"], stops["B"], parse_time("07:59"))
    options, _ = find_options(network, TIMETABLE_ONLY, query)
    delays_min = await load_bus_delays(options, find_departure)
    options, overlay = apply_bus_delays(query, TIMETABLE_ONLY, options, delays_min)
    return describe_options(query, overlay, options, None)


async def test_late_bus_moves_its_leg():
    [leg] = (await plan_trip(estimate_route("direct", "08:24"))).plans[1].legs

    assert (format_time(leg.arrive_at), leg.ride.status, leg.ride.delay_min) == (
        "08:59",
        "delayed",
        4,
    )


async def test_late_bus_that_misses_its_connection_is_not_offered():
    assert list_routes(await plan_trip(estimate_route("feeder", "08:08"))) == [["direct"]]


async def test_bus_that_leaves_before_the_requested_time_is_not_offered():
    assert list_routes(await plan_trip(estimate_route("feeder", "07:58"))) == [["direct"]]


async def test_feed_timeout_leaves_scheduled_times(monkeypatch):
    monkeypatch.setattr(live_buses, "FEED_TIMEOUT_SEC", 0)

    results = await plan_trip(lambda _: asyncio.Event().wait())

    assert [plan.legs[0].ride.status for plan in results.plans] == ["scheduled", "scheduled"]
