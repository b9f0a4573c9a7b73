"""Imports sources one by one. A failure leaves that source's stored data in place."""

import asyncio
import time
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import date
from typing import Literal

import structlog
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from daohang.clock import ONE_DAY, list_dates
from daohang.database import Database
from daohang.importing.models import SourceRow
from daohang.importing.source import EmptySourceError, ImportContext, Source
from daohang.importing.writer import extend_source, replace_source
from daohang.tdx.errors import UpstreamError
from daohang.upstream import Upstream

logger = structlog.get_logger()

Outcome = Literal["imported", "unchanged", "empty", "failed"]


@dataclass(frozen=True)
class SourceResult:
    source_id: str
    outcome: Outcome
    summary: str
    duration_sec: float


async def import_sources(
    sources: Sequence[Source],
    upstream: Upstream,
    database: Database,
    today: date,
    skip_current: bool = False,
) -> AsyncIterator[SourceResult]:
    """Import `sources`; with `skip_current`, only those that were not imported on `today`."""
    # Yesterday is included because its last trips run past midnight.
    dates = list_dates(today - ONE_DAY, today + ONE_DAY * upstream.settings.timetable_day_count)
    async with hold_import_lock(database):
        async with AsyncSession(database.async_engine) as session:
            stored_rows = {row.id: row for row in await session.scalars(select(SourceRow))}
        for source in sources:
            stored = stored_rows.get(source.id)
            if skip_current and stored and stored.first_date == dates[0]:
                continue
            stored_version = stored.upstream_version if stored else None
            started_at = time.perf_counter()
            context = ImportContext(upstream, database.engine, dates, stored_version)
            outcome, summary = await import_source(source, context)
            yield SourceResult(source.id, outcome, summary, time.perf_counter() - started_at)


async def import_source(source: Source, context: ImportContext) -> tuple[Outcome, str]:
    try:
        data = await source.load(context)
        if data is None:
            await asyncio.to_thread(extend_source, context.engine, source.id, context.dates)
            return "unchanged", f"version {context.stored_version}"
        if not data.rows:
            raise EmptySourceError("the source returned no rows")
        row_counts = await asyncio.to_thread(
            replace_source, context.engine, source.id, data, context.dates
        )
    except EmptySourceError as error:
        return "empty", str(error)
    except UpstreamError as error:
        return "failed", str(error)
    except Exception as error:
        logger.exception("import failed", source=source.id)
        return "failed", type(error).__name__
    counts = {**row_counts, **context.remarks}
    return "imported", ", ".join(f"{count:,} {name}" for name, count in counts.items() if count)


@asynccontextmanager
async def hold_import_lock(database: Database) -> AsyncIterator[None]:
    """Wait until no other process is importing. A lost connection releases the lock."""
    async with database.async_engine.begin() as connection:
        await connection.execute(select(func.pg_advisory_xact_lock(func.hashtext("import"))))
        yield
