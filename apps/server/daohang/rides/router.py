from datetime import date
from typing import Annotated

from fastapi import APIRouter, Path, Query

from daohang.context import Context
from daohang.errors import NotFoundError
from daohang.rail.router import get_train
from daohang.rides.schemas import TrainRideStatus
from daohang.schemas import MAX_ID_LENGTH
from daohang.timetable.enums import Operator

router = APIRouter(prefix="/rides")


@router.get("/trains/{trainNo}")
async def get_train_ride_status(
    context: Context,
    train_no: Annotated[str, Path(alias="trainNo", max_length=MAX_ID_LENGTH)],
    stop_index: Annotated[int, Query(alias="stopIndex", ge=0, description="The boarding stop.")],
    service_date: Annotated[date | None, Query(alias="serviceDate")] = None,
    operator: Operator = Operator.TRA,
) -> TrainRideStatus:
    train = await get_train(context, train_no, service_date, operator)
    stop = next((stop for stop in train.stops if stop.stop_index == stop_index), None)
    if stop is None:
        raise NotFoundError(f"trainNo={train_no} has no stopIndex={stop_index}", "stopIndex")
    return TrainRideStatus(
        live_status=train.live_status,
        updated_at=train.updated_at,
        delay_min=train.delay_min if stop.has_passed else stop.delay_min,
        is_cancelled=stop.status == "cancelled",
        platform=stop.platform,
    )
