"""The flat arrays on which the kernel runs.

A block is a pattern's trips, or a subset of them, in which no trip overtakes another. Variable
length lists are stored end to end, with an `_offsets` array that marks where each starts.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Generic, NamedTuple, TypeVar

import numpy as np
from numpy.typing import ArrayLike, NDArray

Integers = NDArray[np.int32]
ArraysT = TypeVar("ArraysT")


@dataclass(frozen=True)
class Block:
    """The time matrices have one row per trip, earliest first, and one column per stop."""

    stops: Sequence[int]
    can_board: Sequence[bool]
    can_alight: Sequence[bool]
    arrival_times: Integers
    departure_times: Integers
    mode_mask: int = 1


class Schedule(NamedTuple):
    block_offsets: Integers
    block_stops: Integers
    can_board: NDArray[np.bool_]
    can_alight: NDArray[np.bool_]
    mode_masks: Integers
    trip_counts: Integers
    # A time is `sign * times[time_offsets[block] + sign * (trip * stop_count + position)]`, so
    # that the reversed schedule, whose sign is -1, shares the two large arrays.
    sign: int
    time_offsets: Integers
    arrival_times: Integers
    departure_times: Integers
    call_offsets: Integers
    call_blocks: Integers
    call_positions: Integers


class Transfers(NamedTuple):
    """By stop: from alighting there to boarding at another stop, or at the same one."""

    offsets: Integers
    stops: Integers
    durations_sec: Integers


@dataclass(frozen=True)
class Reversible(Generic[ArraysT]):
    """In `backward`, time is negated, so that a latest departure is an earliest arrival."""

    forward: ArraysT
    backward: ArraysT


def split_overtaking_trips(arrival_times: Integers, departure_times: Integers) -> list[list[int]]:
    """Partition trip indexes into groups that keep their order at every stop."""
    if len(arrival_times) == 1:
        return [[0]]
    times = np.hstack([departure_times, arrival_times])
    order = np.argsort(times[:, 0], kind="stable")
    if (np.diff(times[order], axis=0) >= 0).all():
        return [order.tolist()]
    groups: list[list[int]] = []
    for trip in order.tolist():
        group = next((group for group in groups if (times[trip] >= times[group[-1]]).all()), None)
        if group:
            group.append(trip)
        else:
            groups.append([trip])
    return groups


def pack_schedule(stop_count: int, blocks: Sequence[Block]) -> Reversible[Schedule]:
    block_lengths = np.array([len(block.stops) for block in blocks], np.int32)
    block_offsets = build_offsets(block_lengths)
    block_stops = np.array([stop for block in blocks for stop in block.stops], np.int32)
    trip_counts = np.array([len(block.arrival_times) for block in blocks], np.int32)
    time_offsets = build_offsets(block_lengths * trip_counts)
    owner_blocks = np.repeat(np.arange(len(blocks), dtype=np.int32), block_lengths)
    positions = np.arange(len(block_stops), dtype=np.int32) - block_offsets[owner_blocks]
    call_order = np.argsort(block_stops, kind="stable")
    arrival_times = flatten_matrices([block.arrival_times for block in blocks])
    departure_times = flatten_matrices([block.departure_times for block in blocks])
    if np.array_equal(arrival_times, departure_times):
        # Buses have one time per stop, and one array halves their memory and cache misses.
        departure_times = arrival_times
    forward = Schedule(
        block_offsets=block_offsets,
        block_stops=block_stops,
        can_board=np.array([flag for block in blocks for flag in block.can_board], np.bool_),
        can_alight=np.array([flag for block in blocks for flag in block.can_alight], np.bool_),
        mode_masks=np.array([block.mode_mask for block in blocks], np.int32),
        trip_counts=trip_counts,
        sign=1,
        time_offsets=time_offsets[:-1],
        arrival_times=arrival_times,
        departure_times=departure_times,
        call_offsets=build_offsets(np.bincount(block_stops, minlength=stop_count)),
        call_blocks=owner_blocks[call_order],
        call_positions=positions[call_order],
    )
    reversed_positions = block_lengths[owner_blocks] - 1 - positions
    reversed_order = block_offsets[owner_blocks] + reversed_positions
    backward = forward._replace(
        block_stops=block_stops[reversed_order],
        can_board=forward.can_alight[reversed_order],
        can_alight=forward.can_board[reversed_order],
        sign=-1,
        time_offsets=time_offsets[1:] - 1,
        arrival_times=forward.departure_times,
        departure_times=forward.arrival_times,
        call_positions=reversed_positions[call_order],
    )
    return Reversible(forward, backward)


def pack_transfers(stop_count: int, rows: ArrayLike) -> Reversible[Transfers]:
    """Pack `rows` of (from stop, to stop, duration in seconds)."""
    from_stops, to_stops, durations_sec = np.asarray(rows, np.int32).reshape(-1, 3).T

    def group_by_start(starts: Integers, ends: Integers) -> Transfers:
        order = np.lexsort((durations_sec, starts))
        offsets = build_offsets(np.bincount(starts, minlength=stop_count))
        return Transfers(offsets, ends[order], durations_sec[order])

    return Reversible(group_by_start(from_stops, to_stops), group_by_start(to_stops, from_stops))


def build_offsets(lengths: NDArray[np.integer]) -> Integers:
    return np.concatenate([[0], np.cumsum(lengths)]).astype(np.int32)


def flatten_matrices(matrices: list[Integers]) -> Integers:
    return np.concatenate([np.empty(0, np.int32), *(matrix.ravel() for matrix in matrices)])
