"""Response records for one ride or one walk."""

from daohang.clock import to_datetime
from daohang.geometry import round_coordinates, simplify_coordinates
from daohang.planner.schemas import Leg, LegRide, LegStop
from daohang.timetable.entities import Stop, StopTime
from daohang.timetable.interchanges import Interchange
from daohang.timetable.overlay import Overlay
from daohang.timetable.schemas import describe_route, describe_stop

GEOMETRY_TOLERANCE_M = 25


def build_ride_leg(stop_times: list[StopTime], overlay: Overlay, ready_at: int) -> Leg:
    """Describe a ride through `stop_times` for a rider who is on the platform at `ready_at`."""
    first, last = stop_times[0], stop_times[-1]
    run, pattern = first.run, first.pattern
    delay_sec = overlay.get_delay_sec(run)
    start_m, end_m = pattern.distances_m[first.stop_index], pattern.distances_m[last.stop_index]
    coordinates = pattern.shape.slice_coordinates(start_m, end_m)
    return Leg(
        mode=pattern.route.mode.value,
        from_id=first.stop.id,
        to_id=last.stop.id,
        depart_at=to_datetime(first.departure_at + delay_sec),
        arrive_at=to_datetime(last.arrival_at + delay_sec),
        wait_min=(first.departure_at + delay_sec - ready_at) // 60,
        distance_m=round(end_m - start_m),
        stops=[
            describe_leg_stop(call.stop, call.arrival_at + delay_sec, call.departure_at + delay_sec)
            for call in stop_times
        ],
        geometry=round_coordinates(simplify_coordinates(coordinates, GEOMETRY_TOLERANCE_M)),
        ride=LegRide(
            route=describe_route(pattern.route),
            pattern_id=pattern.id,
            direction=pattern.direction,
            headsign=describe_stop(pattern.stops[-1]),
            train_no=run.trip.train_no,
            service_date=run.service_date,
            board_stop_index=first.stop_index,
            platform=overlay.get_update(run).platforms.get(first.stop_index),
            status=overlay.get_status(first),
            delay_min=overlay.get_live_delay_min(first),
            headway_min=None,
        ),
        fare=None,
    )


def build_walk_leg(start: Stop, interchange: Interchange, depart_at: int) -> Leg:
    end, arrive_at = interchange.stop, depart_at + interchange.duration_sec
    return Leg(
        mode="walk",
        from_id=start.id,
        to_id=end.id,
        depart_at=to_datetime(depart_at),
        arrive_at=to_datetime(arrive_at),
        wait_min=0,
        distance_m=interchange.distance_m,
        stops=[
            describe_leg_stop(start, depart_at, depart_at),
            describe_leg_stop(end, arrive_at, arrive_at),
        ],
        geometry=[[start.lon, start.lat], [end.lon, end.lat]],
        ride=None,
        fare=None,
    )


def describe_leg_stop(stop: Stop, arrive_at: int, depart_at: int) -> LegStop:
    return LegStop(
        **dict(describe_stop(stop)),
        lat=stop.lat,
        lon=stop.lon,
        arrive_at=to_datetime(arrive_at),
        depart_at=to_datetime(depart_at),
    )
