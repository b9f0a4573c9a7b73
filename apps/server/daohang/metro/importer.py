import asyncio
from functools import partial

from daohang.importing.source import EmptySourceError, ImportContext, Source, SourceData
from daohang.metro import payloads
from daohang.metro.network import MetroData
from daohang.metro.schedule import build_metro_rows
from daohang.metro.systems import SYSTEMS, MetroSystem
from daohang.rail.payloads import ShapePayload, StationPayload
from daohang.tdx.payloads import RowT


async def load_metro(system: MetroSystem, context: ImportContext) -> SourceData:
    async def download_required(resource: str, row_type: type[RowT]) -> list[RowT]:
        return await context.download_rows(system.get_path(resource), row_type)

    async def download_optional(
        resource: str, row_type: type[RowT], array_name: str | None = None
    ) -> list[RowT]:
        if resource not in system.optional_resources:
            return []
        return await context.download_rows(system.get_path(resource), row_type, array_name)

    timetables = await download_optional("StationTimeTable", payloads.StationTimetablePayload)
    if "StationTimeTable" in system.optional_resources and not timetables:
        raise EmptySourceError(f"{system.operator} returned no station timetables")
    data = MetroData(
        operator=system.operator,
        stations=await download_required("Station", StationPayload),
        lines=await download_required("Line", payloads.MetroLinePayload),
        station_orders=await download_required("StationOfRoute", payloads.StationOfRoutePayload),
        shapes=await download_required("Shape", ShapePayload),
        transfers=await download_optional("LineTransfer", payloads.LineTransferPayload),
        travel_times=await download_optional("S2STravelTime", payloads.RouteTravelTimesPayload),
        stopping_patterns=await download_optional(
            "StoppingPattern", payloads.StoppingPatternPayload, "StoppingPatterns"
        ),
        timetables=timetables,
        frequencies=await download_optional("Frequency", payloads.FrequencyPayload),
        first_last_trains=await download_optional(
            "FirstLastTimetable", payloads.FirstLastTrainPayload
        ),
    )
    return SourceData(await asyncio.to_thread(build_metro_rows, data, context.remarks))


METRO_SOURCES = [
    Source(operator, partial(load_metro, system)) for operator, system in SYSTEMS.items()
]
