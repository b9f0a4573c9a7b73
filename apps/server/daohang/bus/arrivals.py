"""The rows of a stop: one per route and direction, or one per branch."""

from collections import defaultdict
from collections.abc import Sequence

from daohang.bus.estimate import Estimate, describe_estimate, rank_by_arrival
from daohang.bus.estimator import Estimator
from daohang.bus.live import CitySnapshots, get_reports
from daohang.bus.network import BusNetwork
from daohang.bus.route_views import BilingualName, Call, DirectionView
from daohang.bus.schemas import BusArrival


def estimate_arrivals(
    network: BusNetwork, calls: Sequence[Call], snapshots: CitySnapshots, now: float
) -> list[Estimate]:
    """Return the rows for a stop's `calls`, soonest first."""
    rows: defaultdict[tuple[DirectionView, int], list[Call]] = defaultdict(list)
    for call in calls:
        rows[call.view.direction, call.row_index].append(call)
    arrivals = []
    for (direction, row_index), row_calls in rows.items():
        city = direction.route.city
        estimator = Estimator(network, now, get_reports(snapshots, city))
        estimates = estimator.estimate_row(direction.list_calls(row_index))
        if city.merges_branches:
            arrivals.append(estimates[0])
        else:
            arrivals += [
                estimate
                for estimate in estimates
                if estimate.call in row_calls or not estimate.is_pattern_confirmed
            ]
    return sorted(arrivals, key=rank_by_arrival)


def describe_arrival(estimate: Estimate) -> BusArrival:
    view = estimate.call.view
    direction = view.direction
    is_branch = (
        estimate.is_pattern_confirmed
        and len(direction.patterns) > 1
        and not direction.route.city.merges_branches
    )
    destination = get_destination(estimate.call, is_branch)
    return BusArrival(
        route=direction.route.summary,
        is_loop=direction.is_loop,
        destination_zh=destination.name_zh,
        destination_en=destination.name_en,
        branch_zh=view.details["label_zh"] if is_branch else None,
        branch_en=view.details["label_en"] if is_branch else None,
        estimate=describe_estimate(estimate),
    )


def get_destination(call: Call, is_branch: bool) -> BilingualName:
    """A loop heads for its far end first, which tells its calls on both sides of a road apart."""
    direction = call.view.direction
    if call.row_index < direction.turnaround_index:
        stop = direction.stops[direction.turnaround_index]
    elif is_branch:
        stop = call.view.pattern.stops[-1]
    else:
        return direction.destination
    return BilingualName(stop.name_zh, stop.name_en)
