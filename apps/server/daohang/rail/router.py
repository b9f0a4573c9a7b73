from datetime import date, datetime
from typing import Annotated

from fastapi import APIRouter, Path, Query

from daohang.clock import ONE_DAY, to_date
from daohang.context import Context, RequestContext
from daohang.errors import NotFoundError
from daohang.network.stations import build_station_index
from daohang.rail.board import build_board
from daohang.rail.live import get_overlay
from daohang.rail.schemas import RailBoard, ThsrBoard, TrainDetail
from daohang.rail.station_ids import to_stop_id
from daohang.rail.thsr_board import build_thsr_board
from daohang.rail.thsr_seats import SEAT_FEED
from daohang.rail.train_detail import build_train_detail
from daohang.schemas import MAX_ID_LENGTH, InstantParameter
from daohang.timetable.entities import Run
from daohang.timetable.enums import Operator
from daohang.timetable.overlay import Overlay
from daohang.timetable.position import locate_run
from daohang.timetable.timetable import Timetable

router = APIRouter()

StationId = Annotated[str, Path(alias="stationId", max_length=MAX_ID_LENGTH)]
StartTime = Annotated[InstantParameter | None, Query(alias="startTime")]


@router.get("/boards/tra/{stationId}")
async def get_tra_board(
    context: Context, station_id: StationId, start_time: StartTime = None
) -> RailBoard:
    return await get_board(context, Operator.TRA, station_id, start_time)


@router.get("/boards/thsr/{stationId}")
async def get_thsr_board(
    context: Context, station_id: StationId, start_time: StartTime = None
) -> ThsrBoard:
    board = await get_board(context, Operator.THSR, station_id, start_time)
    return build_thsr_board(context.dataset, board, await context.feeds.get_snapshot(SEAT_FEED))


@router.get("/boards/afr/{stationId}")
async def get_afr_board(
    context: Context, station_id: StationId, start_time: StartTime = None
) -> RailBoard:
    return await get_board(context, Operator.AFR, station_id, start_time)


@router.get("/trains/{trainNo}")
async def get_train(
    context: Context,
    train_no: Annotated[str, Path(alias="trainNo", max_length=MAX_ID_LENGTH)],
    service_date: Annotated[date | None, Query(alias="serviceDate")] = None,
    operator: Operator = Operator.TRA,
) -> TrainDetail:
    """Without `serviceDate`: yesterday's run while it is under way, otherwise today's."""
    if service_date:
        context.timetable.check_date(service_date, "serviceDate")
    overlay = await get_overlay(context, operator)
    service_date = service_date or get_current_service_date(context, operator, train_no, overlay)
    run = get_run(context.timetable, operator, train_no, service_date)
    return build_train_detail(context.dataset, run, overlay, context.now)


def get_run(timetable: Timetable, operator: Operator, train_no: str, service_date: date) -> Run:
    """Return the run that the request parameter `trainNo` names, or raise a 404."""
    run = timetable.find_run(operator, train_no, service_date)
    if run is None:
        raise NotFoundError(
            f"{operator} trainNo={train_no} does not run on {service_date}", "trainNo"
        )
    return run


async def get_board(
    context: RequestContext, operator: Operator, station_id: str, start_time: datetime | None
) -> RailBoard:
    stop = context.timetable.get_stop(to_stop_id(operator, station_id), "stationId")
    start_at = start_time.timestamp() if start_time else context.now
    context.timetable.check_date(to_date(start_at), "startTime")
    station = context.dataset.get_index(build_station_index)[stop]
    return build_board(context.timetable, station, await get_overlay(context, operator), start_at)


def get_current_service_date(
    context: RequestContext, operator: Operator, train_no: str, overlay: Overlay
) -> date:
    today = to_date(context.now)
    previous_run = context.timetable.find_run(operator, train_no, today - ONE_DAY)
    is_under_way = previous_run and locate_run(previous_run, overlay, context.now)
    return today - ONE_DAY if is_under_way else today
