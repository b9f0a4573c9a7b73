import asyncio
from dataclasses import replace
from datetime import date

from daohang.importing.source import ImportContext, Source, SourceData
from daohang.rail.daily_trains import collect_daily_trains
from daohang.rail.payloads import (
    NonReservedCarsPayload,
    ShapePayload,
    StationOfLinePayload,
    StationPayload,
    ThsrTimetablePayload,
)
from daohang.rail.railway import Railway, build_railway_rows
from daohang.rail.routes import THSR_COLOR, THSR_ROUTE_ID, build_thsr_routes
from daohang.rail.train import Train, parse_train
from daohang.tdx.errors import UpstreamError
from daohang.tdx.payloads import Name
from daohang.timetable.enums import Operator

API_PATH = "/v2/Rail/THSR"
LINE_NAME = Name(zh_tw="台灣高鐵", en="Taiwan High Speed Rail")


async def load_thsr(context: ImportContext) -> SourceData:
    async def download_daily_trains(service_date: date) -> list[Train | None]:
        path = f"{API_PATH}/DailyTimetable/TrainDate/{service_date}"
        trains = [
            parse_train(Operator.THSR, THSR_ROUTE_ID, row.daily_train_info, row.stop_times)
            for row in await context.download_rows(path, ThsrTimetablePayload)
        ]
        cars = await download_non_reserved_cars(context, service_date)
        return [
            train and replace(train, non_reserved_cars=cars.get(train.train_no, ()))
            for train in trains
        ]

    station_orders = await context.download_rows(f"{API_PATH}/StationOfLine", StationOfLinePayload)
    railway = Railway(
        operator=Operator.THSR,
        color_hex=THSR_COLOR,
        routes=build_thsr_routes(),
        stations=await context.download_rows(f"{API_PATH}/Station", StationPayload),
        station_orders=station_orders,
        line_names={order.line_id: LINE_NAME for order in station_orders},
        shapes=await context.download_rows(f"{API_PATH}/Shape", ShapePayload),
        trains_by_date=await collect_daily_trains(context, Operator.THSR, download_daily_trains),
    )
    return SourceData(await asyncio.to_thread(build_railway_rows, railway, context.remarks))


async def download_non_reserved_cars(
    context: ImportContext, service_date: date
) -> dict[str, tuple[int, ...]]:
    """Return car numbers by train number; none if the request fails, as the trains still run."""
    path = f"{API_PATH}/DailyFreeSeatingCar/TrainDate/{service_date}"
    try:
        rows = await context.download_rows(path, NonReservedCarsPayload, "FreeSeatingCars")
    except UpstreamError:
        context.remarks["dates without non-reserved cars"] += 1
        return {}
    # Only this resource drops a train number's leading zero.
    return {row.train_no.zfill(4): tuple(sorted(row.cars)) for row in rows}


THSR_SOURCE = Source(Operator.THSR, load_thsr)
