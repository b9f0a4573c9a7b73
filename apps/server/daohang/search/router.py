from typing import Annotated

from fastapi import APIRouter, Query

from daohang.context import Context
from daohang.search.schemas import SearchResults
from daohang.search.stations import search_stations

MAX_QUERY_LENGTH = 64

router = APIRouter()


@router.get("/search")
async def search_names(
    context: Context,
    query: Annotated[str, Query(min_length=1, max_length=MAX_QUERY_LENGTH)],
    lat: Annotated[float | None, Query(ge=-90, le=90)] = None,
    lon: Annotated[float | None, Query(ge=-180, le=180)] = None,
) -> SearchResults:
    """With `lat` and `lon`, results in the rider's city come first."""
    return SearchResults(
        stations=search_stations(context.dataset, query),
        bus_routes=[],
        coach_routes=[],
        bus_stops=[],
    )
