"""Imports average run times, which cost one call per route, a batch at a time."""

import asyncio
from collections import defaultdict

from sqlalchemy import Engine, select
from sqlalchemy.orm import Session

from daohang.bus.cities import CITIES, City
from daohang.bus.details import get_pattern_details, strip_authority_code
from daohang.bus.importer import load_stored_patterns
from daohang.bus.payloads import RouteTravelTimePayload
from daohang.bus.run_times import average_run_times
from daohang.importing.source import ImportContext, Source, SourceData
from daohang.tdx.errors import UpstreamError
from daohang.timetable.models import PatternRow, RunTimesRow

SOURCE_ID = "bus-run-times"
BATCH_ROUTE_COUNT = 600
# Failed routes are left for the next import. This many in a row mean that the source is down.
MAX_CONSECUTIVE_FAILURE_COUNT = 3

PendingRoutes = dict[tuple[City, str], list[PatternRow]]


async def load_run_times(context: ImportContext) -> SourceData | None:
    """Add the next batch of routes to the stored rows. A failure keeps what it has so far."""
    rows, pending_routes = await asyncio.to_thread(load_progress, context.engine)
    if not pending_routes:
        return None
    finished_count = 0
    errors: list[UpstreamError] = []
    for (city, route_id), patterns in list(pending_routes.items())[:BATCH_ROUTE_COUNT]:
        try:
            travel_times = await download_travel_times(context, city, route_id)
        except UpstreamError as error:
            errors.append(error)
            if len(errors) == MAX_CONSECUTIVE_FAILURE_COUNT:
                break
            continue
        errors.clear()
        rows += [
            RunTimesRow(pattern_id=item.id, run_times_sec=average_run_times(item, travel_times))
            for item in patterns
        ]
        finished_count += 1
    if finished_count == 0:
        raise errors[-1]
    context.remarks["routes left for the next import"] = len(pending_routes) - finished_count
    return SourceData(rows)


async def download_travel_times(
    context: ImportContext, city: City, route_id: str
) -> list[RouteTravelTimePayload]:
    path = f"{city.get_path('S2STravelTime')}/{strip_authority_code(route_id)}"
    try:
        return await context.download_rows(path, RouteTravelTimePayload)
    except UpstreamError as error:
        # A route that the source rejects is not requested again.
        if error.status_code in (400, 404):
            return []
        raise


def load_progress(engine: Engine) -> tuple[list[RunTimesRow], PendingRoutes]:
    """Return the stored rows that still apply, and the routes that lack one."""
    with Session(engine) as session:
        statement = select(RunTimesRow).where(RunTimesRow.source_id == SOURCE_ID)
        stored_rows = {row.pattern_id: row for row in session.scalars(statement)}
    rows = []
    pending_routes: PendingRoutes = defaultdict(list)
    for city in CITIES.values():
        for pattern in load_stored_patterns(engine, city) if city.has_run_times else []:
            if pattern.id in stored_rows:
                rows.append(stored_rows[pattern.id])
            elif not get_pattern_details(pattern)["has_full_timetable"]:
                pending_routes[city, pattern.route_id].append(pattern)
    return rows, pending_routes


RUN_TIME_SOURCE = Source(SOURCE_ID, load_run_times)
