from datetime import date
from typing import Annotated

from fastapi import APIRouter, Query

from daohang.booking.links import PATHS, find_boarding, request_link
from daohang.booking.schemas import BookingLink
from daohang.context import Context
from daohang.errors import InvalidParameterError
from daohang.rail.router import get_run
from daohang.schemas import MAX_ID_LENGTH
from daohang.timetable.enums import Operator

router = APIRouter()

StopId = Annotated[str, Query(max_length=MAX_ID_LENGTH, description="Such as `TRA:1000`.")]


@router.get("/booking-links")
async def get_booking_link(
    context: Context,
    operator: Operator,
    train_no: Annotated[str, Query(alias="trainNo", max_length=MAX_ID_LENGTH)],
    service_date: Annotated[date, Query(alias="serviceDate")],
    origin: StopId,
    destination: StopId,
) -> BookingLink:
    if operator not in PATHS:
        raise InvalidParameterError(f"operator={operator} has no booking app", "operator")
    context.timetable.check_date(service_date, "serviceDate")
    run = get_run(context.timetable, operator, train_no, service_date)
    origin_stop = context.timetable.get_stop(origin, "origin")
    destination_stop = context.timetable.get_stop(destination, "destination")
    boarding = find_boarding(run, origin_stop, destination_stop)
    if boarding is None:
        raise InvalidParameterError(
            f"trainNo={train_no} does not run from {origin} to destination={destination}",
            "destination",
        )
    return BookingLink(url=await request_link(context.upstream.tdx, boarding, destination_stop))
