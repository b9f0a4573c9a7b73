"""The next trains in each direction from a station."""

from collections import defaultdict

from daohang.bus.schemas import NearbyStation
from daohang.clock import to_datetime
from daohang.context import RequestContext
from daohang.nearby.schemas import NearbyTrain, NearbyTrainDirection
from daohang.rail.board import MAX_DELAY_SEC, TIME_RESOLUTION_SEC
from daohang.rail.live import get_overlay
from daohang.timetable.entities import StopTime
from daohang.timetable.overlay import Overlay
from daohang.timetable.schemas import describe_route, describe_stop

HORIZON_SEC = 2 * 3600
TRAINS_PER_DIRECTION = 3


async def list_train_directions(
    context: RequestContext, station: NearbyStation
) -> list[NearbyTrainDirection]:
    overlay = await get_overlay(context, station.operator)
    stop = context.timetable.stops[station.stop_id]
    stop_times = context.timetable.list_stop_times(
        stop, context.now - MAX_DELAY_SEC, context.now + HORIZON_SEC
    )
    return [
        NearbyTrainDirection(
            station=station, trains=[describe_train(call, overlay) for call in calls]
        )
        for calls in group_next_departures(stop_times, overlay, context.now)
    ]


def get_departure_at(stop_time: StopTime, overlay: Overlay) -> int:
    return stop_time.departure_at + overlay.get_delay_sec(stop_time.run)


def group_next_departures(
    stop_times: list[StopTime], overlay: Overlay, now: float
) -> list[list[StopTime]]:
    """Return each direction's next departures that a rider can board."""
    upcoming = (
        call
        for call in stop_times
        if get_departure_at(call, overlay) + TIME_RESOLUTION_SEC > now
        and not call.is_last
        and overlay.get_status(call) != "cancelled"
    )
    by_direction: defaultdict[int, list[StopTime]] = defaultdict(list)
    for call in sorted(upcoming, key=lambda call: get_departure_at(call, overlay)):
        by_direction[call.pattern.direction].append(call)
    return [calls[:TRAINS_PER_DIRECTION] for _, calls in sorted(by_direction.items())]


def describe_train(stop_time: StopTime, overlay: Overlay) -> NearbyTrain:
    return NearbyTrain(
        route=describe_route(stop_time.pattern.route),
        destination=describe_stop(stop_time.pattern.stops[-1]),
        departure_time=to_datetime(get_departure_at(stop_time, overlay)),
        is_live=overlay.get_live_delay_min(stop_time) is not None,
    )
