from datetime import date

import pytest

from daohang.timetable.calendar import Calendar, Service, build_holiday_rows

CALENDAR = Calendar(build_holiday_rows([2025, 2027]))


@pytest.mark.parametrize(
    ("service_date", "expected_weekday"),
    [
        pytest.param(date(2027, 1, 12), 1, id="ordinary Tuesday"),
        pytest.param(date(2027, 1, 1), 6, id="national holiday"),
        pytest.param(date(2027, 3, 1), 6, id="substitute holiday"),
        pytest.param(date(2025, 2, 8), 4, id="make-up workday"),
    ],
)
def test_schedule_weekday(service_date, expected_weekday):
    assert CALENDAR.get_schedule_weekday(service_date) == expected_weekday


def test_holiday_flag_overrides_weekdays():
    saturdays = Service("id", frozenset([5]), True, frozenset(), frozenset())

    assert CALENDAR.is_service_active(saturdays, date(2027, 1, 1))


def test_removed_date_overrides_weekdays():
    tuesdays = Service("id", frozenset([1]), None, frozenset(), frozenset([date(2027, 1, 12)]))

    assert not CALENDAR.is_service_active(tuesdays, date(2027, 1, 12))
