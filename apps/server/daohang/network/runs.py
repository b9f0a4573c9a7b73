"""Finds the rail runs that can be under way, without visiting every trip."""

from datetime import date
from functools import lru_cache

import numpy as np
from sqlalchemy.orm import Session

from daohang.clock import ONE_DAY, get_midnight, to_date
from daohang.dataset import Dataset
from daohang.timetable.entities import Run
from daohang.timetable.timetable import Timetable

# Yesterday and today, on both sides of midnight.
DAY_CACHE_SIZE = 3


class DayRuns:
    """The rail runs of one service date, with the instants at which they start and end."""

    def __init__(self, timetable: Timetable, service_date: date) -> None:
        self.runs = [
            Run(trip, service_date)
            for pattern in timetable.patterns
            if pattern.route.operator
            for trip in timetable.list_active_trips(pattern, service_date)
        ]
        midnight = get_midnight(service_date)
        self.starts_at = midnight + np.array([run.trip.arrival_times[0] for run in self.runs], int)
        self.ends_at = midnight + np.array([run.trip.departure_times[-1] for run in self.runs], int)

    def list_scheduled_runs(self, now: float) -> list[Run]:
        indexes = np.flatnonzero((self.starts_at <= now) & (now <= self.ends_at))
        return [self.runs[index] for index in indexes]


class RunIndex:
    def __init__(self, timetable: Timetable) -> None:
        self._get_day_runs = lru_cache(DAY_CACHE_SIZE)(
            lambda service_date: DayRuns(timetable, service_date)
        )

    def list_scheduled_runs(self, now: float) -> list[Run]:
        """Return the runs that the timetable has under way at `now`, ignoring delays."""
        today = to_date(now)
        return [
            run
            for service_date in (today - ONE_DAY, today)
            for run in self._get_day_runs(service_date).list_scheduled_runs(now)
        ]


def build_run_index(dataset: Dataset, _: Session) -> RunIndex:
    return RunIndex(dataset.timetable)
