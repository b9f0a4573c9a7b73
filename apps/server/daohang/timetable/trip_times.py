"""Times at every stop for trips that the source describes only in part."""

import numpy as np

from daohang.timetable.entities import Headway, Times


def complete_times(times: list[int], timed_stop_indexes: list[int], run_times_sec: Times) -> Times:
    """Fill in untimed stops from average run times, scaled to meet each published time."""
    timed_run_times = run_times_sec[timed_stop_indexes]
    offsets = np.interp(run_times_sec, timed_run_times, np.subtract(times, timed_run_times))
    completed: Times = np.rint(run_times_sec + offsets).astype(np.int32)
    completed[timed_stop_indexes] = times
    return np.maximum.accumulate(completed)


def list_headway_departures(headway: Headway) -> range:
    """Return first-stop departure times at the mean interval; `end_time` is excluded."""
    return range(headway.start_time, headway.end_time, (headway.min_sec + headway.max_sec) // 2)
