import numpy as np

from daohang.timetable.entities import Headway
from daohang.timetable.trip_times import complete_times, list_headway_departures

RUN_TIMES_SEC = np.array([0, 60, 180, 240], np.int32)


def test_first_stop_time_is_extended_by_run_times():
    assert complete_times([1000], [0], RUN_TIMES_SEC).tolist() == [1000, 1060, 1180, 1240]


def test_run_times_are_scaled_between_published_times():
    assert complete_times([0, 360], [0, 2], RUN_TIMES_SEC).tolist() == [0, 120, 360, 420]


def test_headway_departures_use_mean_interval():
    assert list(list_headway_departures(Headway(0, 1800, 600, 900))) == [0, 750, 1500]
