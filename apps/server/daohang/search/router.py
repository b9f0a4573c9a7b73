from typing import Annotated

from fastapi import APIRouter, Query

from daohang.context import Context
from daohang.search.schemas import SearchResults
from daohang.search.stations import search_stations

MAX_QUERY_LENGTH = 64

router = APIRouter()


@router.get("/search")
async def search_names(
    context: Context, query: Annotated[str, Query(min_length=1, max_length=MAX_QUERY_LENGTH)]
) -> SearchResults:
    return SearchResults(stations=search_stations(context.dataset, query))
