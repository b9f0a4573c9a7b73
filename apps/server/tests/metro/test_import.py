from datetime import date

import pytest

from daohang.importing.source import EmptySourceError
from dev.fake_tdx import wire
from dev.fake_tdx.metro import WORKDAYS
from tests.metro.builders import (
    STATIONS,
    build_frequency,
    build_metro,
    build_timetable_row,
    list_departure_times,
)

NEW_YEARS_DAY = date(2027, 1, 1)
EXPRESS = {"TrainType": 2, "StoppingPatternID": "SP2"}


def build_stopping_pattern(*station_ids):
    stations = [{"Sequence": index, "StationID": item} for index, item in enumerate(station_ids)]
    return {"StoppingPatternID": "SP2", "Stations": stations}


def list_pattern_stops(dataset):
    return [[stop.id[5:] for stop in pattern.stops] for pattern in dataset.timetable.patterns]


@pytest.mark.parametrize("time", ["00:20", "24:20"])
def test_time_after_midnight_belongs_to_the_service_date_before(time):
    dataset = build_metro(build_timetable_row("X1", time, "23:50"))

    assert list_departure_times(dataset, "X1") == ["23:50", "00:20"]


def test_repeated_block_of_departures_counts_once():
    dataset = build_metro(build_timetable_row("X1", "08:10", "08:00", "08:10", "08:00"))

    assert list_departure_times(dataset, "X1") == ["08:00", "08:10"]


def test_short_working_ends_at_its_destination():
    dataset = build_metro(build_timetable_row("X1", "08:00", destination="X3"))

    assert list_pattern_stops(dataset) == [["X1", "X2", "X3"]]


def test_destination_behind_the_station_is_replaced_by_the_routes_terminus():
    dataset = build_metro(build_timetable_row("X2", "08:00", destination="X1"))

    assert list_pattern_stops(dataset) == [["X2", "X3", "X4"]]


def test_express_serves_only_its_stopping_pattern():
    dataset = build_metro(
        build_timetable_row("X1", "08:00", **EXPRESS),
        stopping_patterns=[build_stopping_pattern("X1", "X3", "X4")],
    )

    assert list_pattern_stops(dataset) == [["X1", "X3", "X4"]]


def test_express_also_serves_a_station_outside_its_pattern_that_lists_it():
    dataset = build_metro(
        build_timetable_row("X1", "08:00", **EXPRESS),
        build_timetable_row("X3", "08:04", **EXPRESS),
        stopping_patterns=[build_stopping_pattern("X3", "X4")],
    )

    assert list_pattern_stops(dataset) == [["X1", "X3", "X4"]]


def test_holiday_follows_its_flag_and_not_sunday():
    dataset = build_metro(
        build_timetable_row("X1", "08:00", days=WORKDAYS),
        build_timetable_row("X1", "09:00", days={"Saturday": True, "NationalHolidays": True}),
        build_timetable_row("X1", "10:00", days={"Sunday": True}),
    )

    assert list_departure_times(dataset, "X1", NEW_YEARS_DAY) == ["09:00"]


def test_holiday_follows_sunday_where_no_timetable_is_flagged_for_it():
    dataset = build_metro(
        build_timetable_row("X1", "08:00", days=WORKDAYS),
        build_timetable_row("X1", "10:00", days={"Sunday": True}),
    )

    assert list_departure_times(dataset, "X1", NEW_YEARS_DAY) == ["10:00"]


def test_unsorted_headway_bands_run_until_the_last_train_at_midnight():
    frequency = build_frequency(("23:30", "00:00", 30, 30), ("23:00", "23:30", 10, 20))

    dataset = build_metro(frequencies=[frequency])

    assert list_departure_times(dataset, "X1") == ["23:00", "23:15", "23:30", "00:00"]


def test_band_without_a_headway_has_no_trains():
    frequency = build_frequency(("06:00", "08:00", 0, 0), ("08:00", "08:30", 0, 30))

    assert list_departure_times(build_metro(frequencies=[frequency]), "X1") == ["08:00", "08:30"]


def test_run_time_comes_from_the_adjacent_pair_in_either_direction():
    travel_times = [
        {"FromStationID": "X1", "ToStationID": "X3", "RunTime": 900},
        {"FromStationID": "X1", "ToStationID": "X2", "RunTime": 5000},
        {"FromStationID": "X2", "ToStationID": "X1", "RunTime": 270, "StopTime": 30},
    ]

    dataset = build_metro(
        build_timetable_row("X1", "08:00"), travel_times=[{"TravelTimes": travel_times}]
    )

    assert list_departure_times(dataset, "X2") == ["08:05"]


def test_branch_is_a_line_from_its_junction():
    orders = [
        {**wire.format_station_order("X", stations), "RouteID": route_id}
        for route_id, stations in (("X-1", STATIONS[:3]), ("X-2", [*STATIONS[:2], STATIONS[3]]))
    ]

    lines = build_metro(build_timetable_row("X1", "08:00"), station_orders=orders).timetable.lines

    assert [stop.id for stop in lines["TRTC:X:1"].stops] == ["TRTC:X2", "TRTC:X4"]


def test_system_without_timetables_or_headways_is_an_empty_source():
    with pytest.raises(EmptySourceError):
        build_metro()
