"""The kernel against an exhaustive search, on random networks in which trips overtake."""

from itertools import pairwise
from math import inf

import numpy as np
from hypothesis import given, settings
from hypothesis import strategies as st

from daohang.planner.arrays import Block, pack_schedule, pack_transfers, split_overtaking_trips
from daohang.planner.paths import MAX_RIDE_COUNT, PathFinder
from daohang.planner.raptor import UNREACHED, Terminal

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


def build_terminal(link_sec):
    links = np.array([link_sec.get(stop, UNREACHED) for stop in range(STOP_COUNT)], np.int32)
    return Terminal(links, np.zeros(STOP_COUNT, np.int32))


def split_blocks(blocks):
    return [blocks[::2], blocks[1::2]]


def create_finder(blocks, durations):
    return PathFinder(
        [pack_schedule(STOP_COUNT, layer) for layer in split_blocks(blocks)],
        pack_transfers(STOP_COUNT, [(*stops, sec) for stops, sec in durations.items()]),
        build_terminal(ORIGIN),
        build_terminal(DESTINATION),
    )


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

    paths = create_finder(*network).find_earliest_paths(start_time)

    assert {len(path.rides): path.arrival_time for path in paths} == search_exhaustively(
        *network, start_time
    )


@given(st.integers(0, 2**32), st.integers(100, 300))
def test_no_departure_after_the_latest_arrives_in_time(seed, end_time):
    network = generate_network(seed)

    paths = create_finder(*network).find_tight_paths(-1, -end_time)

    later_arrivals = search_exhaustively(*network, paths[-1].departure_time + 1 if paths else -100)
    assert min(later_arrivals.values(), default=inf) > end_time


@settings(max_examples=300)
@given(st.integers(0, 2**32), st.integers(0, 150))
def test_tight_path_leaves_as_late_as_its_arrival_allows(seed, start_time):
    network = generate_network(seed)

    for path in create_finder(*network).find_tight_paths(1, start_time):
        later_arrivals = search_exhaustively(*network, path.departure_time + 1)

        assert search_exhaustively(*network, start_time)[len(path.rides)] == path.arrival_time
        assert later_arrivals.get(len(path.rides), inf) > path.arrival_time


@given(st.integers(0, 2**32), st.integers(1, 3))
def test_ride_limit_keeps_every_arrival_within_it(seed, max_ride_count):
    network = generate_network(seed)
    arrivals = search_exhaustively(*network, 0)

    paths = create_finder(*network).find_tight_paths(1, 0, max_ride_count=max_ride_count)

    assert {len(path.rides): path.arrival_time for path in paths} == {
        ride_count: time for ride_count, time in arrivals.items() if ride_count <= max_ride_count
    }


def list_paths(blocks, durations):
    finder = create_finder(blocks, durations)
    return [
        *finder.find_earliest_paths(0),
        *finder.find_tight_paths(1, 0),
        *finder.find_tight_paths(-1, -300),
    ]


@given(st.integers(0, 2**32))
def test_every_connection_can_be_made(seed):
    blocks, durations = generate_network(seed)

    for path in list_paths(blocks, durations):
        for first, second in pairwise(path.rides):
            transfer_sec = durations[first.alight_stop, second.board_stop]
            assert first.alight_time + transfer_sec <= second.board_time


@given(st.integers(0, 2**32))
def test_every_ride_is_in_the_schedule(seed):
    blocks, durations = generate_network(seed)

    for ride in (ride for path in list_paths(blocks, durations) for ride in path.rides):
        block = split_blocks(blocks)[ride.schedule][ride.block]
        board, alight = ride.board_position, ride.alight_position
        assert board < alight
        assert (block.can_board[board], block.can_alight[alight]) == (True, True)
        assert (block.stops[board], block.stops[alight]) == (ride.board_stop, ride.alight_stop)
        assert block.departure_times[ride.trip, board] == ride.board_time
        assert block.arrival_times[ride.trip, alight] == ride.alight_time
