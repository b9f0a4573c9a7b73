"""Assembles the API from its settings and the stand-ins that a caller hands in."""

import time
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import httpx2
from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from starlette.types import Lifespan

from daohang import health, metrics
from daohang.client_limit import ClientLimitMiddleware
from daohang.clock import Clock
from daohang.context import Services
from daohang.database import Database
from daohang.dataset import DatasetStore
from daohang.errors import ERROR_RESPONSES, register_error_handlers
from daohang.etag import EtagMiddleware
from daohang.feed_cache.cache import FeedCache
from daohang.refresh import reload_dataset, start_scheduler
from daohang.registry import DOMAINS, INDEX_BUILDERS
from daohang.response_cache import ResponseCacheMiddleware, create_response_cache
from daohang.settings import Settings
from daohang.tdx.client import create_http_client
from daohang.upstream import create_upstream


def create_services(
    settings: Settings, clock: Clock = time.time, transport: httpx2.AsyncBaseTransport | None = None
) -> Services:
    database = Database(settings.database_url)
    upstream = create_upstream(settings, create_http_client(transport), clock)
    feeds = FeedCache(upstream, database.async_engine, clock)
    datasets = DatasetStore(database.engine, INDEX_BUILDERS)
    return Services(clock, database, upstream, feeds, datasets, create_response_cache(clock))


async def close_services(services: Services) -> None:
    await services.feeds.cancel_refreshes()
    await services.upstream.http.aclose()
    await services.database.close()


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Create the routes alone, which is all that the OpenAPI file needs."""
    api = FastAPI(
        title="Daohang",
        version="1.0.0",
        lifespan=lifespan,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
        docs_url=None,
        redoc_url=None,
    )
    api.add_middleware(EtagMiddleware)
    api.add_middleware(GZipMiddleware, compresslevel=3)
    register_error_handlers(api)
    for router in (health.router, metrics.router, *(domain.router for domain in DOMAINS)):
        api.include_router(router)
    return api


def create_app(services: Services, refreshes_daily: bool = True) -> FastAPI:
    @asynccontextmanager
    async def run_services(_: FastAPI) -> AsyncIterator[None]:
        await reload_dataset(services)
        scheduler = start_scheduler(services) if refreshes_daily else None
        yield
        if scheduler:
            scheduler.shutdown(wait=False)
        await close_services(services)

    app = create_api(run_services)
    app.state.services = services
    requests_per_second = services.upstream.settings.client_requests_per_second
    app.add_middleware(ResponseCacheMiddleware, services.responses)
    app.add_middleware(ClientLimitMiddleware, services.clock, requests_per_second)
    app.add_middleware(metrics.MetricsMiddleware)
    return app
