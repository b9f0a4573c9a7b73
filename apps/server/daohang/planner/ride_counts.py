"""Lower bounds on the number of rides, by a breadth-first search that ignores time."""

import numpy as np
from numba import njit
from numpy.typing import NDArray

from daohang.planner.arrays import Integers, Schedule, Transfers

RideCounts = NDArray[np.int8]

UNREACHABLE_COUNT = 64


@njit(cache=True, nogil=True)
def count_rides(
    schedules: tuple[Schedule, ...],
    transfers: Transfers,
    is_source: NDArray[np.bool_],
    mode_mask: int,
    max_ride_count: int,
) -> RideCounts:
    """Return, by stop, the fewest rides from a source with which a rider can alight there."""
    ride_counts = np.full(len(is_source), UNREACHABLE_COUNT, np.int8)
    is_boarded = is_source.copy()
    is_new = is_source.copy()
    # By schedule and block: the first position that a ride has reached.
    first_positions = [np.diff(schedule.block_offsets) for schedule in schedules]
    for ride_count in range(1, max_ride_count + 1):
        new_stops = np.flatnonzero(is_new)
        for index, schedule in enumerate(schedules):
            if len(schedule.trip_counts) > 0:
                ride_blocks(
                    schedule, new_stops, mode_mask, first_positions[index], ride_counts, ride_count
                )
        is_new = np.zeros_like(is_source)
        for stop in np.flatnonzero(ride_counts == ride_count):
            for transfer in range(transfers.offsets[stop], transfers.offsets[stop + 1]):
                next_stop = transfers.stops[transfer]
                if not is_boarded[next_stop]:
                    is_boarded[next_stop] = is_new[next_stop] = True
    return ride_counts


@njit(cache=True, nogil=True)
def ride_blocks(
    schedule: Schedule,
    board_stops: NDArray[np.intp],
    mode_mask: int,
    first_positions: Integers,
    ride_counts: RideCounts,
    ride_count: int,
) -> None:
    block_stops, mode_masks = schedule.block_stops, schedule.mode_masks
    for stop in board_stops:
        for call in range(schedule.call_offsets[stop], schedule.call_offsets[stop + 1]):
            block, position = schedule.call_blocks[call], schedule.call_positions[call]
            if position + 1 < first_positions[block] and mode_masks[block] & mode_mask:
                offset = schedule.block_offsets[block]
                for index in range(offset + position + 1, offset + first_positions[block]):
                    next_stop = block_stops[index]
                    ride_counts[next_stop] = min(ride_counts[next_stop], ride_count)
                first_positions[block] = position + 1
