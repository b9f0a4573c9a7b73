from dataclasses import dataclass

import httpx2

from daohang.clock import Clock
from daohang.settings import Settings
from daohang.tdx.client import TdxClient


@dataclass(frozen=True)
class Upstream:
    """The process's connections to data sources. `http` serves sources outside TDX."""

    settings: Settings
    http: httpx2.AsyncClient
    tdx: TdxClient


def create_upstream(settings: Settings, http: httpx2.AsyncClient, clock: Clock) -> Upstream:
    return Upstream(settings, http, TdxClient(settings, http, clock))
