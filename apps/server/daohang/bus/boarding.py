"""The live departure for a planned boarding."""

import asyncio
from typing import NamedTuple

from daohang.bus.estimator import Estimator
from daohang.bus.live import get_reports, load_snapshots, load_vehicles
from daohang.bus.network import build_bus_network
from daohang.bus.route_views import Call
from daohang.context import RequestContext
from daohang.timetable.entities import StopTime

# Estimates do not name their trip, so a bus counts as the planned one within this window.
MAX_EARLY_SEC = 180
MAX_LATE_SEC = 900
# No estimate reaches further ahead, so later boardings cost no feed.
HORIZON_SEC = 3600


class LiveDeparture(NamedTuple):
    departure_at: float
    updated_at: float


async def find_live_departure(context: RequestContext, boarding: StopTime) -> LiveDeparture | None:
    """Return the estimate of the bus that runs `boarding`, if one is confirmed for its pattern."""
    if not -MAX_LATE_SEC <= boarding.departure_at - context.now <= HORIZON_SEC:
        return None
    network = context.dataset.get_index(build_bus_network)
    call = Call(network.patterns[boarding.pattern], boarding.stop_index)
    route = call.view.direction.route
    snapshots, vehicles = await asyncio.gather(
        load_snapshots(context, [route.city]),
        load_vehicles(context, route, includes_positions=False),
    )
    estimator = Estimator(network, context.now, get_reports(snapshots, route.city), vehicles)
    estimates = estimator.estimate_row(call.view.direction.list_calls(call.row_index))
    estimate = next(item for item in estimates if item.call == call and item.is_pattern_confirmed)
    if estimate.reported_at is None:
        return None
    offsets_sec = [
        estimate.reported_at + eta_sec - boarding.departure_at
        for eta_sec in (estimate.eta_sec, estimate.following_eta_sec)
        if eta_sec is not None
    ]
    headway = boarding.run.trip.headway
    max_early_sec = headway.max_sec / 2 if headway else MAX_EARLY_SEC
    plausible = [offset for offset in offsets_sec if -max_early_sec <= offset <= MAX_LATE_SEC]
    if not plausible:
        return None
    return LiveDeparture(boarding.departure_at + min(plausible, key=abs), estimate.reported_at)
