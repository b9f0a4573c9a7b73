"""RAPTOR (Delling, Pajor and Werneck, 2012), compiled by numba.

Round k finds the earliest arrival at each stop with k rides. Two labels per stop keep a transfer
from following another: when the rider can alight there, and when the rider is ready to board.
"""

from typing import NamedTuple

import numpy as np
from numba import njit

from daohang.planner.arrays import Integers, NetworkArrays

# Small enough that the sum of two does not overflow 32 bits.
UNREACHED = 2**29
NONE = -1


class Labels(NamedTuple):
    """Arrays with two axes are indexed by round and stop, and set only where a round improved."""

    ready_times: Integers
    alight_times: Integers
    # The block, trip, boarding position and alighting position that set `alight_times`.
    rides: Integers
    # The stop whose `alight_times` set `ready_times`.
    transfer_origins: Integers
    # By round: the arrival at the destination, and the stop at which its last ride ends.
    target_times: Integers
    target_stops: Integers


@njit(cache=True, nogil=True)
def search_earliest_arrivals(
    network: NetworkArrays, start_times: Integers, egress_sec: Integers, max_ride_count: int
) -> Labels:
    """Search from `start_times` to the stops with an `egress_sec`; others hold `UNREACHED`."""
    round_count, stop_count = max_ride_count + 1, len(start_times)
    labels = Labels(
        start_times.copy(),
        np.full(stop_count, UNREACHED, np.int32),
        np.empty((round_count, stop_count, 4), np.int32),
        np.empty((round_count, stop_count), np.int32),
        np.full(round_count, UNREACHED, np.int32),
        np.full(round_count, NONE, np.int32),
    )
    ready_rounds = np.where(start_times < UNREACHED, 0, NONE).astype(np.int32)
    alight_rounds = np.full(stop_count, NONE, np.int32)
    for round_index in range(1, round_count):
        labels.target_times[round_index] = labels.target_times[round_index - 1]
        first_positions = find_first_positions(network, ready_rounds, round_index - 1)
        for block in np.flatnonzero(first_positions < UNREACHED):
            scan_block(
                network,
                labels,
                int(block),
                first_positions[block],
                round_index,
                ready_rounds,
                alight_rounds,
                egress_sec,
            )
        relax_transfers(network, labels, round_index, ready_rounds, alight_rounds)
    return labels


@njit(cache=True, nogil=True)
def find_first_positions(
    network: NetworkArrays, ready_rounds: Integers, previous_round: int
) -> Integers:
    """Return, by block, the first position whose stop the previous round improved."""
    first_positions = np.full(len(network.trip_counts), UNREACHED, np.int32)
    for stop in np.flatnonzero(ready_rounds == previous_round):
        for call in range(network.call_offsets[stop], network.call_offsets[stop + 1]):
            block = network.call_blocks[call]
            first_positions[block] = min(first_positions[block], network.call_positions[call])
    return first_positions


@njit(cache=True, nogil=True)
def scan_block(
    network: NetworkArrays,
    labels: Labels,
    block: int,
    first_position: int,
    round_index: int,
    ready_rounds: Integers,
    alight_rounds: Integers,
    egress_sec: Integers,
) -> None:
    """Ride along `block` on the earliest trip that can be caught, improving each stop."""
    block_offset, trip_count = network.block_offsets[block], network.trip_counts[block]
    trip, board_position = trip_count, NONE
    for position in range(first_position, network.block_offsets[block + 1] - block_offset):
        stop = network.block_stops[block_offset + position]
        time_offset = network.time_offsets[block] + position * trip_count
        if trip < trip_count and network.can_alight[block_offset + position]:
            arrival_time = network.arrival_times[time_offset + trip]
            if arrival_time < min(labels.alight_times[stop], labels.target_times[round_index]):
                labels.alight_times[stop] = arrival_time
                labels.rides[round_index, stop] = (block, trip, board_position, position)
                alight_rounds[stop] = round_index
                target_time = arrival_time + egress_sec[stop]
                if egress_sec[stop] < UNREACHED and target_time < labels.target_times[round_index]:
                    labels.target_times[round_index] = target_time
                    labels.target_stops[round_index] = stop
        if ready_rounds[stop] == round_index - 1 and network.can_board[block_offset + position]:
            earlier_departures = network.departure_times[time_offset : time_offset + trip]
            earliest_trip = np.searchsorted(earlier_departures, labels.ready_times[stop])
            if earliest_trip < trip:
                trip, board_position = earliest_trip, position


@njit(cache=True, nogil=True)
def relax_transfers(
    network: NetworkArrays,
    labels: Labels,
    round_index: int,
    ready_rounds: Integers,
    alight_rounds: Integers,
) -> None:
    for stop in np.flatnonzero(alight_rounds == round_index):
        for transfer in range(network.transfer_offsets[stop], network.transfer_offsets[stop + 1]):
            next_stop = network.transfer_stops[transfer]
            ready_time = labels.alight_times[stop] + network.transfer_durations[transfer]
            if ready_time < min(labels.ready_times[next_stop], labels.target_times[round_index]):
                labels.ready_times[next_stop] = ready_time
                labels.transfer_origins[round_index, next_stop] = stop
                ready_rounds[next_stop] = round_index
