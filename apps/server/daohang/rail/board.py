"""A station's next departures and arrivals: the timetable with the live overlay."""

from collections import Counter
from collections.abc import Callable, Iterable

from daohang.clock import DAY_SEC
from daohang.network.schemas import Station
from daohang.rail.describe import DIRECTIONS, get_call_fields, get_direction, get_summary_fields
from daohang.rail.schemas import BoardDirection, RailBoard, TrainDeparture
from daohang.timetable.entities import Stop, StopTime
from daohang.timetable.overlay import Overlay
from daohang.timetable.schemas import describe_stop
from daohang.timetable.timetable import Timetable

ROWS_PER_DIRECTION = 20
MAX_DELAY_SEC = 6 * 3600
# Times have no seconds, so the 08:10 train can still be at the platform at 08:10:59.
TIME_RESOLUTION_SEC = 60


def build_board(
    timetable: Timetable, station: Station, overlay: Overlay, start_at: float
) -> RailBoard:
    """List the trains from `start_at` on, up to a day ahead so that tomorrow's first shows."""
    stop = timetable.stops[station.stop_id]
    stop_times = timetable.list_stop_times(stop, start_at - MAX_DELAY_SEC, start_at + DAY_SEC)
    departures = (stop_time for stop_time in stop_times if not stop_time.is_last)
    arrivals = (stop_time for stop_time in stop_times if not stop_time.is_first)
    return RailBoard(
        **dict(overlay.describe_source()),
        station=station,
        directions=list_directions(timetable, stop),
        rows_per_direction=ROWS_PER_DIRECTION,
        departures=list_rows(departures, lambda call: call.departure_at, overlay, start_at),
        arrivals=list_rows(arrivals, lambda call: call.arrival_at, overlay, start_at),
    )


def list_rows(
    stop_times: Iterable[StopTime],
    get_scheduled_at: Callable[[StopTime], int],
    overlay: Overlay,
    start_at: float,
) -> list[TrainDeparture]:
    def get_expected_at(stop_time: StopTime) -> int:
        return get_scheduled_at(stop_time) + overlay.get_delay_sec(stop_time.run)

    upcoming = (
        call for call in stop_times if get_expected_at(call) + TIME_RESOLUTION_SEC > start_at
    )
    row_counts: Counter[int] = Counter()
    rows = []
    for stop_time in sorted(upcoming, key=get_expected_at):
        row_counts[stop_time.pattern.direction] += 1
        if row_counts[stop_time.pattern.direction] <= ROWS_PER_DIRECTION:
            call_fields = get_call_fields(stop_time, get_scheduled_at(stop_time), overlay)
            rows.append(TrainDeparture(**get_summary_fields(stop_time.run), **call_fields))
    return rows


def list_directions(timetable: Timetable, stop: Stop) -> list[BoardDirection]:
    """List the directions that serve `stop`, each with its most common next stop."""
    next_stop_counts = {direction: Counter[Stop]() for direction in DIRECTIONS[stop.operator]}
    served_directions = set()
    for pattern, stop_index in timetable.list_calls(stop):
        direction = get_direction(pattern)
        served_directions.add(direction)
        if stop_index + 1 < len(pattern.stops):
            next_stop_counts[direction][pattern.stops[stop_index + 1]] += len(pattern.trips)
    return [
        BoardDirection(
            direction=direction,
            next_station=describe_stop(counts.most_common(1)[0][0]) if counts else None,
        )
        for direction, counts in next_stop_counts.items()
        if direction in served_directions
    ]
