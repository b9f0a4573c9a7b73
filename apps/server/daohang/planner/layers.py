"""Some patterns' runs on one operating day, in the kernel's form.

An operating day lasts from 04:00 to 04:00 and holds every run that moves during it, whatever the
run's service date. Times in the arrays are seconds from one `epoch` for the whole dataset.
"""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import date

import numpy as np

from daohang.clock import DAY_SEC, ONE_DAY, get_midnight, list_dates, to_date
from daohang.planner.arrays import (
    Block,
    Reversible,
    Schedule,
    pack_schedule,
    split_overtaking_trips,
)
from daohang.planner.modes import MODE_BITS
from daohang.planner.stop_graph import StopGraph
from daohang.timetable.entities import Pattern, Run, Trip
from daohang.timetable.enums import Operator
from daohang.timetable.overlay import Overlay
from daohang.timetable.timetable import Timetable

DAY_START_SEC = 4 * 3600
# The round-island sightseeing trains are sold only as package tours.
TOUR_TRAINS = {(Operator.TRA, "1"), (Operator.TRA, "2")}
# Hop-on tour buses take only their own day pass.
TOUR_BUS_NAME = "觀光巴士"

RunBlock = tuple[Block, list[Run]]


@dataclass(frozen=True)
class Layer:
    schedule: Reversible[Schedule]
    runs_by_block: list[list[Run]]


def get_operating_day(instant: float) -> date:
    return to_date(instant - DAY_START_SEC)


def get_day_start(operating_day: date) -> int:
    return get_midnight(operating_day) + DAY_START_SEC


def is_tour(trip: Trip) -> bool:
    route = trip.pattern.route
    return (route.operator, trip.train_no) in TOUR_TRAINS or TOUR_BUS_NAME in route.name_zh


def list_day_runs(timetable: Timetable, pattern: Pattern, operating_day: date) -> list[Run]:
    runs = []
    for service_date in list_dates(operating_day - ONE_DAY, operating_day + ONE_DAY):
        start_time = get_day_start(operating_day) - get_midnight(service_date)
        is_moving = (pattern.arrival_times[:, -1] >= start_time) & (
            pattern.departure_times[:, 0] < start_time + DAY_SEC
        )
        if is_moving.any():
            runs += [
                Run(trip, service_date)
                for trip in timetable.list_active_trips(pattern, service_date)
                if is_moving[trip.index] and not is_tour(trip)
            ]
    return runs


def build_blocks(
    graph: StopGraph, epoch: int, runs: list[Run], overlay: Overlay
) -> Iterator[RunBlock]:
    """Apply `overlay` to `runs`, which are of one pattern, and split them into blocks."""
    runs_by_cancellation: defaultdict[frozenset[int], list[Run]] = defaultdict(list)
    for run in runs:
        if not overlay.is_run_cancelled(run):
            cancelled_indexes = frozenset(overlay.get_update(run).cancelled_stop_indexes)
            runs_by_cancellation[cancelled_indexes].append(run)
    offsets_sec = {day: get_midnight(day) - epoch for day in {run.service_date for run in runs}}
    for cancelled_indexes, similar_runs in runs_by_cancellation.items():
        pattern = similar_runs[0].trip.pattern
        trip_indexes = [run.trip.index for run in similar_runs]
        shifts_sec = np.array(
            [offsets_sec[run.service_date] + overlay.get_delay_sec(run) for run in similar_runs],
            np.int32,
        )[:, None]
        arrival_times = pattern.arrival_times[trip_indexes] + shifts_sec
        departure_times = pattern.departure_times[trip_indexes] + shifts_sec
        for group in split_overtaking_trips(arrival_times, departure_times):
            block = Block(
                stops=graph.list_nodes(pattern.stops),
                can_board=clear_flags(pattern.can_board, cancelled_indexes),
                can_alight=clear_flags(pattern.can_alight, cancelled_indexes),
                arrival_times=arrival_times[group],
                departure_times=departure_times[group],
                mode_mask=MODE_BITS[pattern.route.mode],
            )
            yield block, [similar_runs[index] for index in group]


def clear_flags(flags: list[bool], indexes: frozenset[int]) -> list[bool]:
    return [flag and index not in indexes for index, flag in enumerate(flags)]


def pack_layer(graph: StopGraph, run_blocks: Iterable[RunBlock]) -> Layer:
    pairs = list(run_blocks)
    schedule = pack_schedule(len(graph.stops), [block for block, _ in pairs])
    return Layer(schedule, [runs for _, runs in pairs])
