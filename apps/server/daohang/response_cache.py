"""Builds and compresses a response once for all the riders who ask for it within a few seconds."""

from dataclasses import dataclass

from cachetools import TTLCache
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from daohang.clock import Clock

# Short against the 20 to 60 s at which the sources update.
TTL_SEC = 5
MAX_BYTE_COUNT = 64_000_000
# Responses that do not depend on where the rider is, so that many riders share each.
SHARED_PATH_PREFIXES = (
    *("/alerts", "/boards/", "/bus/routes/", "/freeway/"),
    *("/network", "/train-positions", "/trains/"),
)


@dataclass(frozen=True)
class CachedResponse:
    headers: tuple[tuple[bytes, bytes], ...]
    body: bytes


# The path, the query string, and whether the client accepts gzip.
ResponseCache = TTLCache[tuple[str, bytes, bool], CachedResponse]


def create_response_cache(clock: Clock) -> ResponseCache:
    return TTLCache(MAX_BYTE_COUNT, TTL_SEC, clock, getsizeof=lambda response: len(response.body))


class ResponseCacheMiddleware:
    def __init__(self, app: ASGIApp, cache: ResponseCache) -> None:
        self.app = app
        self._cache = cache

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope.get("method") != "GET" or not scope["path"].startswith(SHARED_PATH_PREFIXES):
            await self.app(scope, receive, send)
            return
        request_headers = Headers(scope=scope)
        accepts_gzip = "gzip" in request_headers.get("Accept-Encoding", "")
        key = (scope["path"], scope["query_string"], accepts_gzip)
        if cached := self._cache.get(key):
            scope["is_cache_hit"] = True
            await send_cached(cached, request_headers, send)
            return
        start: Message = {}

        async def send_and_store(message: Message) -> None:
            if message["type"] == "http.response.start":
                start.update(message, headers=tuple(message["headers"]))
            elif start["status"] == 200 and not message.get("more_body"):
                self._cache[key] = CachedResponse(start["headers"], message["body"])
            await send(message)

        await self.app(scope, receive, send_and_store)


async def send_cached(cached: CachedResponse, request_headers: Headers, send: Send) -> None:
    status_code, headers, body = 200, list(cached.headers), cached.body
    etag = Headers(raw=headers)["ETag"]
    if etag in request_headers.get("If-None-Match", ""):
        status_code, headers, body = 304, [(b"etag", etag.encode())], b""
    await send({"type": "http.response.start", "status": status_code, "headers": headers})
    await send({"type": "http.response.body", "body": body})
