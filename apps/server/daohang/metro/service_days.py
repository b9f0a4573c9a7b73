"""The day types and clock times of metro timetables."""

from collections.abc import Collection

from daohang.clock import DAY_SEC, parse_service_time
from daohang.tdx.payloads import ServiceDayPayload
from daohang.timetable.enums import Operator, qualify_id
from daohang.timetable.models import ServiceRow

# Day types 0 to 6 are Monday to Sunday.
HOLIDAY = 7
# No metro runs at this service time, so it separates one service date from the next.
DAY_BOUNDARY_TIME = 3 * 3600


def list_day_types(service_day: ServiceDayPayload) -> list[int]:
    return [*service_day.list_weekdays(), *([HOLIDAY] if service_day.national_holidays else [])]


def parse_metro_time(text: str) -> int:
    """Parse a service time; operators write the time after midnight as `00:20` or as `24:20`."""
    time = parse_service_time(text)
    return time + DAY_SEC if time < DAY_BOUNDARY_TIME else time


def build_service_row(
    operator: Operator, day_types: Collection[int], has_holiday_schedule: bool
) -> ServiceRow:
    """Without `has_holiday_schedule`, the calendar applies Sunday's schedule to a holiday."""
    return ServiceRow(
        id=qualify_id(operator, "".join(map(str, sorted(day_types)))),
        weekdays=sorted(day_type for day_type in day_types if day_type != HOLIDAY),
        runs_on_holidays=HOLIDAY in day_types if has_holiday_schedule else None,
    )
