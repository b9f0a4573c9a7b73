import asyncio
from datetime import date
from typing import Annotated

from fastapi import APIRouter, Path, Query

from daohang.context import Context
from daohang.errors import NotFoundError
from daohang.network.feeds import TRAM_REPORT_FEED
from daohang.network.network import build_network, simplify_for_map
from daohang.network.positions import build_train_positions
from daohang.network.schemas import Network, TrainGeometry, TrainPositions
from daohang.rail.live import get_overlay
from daohang.schemas import MAX_ID_LENGTH
from daohang.timetable.enums import Operator

router = APIRouter()


@router.get("/network")
async def get_network(context: Context) -> Network:
    return context.dataset.get_index(build_network)


@router.get("/train-positions")
async def get_train_positions(context: Context) -> TrainPositions:
    overlay, trams = await asyncio.gather(
        get_overlay(context, Operator.TRA), context.feeds.get_snapshot(TRAM_REPORT_FEED)
    )
    tram_reports = trams.data if trams else []
    return build_train_positions(context.dataset, overlay, tram_reports, context.now)


@router.get("/trains/{trainNo}/geometry")
async def get_train_geometry(
    context: Context,
    train_no: Annotated[str, Path(alias="trainNo", max_length=MAX_ID_LENGTH)],
    service_date: Annotated[date, Query(alias="serviceDate")],
    operator: Operator = Operator.TRA,
) -> TrainGeometry:
    """The track that the train follows, from its first stop to its last."""
    context.timetable.check_date(service_date, "serviceDate")
    run = context.timetable.find_run(operator, train_no, service_date)
    if run is None:
        raise NotFoundError(f"{operator} has no trainNo={train_no} on {service_date}", "trainNo")
    return TrainGeometry(geometry=simplify_for_map(run.trip.pattern.shape))
