"""Which services run on a date."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date

import holidays

from daohang.importing.source import ImportContext, Source, SourceData
from daohang.timetable.models import HolidayRow

FRIDAY = 4
SUNDAY = 6


@dataclass(frozen=True, slots=True, eq=False)
class Service:
    id: str
    weekdays: frozenset[int]
    runs_on_holidays: bool | None
    added_dates: frozenset[date]
    removed_dates: frozenset[date]
    is_exclusive: bool = False


class Calendar:
    def __init__(self, rows: Iterable[HolidayRow]) -> None:
        self._is_workday_by_date = {row.calendar_date: row.is_workday for row in rows}

    def is_holiday(self, service_date: date) -> bool:
        """Test for a national or substitute holiday; an ordinary weekend is not one."""
        return self._is_workday_by_date.get(service_date) is False

    def get_schedule_weekday(self, service_date: date) -> int:
        """Return the weekday whose schedule applies on `service_date`; 0 is Monday."""
        is_workday = self._is_workday_by_date.get(service_date)
        if is_workday is None:
            return service_date.weekday()
        return FRIDAY if is_workday else SUNDAY

    def is_service_active(self, service: Service, service_date: date) -> bool:
        if service_date in service.removed_dates:
            return False
        if service_date in service.added_dates:
            return True
        if service.runs_on_holidays is not None and self.is_holiday(service_date):
            return service.runs_on_holidays
        return self.get_schedule_weekday(service_date) in service.weekdays


def build_holiday_rows(years: Iterable[int]) -> list[HolidayRow]:
    calendar = holidays.country_holidays("TW", years=list(years), language="zh_TW")
    return [
        *(HolidayRow(calendar_date=day, name=calendar[day], is_workday=False) for day in calendar),
        *(
            HolidayRow(calendar_date=day, name=None, is_workday=True)
            for day in calendar.weekend_workdays
            if day not in calendar and day.year in calendar.years
        ),
    ]


async def load_holidays(context: ImportContext) -> SourceData:
    return SourceData(build_holiday_rows(range(context.dates[0].year, context.dates[-1].year + 2)))


HOLIDAY_SOURCE = Source("holidays", load_holidays)
