import math
from datetime import date
from functools import partial
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from daohang.bus.boarding import find_live_departure
from daohang.clock import to_date
from daohang.context import Context
from daohang.errors import InvalidParameterError
from daohang.planner.indexes import build_planner_network, create_search_pool
from daohang.planner.live_buses import apply_bus_delays, load_bus_delays
from daohang.planner.parameters import (
    check_distinct_endpoints,
    parse_endpoint,
    parse_modes,
    parse_station,
)
from daohang.planner.plans import describe_options, find_options
from daohang.planner.query import PlanQuery
from daohang.planner.schemas import PlanResults, StationPairResults, StreetMode, WalkingSpeed
from daohang.planner.station_pairs import find_station_pairs
from daohang.rail.live import get_overlay
from daohang.schemas import MAX_ID_LENGTH, InstantParameter
from daohang.timetable.enums import Operator

router = APIRouter()

StationParameter = Annotated[str, Query(max_length=MAX_ID_LENGTH, examples=["TRA:1000"])]
EndpointParameter = Annotated[
    str, Query(max_length=MAX_ID_LENGTH, examples=["TRA:1000", "25.0339,121.5645"])
]


@router.get("/plans")
async def get_plans(
    context: Context,
    origin: EndpointParameter,
    destination: EndpointParameter,
    depart_at: Annotated[InstantParameter | None, Query(alias="departAt")] = None,
    arrive_by: Annotated[InstantParameter | None, Query(alias="arriveBy")] = None,
    last_trip: Annotated[bool, Query(alias="lastTrip")] = False,
    modes: Annotated[str | None, Query(max_length=MAX_ID_LENGTH, examples=["tra,metro"])] = None,
    first_mile_mode: Annotated[StreetMode, Query(alias="firstMileMode")] = "walk",
    last_mile_mode: Annotated[StreetMode, Query(alias="lastMileMode")] = "walk",
    walking_speed: Annotated[WalkingSpeed, Query(alias="walkingSpeed")] = "normal",
    plan_id: Annotated[UUID | None, Query(alias="planId")] = None,
) -> PlanResults:
    """Without a time, the plans depart from now. `planId` keeps that plan among the options."""
    if arrive_by and (depart_at or last_trip):
        raise InvalidParameterError("arriveBy excludes departAt and lastTrip", "arriveBy")
    check_distinct_endpoints(origin, destination)
    requested_time = depart_at or arrive_by
    query = PlanQuery(
        origin=parse_endpoint(context.timetable, origin, "origin"),
        destination=parse_endpoint(context.timetable, destination, "destination"),
        instant=math.floor(requested_time.timestamp() if requested_time else context.now),
        time_mode="arriveBy" if arrive_by else "lastTrip" if last_trip else "departAt",
        modes=parse_modes(modes),
        first_mile_mode=first_mile_mode,
        last_mile_mode=last_mile_mode,
        walking_speed=walking_speed,
        plan_id=plan_id,
    )
    context.timetable.check_date(to_date(query.instant), "arriveBy" if arrive_by else "departAt")
    overlay = await get_overlay(context, Operator.TRA)
    network = context.dataset.get_index(build_planner_network)
    pool = context.dataset.get_index(create_search_pool)
    options, empty_reason = await pool.run_search(partial(find_options, network, overlay, query))
    delays_min = await load_bus_delays(options, partial(find_live_departure, context))
    options, overlay = apply_bus_delays(query, overlay, options, delays_min)
    return await pool.run_search(partial(describe_options, query, overlay, options, empty_reason))


@router.get("/station-pairs")
async def get_station_pairs(
    context: Context,
    origin: StationParameter,
    destination: StationParameter,
    requested_date: Annotated[date | None, Query(alias="date")] = None,
) -> StationPairResults:
    """Every rail departure of `date`, which is today by default."""
    check_distinct_endpoints(origin, destination)
    start = parse_station(context.timetable, origin, "origin")
    end = parse_station(context.timetable, destination, "destination")
    travel_date = requested_date or to_date(context.now)
    context.timetable.check_date(travel_date, "date")
    overlay = await get_overlay(context, Operator.TRA)
    network = context.dataset.get_index(build_planner_network)
    pool = context.dataset.get_index(create_search_pool)
    return await pool.run_search(
        partial(find_station_pairs, network, overlay, start, end, travel_date)
    )
