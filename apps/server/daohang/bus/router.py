from datetime import date
from typing import Annotated

from fastapi import APIRouter, Path, Query

from daohang.bus.schemas import (
    BusEstimates,
    BusRoute,
    BusStopBoard,
    BusStopMarkers,
    BusTimetable,
)
from daohang.errors import UnavailableError
from daohang.schemas import MAX_ID_LENGTH

router = APIRouter(prefix="/bus")

RouteId = Annotated[str, Path(alias="id", max_length=MAX_ID_LENGTH)]
StopId = Annotated[str, Path(alias="id", max_length=MAX_ID_LENGTH)]


@router.get("/routes/{id}")
async def get_bus_route(route_id: RouteId) -> BusRoute:
    raise UnavailableError("no bus data has been imported yet")


@router.get("/routes/{id}/estimates")
async def get_bus_estimates(route_id: RouteId) -> BusEstimates:
    raise UnavailableError("no bus data has been imported yet")


@router.get("/routes/{id}/timetable")
async def get_bus_timetable(
    route_id: RouteId, service_date: Annotated[date | None, Query(alias="date")] = None
) -> BusTimetable:
    raise UnavailableError("no bus data has been imported yet")


@router.get("/stops")
async def list_bus_stops(
    bounds: Annotated[str, Query(description="`west,south,east,north` in degrees.")],
) -> BusStopMarkers:
    raise UnavailableError("no bus data has been imported yet")


@router.get("/stops/{id}")
async def get_bus_stop(stop_id: StopId) -> BusStopBoard:
    raise UnavailableError("no bus data has been imported yet")
