from daohang.bus.network import build_bus_network
from daohang.bus.route_views import DirectionView, PatternView, RouteView, join_operator_names
from daohang.bus.schemas import BusDirection, BusPattern, BusRoute, BusRouteStop
from daohang.dataset import Dataset
from daohang.geometry import round_coordinates
from daohang.metro.stations import list_station_stops
from daohang.timetable.entities import Stop
from daohang.timetable.enums import TransitMode
from daohang.timetable.schemas import describe_route

# A station's position is its centre, and its exits are some way from that.
STATION_RADIUS_M = 200
MAX_STATION_COUNT = 4


def build_route_detail(dataset: Dataset, route: RouteView) -> BusRoute:
    return BusRoute(
        **dict(route.summary),
        directions=[describe_direction(dataset, direction) for direction in route.directions],
        patterns=[describe_pattern(view) for item in route.directions for view in item.patterns],
    )


def describe_direction(dataset: Dataset, direction: DirectionView) -> BusDirection:
    return BusDirection(
        direction=direction.direction,
        is_loop=direction.is_loop,
        destination_zh=direction.destination.name_zh,
        destination_en=direction.destination.name_en,
        stops=[describe_route_stop(dataset, stop) for stop in direction.stops],
    )


def describe_route_stop(dataset: Dataset, stop: Stop) -> BusRouteStop:
    station_index = dataset.get_index(build_bus_network).station_index
    rail_routes = dict.fromkeys(
        pattern.route
        for station, _ in station_index.find_nearest(stop, MAX_STATION_COUNT, STATION_RADIUS_M)
        for platform in list_station_stops(dataset, station)
        for pattern, _ in dataset.timetable.list_calls(platform)
    )
    # A line's express and local services are separate routes with one badge.
    metro_lines = {
        (route.operator, route.short_name_en): route
        for route in sorted(rail_routes, key=lambda route: route.id, reverse=True)
        if route.mode == TransitMode.METRO
    }
    railways = {route.operator for route in rail_routes if route.mode != TransitMode.METRO}
    return BusRouteStop(
        stop_id=stop.id,
        name_zh=stop.name_zh,
        name_en=stop.name_en,
        lat=stop.lat,
        lon=stop.lon,
        metro_lines=[describe_route(route) for route in reversed(metro_lines.values())],
        railways=sorted(operator for operator in railways if operator),
    )


def describe_pattern(view: PatternView) -> BusPattern:
    pattern = view.pattern
    operator = join_operator_names(list(view.details["operators"].values()))
    timetabled_trips = [trip for trip in pattern.trips if not trip.headway]
    return BusPattern(
        id=pattern.id,
        label=view.details["label_zh"],
        label_en=view.details["label_en"],
        operator=operator.name_zh,
        operator_en=operator.name_en,
        direction=pattern.direction,
        stop_ids=[stop.id for stop in pattern.stops],
        stop_indexes=view.row_indexes,
        first_stop_only_timetable=bool(timetabled_trips)
        and all(trip.timed_stop_indexes == [0] for trip in timetabled_trips),
        geometry=round_coordinates(pattern.shape.coordinates),
    )
