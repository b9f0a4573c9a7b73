import asyncio
from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from daohang.clock import to_date
from daohang.context import Context
from daohang.errors import InvalidParameterError
from daohang.planner.plans import PlanQuery, find_plans
from daohang.planner.schemas import PlanResults, StationPairResults, StreetMode, WalkingSpeed
from daohang.rail.live import get_overlay
from daohang.schemas import MAX_ID_LENGTH, InstantParameter
from daohang.timetable.enums import Operator

router = APIRouter()

Endpoint = Annotated[str, Query(max_length=MAX_ID_LENGTH, examples=["TRA:1000"])]


@router.get("/plans")
async def get_plans(
    context: Context,
    origin: Endpoint,
    destination: Endpoint,
    depart_at: Annotated[InstantParameter | None, Query(alias="departAt")] = None,
    arrive_by: Annotated[InstantParameter | None, Query(alias="arriveBy")] = None,
    last_trip: Annotated[bool, Query(alias="lastTrip")] = False,
    modes: Annotated[str | None, Query(max_length=MAX_ID_LENGTH, examples=["tra,metro"])] = None,
    first_mile_mode: Annotated[StreetMode, Query(alias="firstMileMode")] = "walk",
    last_mile_mode: Annotated[StreetMode, Query(alias="lastMileMode")] = "walk",
    walking_speed: Annotated[WalkingSpeed, Query(alias="walkingSpeed")] = "normal",
    plan_id: Annotated[UUID | None, Query(alias="planId")] = None,
) -> PlanResults:
    """Without a time, the plans depart from now."""
    if depart_at and arrive_by:
        raise InvalidParameterError("give departAt or arriveBy, not both", "arriveBy")
    if origin == destination:
        raise InvalidParameterError(f"destination={destination} equals origin", "destination")
    requested_time = depart_at or arrive_by
    query = PlanQuery(
        origin=context.timetable.get_stop(origin, "origin"),
        destination=context.timetable.get_stop(destination, "destination"),
        instant=requested_time.timestamp() if requested_time else context.now,
        is_arrive_by=arrive_by is not None,
    )
    context.timetable.check_date(to_date(query.instant), "arriveBy" if arrive_by else "departAt")
    overlay = await get_overlay(context, Operator.TRA)
    plans = await asyncio.to_thread(find_plans, context.dataset, overlay, query)
    return PlanResults(**dict(overlay.describe_source()), plans=plans, empty_reason=None)


@router.get("/station-pairs")
async def get_station_pairs(
    context: Context,
    origin: Endpoint,
    destination: Endpoint,
    travel_date: Annotated[date | None, Query(alias="date")] = None,
) -> StationPairResults:
    overlay = await get_overlay(context, Operator.TRA)
    return StationPairResults(**dict(overlay.describe_source()), plans=[])
