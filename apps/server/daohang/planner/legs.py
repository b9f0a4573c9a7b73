"""Response records for a journey, its rides and its street legs."""

import math
from functools import lru_cache
from typing import Any

from daohang.clock import get_midnight, to_datetime
from daohang.fares.schemas import Fare
from daohang.geometry import Polyline, round_coordinates, simplify_coordinates
from daohang.planner.journeys import Journey, Segment
from daohang.planner.query import Endpoint, PlanQuery
from daohang.planner.schemas import HeadwayRange, Leg, LegRide, LegStop, PlanLabel, TripPlan
from daohang.planner.streets import StreetLink
from daohang.schemas import LatLon
from daohang.timetable.entities import Stop, StopTime
from daohang.timetable.overlay import Overlay
from daohang.timetable.schemas import describe_route, describe_stop

GEOMETRY_TOLERANCE_M = 25
# The options of one search mostly ride the same sections.
GEOMETRY_CACHE_SIZE = 128


def build_plan(
    query: PlanQuery, overlay: Overlay, journey: Journey, labels: list[PlanLabel]
) -> TripPlan:
    delay_sec = journey.segments[0].delay_sec if journey.segments else 0
    return TripPlan(
        id=journey.id,
        origin=LatLon(lat=query.origin.lat, lon=query.origin.lon),
        destination=LatLon(lat=query.destination.lat, lon=query.destination.lon),
        legs=list_legs(query, overlay, journey),
        depart_at=to_datetime(journey.depart_at),
        scheduled_depart_at=to_datetime(journey.depart_at - delay_sec),
        arrive_at=to_datetime(journey.arrive_at),
        total_walk_m=journey.walk_m,
        transfer_count=max(journey.ride_count - 1, 0),
        fare=journey.total_fare,
        labels=labels,
    )


def list_legs(query: PlanQuery, overlay: Overlay, journey: Journey) -> list[Leg]:
    legs = []
    start, instant = query.origin, journey.depart_at
    *links, last_link = journey.links
    for link, segment, fare in zip(links, journey.segments, journey.fares, strict=True):
        if link:
            legs.append(build_street_leg(start, segment.board.stop, link, instant))
            instant += link.duration_sec
        legs.append(build_ride_leg(segment, fare, overlay, instant))
        start, instant = segment.alight.stop, segment.arrive_at
    if last_link:
        legs.append(build_street_leg(start, query.destination, last_link, instant))
    return legs


def build_ride_leg(segment: Segment, fare: Fare | None, overlay: Overlay, ready_at: int) -> Leg:
    """Describe `segment` for a rider who is on the platform at `ready_at`."""
    board, alight = segment.board, segment.alight
    pattern = board.pattern
    start_m, end_m = pattern.distances_m[board.stop_index], pattern.distances_m[alight.stop_index]
    return Leg(
        mode=segment.mode.value,
        from_id=board.stop.id,
        to_id=alight.stop.id,
        depart_at=to_datetime(segment.depart_at),
        arrive_at=to_datetime(segment.arrive_at),
        wait_min=(segment.depart_at - ready_at) // 60,
        distance_m=round(end_m - start_m),
        stops=list_ride_stops(segment),
        geometry=trace_geometry(pattern.shape, start_m, end_m),
        ride=LegRide(
            **list_ride_fields(board, overlay),
            pattern_id=pattern.id,
            direction=pattern.direction,
            platform=overlay.get_update(board.run).platforms.get(board.stop_index),
        ),
        fare=fare,
    )


def list_ride_stops(segment: Segment) -> list[LegStop]:
    run, span = segment.board.run, slice(segment.board.stop_index, segment.alight.stop_index + 1)
    start_at = get_midnight(run.service_date) + segment.delay_sec
    return [
        describe_leg_stop(stop, start_at + arrival_time, start_at + departure_time)
        for stop, arrival_time, departure_time in zip(
            run.trip.pattern.stops[span],
            run.trip.arrival_times[span].tolist(),
            run.trip.departure_times[span].tolist(),
            strict=True,
        )
    ]


@lru_cache(GEOMETRY_CACHE_SIZE)
def trace_geometry(shape: Polyline, start_m: float, end_m: float) -> list[list[float]]:
    coordinates = shape.slice_coordinates(start_m, end_m)
    return round_coordinates(simplify_coordinates(coordinates, GEOMETRY_TOLERANCE_M))


def list_ride_fields(board: StopTime, overlay: Overlay) -> dict[str, Any]:
    """Return the fields of `RideSummary`."""
    trip, headway = board.run.trip, board.run.trip.headway
    return {
        "route": describe_route(trip.pattern.route),
        "headsign": describe_stop(trip.pattern.stops[-1]),
        "train_no": trip.train_no,
        "service_date": board.run.service_date,
        "board_stop_index": board.stop_index,
        "status": overlay.get_status(board),
        "delay_min": overlay.get_live_delay_min(board),
        "headway_min": headway
        and HeadwayRange(min=max(headway.min_sec // 60, 1), max=math.ceil(headway.max_sec / 60)),
    }


def build_street_leg(start: Endpoint, end: Endpoint, link: StreetLink, depart_at: int) -> Leg:
    arrive_at = depart_at + link.duration_sec
    return Leg(
        mode=link.mode,
        from_id=start.id,
        to_id=end.id,
        depart_at=to_datetime(depart_at),
        arrive_at=to_datetime(arrive_at),
        wait_min=0,
        distance_m=link.distance_m,
        stops=[
            describe_leg_stop(start, depart_at, depart_at),
            describe_leg_stop(end, arrive_at, arrive_at),
        ],
        geometry=[[start.lon, start.lat], [end.lon, end.lat]],
        ride=None,
        fare=None,
    )


def describe_leg_stop(stop: Endpoint, arrive_at: int, depart_at: int) -> LegStop:
    name_zh, name_en = (stop.name_zh, stop.name_en) if isinstance(stop, Stop) else ("", "")
    arrival = to_datetime(arrive_at)
    return LegStop(
        stop_id=stop.id,
        name_zh=name_zh,
        name_en=name_en,
        lat=stop.lat,
        lon=stop.lon,
        arrive_at=arrival,
        depart_at=arrival if depart_at == arrive_at else to_datetime(depart_at),
    )
