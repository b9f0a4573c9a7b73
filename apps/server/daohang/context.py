"""What a request handler receives."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request

from daohang.clock import Clock
from daohang.database import Database
from daohang.dataset import Dataset, DatasetStore
from daohang.feed_cache.cache import FeedCache
from daohang.response_cache import ResponseCache
from daohang.timetable.timetable import Timetable
from daohang.upstream import Upstream


@dataclass(frozen=True)
class Services:
    """The long-lived objects of one server process."""

    clock: Clock
    database: Database
    upstream: Upstream
    feeds: FeedCache
    datasets: DatasetStore
    responses: ResponseCache


@dataclass(frozen=True)
class RequestContext:
    """One instant and one dataset, so that a reload cannot change them mid-request."""

    now: float
    dataset: Dataset
    feeds: FeedCache
    upstream: Upstream

    @property
    def timetable(self) -> Timetable:
        return self.dataset.timetable


async def create_request_context(request: Request) -> RequestContext:
    services: Services = request.app.state.services
    dataset = services.datasets.get_dataset()
    return RequestContext(services.clock(), dataset, services.feeds, services.upstream)


Context = Annotated[RequestContext, Depends(create_request_context)]
