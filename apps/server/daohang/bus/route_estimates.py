import asyncio

from daohang.bus.estimate import describe_estimate
from daohang.bus.estimator import Estimator
from daohang.bus.live import describe_sources, get_reports, load_snapshots, load_vehicles
from daohang.bus.network import build_bus_network
from daohang.bus.route_views import RouteView
from daohang.bus.schemas import BusEstimates
from daohang.bus.vehicles import describe_vehicle
from daohang.clock import to_datetime
from daohang.context import RequestContext
from daohang.errors import NotFoundError


async def build_route_estimates(
    context: RequestContext, route: RouteView, stop_id: str | None
) -> BusEstimates:
    """With `stop_id`, return only that stop's estimates and no vehicles."""
    rows = [
        direction.list_calls(row_index)
        for direction in route.directions
        for row_index, stop in enumerate(direction.stops)
        if stop_id in (None, stop.id)
    ]
    if not rows:
        raise NotFoundError(f"stopId={stop_id} is not on route {route.route.id}", "stopId")
    snapshots, vehicles = await asyncio.gather(
        load_snapshots(context, [route.city]),
        load_vehicles(context, route, includes_positions=stop_id is None),
    )
    network = context.dataset.get_index(build_bus_network)
    estimator = Estimator(network, context.now, get_reports(snapshots, route.city), vehicles)
    estimates = [estimate for calls in rows for estimate in estimator.estimate_row(calls)]
    source = describe_sources(snapshots, [route.city])
    # One route's rows can be much older than the rest of its city's feed.
    report_times = [estimate.reported_at for estimate in estimates if estimate.reported_at]
    return BusEstimates(
        updated_at=to_datetime(max(report_times)) if report_times else source.updated_at,
        live_status=source.live_status,
        estimates=[describe_estimate(estimate) for estimate in estimates],
        vehicles=[describe_vehicle(vehicle) for vehicle in vehicles] if stop_id is None else [],
    )
