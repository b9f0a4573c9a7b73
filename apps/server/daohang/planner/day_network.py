"""The timetable around one date, with live delays, in the kernel's form."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date
from functools import lru_cache

import numpy as np

from daohang.clock import ONE_DAY, get_midnight, list_dates
from daohang.dataset import Dataset
from daohang.planner.arrays import Block, Transfer, split_overtaking_trips
from daohang.planner.paths import Router
from daohang.timetable.entities import Pattern, Run, Stop
from daohang.timetable.overlay import Overlay
from daohang.timetable.timetable import Timetable

SAME_STATION_TRANSFER_SEC = 180


@dataclass(frozen=True)
class DayNetwork:
    """Times in `router` are seconds from `midnight`."""

    midnight: int
    stop_indexes: dict[Stop, int]
    router: Router
    runs_by_block: list[list[Run]]


@lru_cache(maxsize=4)
def build_day_network(dataset: Dataset, query_date: date, overlay: Overlay) -> DayNetwork:
    """Include the service dates on either side of `query_date`, for trips across midnight."""
    timetable = dataset.timetable
    midnight = get_midnight(query_date)
    stop_indexes = {stop: index for index, stop in enumerate(timetable.stops.values())}
    dates = list_dates(query_date - ONE_DAY, query_date + ONE_DAY)
    blocks, runs_by_block = [], []
    for pattern in timetable.patterns:
        stops = [stop_indexes[stop] for stop in pattern.stops]
        for cancelled_indexes, runs in group_runs(timetable, pattern, dates, overlay).items():
            trip_indexes = [run.trip.index for run in runs]
            shifts_sec = np.array(
                [
                    [get_midnight(run.service_date) - midnight + overlay.get_delay_sec(run)]
                    for run in runs
                ],
                np.int32,
            )
            arrival_times = pattern.arrival_times[trip_indexes] + shifts_sec
            departure_times = pattern.departure_times[trip_indexes] + shifts_sec
            can_board = clear_flags(pattern.can_board, cancelled_indexes)
            can_alight = clear_flags(pattern.can_alight, cancelled_indexes)
            for group in split_overtaking_trips(arrival_times, departure_times):
                blocks.append(
                    Block(
                        stops, can_board, can_alight, arrival_times[group], departure_times[group]
                    )
                )
                runs_by_block.append([runs[index] for index in group])
    router = Router(len(stop_indexes), blocks, list_transfers(dataset, stop_indexes))
    return DayNetwork(midnight, stop_indexes, router, runs_by_block)


def group_runs(
    timetable: Timetable, pattern: Pattern, dates: list[date], overlay: Overlay
) -> dict[frozenset[int], list[Run]]:
    """Group the runs that operate by the stop indexes at which they are cancelled."""
    groups: defaultdict[frozenset[int], list[Run]] = defaultdict(list)
    for service_date in dates:
        for trip in timetable.list_active_trips(pattern, service_date):
            run = Run(trip, service_date)
            if not overlay.is_run_cancelled(run):
                groups[frozenset(overlay.get_update(run).cancelled_stop_indexes)].append(run)
    return groups


def clear_flags(flags: list[bool], indexes: frozenset[int]) -> list[bool]:
    return [flag and index not in indexes for index, flag in enumerate(flags)]


def list_transfers(dataset: Dataset, stop_indexes: dict[Stop, int]) -> list[Transfer]:
    return [
        *(Transfer(index, index, SAME_STATION_TRANSFER_SEC) for index in stop_indexes.values()),
        *(
            Transfer(stop_indexes[stop], stop_indexes[interchange.stop], interchange.duration_sec)
            for stop, interchanges in dataset.interchanges.items()
            for interchange in interchanges
        ),
    ]
