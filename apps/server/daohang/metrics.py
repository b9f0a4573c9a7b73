"""Prometheus metrics of this process. Labels never hold request parameters."""

import re
import time

from fastapi import APIRouter, Response
from prometheus_client import CONTENT_TYPE_LATEST, Counter, Gauge, Histogram, generate_latest
from starlette.types import ASGIApp, Message, Receive, Scope, Send

REQUEST_SECONDS = Histogram(
    "daohang_request_seconds",
    "Time to answer a request.",
    ["route", "status"],
    buckets=(0.002, 0.005, 0.02, 0.05, 0.2, 1, 11),
)
FEED_AGE_SECONDS = Gauge(
    "daohang_feed_age_seconds", "Age of a feed's source time when it was last served.", ["feed"]
)
TDX_CALLS = Counter("daohang_tdx_calls", "Responses from TDX.", ["resource", "status"])
TDX_BYTES = Counter("daohang_tdx_bytes", "Compressed bytes received from TDX.", ["resource"])

# A trailing date or route ID, which would give each request its own series.
VARIABLE_PATH_SUFFIX = re.compile(r"/[^/]*\d[^/]*$")

router = APIRouter()


@router.get("/metrics", include_in_schema=False)
async def get_metrics() -> Response:
    return Response(generate_latest(), media_type=CONTENT_TYPE_LATEST)


def record_tdx_response(path: str, status_code: int, byte_count: int) -> None:
    resource = VARIABLE_PATH_SUFFIX.sub("", path)
    TDX_CALLS.labels(resource, status_code).inc()
    TDX_BYTES.labels(resource).inc(byte_count)


class MetricsMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        started_at = time.perf_counter()

        async def send_and_record(message: Message) -> None:
            if message["type"] == "http.response.start":
                fallback = "cached" if scope.get("is_cache_hit") else "unmatched"
                route = scope["route"].path if "route" in scope else fallback
                duration_sec = time.perf_counter() - started_at
                REQUEST_SECONDS.labels(route, message["status"]).observe(duration_sec)
            await send(message)

        await self.app(scope, receive, send_and_record)
