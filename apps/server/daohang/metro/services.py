"""Groups a stop's trains by line, direction and destination."""

from collections import Counter
from collections.abc import Iterable, Iterator
from datetime import date
from typing import NamedTuple

from daohang.clock import get_midnight
from daohang.metro.schedule import SERVICE_HOURS_KEY
from daohang.metro.service_days import HOLIDAY
from daohang.timetable.entities import Headway, Pattern, Route, Stop, StopTime
from daohang.timetable.timetable import Timetable

# A destination with a smaller share of the busiest one's trains is an occasional short working.
REGULAR_SHARE = 0.4


class ServiceKey(NamedTuple):
    stop: Stop
    route: Route
    direction: int
    destination: Stop

    @property
    def id(self) -> str:
        return f"{self.stop.id}/{self.route.id}/{self.direction}/{self.destination.id}"


def get_service_key(stop: Stop, pattern: Pattern) -> ServiceKey:
    return ServiceKey(stop, pattern.route, pattern.direction, pattern.stops[-1])


def filter_service_calls(
    timetable: Timetable, key: ServiceKey, calls: Iterable[StopTime]
) -> Iterator[StopTime]:
    """Return the departures of the service `key` among `calls`, which are at its stop."""
    patterns = {
        pattern
        for pattern, _ in timetable.list_calls(key.stop)
        if get_service_key(key.stop, pattern) == key
    }
    return (call for call in calls if call.run.trip.pattern in patterns and not call.is_last)


def list_regular_services(timetable: Timetable, stop: Stop) -> set[ServiceKey]:
    trip_counts: Counter[ServiceKey] = Counter()
    for pattern, stop_index in timetable.list_calls(stop):
        if stop_index < len(pattern.stops) - 1:
            trip_counts[get_service_key(stop, pattern)] += len(pattern.trips)
    busiest_counts: Counter[int] = Counter()
    for key, trip_count in trip_counts.items():
        busiest_counts[key.direction] = max(busiest_counts[key.direction], trip_count)
    return {
        key
        for key, trip_count in trip_counts.items()
        if trip_count >= busiest_counts[key.direction] * REGULAR_SHARE
    }


def find_service_hours(
    timetable: Timetable, key: ServiceKey, service_date: date
) -> tuple[int, int] | None:
    """Return the instants of the first and the last train on `service_date`."""
    calls = timetable.list_day_stop_times(key.stop, service_date)
    first = next(filter_service_calls(timetable, key, calls), None)
    last = next(filter_service_calls(timetable, key, reversed(calls)), None)
    if first is None or last is None:
        return None
    calendar = timetable.calendar
    is_holiday = calendar.is_holiday(service_date)
    day_type = HOLIDAY if is_holiday else calendar.get_schedule_weekday(service_date)
    published_hours = first.pattern.details.get(SERVICE_HOURS_KEY, {}).get(key.stop.id, [])
    for day_types, first_time, last_time in published_hours:
        if day_type in day_types:
            return get_midnight(service_date) + first_time, get_midnight(service_date) + last_time
    return first.departure_at, last.departure_at


def find_headway(
    calls: list[StopTime], hours: tuple[int, int] | None, instant: float
) -> Headway | None:
    """Return the headway of the train nearest to `instant`, if that is within `hours`."""
    if hours is None or not hours[0] <= instant <= hours[1]:
        return None
    return min(calls, key=lambda call: abs(call.departure_at - instant)).run.trip.headway
