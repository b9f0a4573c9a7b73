from typing import Annotated

from fastapi import APIRouter, Path

from daohang.bikes.live import find_nearby_stations, get_live_counts
from daohang.bikes.schemas import BikeStationDetail, BikeStationLayer, NearbyBikeStations
from daohang.bikes.stations import build_bike_index
from daohang.context import Context
from daohang.geo_parameters import BoundsParameter, PositionParameter
from daohang.schemas import MAX_ID_LENGTH

BOARD_STATION_COUNT = 40
BOARD_RADIUS_M = 10_000
LAYER_STATION_COUNT = 150
NEIGHBOR_COUNT = 5
NEIGHBOR_RADIUS_M = 1500

router = APIRouter(prefix="/bikes")


@router.get("/nearby")
async def list_nearby_bike_stations(
    context: Context, position: PositionParameter
) -> NearbyBikeStations:
    """The 40 nearest stations within 10 km."""
    return await find_nearby_stations(context, position, BOARD_STATION_COUNT, BOARD_RADIUS_M)


@router.get("/stations")
async def list_bike_stations(context: Context, bounds: BoundsParameter) -> BikeStationLayer:
    """The 150 stations in `bounds` that are nearest to its centre."""
    points = context.dataset.get_index(build_bike_index).points
    stations = points.find_in_bounds(bounds, LAYER_STATION_COUNT)
    counts = await get_live_counts(context, stations)
    return BikeStationLayer(
        **dict(counts.describe_source()),
        stations=[counts.describe_station(station) for station in stations],
    )


@router.get("/stations/{id}")
async def get_bike_station(
    context: Context, station_id: Annotated[str, Path(alias="id", max_length=MAX_ID_LENGTH)]
) -> BikeStationDetail:
    station = context.dataset.get_index(build_bike_index).get_station(station_id)
    counts = await get_live_counts(context, [station])
    nearby = await find_nearby_stations(context, station, NEIGHBOR_COUNT + 1, NEIGHBOR_RADIUS_M)
    described = counts.describe_station(station)
    return BikeStationDetail(
        **dict(described),
        live_status="live" if described.updated_at else "unavailable",
        neighbors=[other for other in nearby.stations if other.id != station.id],
    )
