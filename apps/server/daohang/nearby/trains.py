"""The next trains in each direction from a station."""

from collections import defaultdict
from typing import NamedTuple

from daohang.bus.schemas import NearbyStation
from daohang.clock import to_datetime
from daohang.context import RequestContext
from daohang.metro import board as metro_board
from daohang.metro.live import get_predictions
from daohang.metro.schemas import MetroHeadway
from daohang.metro.stations import list_station_stops
from daohang.metro.systems import SYSTEMS
from daohang.nearby.schemas import NearbyTrain, NearbyTrainDirection
from daohang.rail import board as rail_board
from daohang.rail.live import get_overlay
from daohang.schemas import LiveResponse
from daohang.timetable.entities import Stop, StopTime
from daohang.timetable.enums import Operator
from daohang.timetable.schemas import describe_route, describe_stop

RAILWAY_HORIZON_SEC = 7200
METRO_HORIZON_SEC = 3600
TRAINS_PER_DIRECTION = 3


class Departure(NamedTuple):
    call: StopTime
    expected_at: float
    is_live: bool


class StationTrains(NamedTuple):
    source: LiveResponse
    directions: list[NearbyTrainDirection]


async def find_station_trains(context: RequestContext, station: NearbyStation) -> StationTrains:
    stop = context.timetable.stops[station.stop_id]
    if station.operator in SYSTEMS:
        source, departures = await load_metro_departures(context, stop)
    else:
        source, departures = await load_railway_departures(context, station.operator, stop)
    # Each line of a metro transfer station has its own stop.
    by_direction: defaultdict[tuple[Stop, int], list[Departure]] = defaultdict(list)
    for departure in sorted(departures, key=lambda item: item.expected_at):
        by_direction[departure.call.stop, departure.call.pattern.direction].append(departure)
    directions = [
        NearbyTrainDirection(
            station=station, trains=[describe_train(item) for item in items[:TRAINS_PER_DIRECTION]]
        )
        for items in by_direction.values()
    ]
    return StationTrains(source, directions)


async def load_metro_departures(
    context: RequestContext, stop: Stop
) -> tuple[LiveResponse, list[Departure]]:
    live, now = await get_predictions(context, stop), context.now
    departures = []
    for line_stop in list_station_stops(context.dataset, stop):
        calls = context.timetable.list_stop_times(
            line_stop, now - metro_board.MAX_DELAY_SEC, now + METRO_HORIZON_SEC
        )
        departures += [
            Departure(item.stop_time, item.expected_at, is_live=item.prediction is not None)
            for items in metro_board.group_next_calls(line_stop, calls, live, now).values()
            for item in items
        ]
    updated_at = to_datetime(live.updated_at) if live.updated_at else None
    return LiveResponse(updated_at=updated_at, live_status=live.status), departures


async def load_railway_departures(
    context: RequestContext, operator: Operator, stop: Stop
) -> tuple[LiveResponse, list[Departure]]:
    overlay, now = await get_overlay(context, operator), context.now
    calls = context.timetable.list_stop_times(
        stop, now - rail_board.MAX_DELAY_SEC, now + RAILWAY_HORIZON_SEC
    )
    departures = []
    for call in calls:
        expected_at = call.departure_at + overlay.get_delay_sec(call.run)
        has_left = expected_at + rail_board.TIME_RESOLUTION_SEC <= now
        if not (has_left or call.is_last or overlay.get_status(call) == "cancelled"):
            is_live = overlay.get_live_delay_min(call) is not None
            departures.append(Departure(call, expected_at, is_live))
    return overlay.describe_source(), departures


def describe_train(departure: Departure) -> NearbyTrain:
    pattern = departure.call.pattern
    headway = None if departure.is_live else departure.call.run.trip.headway
    return NearbyTrain(
        route=describe_route(pattern.route),
        destination=describe_stop(pattern.stops[-1]),
        departure_time=to_datetime(departure.expected_at),
        is_live=departure.is_live,
        headway=MetroHeadway(min_minutes=headway.min_sec // 60, max_minutes=headway.max_sec // 60)
        if headway
        else None,
    )
