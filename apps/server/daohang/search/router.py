from typing import Annotated

from fastapi import APIRouter, Query

from daohang.bikes.search import search_bike_stations
from daohang.bus.network import build_bus_network
from daohang.context import Context
from daohang.errors import InvalidParameterError
from daohang.schemas import LatLon
from daohang.search.buses import build_bus_name_index, search_bus_stops, search_routes
from daohang.search.schemas import SearchResults
from daohang.search.stations import search_stations

MAX_QUERY_LENGTH = 64

router = APIRouter()


@router.get("/search")
async def search_names(
    context: Context,
    query: Annotated[str, Query(min_length=1, max_length=MAX_QUERY_LENGTH)],
    lat: Annotated[float | None, Query(ge=-90, le=90, allow_inf_nan=False)] = None,
    lon: Annotated[float | None, Query(ge=-180, le=180, allow_inf_nan=False)] = None,
) -> SearchResults:
    """With `lat` and `lon`, results in the rider's city come first."""
    dataset = context.dataset
    rider = read_optional_position(lat, lon)
    city = dataset.get_index(build_bus_network).find_city(rider) if rider else None
    bus_names = dataset.get_index(build_bus_name_index)
    return SearchResults(
        stations=search_stations(dataset, query, rider),
        bus_routes=search_routes(bus_names.bus_routes, query, city),
        coach_routes=search_routes(bus_names.coach_routes, query, city),
        bus_stops=search_bus_stops(dataset, query, city),
        bike_stations=search_bike_stations(dataset, query, city.code if city else None),
    )


def read_optional_position(lat: float | None, lon: float | None) -> LatLon | None:
    if lat is not None and lon is not None:
        return LatLon(lat=lat, lon=lon)
    if lat is not None or lon is not None:
        raise InvalidParameterError("lat and lon go together", "lat" if lat is None else "lon")
    return None
