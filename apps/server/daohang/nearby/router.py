import asyncio
import math
from collections.abc import Sequence

from fastapi import APIRouter

from daohang.bikes.live import find_nearby_stations
from daohang.bus.nearby import list_nearby_buses
from daohang.context import Context
from daohang.geo_parameters import PositionParameter
from daohang.nearby import batch
from daohang.nearby.schemas import NearbyDepartures
from daohang.nearby.stations import find_stations
from daohang.nearby.trains import find_station_trains
from daohang.schemas import LiveResponse

RADIUS_M = 500
BIKE_STATION_COUNT = 3
NEAREST_STATION_COUNT = 3

router = APIRouter()
router.include_router(batch.router)


@router.get("/nearby-departures")
async def list_nearby_departures(context: Context, position: PositionParameter) -> NearbyDepartures:
    stations = find_stations(context.dataset, position, math.inf)
    in_range = [station for station in stations if station.distance_m <= RADIUS_M]
    bus_stops, bikes, station_trains = await asyncio.gather(
        list_nearby_buses(context, position, RADIUS_M),
        find_nearby_stations(context, position, BIKE_STATION_COUNT, RADIUS_M),
        asyncio.gather(*(find_station_trains(context, station) for station in in_range)),
    )
    return NearbyDepartures(
        **dict(merge_sources([*bus_stops, bikes, *(trains.source for trains in station_trains)])),
        bus_stops=bus_stops,
        train_directions=[item for trains in station_trains for item in trains.directions],
        bike_stations=bikes.stations,
        nearest_stations=stations[:NEAREST_STATION_COUNT],
    )


def merge_sources(sources: Sequence[LiveResponse]) -> LiveResponse:
    """Report the worst of `sources`: the oldest time, and any outage."""
    statuses = {source.live_status for source in sources}
    updated_at = min((source.updated_at for source in sources if source.updated_at), default=None)
    if "unavailable" in statuses:
        return LiveResponse(updated_at=updated_at, live_status="unavailable")
    return LiveResponse(
        updated_at=updated_at, live_status="live" if "live" in statuses else "notProvided"
    )
