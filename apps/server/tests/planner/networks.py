"""Small multimodal networks on a plane, in metres east and north of a point in Taichung."""

from typing import NamedTuple

import numpy as np

from daohang.clock import parse_service_time
from daohang.dataset import Dataset
from daohang.fares.schemas import Fare
from daohang.geometry import PROJECTION_SCALE, Polyline
from daohang.planner.network import PlannerNetwork
from daohang.planner.plans import describe_options, find_options
from daohang.planner.query import PlanQuery, Point
from daohang.timetable.loader import build_timetable
from daohang.timetable.models import HeadwayRow, PatternRow, RouteRow, ServiceRow, StopRow, TripRow
from daohang.timetable.overlay import TIMETABLE_ONLY
from tests.builders import TODAY, TOMORROW, YESTERDAY, parse_time

CENTRE = np.array([120.7, 23.7])
OPERATOR_BY_MODE = {"tra": "TRA", "thsr": "THSR", "metro": "TRTC"}


class TripSpec(NamedTuple):
    name: str
    mode: str
    calls: tuple
    fare: int | None
    dates: tuple
    # The end time, and the shortest and longest interval in seconds.
    headway: tuple | None
    no_boarding: tuple
    no_alighting: tuple


def specify_trip(
    name, mode, *calls, fare=None, dates=(TODAY,), headway=None, no_boarding=(), no_alighting=()
):
    """Each call is (stop ID, `HH:mm`). The trip has a route of its own, whose ID is `name`."""
    return TripSpec(name, mode, calls, fare, dates, headway, no_boarding, no_alighting)


def to_lon_lat(east_m, north_m):
    return (CENTRE + np.array([east_m, north_m]) / PROJECTION_SCALE).tolist()


def build_point(east_m, north_m=0):
    lon, lat = to_lon_lat(east_m, north_m)
    return Point(f"{lat},{lon}", lat, lon)


def build_stop_row(stop_id, position):
    """An ID such as `TRA:A` is a station; one without an operator is a bus stop."""
    operator, _, name = stop_id.rpartition(":")
    lon, lat = to_lon_lat(*position)
    return StopRow(
        id=stop_id, operator=operator or None, name_zh=name, name_en=name, lat=lat, lon=lon
    )


def build_trip_rows(spec, positions):
    stop_ids = [stop_id for stop_id, _ in spec.calls]
    times = [parse_service_time(time) for _, time in spec.calls]
    shape = Polyline(np.array([to_lon_lat(*positions[stop_id]) for stop_id in stop_ids]))
    names = dict.fromkeys(("id", "name_zh", "name_en", "short_name_zh", "short_name_en"), spec.name)
    yield RouteRow(
        **names, operator=OPERATOR_BY_MODE.get(spec.mode), mode=spec.mode, color_hex="#000000"
    )
    yield ServiceRow(id=spec.name, added_dates=list(spec.dates))
    yield PatternRow(
        id=spec.name,
        route_id=spec.name,
        direction=0,
        stop_ids=stop_ids,
        can_board=[stop_id not in spec.no_boarding for stop_id in stop_ids],
        can_alight=[stop_id not in spec.no_alighting for stop_id in stop_ids],
        shape=shape,
        distances_m=shape.distances_m.tolist(),
        run_times_sec=[time - times[0] for time in times],
    )
    keys = {"pattern_id": spec.name, "service_id": spec.name}
    if spec.headway:
        end_time, min_sec, max_sec = spec.headway
        yield HeadwayRow(
            **keys,
            start_time=times[0],
            end_time=parse_service_time(end_time),
            min_headway_sec=min_sec,
            max_headway_sec=max_sec,
        )
    else:
        train_no = spec.name if spec.mode in ("tra", "thsr") else None
        yield TripRow(
            **keys, id=spec.name, arrival_times=times, departure_times=times, train_no=train_no
        )


def build_network(positions, *specs):
    """`positions` has each stop's (east, north) in metres."""
    rows = [
        *(build_stop_row(*item) for item in positions.items()),
        *(row for spec in specs for row in build_trip_rows(spec, positions)),
    ]
    fares = {
        spec.name: Fare(amount=spec.fare, is_approximate=False, is_included=False)
        for spec in specs
        if spec.fare
    }
    return PlannerNetwork(
        Dataset(build_timetable(rows, (YESTERDAY, TOMORROW))),
        lambda rides: [fares.get(board.pattern.route.id) for board, _ in rides],
    )


def search_plans(network, origin, destination, time, overlay=TIMETABLE_ONLY, **options):
    """An endpoint is a stop ID or a `Point`."""
    stops = network.dataset.timetable.stops
    endpoints = (stops.get(endpoint, endpoint) for endpoint in (origin, destination))
    query = PlanQuery(*endpoints, parse_time(time), **options)
    return describe_options(query, overlay, *find_options(network, overlay, query))


def list_routes(results):
    return [[leg.ride.route.id for leg in plan.legs if leg.ride] for plan in results.plans]


def list_modes(plan):
    return [leg.mode for leg in plan.legs]
