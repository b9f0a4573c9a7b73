"""Keeps a running server's static data current."""

import asyncio
from datetime import datetime

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler

from daohang.clock import TAIPEI, to_date
from daohang.context import Services
from daohang.importing.runner import import_sources
from daohang.registry import SOURCES

RELOAD_INTERVAL_SEC = 30

logger = structlog.get_logger()


async def import_outdated_sources(services: Services) -> None:
    """Import each source that no replica has imported today."""
    today = to_date(services.clock())
    async for result in import_sources(
        SOURCES, services.upstream, services.database, today, skip_current=True
    ):
        logger.info(
            "import", source=result.source_id, outcome=result.outcome, summary=result.summary
        )


async def reload_dataset(services: Services) -> None:
    await asyncio.to_thread(services.datasets.reload_if_changed)


def start_scheduler(services: Services) -> AsyncIOScheduler:
    """Import at start-up and at 03:30; retry failed sources every six hours after that."""
    scheduler = AsyncIOScheduler(timezone=TAIPEI, job_defaults={"misfire_grace_time": None})
    scheduler.add_job(
        import_outdated_sources,
        "cron",
        [services],
        hour="3/6",
        minute=30,
        next_run_time=datetime.now(TAIPEI),
    )
    scheduler.add_job(reload_dataset, "interval", [services], seconds=RELOAD_INTERVAL_SEC)
    scheduler.start()
    return scheduler
