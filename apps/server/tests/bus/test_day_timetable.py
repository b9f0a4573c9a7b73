from collections import Counter
from datetime import date

import msgspec
import pytest

from daohang.bus.cities import CITIES
from daohang.bus.day_timetable import build_day_timetable
from daohang.bus.importer import build_dated_rows
from daohang.bus.payloads import SchedulePayload
from daohang.timetable.models import PatternRow
from tests.builders import TODAY, TOMORROW, YESTERDAY, format_time, parse_time
from tests.bus.builders import (
    build_frequency,
    build_rows,
    build_schedule,
    build_stop_list,
    build_trip,
    get_route,
    load_rows,
)

NATIONAL_HOLIDAY, SUBSTITUTE_HOLIDAY = date(2027, 6, 9), date(2027, 3, 1)
WEEKDAY_AND_SUNDAY = build_schedule(
    build_trip("07:00", weekdays=range(5)), build_trip("09:00", weekdays=[6])
)


def build_timetable(*schedules, stop_lists=None, dated=(), service_date=TODAY, time="08:00"):
    rows = build_rows(stop_lists or [build_stop_list("abc")], schedules)
    patterns = [row for row in rows if isinstance(row, PatternRow)]
    payloads = msgspec.convert(dated, list[SchedulePayload], strict=False)
    rows += build_dated_rows(CITIES["Taoyuan"], patterns, payloads, YESTERDAY, Counter())
    dataset = load_rows(rows)
    return build_day_timetable(
        dataset.timetable, get_route(dataset), service_date, parse_time(time)
    )


def list_times(timetable):
    return [format_time(trip.departure_time) for trip in timetable.trips]


def build_operator_list(operator_id, name, prefix):
    operators = [{"OperatorID": operator_id, "OperatorName": {"Zh_tw": name}}]
    return build_stop_list("abc", prefix=prefix, Operators=operators)


JOINT_STOP_LISTS = [
    build_operator_list("1", "甲客運", "TPE"),
    build_operator_list("2", "乙客運", "TPE9"),
]


@pytest.mark.parametrize("holiday", [NATIONAL_HOLIDAY, SUBSTITUTE_HOLIDAY])
def test_holiday_uses_sunday_schedule(holiday):
    timetable = build_timetable(WEEKDAY_AND_SUNDAY, service_date=holiday)

    assert (timetable.is_holiday_schedule, list_times(timetable)) == (True, ["09:00"])


def test_special_days_win_over_the_weekday():
    schedule = build_schedule(
        build_trip("07:00", SpecialDays=[{"ServiceStatus": 2, "Dates": [str(TODAY)]}]),
        build_trip(
            "10:00",
            weekdays=[],
            SpecialDays=[
                {
                    "ServiceStatus": 1,
                    "DatePeriod": {"StartDate": "2027-01-01", "EndDate": "9999-12-31"},
                }
            ],
        ),
    )

    assert list_times(build_timetable(schedule)) == ["10:00"]


@pytest.mark.parametrize(("service_date", "expected_time"), [(TODAY, "11:00"), (TOMORROW, "07:00")])
def test_dated_timetable_replaces_only_its_own_date(service_date, expected_time):
    dated = [build_schedule(build_trip("11:00"), BusDate=str(TODAY))]

    timetable = build_timetable(WEEKDAY_AND_SUNDAY, dated=dated, service_date=service_date)

    assert list_times(timetable) == [expected_time]


def test_dated_timetable_stands_for_other_dates_without_a_regular_one():
    dated = [build_schedule(build_trip("11:00"), BusDate=str(TODAY))]

    assert list_times(build_timetable(dated=dated, service_date=TOMORROW)) == ["11:00"]


@pytest.mark.parametrize(
    ("time", "expected_times"),
    [("00:30", ["23:59", "00:40"]), ("03:59", ["23:59", "00:40"]), ("04:00", [])],
)
def test_previous_date_trips_past_midnight_are_listed_until_four(time, expected_times):
    schedule = build_schedule(*map(build_trip, ("22:00", "23:59", "00:40")))

    trips = build_timetable(schedule, time=time).trips

    previous_trips = [trip for trip in trips if trip.service_date == YESTERDAY]
    assert [format_time(trip.departure_time) for trip in previous_trips] == expected_times


def test_list_that_starts_after_midnight_stays_on_its_date():
    timetable = build_timetable(build_schedule(build_trip("00:40"), build_trip("22:00")))

    assert timetable.trips[0].departure_time.date() == TODAY


def test_trip_listed_by_both_operators_is_one_row():
    schedules = [build_schedule(build_trip("09:00"), OperatorID=item) for item in "12"]

    timetable = build_timetable(*schedules, stop_lists=JOINT_STOP_LISTS)

    assert [trip.operator for trip in timetable.trips] == ["甲客運、乙客運"]


def test_trip_names_the_operator_that_runs_it_that_day():
    schedules = [
        build_schedule(build_trip("09:00", weekdays=[1]), OperatorID="1"),
        build_schedule(build_trip("09:00", weekdays=[0]), OperatorID="2"),
    ]

    timetable = build_timetable(*schedules, stop_lists=JOINT_STOP_LISTS)

    assert [trip.operator for trip in timetable.trips] == ["乙客運"]


def test_headway_period_is_one_row_and_can_end_after_midnight():
    timetable = build_timetable(build_schedule(Frequencys=[build_frequency("22:00", "00:30")]))

    assert [period.end_time.isoformat() for period in timetable.headways] == [
        "2027-03-09T00:30:00+08:00"
    ]


def test_trip_without_a_valid_time_is_skipped():
    schedule = build_schedule(build_trip("soon"), build_trip(""), build_trip("09:00"))

    assert list_times(build_timetable(schedule)) == ["09:00"]
