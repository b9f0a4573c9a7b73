"""The next trains in each direction from a station."""

from collections import defaultdict
from collections.abc import Hashable, Iterable, Iterator
from typing import NamedTuple

from daohang.bus.schemas import NearbyStation
from daohang.clock import to_datetime
from daohang.context import RequestContext
from daohang.metro.board import build_metro_board
from daohang.metro.live import get_predictions
from daohang.metro.schemas import MetroBoard
from daohang.metro.systems import SYSTEMS
from daohang.nearby.schemas import NearbyTrain, NearbyTrainDirection
from daohang.rail.board import MAX_DELAY_SEC, TIME_RESOLUTION_SEC
from daohang.rail.live import get_overlay
from daohang.schemas import LiveResponse
from daohang.timetable.entities import StopTime
from daohang.timetable.overlay import Overlay
from daohang.timetable.schemas import describe_route, describe_stop

HORIZON_SEC = 2 * 3600
TRAINS_PER_DIRECTION = 3

# A key that trains in one direction share, and a train.
DirectedTrain = tuple[Hashable, NearbyTrain]


class StationTrains(NamedTuple):
    source: LiveResponse
    directions: list[NearbyTrainDirection]


async def find_station_trains(context: RequestContext, station: NearbyStation) -> StationTrains:
    stop = context.timetable.stops[station.stop_id]
    now, end_at = context.now, context.now + HORIZON_SEC
    if station.operator in SYSTEMS:
        board = build_metro_board(context.dataset, stop, await get_predictions(context, stop), now)
        return StationTrains(board, group_trains(station, list_metro_trains(board), end_at))
    overlay = await get_overlay(context, station.operator)
    calls = context.timetable.list_stop_times(stop, now - MAX_DELAY_SEC, end_at)
    trains = list_railway_trains(calls, overlay, now)
    return StationTrains(overlay.describe_source(), group_trains(station, trains, end_at))


def group_trains(
    station: NearbyStation, trains: Iterable[DirectedTrain], end_at: float
) -> list[NearbyTrainDirection]:
    """Keep each direction's first few of `trains`, which are in time order, until `end_at`."""
    trains_by_key: defaultdict[Hashable, list[NearbyTrain]] = defaultdict(list)
    for key, train in trains:
        if train.departure_time.timestamp() <= end_at:
            trains_by_key[key].append(train)
    return [
        NearbyTrainDirection(station=station, trains=items[:TRAINS_PER_DIRECTION])
        for items in trains_by_key.values()
    ]


def list_metro_trains(board: MetroBoard) -> Iterator[DirectedTrain]:
    services = {service.id: service for service in board.services}
    for departure in board.departures:
        service = services[departure.service_id]
        is_live = departure.estimated_time is not None
        train = NearbyTrain(
            route=service.route,
            destination=departure.destination,
            departure_time=departure.estimated_time or departure.scheduled_time,
            is_live=is_live,
            headway=service.headway if departure.is_approximate and not is_live else None,
        )
        yield (service.route.id, service.direction), train


def list_railway_trains(
    calls: list[StopTime], overlay: Overlay, now: float
) -> Iterator[DirectedTrain]:
    def get_departure_at(call: StopTime) -> int:
        return call.departure_at + overlay.get_delay_sec(call.run)

    upcoming = (call for call in calls if get_departure_at(call) + TIME_RESOLUTION_SEC > now)
    for call in sorted(upcoming, key=get_departure_at):
        if call.is_last or overlay.get_status(call) == "cancelled":
            continue
        train = NearbyTrain(
            route=describe_route(call.pattern.route),
            destination=describe_stop(call.pattern.stops[-1]),
            departure_time=to_datetime(get_departure_at(call)),
            is_live=overlay.get_live_delay_min(call) is not None,
            headway=None,
        )
        yield call.pattern.direction, train
