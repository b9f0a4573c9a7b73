from datetime import date
from typing import Annotated

from fastapi import APIRouter, Depends, Path, Query

from daohang.bus.day_timetable import build_day_timetable
from daohang.bus.network import BusNetwork, build_bus_network
from daohang.bus.route_detail import build_route_detail
from daohang.bus.route_estimates import build_route_estimates
from daohang.bus.schemas import (
    BusEstimates,
    BusRoute,
    BusStopBoard,
    BusStopMarkers,
    BusTimetable,
)
from daohang.bus.site_descriptions import list_markers
from daohang.bus.stop_board import build_stop_board
from daohang.clock import to_date
from daohang.context import Context
from daohang.geo_parameters import BoundsParameter
from daohang.schemas import MAX_ID_LENGTH

router = APIRouter(prefix="/bus")


async def get_network(context: Context) -> BusNetwork:
    return context.dataset.get_index(build_bus_network)


Network = Annotated[BusNetwork, Depends(get_network)]
PathId = Annotated[str, Path(alias="id", max_length=MAX_ID_LENGTH)]


@router.get("/routes/{id}")
async def get_bus_route(context: Context, network: Network, route_id: PathId) -> BusRoute:
    return build_route_detail(context.dataset, network.get_route(route_id))


@router.get("/routes/{id}/estimates")
async def get_bus_estimates(
    context: Context,
    network: Network,
    route_id: PathId,
    stop_id: Annotated[str | None, Query(alias="stopId", max_length=MAX_ID_LENGTH)] = None,
) -> BusEstimates:
    """With `stopId`: only that stop's estimates, and no vehicles."""
    return await build_route_estimates(context, network.get_route(route_id), stop_id)


@router.get("/routes/{id}/timetable")
async def get_bus_timetable(
    context: Context,
    network: Network,
    route_id: PathId,
    service_date: Annotated[date | None, Query(alias="date")] = None,
) -> BusTimetable:
    """Without `date`: today."""
    route = network.get_route(route_id)
    if service_date:
        context.timetable.check_date(service_date, "date")
    service_date = service_date or to_date(context.now)
    return build_day_timetable(context.timetable, route, service_date, context.now)


@router.get("/stops")
async def list_bus_stops(network: Network, bounds: BoundsParameter) -> BusStopMarkers:
    return list_markers(network, bounds)


@router.get("/stops/{id}")
async def get_bus_stop(context: Context, network: Network, stop_id: PathId) -> BusStopBoard:
    return await build_stop_board(context, network.get_site(stop_id))
