"""The Alishan Forest Railway, which has only a general timetable."""

import asyncio

from msgspec.structs import replace

from daohang.importing.source import ImportContext, Source, SourceData
from daohang.rail.payloads import TrainTimetablePayload
from daohang.rail.railway import build_railway_rows
from daohang.rail.routes import AFR_COLOR, AFR_ROUTE_ID, build_afr_routes
from daohang.rail.train import Train, parse_train
from daohang.rail.v3_api import download_general_trains, download_railway
from daohang.timetable.enums import Operator


async def load_afr(context: ImportContext) -> SourceData:
    trains_by_date = await download_general_trains(
        context, Operator.AFR, context.dates, parse_afr_train
    )
    railway = await download_railway(
        context, Operator.AFR, AFR_COLOR, build_afr_routes(), trains_by_date
    )
    return SourceData(await asyncio.to_thread(build_railway_rows, railway, context.remarks))


def parse_afr_train(row: TrainTimetablePayload) -> Train | None:
    # Every train has `TripLine` 1, which would read as TRA's mountain line.
    info = replace(row.train_info, trip_line=0)
    return parse_train(Operator.AFR, AFR_ROUTE_ID, info, row.stop_times)


AFR_SOURCE = Source(Operator.AFR, load_afr)
