"""Bike stations with their live counts."""

import asyncio
from collections.abc import Iterable
from dataclasses import dataclass

from daohang.bikes.feeds import AVAILABILITY_FEEDS, Availability
from daohang.bikes.schemas import BikeStation, BikeSystem, NearbyBikeStation, NearbyBikeStations
from daohang.bikes.stations import Station, build_bike_index, summarize_station
from daohang.clock import to_datetime
from daohang.context import RequestContext
from daohang.feed_cache.feed import Snapshot
from daohang.geometry import Located
from daohang.schemas import LiveResponse

UNKNOWN_AVAILABILITY = Availability("unknown")


@dataclass(frozen=True)
class LiveCounts:
    snapshots_by_city: dict[str, Snapshot[dict[str, Availability]] | None]

    def describe_station(self, station: Station) -> BikeStation:
        snapshot = self.snapshots_by_city[station.city]
        availability = (snapshot.data if snapshot else {}).get(station.id, UNKNOWN_AVAILABILITY)
        return BikeStation(
            **dict(summarize_station(station)),
            system=get_system(station, availability),
            status=availability.status,
            bikes=availability.bike_count,
            e_bikes=availability.e_bike_count,
            docks=availability.dock_count,
            updated_at=to_datetime(availability.updated_at) if availability.updated_at else None,
        )

    def describe_source(self) -> LiveResponse:
        times = [snapshot.updated_at for snapshot in self.snapshots_by_city.values() if snapshot]
        if times:
            return LiveResponse(updated_at=to_datetime(min(times)), live_status="live")
        return LiveResponse(
            updated_at=None, live_status="unavailable" if self.snapshots_by_city else "notProvided"
        )


def get_system(station: Station, availability: Availability) -> BikeSystem:
    if station.is_moovo:
        return "second"
    return "electric" if availability.e_bike_count else "standard"


async def get_live_counts(context: RequestContext, stations: Iterable[Station]) -> LiveCounts:
    """Read the feeds of only the cities that `stations` are in."""
    cities = list({station.city for station in stations})
    snapshots = await asyncio.gather(
        *(context.feeds.get_snapshot(AVAILABILITY_FEEDS[city]) for city in cities)
    )
    return LiveCounts(dict(zip(cities, snapshots, strict=True)))


async def find_nearby_stations(
    context: RequestContext, position: Located, count: int, radius_m: float
) -> NearbyBikeStations:
    points = context.dataset.get_index(build_bike_index).points
    nearest = points.find_nearest(position, count, radius_m)
    counts = await get_live_counts(context, (station for station, _ in nearest))
    stations = [
        NearbyBikeStation(**dict(counts.describe_station(station)), distance_m=round(distance_m))
        for station, distance_m in nearest
    ]
    return NearbyBikeStations(**dict(counts.describe_source()), stations=stations)
