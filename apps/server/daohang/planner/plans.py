"""From a query to labelled plans."""

import math
from dataclasses import dataclass
from uuid import NAMESPACE_URL, uuid5

from daohang.clock import to_date
from daohang.dataset import Dataset
from daohang.planner.day_network import DayNetwork, build_day_network
from daohang.planner.legs import build_ride_leg, build_walk_leg
from daohang.planner.options import find_options_after, find_options_before
from daohang.planner.paths import Access, Path
from daohang.planner.schemas import Leg, PlanLabel, TripPlan
from daohang.schemas import LatLon
from daohang.timetable.entities import Stop
from daohang.timetable.interchanges import build_interchange
from daohang.timetable.overlay import Overlay


@dataclass(frozen=True)
class PlanQuery:
    origin: Stop
    destination: Stop
    instant: float
    is_arrive_by: bool = False


def find_plans(dataset: Dataset, overlay: Overlay, query: PlanQuery) -> list[TripPlan]:
    if any(item.stop is query.destination for item in dataset.interchanges[query.origin]):
        return [build_walking_plan(query)]
    network = build_day_network(dataset, to_date(query.instant), overlay)
    find_options = find_options_before if query.is_arrive_by else find_options_after
    paths = find_options(
        network.router,
        list_access(dataset, network, query.origin),
        list_access(dataset, network, query.destination),
        int(query.instant) - network.midnight,
    )
    return label_plans([build_plan(list_legs(network, overlay, query, path)) for path in paths])


def list_access(dataset: Dataset, network: DayNetwork, station: Stop) -> Access:
    durations_sec = {item.stop: item.duration_sec for item in dataset.interchanges[station]}
    return {network.stop_indexes[stop]: sec for stop, sec in {station: 0, **durations_sec}.items()}


def build_walking_plan(query: PlanQuery) -> TripPlan:
    walk = build_interchange(query.origin, query.destination)
    depart_at = math.ceil(query.instant) - (walk.duration_sec if query.is_arrive_by else 0)
    return build_plan([build_walk_leg(query.origin, walk, depart_at)])


def list_legs(network: DayNetwork, overlay: Overlay, query: PlanQuery, path: Path) -> list[Leg]:
    legs: list[Leg] = []
    stop, instant = query.origin, network.midnight + path.departure_time
    for ride in path.rides:
        run = network.runs_by_block[ride.block][ride.trip]
        stop_times = run.list_stop_times()[ride.board_position : ride.alight_position + 1]
        if stop_times[0].stop is not stop:
            walk = build_interchange(stop, stop_times[0].stop)
            legs.append(build_walk_leg(stop, walk, instant))
            instant += walk.duration_sec
        legs.append(build_ride_leg(stop_times, overlay, instant))
        stop, instant = stop_times[-1].stop, int(legs[-1].arrive_at.timestamp())
    if stop is not query.destination:
        legs.append(build_walk_leg(stop, build_interchange(stop, query.destination), instant))
    return legs


def build_plan(legs: list[Leg]) -> TripPlan:
    rides = [leg.ride for leg in legs if leg.ride]
    start, end = legs[0].stops[0], legs[-1].stops[-1]
    # Delays are left out, so that a plan keeps its ID while its times move.
    identity = [
        *((leg.from_id, leg.to_id) for leg in legs),
        *((ride.route.id, ride.train_no, ride.service_date) for ride in rides),
    ]
    return TripPlan(
        id=uuid5(NAMESPACE_URL, repr(identity)),
        origin=LatLon(lat=start.lat, lon=start.lon),
        destination=LatLon(lat=end.lat, lon=end.lon),
        legs=legs,
        depart_at=legs[0].depart_at,
        arrive_at=legs[-1].arrive_at,
        total_walk_m=sum(leg.distance_m for leg in legs if leg.mode == "walk"),
        transfer_count=max(len(rides) - 1, 0),
        scheduled_depart_at=legs[0].depart_at,
        fare=None,
        labels=[],
    )


def label_plans(plans: list[TripPlan]) -> list[TripPlan]:
    if len(plans) < 2:
        return plans
    labels: list[list[PlanLabel]] = [[] for _ in plans]
    fastest = min(plans, key=lambda plan: plan.arrive_at - plan.depart_at)
    simplest = min(plans, key=lambda plan: (plan.transfer_count, plan.arrive_at))
    labels[plans.index(fastest)].append("fastest")
    if simplest.transfer_count < fastest.transfer_count:
        labels[plans.index(simplest)].append("fewestTransfers")
    return [
        plan.model_copy(update={"labels": plan_labels})
        for plan, plan_labels in zip(plans, labels, strict=True)
    ]
