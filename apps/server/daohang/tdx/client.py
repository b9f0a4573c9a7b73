import math
from collections.abc import Mapping
from dataclasses import dataclass

import httpx2
import stamina
from pyrate_limiter import Limiter, Rate

from daohang.clock import Clock
from daohang.metrics import record_tdx_response
from daohang.settings import Settings
from daohang.tdx.backoff import Backoff
from daohang.tdx.errors import RateLimitedError, TransientUpstreamError, UpstreamError
from daohang.tdx.token import TokenProvider

BASIC_API_PATH = "/api/basic"
TIMEOUT_SEC = 10
ATTEMPT_COUNT = 3
REFUSAL_DELAY_SEC = 2
RATE_LIMIT_STATUS_CODES = (416, 423, 429)


@dataclass(frozen=True)
class Download:
    body: bytes
    last_modified: str | None


def create_http_client(transport: httpx2.AsyncBaseTransport | None = None) -> httpx2.AsyncClient:
    return httpx2.AsyncClient(
        transport=transport, timeout=TIMEOUT_SEC, headers={"Accept-Encoding": "gzip"}
    )


def create_limiter(requests_per_second: float) -> Limiter:
    request_count = math.ceil(requests_per_second)
    return Limiter(Rate(request_count, math.ceil(1000 * request_count / requests_per_second)))


class TdxClient:
    """Authenticated, rate-limited GET requests. Every failure is an `UpstreamError`."""

    def __init__(self, settings: Settings, http: httpx2.AsyncClient, clock: Clock) -> None:
        self._base_url = httpx2.URL(str(settings.tdx_base_url))
        self._http = http
        self._tokens = TokenProvider(settings, http, clock)
        self._limiter = create_limiter(settings.tdx_requests_per_second)
        self._backoff = Backoff(clock, REFUSAL_DELAY_SEC)

    async def download(self, path: str, params: Mapping[str, str] | None = None) -> bytes:
        """Download `path` of the basic API for an import, waiting out short rate limits."""

        def get_retry_delay(error: Exception) -> bool | float:
            return isinstance(error, RateLimitedError) and self._backoff.get_remaining_sec() + 0.1

        retry = stamina.AsyncRetryingCaller(attempts=4, timeout=60).on(get_retry_delay)
        response = await retry(self.get, BASIC_API_PATH + path, add_format(params))
        return response.content

    async def download_if_modified(
        self, path: str, params: Mapping[str, str] | None, last_modified: str | None
    ) -> Download | None:
        """Download `path` of the basic API, or return None if it is as of `last_modified`."""
        headers = {"If-Modified-Since": last_modified} if last_modified else {}
        response = await self.get(BASIC_API_PATH + path, add_format(params), headers)
        if response.status_code == 304:
            return None
        return Download(response.content, response.headers.get("Last-Modified"))

    async def get(
        self, path: str, params: Mapping[str, str], headers: Mapping[str, str] | None = None
    ) -> httpx2.Response:
        """Request `path` under the TDX origin; return a 200 or 304 response."""
        retry = stamina.AsyncRetryingCaller(attempts=ATTEMPT_COUNT, wait_jitter=0.2)
        return await retry(TransientUpstreamError, self._send, path, params, headers or {})

    async def _send(
        self, path: str, params: Mapping[str, str], headers: Mapping[str, str]
    ) -> httpx2.Response:
        self._backoff.raise_if_active()
        await self._limiter.try_acquire_async()
        try:
            token = await self._tokens.get_token()
            response = await self._http.get(
                self._base_url.join(path),
                params=params,
                headers={**headers, "Authorization": f"Bearer {token}"},
            )
        except httpx2.RequestError as error:
            raise TransientUpstreamError(f"GET {path}: {type(error).__name__}") from None

        status_code = response.status_code
        record_tdx_response(path, status_code, response.num_bytes_downloaded)
        message = f"GET {path} returned {status_code}"
        if status_code in (200, 304):
            self._backoff.record_success()
            return response
        if status_code in RATE_LIMIT_STATUS_CODES:
            self._backoff.record_refusal(read_retry_after_sec(response))
            raise RateLimitedError(message, status_code)
        if status_code == 401:
            self._tokens.invalidate_token(token)
        if status_code == 401 or response.is_server_error:
            raise TransientUpstreamError(message, status_code)
        raise UpstreamError(message, status_code)


def add_format(params: Mapping[str, str] | None) -> dict[str, str]:
    return {"$format": "JSON", **(params or {})}


def read_retry_after_sec(response: httpx2.Response) -> int:
    value = response.headers.get("Retry-After") or response.headers.get("RateLimit-Reset") or ""
    return int(value) if value.isdecimal() else 0
