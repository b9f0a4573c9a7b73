from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from fastapi import APIRouter

from daohang.dataset import IndexBuilder
from daohang.importing.source import Source


@dataclass(frozen=True)
class Domain:
    """What one domain package contributes to the server."""

    router: APIRouter
    sources: Sequence[Source] = ()
    index_builders: Sequence[IndexBuilder[Any]] = ()
