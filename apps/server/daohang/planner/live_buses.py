"""Moves the chosen journeys' bus rides to the estimates that the boards show."""

import asyncio
from collections.abc import Awaitable, Callable
from contextlib import suppress
from dataclasses import replace

from daohang.bus.boarding import LiveDeparture
from daohang.planner.journeys import Journey, delay_journey
from daohang.planner.modes import ROAD_MODES
from daohang.planner.query import PlanQuery
from daohang.timetable.entities import StopTime
from daohang.timetable.overlay import Overlay, RunUpdate

# A plan does not wait longer for a city's feed; the fetch goes on for the next request.
FEED_TIMEOUT_SEC = 1

FindDeparture = Callable[[StopTime], Awaitable[LiveDeparture | None]]
BusDelays = dict[StopTime, int]


async def load_bus_delays(journeys: list[Journey], find_departure: FindDeparture) -> BusDelays:
    """Return the delay in minutes of each boarding with an estimate; early is negative."""
    delays_min: BusDelays = {}

    async def load_delay(boarding: StopTime) -> None:
        if departure := await find_departure(boarding):
            delays_min[boarding] = round((departure.departure_at - boarding.departure_at) / 60)

    segments = (segment for journey in journeys for segment in journey.segments)
    boardings = {segment.board for segment in segments if segment.mode in ROAD_MODES}
    with suppress(TimeoutError):
        async with asyncio.timeout(FEED_TIMEOUT_SEC):
            await asyncio.gather(*map(load_delay, boardings))
    return delays_min


def apply_bus_delays(
    query: PlanQuery, overlay: Overlay, journeys: list[Journey], delays_min: BusDelays
) -> tuple[list[Journey], Overlay]:
    """Drop the journeys that the delays break; if that is all of them, keep the schedule."""
    if not delays_min:
        return journeys, overlay
    delayed_journeys = (
        delay_journey(journey, [delays_min.get(item.board, 0) * 60 for item in journey.segments])
        if journey.segments
        else journey
        for journey in journeys
    )
    kept_journeys = [item for item in delayed_journeys if item and is_in_time(query, item)]
    if not kept_journeys:
        return journeys, overlay
    # A route that runs at intervals has no timetable to be late for.
    updates = {
        boarding.run: RunUpdate(delay_min=0 if boarding.run.trip.headway else max(delay_min, 0))
        for boarding, delay_min in delays_min.items()
    }
    return kept_journeys, replace(overlay, updates=overlay.updates | updates)


def is_in_time(query: PlanQuery, journey: Journey) -> bool:
    if query.time_mode == "arriveBy":
        return journey.arrive_at <= query.instant
    return journey.depart_at >= query.instant or journey.id == query.plan_id
