"""A metro station's next trains by line and destination."""

from collections import defaultdict
from typing import Any

from daohang.clock import DAY_SEC, to_date, to_datetime
from daohang.dataset import Dataset
from daohang.metro.live import LivePredictions
from daohang.metro.predictions import ExpectedCall, apply_predictions
from daohang.metro.schemas import (
    MetroArrival,
    MetroBoard,
    MetroDeparture,
    MetroHeadway,
    MetroService,
)
from daohang.metro.service_days import DAY_BOUNDARY_TIME
from daohang.metro.services import (
    ServiceKey,
    filter_service_calls,
    find_headway,
    find_service_hours,
    get_service_key,
    list_regular_services,
)
from daohang.metro.stations import list_station_stops
from daohang.network.stations import build_station_index
from daohang.rail.board import TIME_RESOLUTION_SEC
from daohang.timetable.entities import Stop, StopTime
from daohang.timetable.enums import get_local_id
from daohang.timetable.schemas import describe_route, describe_stop
from daohang.timetable.timetable import Timetable

ROWS_PER_SERVICE = 6
WINDOW_SEC = 5400
# A live countdown can belong to a train that was due this long ago.
MAX_DELAY_SEC = 900
# An occasional short working is listed from this long before it leaves.
OCCASIONAL_SERVICE_WINDOW_SEC = 1800


def build_metro_board(
    dataset: Dataset, stop: Stop, live: LivePredictions, start_at: float
) -> MetroBoard:
    """List the trains from `start_at` on, up to a day ahead so that tomorrow's first shows."""
    timetable = dataset.timetable
    services: list[MetroService] = []
    departures: list[ExpectedCall] = []
    arrivals: list[StopTime] = []
    # The line that the request names comes first.
    for line_stop in sorted(list_station_stops(dataset, stop), key=lambda item: item is not stop):
        regular_keys = list_regular_services(timetable, line_stop)
        calls = list_board_calls(timetable, line_stop, regular_keys, start_at)
        ending_calls = [call for call in calls if call.is_last and call.arrival_at >= start_at]
        arrivals += ending_calls[:ROWS_PER_SERVICE]
        for key, next_calls in group_next_calls(line_stop, calls, live, start_at).items():
            is_imminent = next_calls[0].expected_at < start_at + OCCASIONAL_SERVICE_WINDOW_SEC
            if key in regular_keys or is_imminent:
                services.append(describe_service(timetable, key, calls, start_at))
                departures += next_calls
    return MetroBoard(
        updated_at=to_datetime(live.updated_at) if live.updated_at else None,
        live_status=live.status,
        station=dataset.get_index(build_station_index)[stop],
        services=services,
        departures=[
            describe_departure(call)
            for call in sorted(departures, key=lambda call: call.expected_at)
        ],
        arrivals=[
            MetroArrival(**get_call_fields(call))
            for call in sorted(arrivals, key=lambda call: call.arrival_at)
        ],
    )


def list_board_calls(
    timetable: Timetable, stop: Stop, regular_keys: set[ServiceKey], start_at: float
) -> list[StopTime]:
    """Return the calls within `WINDOW_SEC`, or within a day if a regular service has none."""
    calls = timetable.list_stop_times(stop, start_at - MAX_DELAY_SEC, start_at + WINDOW_SEC)
    # An imminent call does not count, because a live source can still drop it.
    later_patterns = {
        call.pattern for call in calls if call.departure_at > start_at + MAX_DELAY_SEC
    }
    if regular_keys <= {get_service_key(stop, pattern) for pattern in later_patterns}:
        return calls
    return timetable.list_stop_times(stop, start_at - MAX_DELAY_SEC, start_at + DAY_SEC)


def group_next_calls(
    stop: Stop, calls: list[StopTime], live: LivePredictions, start_at: float
) -> dict[ServiceKey, list[ExpectedCall]]:
    """Return each service's next calls, in an order of services that does not change."""
    departures = [call for call in calls if not call.is_last]
    groups: defaultdict[ServiceKey, list[ExpectedCall]] = defaultdict(list)
    for call in apply_predictions(stop, departures, live.predictions, start_at):
        if call.prediction or call.expected_at + TIME_RESOLUTION_SEC > start_at:
            groups[get_service_key(stop, call.stop_time.pattern)].append(call)
    keys = sorted(groups, key=lambda key: (key.direction, key.id))
    return {key: groups[key][:ROWS_PER_SERVICE] for key in keys}


def describe_service(
    timetable: Timetable, key: ServiceKey, stop_calls: list[StopTime], start_at: float
) -> MetroService:
    calls = list(filter_service_calls(timetable, key, stop_calls))
    hours = find_service_hours(timetable, key, to_date(start_at - DAY_BOUNDARY_TIME))
    headway = find_headway(calls, hours, start_at)
    line = timetable.lines[key.route.details["line_id"]]
    return MetroService(
        id=key.id,
        station_id=get_local_id(key.stop.id),
        route=describe_route(key.route),
        is_express=key.route.details["is_express"],
        direction=key.direction,
        is_loop=line.stops[0] is line.stops[-1] is key.destination,
        destination=describe_stop(key.destination),
        next_station=describe_stop(calls[0].pattern.stops[calls[0].stop_index + 1]),
        first_train_time=to_datetime(hours[0]) if hours else None,
        last_train_time=to_datetime(hours[1]) if hours else None,
        headway=MetroHeadway(min_minutes=headway.min_sec // 60, max_minutes=headway.max_sec // 60)
        if headway
        else None,
    )


def get_call_fields(call: StopTime) -> dict[str, Any]:
    """Return the fields of `MetroArrival`."""
    return {
        "station_id": get_local_id(call.stop.id),
        "route_id": call.pattern.route.id,
        "service_date": call.run.service_date,
        "destination": describe_stop(call.pattern.stops[-1]),
        "scheduled_time": to_datetime(call.departure_at),
        "is_approximate": call.run.trip.headway is not None,
    }


def describe_departure(call: ExpectedCall) -> MetroDeparture:
    stop_time, prediction = call
    return MetroDeparture(
        **get_call_fields(stop_time),
        service_id=get_service_key(stop_time.stop, stop_time.pattern).id,
        estimated_time=to_datetime(prediction.expected_at) if prediction else None,
        has_seconds=bool(prediction and prediction.has_seconds),
        crowding=prediction.crowding if prediction else None,
    )
