"""The kernel against an exhaustive search, on random networks in which trips overtake."""

from itertools import pairwise
from math import inf

import numpy as np
from hypothesis import given, settings
from hypothesis import strategies as st

from daohang.planner.arrays import Block, Transfer, split_overtaking_trips
from daohang.planner.paths import MAX_RIDE_COUNT, Router

STOP_COUNT = 9
ORIGIN, DESTINATION = {0: 0, 1: 7}, {8: 0, 7: 5}


def generate_network(seed):
    generator = np.random.default_rng(seed)
    blocks = []
    for _ in range(8):
        stop_count, trip_count = generator.integers(2, 6), generator.integers(1, 6)
        steps = generator.integers(0, 12, (trip_count, stop_count * 2))
        times = (steps.cumsum(axis=1) + generator.integers(0, 200, (trip_count, 1))).astype(
            np.int32
        )
        arrivals, departures = times[:, ::2], times[:, 1::2]
        stops = generator.integers(0, STOP_COUNT, stop_count).tolist()
        can_board, can_alight = (generator.random((2, stop_count)) < 0.9).tolist()
        blocks += [
            Block(stops, can_board, can_alight, arrivals[group], departures[group])
            for group in split_overtaking_trips(arrivals, departures)
        ]
    durations = {tuple(generator.integers(0, STOP_COUNT, 2).tolist()): 10 for _ in range(6)}
    durations |= {(stop, stop): 3 for stop in range(STOP_COUNT)}
    return blocks, durations


def create_router(blocks, durations):
    return Router(STOP_COUNT, blocks, [Transfer(*stops, sec) for stops, sec in durations.items()])


def search_exhaustively(blocks, durations, start_time):
    """Return {ride count: arrival} for each ride count that improves the arrival."""
    ready_times = {stop: start_time + sec for stop, sec in ORIGIN.items()}
    arrivals = {}
    for ride_count in range(1, MAX_RIDE_COUNT + 1):
        alightings = [
            (block.stops[alight], block.arrival_times[trip, alight])
            for block in blocks
            for (trip, board), departure_time in np.ndenumerate(block.departure_times)
            if block.can_board[board] and departure_time >= ready_times.get(block.stops[board], inf)
            for alight in range(board + 1, len(block.stops))
            if block.can_alight[alight]
        ]
        arrival = min((time + DESTINATION.get(stop, inf) for stop, time in alightings), default=inf)
        if arrival < min(arrivals.values(), default=inf):
            arrivals[ride_count] = arrival
        for stop, time in alightings:
            for (start, end), sec in durations.items():
                if start == stop:
                    ready_times[end] = min(ready_times.get(end, inf), time + sec)
    return arrivals


@settings(max_examples=300)
@given(st.integers(0, 2**32), st.integers(0, 150))
def test_earliest_arrivals_equal_exhaustive_search(seed, start_time):
    network = generate_network(seed)

    paths = create_router(*network).find_earliest_paths(ORIGIN, DESTINATION, start_time)

    assert {len(path.rides): path.arrival_time for path in paths} == search_exhaustively(
        *network, start_time
    )


@given(st.integers(0, 2**32), st.integers(100, 300))
def test_no_departure_after_the_latest_arrives_in_time(seed, end_time):
    network = generate_network(seed)

    paths = create_router(*network).find_latest_paths(ORIGIN, DESTINATION, end_time)

    later_arrivals = search_exhaustively(*network, paths[-1].departure_time + 1 if paths else -100)
    assert min(later_arrivals.values(), default=inf) > end_time


@given(st.integers(0, 2**32))
def test_every_connection_can_be_made(seed):
    blocks, durations = generate_network(seed)
    router = create_router(blocks, durations)

    paths = [
        *router.find_earliest_paths(ORIGIN, DESTINATION, 0),
        *router.find_latest_paths(ORIGIN, DESTINATION, 300),
    ]

    for first, second in (pair for path in paths for pair in pairwise(path.rides)):
        first_block, second_block = blocks[first.block], blocks[second.block]
        stops = first_block.stops[first.alight_position], second_block.stops[second.board_position]
        ready_time = first_block.arrival_times[first.trip, first.alight_position] + durations[stops]
        assert ready_time <= second_block.departure_times[second.trip, second.board_position]
