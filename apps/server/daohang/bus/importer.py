"""Imports each city's network, regular schedules and fares, and then its dated timetable."""

import asyncio
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from functools import partial

import msgspec
from sqlalchemy import Engine, select
from sqlalchemy.orm import Session, defer

from daohang.bus.cities import CITIES, City
from daohang.bus.details import get_pattern_details
from daohang.bus.fare_rows import build_fare_rows
from daohang.bus.pattern_rows import NetworkBuilder
from daohang.bus.payloads import (
    RouteFarePayload,
    RoutePayload,
    SchedulePayload,
    ShapePayload,
    StopOfRoutePayload,
    VersionPayload,
)
from daohang.bus.schedule_rows import ScheduleBuilder, group_schedules
from daohang.importing.models import ImportedRow
from daohang.importing.source import EmptySourceError, ImportContext, Source, SourceData
from daohang.tdx.errors import UpstreamError
from daohang.timetable.models import HeadwayRow, PatternRow, TripRow

# Raise this when the rows built from unchanged data change, so that every city is imported again.
ROW_FORMAT_VERSION = 1
SHAPE_FIELDS = {"$select": "RouteUID,SubRouteUID,Direction,Geometry"}


@dataclass(frozen=True)
class CityPayloads:
    routes: Sequence[RoutePayload]
    stop_lists: Sequence[StopOfRoutePayload]
    schedules: Sequence[SchedulePayload] = ()
    shapes: Sequence[ShapePayload] = ()
    fares: Sequence[RouteFarePayload] = ()


async def load_city(city: City, context: ImportContext) -> SourceData | None:
    version = await download_version(city, context)
    if version and version == context.stored_version:
        return None
    routes = await context.download_rows(city.get_path("Route"), RoutePayload)
    if not routes:
        raise EmptySourceError("the source has no routes")
    stop_lists = await context.download_rows(city.get_path("StopOfRoute"), StopOfRoutePayload)
    schedules = await context.download_rows(city.get_path("Schedule"), SchedulePayload)
    if not schedules and await asyncio.to_thread(has_stored_schedule, context.engine, city):
        raise EmptySourceError("the source has no schedules")
    shapes = await context.download_rows(city.get_path("Shape"), ShapePayload, params=SHAPE_FIELDS)
    fares = await download_fares(city, context)
    payloads = CityPayloads(routes, stop_lists, schedules, shapes, fares or [])
    rows = await asyncio.to_thread(
        build_city_rows, city, payloads, context.dates[0], context.remarks
    )
    # Without a version, the next import tries the fares again.
    return SourceData(rows, None if fares is None else version)


async def download_version(city: City, context: ImportContext) -> str | None:
    body = await context.upstream.tdx.download(city.get_path("DataVersion"))
    try:
        version_id = msgspec.json.decode(body, type=VersionPayload, strict=False).version_id
    except msgspec.DecodeError:
        return None
    return f"{version_id}/{ROW_FORMAT_VERSION}" if version_id else None


async def download_fares(city: City, context: ImportContext) -> list[RouteFarePayload] | None:
    """Return None on failure: a city is more useful without fares than not at all."""
    if not city.has_fares:
        return []
    try:
        return await context.download_rows(city.get_path("RouteFare"), RouteFarePayload)
    except UpstreamError:
        context.remarks["fare downloads failed"] += 1
        return None


def build_city_rows(
    city: City, payloads: CityPayloads, first_date: date, remarks: Counter[str]
) -> list[ImportedRow]:
    network = NetworkBuilder(city, payloads.shapes, remarks).build_rows(
        payloads.routes, payloads.stop_lists
    )
    builder = ScheduleBuilder(city.source_id, first_date, remarks)
    for pattern, schedules in group_schedules(payloads.schedules, network.patterns):
        trips, headways = builder.add_schedules(pattern, schedules)
        record_schedule_kind(pattern, trips, headways)
    fares = build_fare_rows(network.patterns, payloads.fares)
    return [*network.stops, *network.routes, *network.patterns, *builder.rows, *fares]


def record_schedule_kind(
    pattern: PatternRow, trips: list[TripRow], headways: list[HeadwayRow]
) -> None:
    full_trips = [trip for trip in trips if trip.timed_stop_indexes is None]
    details = get_pattern_details(pattern)
    details["has_schedule"] = bool(trips or headways)
    details["has_full_timetable"] = len(full_trips) == len(trips) > 0 and not headways


def load_stored_patterns(engine: Engine, city: City) -> list[PatternRow]:
    statement = select(PatternRow).where(PatternRow.source_id == city.source_id)
    with Session(engine) as session:
        return list(session.scalars(statement.options(defer(PatternRow.shape))))


def has_stored_schedule(engine: Engine, city: City) -> bool:
    patterns = load_stored_patterns(engine, city)
    return any(get_pattern_details(pattern)["has_schedule"] for pattern in patterns)


def get_dated_source_id(city: City) -> str:
    return f"{city.source_id}-dated"


async def load_dated_timetable(city: City, context: ImportContext) -> SourceData:
    """Load today's timetable, which changes daily while the city's version does not."""
    patterns = await asyncio.to_thread(load_stored_patterns, context.engine, city)
    if not patterns:
        raise EmptySourceError(f"{city.source_id} has no patterns")
    schedules = await context.download_rows(city.get_path("DailyTimeTable"), SchedulePayload)
    rows = await asyncio.to_thread(
        build_dated_rows, city, patterns, schedules, context.dates[0], context.remarks
    )
    return SourceData(rows)


def build_dated_rows(
    city: City,
    patterns: Sequence[PatternRow],
    schedules: Sequence[SchedulePayload],
    first_date: date,
    remarks: Counter[str],
) -> list[ImportedRow]:
    builder = ScheduleBuilder(get_dated_source_id(city), first_date, remarks)
    dated_schedules = [schedule for schedule in schedules if schedule.bus_date]
    for pattern, pattern_schedules in group_schedules(dated_schedules, patterns):
        builder.add_schedules(pattern, pattern_schedules)
    return builder.rows


CITY_SOURCES = [Source(city.source_id, partial(load_city, city)) for city in CITIES.values()]
DATED_SOURCES = [
    Source(get_dated_source_id(city), partial(load_dated_timetable, city))
    for city in CITIES.values()
    if city.has_dated_timetable
]
