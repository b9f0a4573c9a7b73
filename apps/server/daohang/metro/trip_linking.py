"""Links the departures of station timetables, which have no trip identity, into trips."""

from collections.abc import Collection, Sequence
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray
from scipy.optimize import linear_sum_assignment

# How far one train's run time can differ from the usual one, as when it waits for an express.
MAX_DEVIATION_SEC = 300
# Published times have no seconds.
RESOLUTION_SEC = 60


class LinkedTrip(NamedTuple):
    """`times` has one element per stop from `first_index` on."""

    first_index: int
    times: tuple[int, ...]


def link_trips(
    departure_times: Sequence[Collection[int]], run_times_sec: Sequence[int]
) -> list[LinkedTrip]:
    """Return trips in which each published departure occurs exactly once.

    `departure_times` has one collection per stop but the last, and `run_times_sec` has the
    approximate time from each of those stops to the next. A departure that no earlier train
    explains starts a trip. A train that a station does not list ends there, unless the station
    lists no train at all, as a newly opened one does.
    """
    finished: list[LinkedTrip] = []
    running: list[LinkedTrip] = []
    for stop_index, published_times in enumerate(departure_times):
        run_sec = run_times_sec[stop_index - 1]
        if not published_times:
            running = [extend_trip(trip, trip.times[-1] + run_sec) for trip in running]
            continue
        times = sorted(published_times)
        matches = match_departures([trip.times[-1] for trip in running], times, run_sec)
        matched_indexes = set(matches.values())
        finished += [
            extend_trip(trip, trip.times[-1] + run_sec)
            for trip_index, trip in enumerate(running)
            if trip_index not in matched_indexes
        ]
        running = [
            extend_trip(running[matches[index]], time)
            if index in matches
            else LinkedTrip(stop_index, (time,))
            for index, time in enumerate(times)
        ]
    return finished + [extend_trip(trip, trip.times[-1] + run_times_sec[-1]) for trip in running]


def extend_trip(trip: LinkedTrip, time: int) -> LinkedTrip:
    return LinkedTrip(trip.first_index, (*trip.times, time))


def match_departures(previous_times: list[int], times: list[int], run_sec: int) -> dict[int, int]:
    """Map indexes of `times` to the indexes of the same trains in `previous_times`."""
    if not previous_times:
        return {}
    gaps_sec = np.subtract.outer(times, previous_times)
    deviations_sec = gaps_sec - find_usual_gap_sec(gaps_sec, run_sec)
    is_possible = (gaps_sec >= 0) & (np.abs(deviations_sec) <= MAX_DEVIATION_SEC)
    # Squared costs keep the trains in order.
    costs = np.where(is_possible, deviations_sec**2, 2 * MAX_DEVIATION_SEC**2)
    return {
        int(index): int(previous_index)
        for index, previous_index in zip(*linear_sum_assignment(costs), strict=True)
        if is_possible[index, previous_index]
    }


def find_usual_gap_sec(gaps_sec: NDArray[np.int64], run_sec: int) -> int:
    """Return the most frequent gap that is plausible for `run_sec`; the nearest on a tie."""
    plausible = gaps_sec[(gaps_sec >= run_sec // 3) & (gaps_sec <= 2 * run_sec + RESOLUTION_SEC)]
    values, counts = np.unique(plausible, return_counts=True)
    most_frequent = values[counts == counts.max(initial=0)].tolist()
    return int(min(most_frequent, key=lambda gap: abs(gap - run_sec), default=run_sec))
