"""RAPTOR (Delling, Pajor and Werneck, 2012), compiled by numba.

Round k finds the earliest arrival at each stop with k rides. Two labels per stop keep a transfer
from following another: when the rider can alight there, and when the rider is ready to board.
A label is discarded if even its lower bound to the target cannot beat the best arrival so far.
"""

from typing import NamedTuple

import numpy as np
from numba import njit
from numpy.typing import NDArray

from daohang.planner.arrays import Integers, Schedule, Transfers

# Small enough that the sum of three does not overflow 32 bits.
UNREACHED = 2**29
NONE = -1


class Terminal(NamedTuple):
    """One end of a search, as arrays by stop."""

    # Between the endpoint and the stop; `UNREACHED` if there is no direct link.
    link_sec: Integers
    # No journey between the endpoint and the stop is shorter.
    lower_bounds_sec: Integers


class Labels(NamedTuple):
    """Arrays with two axes are indexed by round and stop, and set only where a round improved."""

    ready_times: Integers
    ready_rounds: Integers
    alight_times: Integers
    alight_rounds: Integers
    # The schedule, block, trip, boarding position and alighting position of `alight_times`.
    rides: Integers
    # The stop whose `alight_times` set `ready_times`.
    transfer_origins: Integers
    # By round: the arrival at the target, and the stop at which its last ride ends.
    target_times: Integers
    target_stops: Integers


@njit(cache=True, nogil=True)
def search_earliest_arrivals(
    schedules: tuple[Schedule, ...],
    transfers: Transfers,
    source: Terminal,
    target: Terminal,
    start_time: int,
    time_limit: int,
    mode_mask: int,
    max_ride_count: int,
) -> Labels:
    """Search for arrivals before `time_limit` on the blocks that match `mode_mask`."""
    labels = create_labels(source, start_time, time_limit, max_ride_count + 1)
    for round_index in range(1, max_ride_count + 1):
        labels.target_times[round_index] = labels.target_times[round_index - 1]
        marked_stops = np.flatnonzero(labels.ready_rounds == round_index - 1)
        if len(marked_stops) == 0:
            break
        for schedule_index, schedule in enumerate(schedules):
            if len(schedule.trip_counts) > 0:
                spans = find_marked_spans(schedule, marked_stops, mode_mask)
                scan_blocks(schedule, schedule_index, spans, target, labels, round_index)
        if round_index < max_ride_count:
            relax_transfers(transfers, target, labels, round_index)
    return labels


@njit(cache=True, nogil=True)
def create_labels(source: Terminal, start_time: int, time_limit: int, round_count: int) -> Labels:
    stop_count = len(source.link_sec)
    labels = Labels(
        np.full(stop_count, UNREACHED, np.int32),
        np.full(stop_count, NONE, np.int32),
        np.full(stop_count, UNREACHED, np.int32),
        np.full(stop_count, NONE, np.int32),
        np.empty((round_count, stop_count, 5), np.int32),
        np.empty((round_count, stop_count), np.int32),
        np.full(round_count, time_limit, np.int32),
        np.full(round_count, NONE, np.int32),
    )
    for stop in np.flatnonzero(source.link_sec < UNREACHED):
        labels.ready_times[stop] = start_time + source.link_sec[stop]
        labels.ready_rounds[stop] = 0
    return labels


@njit(cache=True, nogil=True)
def find_marked_spans(
    schedule: Schedule, marked_stops: NDArray[np.intp], mode_mask: int
) -> Integers:
    """Return, by block, the first and last position of a marked stop, or an empty span."""
    spans = np.empty((len(schedule.trip_counts), 2), np.int32)
    for block in range(len(spans)):
        spans[block, 0], spans[block, 1] = UNREACHED, NONE
    for stop in marked_stops:
        for call in range(schedule.call_offsets[stop], schedule.call_offsets[stop + 1]):
            block, position = schedule.call_blocks[call], schedule.call_positions[call]
            if schedule.mode_masks[block] & mode_mask:
                spans[block, 0] = min(spans[block, 0], position)
                spans[block, 1] = max(spans[block, 1], position)
    return spans


@njit(cache=True, nogil=True)
def scan_blocks(
    schedule: Schedule,
    schedule_index: int,
    spans: Integers,
    target: Terminal,
    labels: Labels,
    round_index: int,
) -> None:
    """Ride each marked block on the earliest trip that can be caught, improving its stops."""
    sign, best_time = schedule.sign, labels.target_times[round_index]
    for block in np.flatnonzero(spans[:, 1] != NONE):
        block_offset, trip_count = schedule.block_offsets[block], schedule.trip_counts[block]
        stop_count = schedule.block_offsets[block + 1] - block_offset
        trip_stride = sign * stop_count
        trip, board_position = trip_count, NONE
        for position in range(spans[block, 0], stop_count):
            stop = schedule.block_stops[block_offset + position]
            time_index = schedule.time_offsets[block] + sign * position
            time = UNREACHED
            if trip < trip_count:
                time = sign * schedule.arrival_times[time_index + trip * trip_stride]
            if time + target.lower_bounds_sec[stop] >= best_time:
                if position > spans[block, 1]:
                    break
            elif time < labels.alight_times[stop] and schedule.can_alight[block_offset + position]:
                labels.alight_times[stop], labels.alight_rounds[stop] = time, round_index
                ride = labels.rides[round_index, stop]
                ride[0], ride[1], ride[2] = schedule_index, block, trip
                ride[3], ride[4] = board_position, position
                if time + target.link_sec[stop] < best_time:
                    best_time = time + target.link_sec[stop]
                    labels.target_stops[round_index] = stop
            is_marked = labels.ready_rounds[stop] == round_index - 1
            if is_marked and schedule.can_board[block_offset + position]:
                earlier_trip = find_earliest_trip(
                    schedule.departure_times,
                    sign,
                    time_index,
                    trip_stride,
                    trip,
                    labels.ready_times[stop],
                )
                if earlier_trip < trip:
                    trip, board_position = earlier_trip, position
    labels.target_times[round_index] = best_time


@njit(cache=True, nogil=True)
def find_earliest_trip(
    times: Integers, sign: int, time_index: int, trip_stride: int, trip: int, ready_time: int
) -> int:
    """Return the first trip before `trip` that departs at `ready_time` or later, else `trip`."""
    # Most calls end at the first probe, because the previous trip has already left.
    low, high, probe = 0, trip, trip - 1
    while low < high:
        if sign * times[time_index + probe * trip_stride] >= ready_time:
            high = probe
        else:
            low = probe + 1
        probe = (low + high) // 2
    return high


@njit(cache=True, nogil=True)
def relax_transfers(
    transfers: Transfers, target: Terminal, labels: Labels, round_index: int
) -> None:
    best_time = labels.target_times[round_index]
    for stop in np.flatnonzero(labels.alight_rounds == round_index):
        alight_time = labels.alight_times[stop]
        if alight_time + target.lower_bounds_sec[stop] >= best_time:
            continue
        for transfer in range(transfers.offsets[stop], transfers.offsets[stop + 1]):
            next_stop = transfers.stops[transfer]
            time = alight_time + transfers.durations_sec[transfer]
            is_earlier = time < labels.ready_times[next_stop]
            if is_earlier and time + target.lower_bounds_sec[next_stop] < best_time:
                labels.ready_times[next_stop], labels.ready_rounds[next_stop] = time, round_index
                labels.transfer_origins[round_index, next_stop] = stop
