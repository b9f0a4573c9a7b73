"""Version 3 of TDX's rail API, which TRA and the Alishan Forest Railway share."""

from collections.abc import Callable
from datetime import date

from daohang.importing.source import ImportContext
from daohang.rail.payloads import (
    LinePayload,
    ShapePayload,
    StationOfLinePayload,
    StationPayload,
    TrainTimetablePayload,
)
from daohang.rail.railway import Railway
from daohang.rail.train import Train
from daohang.timetable.calendar import Calendar, build_holiday_rows
from daohang.timetable.enums import Operator
from daohang.timetable.models import RouteRow


async def download_railway(
    context: ImportContext,
    operator: Operator,
    color_hex: str,
    routes: list[RouteRow],
    trains_by_date: dict[date, list[Train]],
) -> Railway:
    path = f"/v3/Rail/{operator}"
    lines = await context.download_rows(f"{path}/Line", LinePayload, "Lines")
    return Railway(
        operator=operator,
        color_hex=color_hex,
        routes=routes,
        stations=await context.download_rows(f"{path}/Station", StationPayload, "Stations"),
        station_orders=await context.download_rows(
            f"{path}/StationOfLine", StationOfLinePayload, "StationOfLines"
        ),
        line_names={line.line_id: line.line_name for line in lines},
        shapes=await context.download_rows(f"{path}/Shape", ShapePayload, "Shapes"),
        trains_by_date=trains_by_date,
    )


async def download_general_trains(
    context: ImportContext,
    operator: Operator,
    dates: list[date],
    parse_row: Callable[[TrainTimetablePayload], Train | None],
) -> dict[date, list[Train]]:
    """Return the trains of the general timetable, which gives weekdays, on each of `dates`."""
    path = f"/v3/Rail/{operator}/GeneralTrainTimetable"
    rows = await context.download_rows(path, TrainTimetablePayload, "TrainTimetables")
    calendar = Calendar(build_holiday_rows({service_date.year for service_date in dates}))
    trains_by_date: dict[date, list[Train]] = {service_date: [] for service_date in dates}
    for row in rows:
        if row.service_day and (train := parse_row(row)):
            for service_date in dates:
                if calendar.get_schedule_weekday(service_date) in row.service_day.list_weekdays():
                    trains_by_date[service_date].append(train)
    return trains_by_date
