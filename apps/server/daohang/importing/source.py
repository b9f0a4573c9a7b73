"""What a domain implements to import static data."""

import asyncio
from collections import Counter
from collections.abc import Awaitable, Callable, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date

from sqlalchemy import Engine

from daohang.importing.models import ImportedRow
from daohang.tdx.payloads import RowT, decode_rows
from daohang.upstream import Upstream


class EmptySourceError(Exception):
    """The source answered without usable data, so its stored data must stay."""


@dataclass(frozen=True)
class ImportContext:
    upstream: Upstream
    engine: Engine
    dates: list[date]
    stored_version: str | None
    # Counts of records that were skipped or repaired, by description, for the summary.
    remarks: Counter[str] = field(default_factory=Counter)

    async def download_rows(
        self,
        path: str,
        row_type: type[RowT],
        array_name: str | None = None,
        params: Mapping[str, str] | None = None,
    ) -> list[RowT]:
        body = await self.upstream.tdx.download(path, params)
        decoded = await asyncio.to_thread(decode_rows, body, row_type, array_name)
        self.remarks["malformed records skipped"] += decoded.skipped_count
        return decoded.rows


@dataclass(frozen=True)
class SourceData:
    rows: Sequence[ImportedRow]
    upstream_version: str | None = None


@dataclass(frozen=True)
class Source:
    """`load` returns the source's complete rows, or None if `stored_version` is current.

    It shares the server's event loop, so it moves heavy computation to a thread.
    """

    id: str
    load: Callable[[ImportContext], Awaitable[SourceData | None]]
