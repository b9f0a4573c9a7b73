import asyncio
from datetime import date

from daohang.importing.source import ImportContext, Source, SourceData
from daohang.rail.daily_trains import collect_daily_trains
from daohang.rail.payloads import (
    LinePayload,
    ShapePayload,
    StationOfLinePayload,
    StationPayload,
    TrainTimetablePayload,
)
from daohang.rail.railway import Railway, build_railway_rows
from daohang.rail.routes import TRA_COLOR, build_tra_routes, get_tra_route_id
from daohang.rail.train import Train, parse_train
from daohang.timetable.calendar import Calendar, build_holiday_rows
from daohang.timetable.enums import Operator

API_PATH = "/v3/Rail/TRA"


async def load_tra(context: ImportContext) -> SourceData:
    lines = await context.download_rows(f"{API_PATH}/Line", LinePayload, "Lines")
    railway = Railway(
        operator=Operator.TRA,
        color_hex=TRA_COLOR,
        routes=build_tra_routes(),
        stations=await context.download_rows(f"{API_PATH}/Station", StationPayload, "Stations"),
        station_orders=await context.download_rows(
            f"{API_PATH}/StationOfLine", StationOfLinePayload, "StationOfLines"
        ),
        line_names={line.line_id: line.line_name for line in lines},
        shapes=await context.download_rows(f"{API_PATH}/Shape", ShapePayload, "Shapes"),
        trains_by_date=await download_trains_by_date(context),
    )
    return SourceData(await asyncio.to_thread(build_railway_rows, railway, context.remarks))


async def download_trains_by_date(context: ImportContext) -> dict[date, list[Train]]:
    async def download_daily_trains(service_date: date) -> list[Train | None]:
        path = f"{API_PATH}/DailyTrainTimetable/TrainDate/{service_date}"
        rows = await context.download_rows(path, TrainTimetablePayload, "TrainTimetables")
        return await asyncio.to_thread(lambda: [parse_tra_train(row) for row in rows])

    trains_by_date = await collect_daily_trains(context, Operator.TRA, download_daily_trains)
    missing_dates = [service_date for service_date, trains in trains_by_date.items() if not trains]
    if not missing_dates:
        return trains_by_date
    context.remarks["dates from the general timetable"] += len(missing_dates)
    return trains_by_date | await download_general_trains(context, missing_dates)


async def download_general_trains(
    context: ImportContext, dates: list[date]
) -> dict[date, list[Train]]:
    path = f"{API_PATH}/GeneralTrainTimetable"
    rows = await context.download_rows(path, TrainTimetablePayload, "TrainTimetables")
    calendar = Calendar(build_holiday_rows({service_date.year for service_date in dates}))
    trains_by_date: dict[date, list[Train]] = {service_date: [] for service_date in dates}
    for row in rows:
        if row.service_day and (train := parse_tra_train(row)):
            for service_date in dates:
                if calendar.get_schedule_weekday(service_date) in row.service_day.list_weekdays():
                    trains_by_date[service_date].append(train)
    return trains_by_date


def parse_tra_train(row: TrainTimetablePayload) -> Train | None:
    route_id = get_tra_route_id(row.train_info.train_type_code)
    return parse_train(Operator.TRA, route_id, row.train_info, row.stop_times)


TRA_SOURCE = Source(Operator.TRA, load_tra)
