"""The days on which a trip or a headway period runs."""

from collections.abc import Sequence
from datetime import date, timedelta
from typing import NamedTuple

from daohang.bus.payloads import SpecialDayPayload
from daohang.clock import list_dates
from daohang.tdx.payloads import ServiceDayPayload

EVERY_WEEKDAY = tuple(range(7))
CANCELLED_STATUS = 2
# An open-ended period is expanded this far from the import date.
PERIOD_HORIZON = timedelta(days=400)


class ServiceDays(NamedTuple):
    """The fields of a `ServiceRow`, as a dictionary key."""

    weekdays: tuple[int, ...]
    runs_on_holidays: bool | None = None
    added_dates: tuple[date, ...] = ()
    removed_dates: tuple[date, ...] = ()
    is_exclusive: bool = False


def parse_service_days(
    flags: ServiceDayPayload | None, special_days: Sequence[SpecialDayPayload], first_date: date
) -> ServiceDays:
    added_dates: set[date] = set()
    removed_dates: set[date] = set()
    for special_day in special_days:
        dates = removed_dates if special_day.service_status == CANCELLED_STATUS else added_dates
        dates.update(special_day.dates)
        if period := special_day.date_period:
            last_date = min(period.end_date, first_date + PERIOD_HORIZON)
            dates.update(list_dates(max(period.start_date, first_date), last_date))
    weekdays_by_default = () if added_dates else EVERY_WEEKDAY
    return ServiceDays(
        weekdays=tuple(flags.list_weekdays()) if flags else weekdays_by_default,
        runs_on_holidays=flags.national_holidays if flags else None,
        added_dates=tuple(sorted(added_dates)),
        removed_dates=tuple(sorted(removed_dates)),
    )
