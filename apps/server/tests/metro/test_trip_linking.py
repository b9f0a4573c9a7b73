from hypothesis import given
from hypothesis import strategies as st

from daohang.metro.trip_linking import link_trips


def link_minutes(departures, run_times):
    trips = link_trips(
        [[minute * 60 for minute in minutes] for minutes in departures],
        [minutes * 60 for minutes in run_times],
    )
    return sorted((trip.first_index, [time // 60 for time in trip.times]) for trip in trips)


def test_departures_at_consecutive_stations_become_one_trip():
    assert link_minutes([[0, 10], [2, 12]], [2, 3]) == [(0, [0, 2, 5]), (0, [10, 12, 15])]


def test_departure_that_no_earlier_train_explains_starts_a_trip():
    assert link_minutes([[10], [0, 12]], [2, 2]) == [(0, [10, 12, 14]), (1, [0, 2])]


def test_train_ends_at_the_station_that_does_not_list_it():
    assert link_minutes([[0, 20], [2]], [2, 2]) == [(0, [0, 2, 4]), (0, [20, 22])]


def test_station_without_a_timetable_gets_times_from_run_times():
    assert link_minutes([[0], [], [5]], [2, 2, 2]) == [(0, [0, 2, 5, 7])]


def test_run_time_longer_than_the_headway_keeps_each_train_whole():
    trips = link_minutes([[0, 5, 10], [13, 18, 23]], [12, 2])

    assert trips == [(0, [0, 13, 15]), (0, [5, 18, 20]), (0, [10, 23, 25])]


@given(st.lists(st.sets(st.integers(0, 60), min_size=1), min_size=1, max_size=5))
def test_each_published_departure_occurs_once_and_no_trip_runs_backwards(departures):
    trips = link_minutes(departures, [2] * len(departures))

    linked = [
        (first_index + offset, minute)
        for first_index, minutes in trips
        for offset, minute in enumerate(minutes[:-1])
    ]
    published = [(index, minute) for index, minutes in enumerate(departures) for minute in minutes]
    assert sorted(linked) == sorted(published)
    assert all(minutes == sorted(minutes) for _, minutes in trips)
