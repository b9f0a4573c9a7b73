"""Fetches the live feeds that a response needs, and only those."""

import asyncio
from collections.abc import Iterable, Mapping

from daohang.bus.cities import City
from daohang.bus.feeds import FEEDS_BY_CITY, ReportsByPole
from daohang.bus.route_views import RouteView
from daohang.bus.vehicles import Vehicle, locate_vehicles
from daohang.clock import to_datetime
from daohang.context import RequestContext
from daohang.feed_cache.feed import Snapshot
from daohang.schemas import LiveResponse

# None for a city whose feed is unavailable.
CitySnapshots = Mapping[City, Snapshot[ReportsByPole] | None]


async def load_snapshots(context: RequestContext, cities: Iterable[City]) -> CitySnapshots:
    distinct_cities = list(dict.fromkeys(cities))
    snapshots = await asyncio.gather(
        *(context.feeds.get_snapshot(FEEDS_BY_CITY[city].estimates) for city in distinct_cities)
    )
    return dict(zip(distinct_cities, snapshots, strict=True))


def get_reports(snapshots: CitySnapshots, city: City) -> ReportsByPole:
    snapshot = snapshots[city]
    return snapshot.data if snapshot else {}


async def load_vehicles(
    context: RequestContext, route: RouteView, includes_positions: bool
) -> list[Vehicle]:
    feeds = FEEDS_BY_CITY[route.city]
    if includes_positions:
        reports, positions = await asyncio.gather(
            context.feeds.get_snapshot(feeds.vehicles), context.feeds.get_snapshot(feeds.positions)
        )
    else:
        reports, positions = await context.feeds.get_snapshot(feeds.vehicles), None
    route_reports = reports.data.get(route.route.id, ()) if reports else ()
    return locate_vehicles(route, route_reports, positions.data if positions else {}, context.now)


def describe_sources(snapshots: CitySnapshots, cities: Iterable[City]) -> LiveResponse:
    """Report the oldest of the `cities`' feeds, and `unavailable` if any is missing."""
    selected = [snapshots[city] for city in cities]
    times = [snapshot.updated_at for snapshot in selected if snapshot]
    return LiveResponse(
        updated_at=to_datetime(min(times)) if times else None,
        live_status="live" if all(selected) else "unavailable",
    )
