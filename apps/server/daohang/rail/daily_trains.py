"""Collects a railway's trains date by date, without losing a stored date to an empty answer."""

import asyncio
from collections.abc import Awaitable, Callable, Iterable
from datetime import date

from sqlalchemy.orm import Session

from daohang.importing.source import EmptySourceError, ImportContext
from daohang.rail.train import Train, list_stored_trains
from daohang.tdx.errors import UpstreamError
from daohang.timetable.enums import Operator
from daohang.timetable.loader import load_timetable

UNPUBLISHED_DATE_STATUS_CODE = 400


async def collect_daily_trains(
    context: ImportContext,
    operator: Operator,
    download_trains: Callable[[date], Awaitable[Iterable[Train | None]]],
) -> dict[date, list[Train]]:
    """Return each date's trains: the downloaded ones, else the stored ones, else none."""
    downloaded: dict[date, list[Train]] = {}
    for service_date in context.dates:
        try:
            trains = list(await download_trains(service_date))
        except UpstreamError as error:
            if error.status_code != UNPUBLISHED_DATE_STATUS_CODE:
                raise
            trains = []
        context.remarks["runs with fewer than two stops skipped"] += trains.count(None)
        downloaded[service_date] = [train for train in trains if train]

    missing_dates = [service_date for service_date, trains in downloaded.items() if not trains]
    if not missing_dates:
        return downloaded
    stored = await asyncio.to_thread(load_stored_trains, context, operator, missing_dates)
    if missing_dates == context.dates and any(stored.values()):
        raise EmptySourceError(f"{operator} returned no trains for any date")
    context.remarks["dates kept from the stored timetable"] += sum(map(bool, stored.values()))
    return downloaded | stored


def load_stored_trains(
    context: ImportContext, operator: Operator, dates: list[date]
) -> dict[date, list[Train]]:
    with Session(context.engine) as session:
        timetable = load_timetable(session, source_id=operator)
    return {service_date: list_stored_trains(timetable, service_date) for service_date in dates}
