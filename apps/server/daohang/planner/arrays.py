"""The flat arrays on which the kernel runs.

A block is a pattern's trips, or a subset of them, in which no trip overtakes another. Variable
length lists are stored end to end, with an `_offsets` array that marks where each starts.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

Integers = NDArray[np.int32]


class Transfer(NamedTuple):
    """From alighting at one stop to boarding at another, or at the same one."""

    from_stop: int
    to_stop: int
    duration_sec: int


@dataclass(frozen=True)
class Block:
    """The time matrices have one row per trip, earliest first, and one column per stop."""

    stops: Sequence[int]
    can_board: Sequence[bool]
    can_alight: Sequence[bool]
    arrival_times: Integers
    departure_times: Integers


class NetworkArrays(NamedTuple):
    block_offsets: Integers
    block_stops: Integers
    can_board: NDArray[np.bool_]
    can_alight: NDArray[np.bool_]
    trip_counts: Integers
    # A block's times are stop-major, so that one stop's departures are contiguous and sorted.
    time_offsets: Integers
    arrival_times: Integers
    departure_times: Integers
    call_offsets: Integers
    call_blocks: Integers
    call_positions: Integers
    transfer_offsets: Integers
    transfer_stops: Integers
    transfer_durations: Integers


def split_overtaking_trips(arrival_times: Integers, departure_times: Integers) -> list[list[int]]:
    """Partition trip indexes into groups that keep their order at every stop."""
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


def reverse_block(block: Block) -> Block:
    """Negate time and run the block backwards: latest departure becomes earliest arrival."""
    return Block(
        stops=block.stops[::-1],
        can_board=block.can_alight[::-1],
        can_alight=block.can_board[::-1],
        arrival_times=-block.departure_times[::-1, ::-1],
        departure_times=-block.arrival_times[::-1, ::-1],
    )


def reverse_transfer(transfer: Transfer) -> Transfer:
    return Transfer(transfer.to_stop, transfer.from_stop, transfer.duration_sec)


def pack_arrays(
    stop_count: int, blocks: Sequence[Block], transfers: Sequence[Transfer]
) -> NetworkArrays:
    block_lengths = np.array([len(block.stops) for block in blocks], np.int32)
    block_offsets = build_offsets(block_lengths)
    block_stops = np.array([stop for block in blocks for stop in block.stops], np.int32)
    trip_counts = np.array([len(block.arrival_times) for block in blocks], np.int32)

    call_order = np.argsort(block_stops, kind="stable").astype(np.int32)
    call_blocks = np.repeat(np.arange(len(blocks), dtype=np.int32), block_lengths)[call_order]
    transfer_table = np.array(sorted(transfers), np.int32).reshape(-1, 3)
    return NetworkArrays(
        block_offsets=block_offsets,
        block_stops=block_stops,
        can_board=np.array([flag for block in blocks for flag in block.can_board], np.bool_),
        can_alight=np.array([flag for block in blocks for flag in block.can_alight], np.bool_),
        trip_counts=trip_counts,
        time_offsets=build_offsets(block_lengths * trip_counts),
        arrival_times=flatten_by_stop([block.arrival_times for block in blocks]),
        departure_times=flatten_by_stop([block.departure_times for block in blocks]),
        call_offsets=build_offsets(np.bincount(block_stops, minlength=stop_count)),
        call_blocks=call_blocks,
        call_positions=call_order - block_offsets[call_blocks],
        transfer_offsets=build_offsets(np.bincount(transfer_table[:, 0], minlength=stop_count)),
        transfer_stops=transfer_table[:, 1].copy(),
        transfer_durations=transfer_table[:, 2].copy(),
    )


def build_offsets(lengths: NDArray[np.integer]) -> Integers:
    return np.concatenate([[0], np.cumsum(lengths)]).astype(np.int32)


def flatten_by_stop(matrices: list[Integers]) -> Integers:
    return np.concatenate([np.empty(0, np.int32), *(matrix.T.ravel() for matrix in matrices)])
