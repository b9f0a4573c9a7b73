"""A stop as lists and the map show it."""

import math
import re
from collections.abc import Sequence
from typing import get_args

from daohang.bus.network import BusNetwork
from daohang.bus.route_views import Call, RouteView, describe_city
from daohang.bus.schemas import (
    BusStopMarker,
    BusStopMarkers,
    BusStopSummary,
    CompassPoint,
    NearbyBusStop,
)
from daohang.bus.sites import Site
from daohang.point_index import Bounds

MAX_MARKER_COUNT = 300
COMPASS_POINTS: tuple[CompassPoint, ...] = get_args(CompassPoint)
# Below this length of the mean of unit vectors, the buses go both ways.
MIN_HEADING_AGREEMENT = 0.5
DIGITS = re.compile(r"[0-9]+")


def get_route_order(route: RouteView) -> tuple[bool, str]:
    """Order buses before coaches, and 39 before 307."""
    number = DIGITS.sub(lambda digits: digits[0].zfill(6), route.route.name_zh)
    return route.city.is_intercity, number


def list_markers(network: BusNetwork, bounds: Bounds) -> BusStopMarkers:
    sites = network.site_index.find_in_bounds(bounds, MAX_MARKER_COUNT + 1)
    return BusStopMarkers(
        stops=[describe_marker(site) for site in sites[:MAX_MARKER_COUNT]],
        is_truncated=len(sites) > MAX_MARKER_COUNT,
    )


def describe_marker(site: Site) -> BusStopMarker:
    stop = site.stops[0]
    return BusStopMarker(
        stop_id=stop.id,
        name_zh=stop.name_zh,
        name_en=stop.name_en,
        lat=stop.lat,
        lon=stop.lon,
        is_bus_stop=not site.cities[0].is_intercity,
        is_coach_stop=site.cities[-1].is_intercity,
    )


def summarize_site(network: BusNetwork, site: Site) -> BusStopSummary:
    calls = network.list_calls(site)
    routes = sorted({call.view.direction.route: None for call in calls}, key=get_route_order)
    return BusStopSummary(
        **dict(describe_marker(site)),
        **dict(describe_city(site.cities[0])),
        heading=find_heading(calls),
        route_numbers=[route.route.name_zh for route in routes],
        route_numbers_en=[route.route.name_en for route in routes],
    )


def describe_nearby_site(network: BusNetwork, site: Site, distance_m: float) -> NearbyBusStop:
    return NearbyBusStop(**dict(summarize_site(network, site)), distance_m=round(distance_m))


def find_heading(calls: Sequence[Call]) -> CompassPoint | None:
    """Return the mean direction from the stop before each call to the one after it."""
    east = north = 0.0
    for view, stop_index in calls:
        stops = view.pattern.stops[max(stop_index - 1, 0) : stop_index + 2]
        angle = math.atan2(stops[-1].lon - stops[0].lon, stops[-1].lat - stops[0].lat)
        east, north = east + math.sin(angle), north + math.cos(angle)
    if math.hypot(east, north) < MIN_HEADING_AGREEMENT * len(calls):
        return None
    return COMPASS_POINTS[round(math.atan2(east, north) / math.tau * 8) % 8]
