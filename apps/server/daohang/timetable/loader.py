"""Builds the in-memory timetable from stored rows."""

from collections.abc import Callable, Iterable, Sequence
from datetime import date
from typing import Any

import numpy as np
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from daohang.importing.models import ImportedRow, SourceRow
from daohang.timetable.calendar import Calendar, Service
from daohang.timetable.entities import Line, Pattern, Route, Stop
from daohang.timetable.enums import Operator, TransitMode
from daohang.timetable.models import (
    HeadwayRow,
    HolidayRow,
    LineRow,
    PatternRow,
    RouteRow,
    RunTimesRow,
    ServiceRow,
    StopRow,
    TripRow,
)
from daohang.timetable.pattern_trips import TripBuilder
from daohang.timetable.timetable import Timetable

# Returns a model's rows, or records with the same attributes.
RowReader = Callable[[type[ImportedRow]], Iterable[Any]]

FETCH_ROW_COUNT = 2000


def load_timetable(session: Session, source_id: str | None = None) -> Timetable:
    """Load every source, or only `source_id`."""

    def read_rows(model: type[ImportedRow]) -> Iterable[Any]:
        # Plain records, in batches: ORM objects for a nation's trips take several times as long.
        statement = select(model.__table__).order_by(*model.__table__.primary_key)
        if source_id:
            statement = statement.where(model.source_id == source_id)
        return session.connection().execute(statement.execution_options(yield_per=FETCH_ROW_COUNT))

    first_date, last_date = session.execute(
        select(func.min(SourceRow.first_date), func.max(SourceRow.last_date))
    ).one()
    return assemble_timetable(read_rows, (first_date or date.max, last_date or date.min))


def build_timetable(rows: Sequence[ImportedRow], date_range: tuple[date, date]) -> Timetable:
    return assemble_timetable(
        lambda model: [row for row in rows if isinstance(row, model)], date_range
    )


def assemble_timetable(read_rows: RowReader, date_range: tuple[date, date]) -> Timetable:
    stops = {row.id: build_stop(row) for row in read_rows(StopRow)}
    lines = {row.id: build_line(row, stops) for row in read_rows(LineRow)}
    routes = {row.id: build_route(row) for row in read_rows(RouteRow)}
    services = {row.id: build_service(row) for row in read_rows(ServiceRow)}
    measured_run_times = {row.pattern_id: row.run_times_sec for row in read_rows(RunTimesRow)}
    builders = {}
    for row in read_rows(PatternRow):
        pattern = build_pattern(row, routes[row.route_id], stops)
        pattern.route.patterns.append(pattern)
        run_times_sec = measured_run_times.get(row.id) or row.run_times_sec or []
        builders[row.id] = TripBuilder(pattern, np.array(run_times_sec, np.int32))
    # A dated timetable can outlive a pattern, because the two are separate sources.
    for row in read_rows(TripRow):
        if builder := builders.get(row.pattern_id):
            builder.add_trip(row, services[row.service_id])
    for row in read_rows(HeadwayRow):
        if builder := builders.get(row.pattern_id):
            builder.add_headway(row, services[row.service_id])
    patterns = [builder.finish_pattern() for builder in builders.values()]
    calendar = Calendar(read_rows(HolidayRow))
    return Timetable(stops, lines, routes, patterns, calendar, date_range)


def build_stop(row: StopRow) -> Stop:
    operator = Operator(row.operator) if row.operator else None
    return Stop(row.id, operator, row.name_zh, row.name_en, row.lat, row.lon, row.details)


def build_line(row: LineRow, stops: dict[str, Stop]) -> Line:
    return Line(
        id=row.id,
        operator=Operator(row.operator or ""),
        name_zh=row.name_zh,
        name_en=row.name_en,
        color_hex=row.color_hex,
        stops=[stops[stop_id] for stop_id in row.stop_ids],
        shape=row.shape,
        details=row.details,
    )


def build_route(row: RouteRow) -> Route:
    return Route(
        id=row.id,
        operator=Operator(row.operator) if row.operator else None,
        mode=TransitMode(row.mode),
        name_zh=row.name_zh,
        name_en=row.name_en,
        short_name_zh=row.short_name_zh,
        short_name_en=row.short_name_en,
        color_hex=row.color_hex,
        details=row.details,
    )


def build_service(row: ServiceRow) -> Service:
    return Service(
        id=row.id,
        weekdays=frozenset(row.weekdays),
        runs_on_holidays=row.runs_on_holidays,
        added_dates=frozenset(row.added_dates),
        removed_dates=frozenset(row.removed_dates),
        is_exclusive=row.is_exclusive,
    )


def build_pattern(row: PatternRow, route: Route, stops: dict[str, Stop]) -> Pattern:
    no_times = np.empty((0, len(row.stop_ids)), np.int32)
    return Pattern(
        id=row.id,
        route=route,
        direction=row.direction,
        stops=[stops[stop_id] for stop_id in row.stop_ids],
        can_board=row.can_board,
        can_alight=row.can_alight,
        shape=row.shape,
        distances_m=row.distances_m,
        details=row.details,
        trips=[],
        arrival_times=no_times,
        departure_times=no_times,
    )
