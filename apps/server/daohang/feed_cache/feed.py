from collections.abc import Awaitable, Callable, Mapping
from dataclasses import dataclass
from typing import Generic, TypeVar

from daohang.tdx.client import Download
from daohang.upstream import Upstream

DataT = TypeVar("DataT")


@dataclass(frozen=True, eq=False)
class Snapshot(Generic[DataT]):
    """A decoded payload and the source's time for it. Hashable by identity, as a cache key."""

    data: DataT
    updated_at: float


@dataclass(frozen=True)
class Feed(Generic[DataT]):
    """A live feed. Both callables raise `UpstreamError` for a payload that must not be kept.

    `download` receives the previous `Last-Modified` value and returns None if nothing changed.
    """

    key: str
    interval_sec: float
    download: Callable[[Upstream, str | None], Awaitable[Download | None]]
    decode: Callable[[bytes], Snapshot[DataT]]


def create_tdx_feed(
    path: str,
    interval_sec: float,
    decode: Callable[[bytes], Snapshot[DataT]],
    params: Mapping[str, str] | None = None,
) -> Feed[DataT]:
    async def download_feed(upstream: Upstream, last_modified: str | None) -> Download | None:
        return await upstream.tdx.download_if_modified(path, params, last_modified)

    return Feed(path, interval_sec, download_feed, decode)
