"""The next buses around a point."""

from daohang.bus.arrivals import describe_arrival, estimate_arrivals
from daohang.bus.estimate import Estimate
from daohang.bus.live import describe_sources, load_snapshots
from daohang.bus.network import build_bus_network
from daohang.bus.route_views import DirectionView
from daohang.bus.schemas import NearbyStopArrivals
from daohang.bus.site_descriptions import describe_nearby_site
from daohang.context import RequestContext
from daohang.geometry import Located

MAX_DATA_AGE_SEC = 300
MAX_WAIT_SEC = 3600
MAX_SEARCHED_STOP_COUNT = 30


async def list_nearby_buses(
    context: RequestContext,
    point: Located,
    radius_m: float,
    max_stop_count: int = 6,
    max_arrival_count: int = 8,
) -> list[NearbyStopArrivals]:
    """List each route and direction at its nearest stop, with `max_arrival_count` a stop."""
    network = context.dataset.get_index(build_bus_network)
    nearest = network.site_index.find_nearest(point, MAX_SEARCHED_STOP_COUNT, radius_m)
    snapshots = await load_snapshots(context, (city for site, _ in nearest for city in site.cities))
    covered_directions: set[DirectionView] = set()
    results = []
    for site, distance_m in nearest:
        calls = [
            call
            for call in network.list_calls(site)
            if call.view.direction not in covered_directions
            and call.view.pattern.can_board[call.stop_index]
            and not call.is_last
        ]
        soonest: dict[DirectionView, Estimate] = {}
        for estimate in estimate_arrivals(network, calls, snapshots, context.now):
            if is_upcoming(estimate, context.now):
                soonest.setdefault(estimate.call.view.direction, estimate)
        covered_directions.update(soonest)
        if not soonest:
            continue
        results.append(
            NearbyStopArrivals(
                **dict(describe_sources(snapshots, site.cities)),
                stop=describe_nearby_site(network, site, distance_m),
                arrivals=[
                    describe_arrival(item) for item in [*soonest.values()][:max_arrival_count]
                ],
            )
        )
        if len(results) == max_stop_count:
            break
    return results


def is_upcoming(estimate: Estimate, now: float) -> bool:
    """Hide a bus that has passed, one with stale data, and one that is not due within the hour."""
    is_stale = estimate.reported_at is not None and now - estimate.reported_at > MAX_DATA_AGE_SEC
    is_due = estimate.expected_at is not None and estimate.expected_at - now <= MAX_WAIT_SEC
    return is_due and not is_stale and not estimate.has_passed
