"""Reads the kernel's labels back as rides, and moves each transfer to its best stop."""

import numpy as np
from numba import njit

from daohang.planner.arrays import Integers, Schedule, Transfers
from daohang.planner.raptor import NONE, UNREACHED, Labels

# The columns of a ride; they match `paths.Ride`.
SCHEDULE, BLOCK, TRIP, BOARD_POSITION, ALIGHT_POSITION = range(5)
BOARD_STOP, ALIGHT_STOP, BOARD_TIME, ALIGHT_TIME = range(5, 9)
COLUMN_COUNT = 9


@njit(cache=True, nogil=True)
def list_ride_tables(
    schedules: tuple[Schedule, ...], transfers: Transfers, labels: Labels
) -> list[Integers]:
    """Return a table of rides for each ride count that improves the arrival, in search order."""
    tables = []
    for ride_count in np.flatnonzero(labels.target_stops != NONE):
        rides = trace_rides(schedules, labels, int(ride_count))
        for index in range(1, ride_count):
            shorten_transfer(schedules, transfers, rides[index - 1], rides[index])
        for ride in rides:
            complete_ride(schedules[ride[SCHEDULE]], ride)
        tables.append(rides)
    return tables


@njit(cache=True, nogil=True)
def trace_rides(schedules: tuple[Schedule, ...], labels: Labels, ride_count: int) -> Integers:
    rides = np.empty((ride_count, COLUMN_COUNT), np.int32)
    stop = labels.target_stops[ride_count]
    for round_index in range(ride_count, 0, -1):
        ride = rides[round_index - 1]
        for column in range(BOARD_STOP):
            ride[column] = labels.rides[round_index, stop, column]
        schedule = schedules[ride[SCHEDULE]]
        board_call = schedule.block_offsets[ride[BLOCK]] + ride[BOARD_POSITION]
        stop = labels.transfer_origins[round_index - 1, schedule.block_stops[board_call]]
    return rides


@njit(cache=True, nogil=True)
def shorten_transfer(
    schedules: tuple[Schedule, ...], transfers: Transfers, first: Integers, second: Integers
) -> None:
    """Change between the same two trips where the walk is shortest, then the slack longest."""
    first_schedule, second_schedule = schedules[first[SCHEDULE]], schedules[second[SCHEDULE]]
    first_offset = first_schedule.block_offsets[first[BLOCK]]
    first_stop_count = first_schedule.block_offsets[first[BLOCK] + 1] - first_offset
    second_offset = second_schedule.block_offsets[second[BLOCK]]
    best_duration_sec, best_slack_sec = UNREACHED, 0
    for alight_position in range(first[BOARD_POSITION] + 1, first_stop_count):
        if not first_schedule.can_alight[first_offset + alight_position]:
            continue
        stop = first_schedule.block_stops[first_offset + alight_position]
        alight_time = get_time(first_schedule, first_schedule.arrival_times, first, alight_position)
        for transfer in range(transfers.offsets[stop], transfers.offsets[stop + 1]):
            duration_sec = transfers.durations_sec[transfer]
            if duration_sec > best_duration_sec:
                break
            for board_position in range(second[ALIGHT_POSITION]):
                call = second_offset + board_position
                is_linked = second_schedule.block_stops[call] == transfers.stops[transfer]
                if not (is_linked and second_schedule.can_board[call]):
                    continue
                times = second_schedule.departure_times
                board_time = get_time(second_schedule, times, second, board_position)
                slack_sec = board_time - alight_time - duration_sec
                is_better = duration_sec < best_duration_sec or slack_sec > best_slack_sec
                if slack_sec >= 0 and is_better:
                    best_duration_sec, best_slack_sec = duration_sec, slack_sec
                    first[ALIGHT_POSITION], second[BOARD_POSITION] = alight_position, board_position


@njit(cache=True, nogil=True)
def complete_ride(schedule: Schedule, ride: Integers) -> None:
    """Fill in the stops and times of `ride`, and undo the reversal of a backward schedule."""
    block_offset = schedule.block_offsets[ride[BLOCK]]
    board_position, alight_position = ride[BOARD_POSITION], ride[ALIGHT_POSITION]
    ride[BOARD_STOP] = schedule.block_stops[block_offset + board_position]
    ride[ALIGHT_STOP] = schedule.block_stops[block_offset + alight_position]
    ride[BOARD_TIME] = get_time(schedule, schedule.departure_times, ride, board_position)
    ride[ALIGHT_TIME] = get_time(schedule, schedule.arrival_times, ride, alight_position)
    if schedule.sign < 0:
        last_position = schedule.block_offsets[ride[BLOCK] + 1] - block_offset - 1
        ride[TRIP] = schedule.trip_counts[ride[BLOCK]] - 1 - ride[TRIP]
        ride[BOARD_POSITION] = last_position - alight_position
        ride[ALIGHT_POSITION] = last_position - board_position
        ride[BOARD_STOP], ride[ALIGHT_STOP] = ride[ALIGHT_STOP], ride[BOARD_STOP]
        ride[BOARD_TIME], ride[ALIGHT_TIME] = -ride[ALIGHT_TIME], -ride[BOARD_TIME]


@njit(cache=True, nogil=True)
def get_time(schedule: Schedule, times: Integers, ride: Integers, position: int) -> int:
    block = ride[BLOCK]
    stop_count = schedule.block_offsets[block + 1] - schedule.block_offsets[block]
    index = schedule.time_offsets[block] + schedule.sign * (ride[TRIP] * stop_count + position)
    return int(schedule.sign * times[index])
