"""Whole plans on seeded multimodal networks, against a plain connection scan."""

from itertools import pairwise
from math import inf

import numpy as np
from hypothesis import given, settings
from hypothesis import strategies as st

from daohang.clock import parse_service_time
from daohang.planner.paths import MAX_RIDE_COUNT, PathFinder
from daohang.timetable.overlay import TIMETABLE_ONLY
from tests.builders import TODAY, format_time, parse_time
from tests.planner.networks import build_network, search_plans, specify_trip

STATION_IDS = [f"TRA:{index}" for index in range(8)]
STOP_IDS = [f"Stop {index}" for index in range(64)]
SEEDS = st.integers(0, 2**32)
TIME_MODES = st.sampled_from([("07:00", "departAt"), ("11:00", "arriveBy"), ("07:00", "lastTrip")])


def generate_trip(generator, index):
    mode, stop_ids = ("tra", STATION_IDS) if index % 5 == 0 else ("bus", STOP_IDS)
    stop_ids = generator.choice(stop_ids, generator.integers(2, 9), replace=False).tolist()
    minutes = generator.integers(420, 540) + generator.integers(1, 9, len(stop_ids)).cumsum()
    return specify_trip(
        f"Route {index}",
        mode,
        *zip(stop_ids, (f"{minute // 60}:{minute % 60}" for minute in minutes), strict=True),
        fare=int(generator.integers(15, 90)),
        no_boarding=generator.choice(stop_ids, 1).tolist(),
    )


def generate_network(seed):
    """Return the network, its trips and two stops at opposite corners."""
    generator = np.random.default_rng(seed)
    positions = {stop_id: generator.uniform(0, 3000, 2) for stop_id in STATION_IDS + STOP_IDS}
    positions |= {STOP_IDS[0]: (-3000, -3000), STOP_IDS[1]: (6000, 6000)}
    specs = [generate_trip(generator, index) for index in range(70)]
    return build_network(positions, *specs), specs, *STOP_IDS[:2]


def scan_trips(network, specs, origin, destination):
    """Return the earliest arrival from midnight, by riding every trip in each round."""
    stops, graph = network.dataset.timetable.stops, network.graph
    transfers = graph.transfers["normal"].forward
    ready_times, alight_times = {graph.nodes[stops[origin]]: 0}, {}
    for _ in range(MAX_RIDE_COUNT):
        for spec in specs:
            is_on_board = False
            for stop_id, text in spec.calls:
                node, time = graph.nodes[stops[stop_id]], parse_service_time(text)
                if is_on_board:
                    alight_times[node] = min(alight_times.get(node, inf), time)
                is_on_board |= (
                    ready_times.get(node, inf) <= time and stop_id not in spec.no_boarding
                )
        for node, time in alight_times.items():
            for index in range(transfers.offsets[node], transfers.offsets[node + 1]):
                end, ready_time = transfers.stops[index], time + transfers.durations_sec[index]
                ready_times[end] = min(ready_times.get(end, inf), ready_time)
    return alight_times.get(graph.nodes[stops[destination]], inf)


@settings(max_examples=40)
@given(SEEDS)
def test_pruned_search_equals_plain_scan(seed):
    network, specs, *stop_ids = generate_network(seed)
    nodes = network.graph.list_nodes([network.dataset.timetable.stops[item] for item in stop_ids])
    finder = PathFinder(
        [layer.schedule for layer in network.list_layers([TODAY], TIMETABLE_ONLY)],
        network.graph.transfers["normal"],
        *(network.lower_bounds.build_terminal(np.array([node]), np.array([0])) for node in nodes),
    )
    midnight = parse_time("00:00") - network.epoch

    arrivals = [path.arrival_time - midnight for path in finder.find_earliest_paths(midnight)]

    assert min(arrivals, default=inf) == scan_trips(network, specs, *stop_ids)


@settings(max_examples=40)
@given(SEEDS, TIME_MODES)
def test_every_plan_can_be_ridden(seed, timing):
    network, specs, origin, destination = generate_network(seed)
    calls = {
        (spec.name, stop_id, parse_time(time)) for spec in specs for stop_id, time in spec.calls
    }

    plans = search_plans(network, origin, destination, timing[0], time_mode=timing[1]).plans

    for plan in plans:
        assert (plan.legs[0].from_id, plan.legs[-1].to_id) == (origin, destination)
        for first, second in pairwise(plan.legs):
            assert first.to_id == second.from_id
            assert first.arrive_at <= second.depart_at
        for leg in (leg for leg in plan.legs if leg.ride):
            assert (leg.ride.route.id, leg.from_id, leg.depart_at.timestamp()) in calls
            assert (leg.ride.route.id, leg.to_id, leg.arrive_at.timestamp()) in calls


@settings(max_examples=40)
@given(SEEDS, TIME_MODES)
def test_every_plan_is_found_again_by_its_id(seed, timing):
    network, _, *stop_ids = generate_network(seed)

    for plan in search_plans(network, *stop_ids, timing[0], time_mode=timing[1]).plans:
        time = format_time(plan.scheduled_depart_at)
        plans = search_plans(network, *stop_ids, time, plan_id=plan.id).plans

        assert plan.id in [item.id for item in plans]
