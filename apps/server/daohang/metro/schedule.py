"""Turns one metro system's data into schedule rows."""

from collections import Counter, defaultdict
from collections.abc import Collection
from functools import cache
from itertools import accumulate, pairwise

from daohang.importing.models import ImportedRow
from daohang.importing.source import EmptySourceError
from daohang.metro.network import (
    MetroData,
    RoutePath,
    build_line_rows,
    build_metro_stop_rows,
    build_route_row,
    list_route_paths,
)
from daohang.metro.payloads import FrequencyPayload
from daohang.metro.service_days import build_service_row, list_day_types, parse_metro_time
from daohang.metro.station_timetables import MetroPattern, group_departures
from daohang.metro.trip_linking import link_trips
from daohang.timetable.enums import qualify_id
from daohang.timetable.models import HeadwayRow, PatternRow, RouteRow, ServiceRow, TripRow
from daohang.timetable.track import TrackNetwork

# For a segment without a published run time.
DEFAULT_SPEED_M_PER_SEC = 10
DEFAULT_DWELL_SEC = 45
# In the details of a pattern that runs by headway: [day types, first, last] lists by stop ID.
SERVICE_HOURS_KEY = "service_hours"


def build_metro_rows(data: MetroData, remarks: Counter[str]) -> list[ImportedRow]:
    stops = build_metro_stop_rows(data)
    paths = list_route_paths(data, stops)
    shapes_wkt = [shape.geometry for shape in data.shapes]
    if not paths:
        raise EmptySourceError(f"{data.operator} returned no stations, lines or routes")
    track = TrackNetwork(list(stops.values()), [path.stop_ids for path in paths], shapes_wkt)
    schedule = ScheduleBuilder(data, track)
    schedule.add_trips(paths, remarks)
    timetabled_line_ids = {row.line_id for row in data.timetables}
    for path in paths:
        if path.line_id not in timetabled_line_ids:
            schedule.add_headways(path)
    if not schedule.patterns:
        raise EmptySourceError(f"{data.operator} returned no timetables or headways")

    rows: list[ImportedRow] = [*stops.values(), *schedule.list_rows()]
    for line in data.lines:
        line_paths = [path for path in paths if path.line_id == line.line_id]
        rows += build_line_rows(build_route_row(data.operator, line, False), line_paths, track)
    return rows


class ScheduleBuilder:
    """Collects trips and headways, with the routes, patterns and services that they refer to."""

    def __init__(self, data: MetroData, track: TrackNetwork) -> None:
        self.patterns: dict[MetroPattern, PatternRow] = {}
        self._data = data
        self._track = track
        self._routes: dict[str, RouteRow] = {}
        self._services: dict[str, ServiceRow] = {}
        self._trips: list[TripRow] = []
        self._headways: dict[tuple[str, str, int], HeadwayRow] = {}
        self._run_times_sec = index_run_times(data)
        self._has_holiday_schedule = any(
            row.service_day.national_holidays for row in data.timetables or data.frequencies
        )

    def list_rows(self) -> list[ImportedRow]:
        return [
            *self._routes.values(),
            *self.patterns.values(),
            *self._services.values(),
            *self._trips,
            *self._headways.values(),
        ]

    def add_trips(self, paths: list[RoutePath], remarks: Counter[str]) -> None:
        # Most day types share a timetable.
        link_once = cache(link_trips)
        day_types_by_trip: defaultdict[tuple[MetroPattern, tuple[int, ...]], list[int]]
        day_types_by_trip = defaultdict(list)
        for (pattern, day_type), departures in group_departures(self._data, paths, remarks).items():
            times = tuple(frozenset(departures[stop_id]) for stop_id in pattern.stop_ids[:-1])
            for trip in link_once(times, self._list_run_times(pattern.stop_ids)):
                stop_ids = pattern.stop_ids[trip.first_index :][: len(trip.times)]
                day_types_by_trip[pattern._replace(stop_ids=stop_ids), trip.times].append(day_type)
        for (pattern, trip_times), day_types in day_types_by_trip.items():
            self._trips.append(
                TripRow(
                    id=qualify_id(self._data.operator, str(len(self._trips))),
                    pattern_id=self._get_pattern(pattern).id,
                    service_id=self._get_service_id(set(day_types)),
                    arrival_times=list(trip_times),
                    departure_times=list(trip_times),
                )
            )

    def add_headways(self, path: RoutePath) -> None:
        for frequency in self._data.frequencies:
            if frequency.route_id == path.tdx_route_id:
                key = MetroPattern(path.line_id, path.direction, False, path.stop_ids)
                pattern = self._get_pattern(key)
                pattern.run_times_sec = [0, *accumulate(self._list_run_times(path.stop_ids))]
                pattern.details[SERVICE_HOURS_KEY] = index_service_hours(self._data, path)
                service_id = self._get_service_id(list_day_types(frequency.service_day))
                for row in build_headway_rows(frequency, pattern.id, service_id):
                    self._headways[pattern.id, service_id, row.start_time] = row

    def _list_run_times(self, stop_ids: tuple[str, ...]) -> tuple[int, ...]:
        distances_m = self._track.trace_path(stop_ids).stop_distances_m
        return tuple(
            self._run_times_sec.get(frozenset(segment))
            or round((end_m - start_m) / DEFAULT_SPEED_M_PER_SEC) + DEFAULT_DWELL_SEC
            for segment, (start_m, end_m) in zip(
                pairwise(stop_ids), pairwise(distances_m), strict=True
            )
        )

    def _get_service_id(self, day_types: Collection[int]) -> str:
        service = build_service_row(self._data.operator, day_types, self._has_holiday_schedule)
        return self._services.setdefault(service.id, service).id

    def _get_pattern(self, key: MetroPattern) -> PatternRow:
        if key not in self.patterns:
            line = next(line for line in self._data.lines if line.line_id == key.line_id)
            route = build_route_row(self._data.operator, line, key.is_express)
            self._routes.setdefault(route.id, route)
            path = self._track.trace_path(key.stop_ids)
            self.patterns[key] = PatternRow(
                id=qualify_id(self._data.operator, str(len(self.patterns))),
                route_id=route.id,
                direction=key.direction,
                stop_ids=list(key.stop_ids),
                can_board=[True] * len(key.stop_ids),
                can_alight=[True] * len(key.stop_ids),
                shape=path.shape,
                distances_m=path.stop_distances_m,
                details={"passed_distances_m": path.passed_distances_m},
            )
        return self.patterns[key]


def index_run_times(data: MetroData) -> dict[frozenset[str], int]:
    """Return the shortest published time of each station pair; a loop also lists the long way."""
    run_times_sec: dict[frozenset[str], int] = {}
    for row in (row for route in data.travel_times for row in route.travel_times):
        station_ids = row.from_station_id, row.to_station_id
        pair = frozenset(qualify_id(data.operator, station_id) for station_id in station_ids)
        time_sec = row.run_time + (row.stop_time or 0)
        run_times_sec[pair] = min(time_sec, run_times_sec.get(pair, time_sec))
    return run_times_sec


def index_service_hours(
    data: MetroData, path: RoutePath
) -> dict[str, list[tuple[list[int], int, int]]]:
    """Return the published first and last trains, which headways alone do not give."""
    hours = defaultdict(list)
    for row in data.first_last_trains:
        if qualify_id(data.operator, row.destination_id) == path.stop_ids[-1]:
            first_time, last_time = map(
                parse_metro_time, (row.first_train_time, row.last_train_time)
            )
            stop_id = qualify_id(data.operator, row.station_id)
            hours[stop_id].append((list_day_types(row.service_day), first_time, last_time))
    return dict(hours)


def build_headway_rows(
    frequency: FrequencyPayload, pattern_id: str, service_id: str
) -> list[HeadwayRow]:
    rows = [
        HeadwayRow(
            pattern_id=pattern_id,
            service_id=service_id,
            start_time=parse_metro_time(headway.start_time),
            end_time=parse_metro_time(headway.end_time),
            min_headway_sec=(max(headway.min_headway_mins, 0) or headway.max_headway_mins) * 60,
            max_headway_sec=headway.max_headway_mins * 60,
        )
        for headway in frequency.headways
        if headway.max_headway_mins > 0
    ]
    if rows:
        # A band excludes its end, but the last train leaves at the end of the last band.
        max(rows, key=lambda row: row.end_time).end_time += 1
    return rows
