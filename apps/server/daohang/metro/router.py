from fastapi import APIRouter

from daohang.clock import to_date
from daohang.context import Context
from daohang.errors import InvalidParameterError
from daohang.metro.board import build_metro_board
from daohang.metro.live import NO_PREDICTIONS, get_predictions
from daohang.metro.schemas import MetroBoard
from daohang.metro.systems import SYSTEMS
from daohang.rail.router import StartTime, StationId
from daohang.timetable.enums import Operator, qualify_id

router = APIRouter()


@router.get("/boards/metro/{operator}/{stationId}")
async def get_metro_board(
    context: Context, operator: Operator, station_id: StationId, start_time: StartTime = None
) -> MetroBoard:
    """With `startTime`, the board has scheduled times only."""
    if operator not in SYSTEMS:
        raise InvalidParameterError(f"operator={operator} is not a metro or light rail", "operator")
    stop = context.timetable.get_stop(qualify_id(operator, station_id), "stationId")
    start_at = start_time.timestamp() if start_time else context.now
    context.timetable.check_date(to_date(start_at), "startTime")
    live = NO_PREDICTIONS if start_time else await get_predictions(context, stop)
    return build_metro_board(context.dataset, stop, live, start_at)
