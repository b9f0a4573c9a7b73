"""Runs the kernel between two endpoints, in either direction of time."""

from collections.abc import Sequence
from typing import NamedTuple

import numpy as np

from daohang.planner.arrays import Reversible, Schedule, Transfers, pack_schedule
from daohang.planner.raptor import NONE, UNREACHED, Labels, Terminal, create_labels, run_rounds
from daohang.planner.ride_counts import RideCounts, count_rides
from daohang.planner.tracing import list_ride_tables

MAX_RIDE_COUNT = 6
ALL_MODES_MASK = -1
# Beyond any timetable, yet far enough below `UNREACHED` that no unlinked stop passes it.
NO_TIME_LIMIT = UNREACHED // 2
# numba compiles for each length of a tuple, so the schedules are padded to one length.
SCHEDULE_COUNT = 6
EMPTY_SCHEDULE = pack_schedule(0, [])


class Ride(NamedTuple):
    schedule: int
    block: int
    trip: int
    board_position: int
    alight_position: int
    board_stop: int
    alight_stop: int
    board_time: int
    alight_time: int


class Path(NamedTuple):
    """Times are at the endpoints, so they include the first and last mile."""

    departure_time: int
    arrival_time: int
    rides: tuple[Ride, ...]


class Direction(NamedTuple):
    schedules: tuple[Schedule, ...]
    transfers: Transfers
    source: Terminal
    target: Terminal


class PathFinder:
    def __init__(
        self,
        schedules: Sequence[Reversible[Schedule]],
        transfers: Reversible[Transfers],
        origin: Terminal,
        destination: Terminal,
        mode_mask: int = ALL_MODES_MASK,
    ) -> None:
        schedules = [*schedules, *[EMPTY_SCHEDULE] * (SCHEDULE_COUNT - len(schedules))]
        forward = tuple(schedule.forward for schedule in schedules)
        backward = tuple(schedule.backward for schedule in schedules)
        self._forward = Direction(forward, transfers.forward, origin, destination)
        self._backward = Direction(backward, transfers.backward, destination, origin)
        self._origin, self._destination, self._mode_mask = origin, destination, mode_mask
        self._rides_to_go: dict[tuple[int, int], RideCounts] = {}
        self._no_ride_bounds = np.zeros(len(origin.link_sec), np.int8)

    def find_earliest_paths(
        self, start_time: int, max_ride_count: int = MAX_RIDE_COUNT
    ) -> list[Path]:
        """Return the earliest arrival for each ride count that improves it, fewest rides first."""
        labels = create_labels(self._origin, start_time, NO_TIME_LIMIT, max_ride_count)
        return self._search(self._forward, self._no_ride_bounds, labels)

    def find_tight_paths(
        self,
        sign: int,
        start_time: int,
        end_time: int = NO_TIME_LIMIT,
        max_ride_count: int = MAX_RIDE_COUNT,
    ) -> list[Path]:
        """Return the earliest arrivals, each with the latest departure that achieves it.

        With a `sign` of -1, time runs backward from the destination and both times are negated.
        """
        outward, homeward = (self._forward, self._backward)[::sign]
        labels = create_labels(outward.source, start_time, end_time, max_ride_count)
        self._run_rounds(outward, self._get_rides_to_go(sign, max_ride_count), labels)
        paths = []
        for ride_count in np.flatnonzero(labels.target_stops != NONE).tolist():
            far_time = labels.target_times.item(ride_count)
            home_labels = create_labels(homeward.source, -far_time, -start_time, ride_count, labels)
            paths.append(self._search(homeward, self._no_ride_bounds, home_labels)[-1])
        return paths

    def _get_rides_to_go(self, sign: int, max_ride_count: int) -> RideCounts:
        """Counting rides costs more than it saves unless the limit on them is low."""
        if max_ride_count == MAX_RIDE_COUNT:
            return self._no_ride_bounds
        if (sign, max_ride_count) not in self._rides_to_go:
            schedules, transfers, target, _ = self._backward if sign > 0 else self._forward
            self._rides_to_go[sign, max_ride_count] = count_rides(
                schedules, transfers, target.link_sec < UNREACHED, self._mode_mask, max_ride_count
            )
        return self._rides_to_go[sign, max_ride_count]

    def _run_rounds(self, direction: Direction, rides_to_go: RideCounts, labels: Labels) -> None:
        schedules, transfers, _, target = direction
        run_rounds(schedules, transfers, target, rides_to_go, self._mode_mask, labels)

    def _search(self, direction: Direction, rides_to_go: RideCounts, labels: Labels) -> list[Path]:
        self._run_rounds(direction, rides_to_go, labels)
        tables = list_ride_tables(direction.schedules, direction.transfers, labels)
        sign = direction.schedules[0].sign
        return [self._build_path(table.tolist()[::sign]) for table in tables]

    def _build_path(self, rows: list[list[int]]) -> Path:
        rides = tuple(map(Ride._make, rows))
        first, last = rides[0], rides[-1]
        return Path(
            departure_time=first.board_time - self._origin.link_sec.item(first.board_stop),
            arrival_time=last.alight_time + self._destination.link_sec.item(last.alight_stop),
            rides=rides,
        )
