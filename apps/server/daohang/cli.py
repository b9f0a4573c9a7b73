import asyncio
import json
from collections.abc import Sequence
from pathlib import Path
from typing import Annotated

import typer
import uvicorn
from fastapi import FastAPI
from rich.progress import Progress

from daohang.app import close_services, create_api, create_app, create_services
from daohang.clock import to_date
from daohang.context import Services
from daohang.database import migrate_database
from daohang.importing.runner import SourceResult, import_sources
from daohang.importing.source import Source
from daohang.logs import configure_logging
from daohang.registry import SOURCES
from daohang.settings import DatabaseSettings, Settings, load_settings

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


@cli.command("migrate")
def run_migrations() -> None:
    """Create or upgrade the tables."""
    migrate_database(load_settings(DatabaseSettings).database_url)


@cli.command("import")
def run_import(
    source_ids: Annotated[list[str] | None, typer.Argument(help="Default: all sources.")] = None,
) -> None:
    """Import static data. Exits with 1 if a source failed; its stored data stays."""
    known_ids = [source.id for source in SOURCES]
    if unknown_ids := set(source_ids or []) - set(known_ids):
        raise typer.BadParameter(f"unknown sources {sorted(unknown_ids)}; known: {known_ids}")
    sources = [source for source in SOURCES if source.id in (source_ids or known_ids)]
    configure_logging()

    async def import_and_close(services: Services) -> list[SourceResult]:
        try:
            return await import_with_progress(sources, services)
        finally:
            await close_services(services)

    results = asyncio.run(import_and_close(create_services(load_settings(Settings))))
    if any(result.outcome == "failed" for result in results):
        raise typer.Exit(1)


async def import_with_progress(
    sources: Sequence[Source], services: Services, skip_current: bool = False
) -> list[SourceResult]:
    results = []
    today = to_date(services.clock())
    with Progress(transient=True) as progress:
        task_id = progress.add_task("Importing", total=len(sources))
        async for result in import_sources(
            sources, services.upstream, services.database, today, skip_current
        ):
            progress.advance(task_id)
            results.append(result)
            if result.outcome != "empty":
                status = f"{result.outcome} in {result.duration_sec:.1f} s"
                print(f"{result.source_id}: {status}: {result.summary}")
    if empty_ids := [result.source_id for result in results if result.outcome == "empty"]:
        print(f"No usable data, so any stored data stays: {', '.join(empty_ids)}")
    imported_count = sum(result.outcome in ("imported", "unchanged") for result in results)
    duration_sec = sum(result.duration_sec for result in results)
    print(f"{imported_count} of {len(results)} sources are current after {duration_sec:.1f} s")
    return results


def create_production_app() -> FastAPI:
    configure_logging()
    return create_app(create_services(load_settings(Settings)))


@cli.command("serve")
def run_server(port: int = 8000, host: str = "127.0.0.1", workers: int = 1) -> None:
    """Serve the API and refresh the timetable daily."""
    load_settings(Settings)  # Fails here, once, instead of in every worker.
    uvicorn.run(
        "daohang.cli:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        # Query strings hold riders' coordinates.
        access_log=False,
    )


@cli.command("export-openapi")
def export_openapi(output_path: Path = Path("openapi.json")) -> None:
    """Write the OpenAPI file from which the app's types are generated."""
    document = json.dumps(create_api().openapi(), indent=2, ensure_ascii=False)
    output_path.write_text(f"{document}\n", encoding="utf-8")
