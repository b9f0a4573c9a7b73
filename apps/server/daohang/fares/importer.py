"""Each operator's fares are a source of their own, so their failure spares its timetable."""

import asyncio
import gzip
from collections import defaultdict
from functools import partial

from daohang.fares.models import UNKNOWN_AMOUNT, FareTableRow
from daohang.fares.payloads import PairFarePayload, TicketPayload
from daohang.fares.tables import CabinClass, get_thsr_table_id
from daohang.fares.tra_tariff import TABLE_ID_BY_TRAIN_TYPE, estimate_fare_tables
from daohang.importing.source import ImportContext, Source, SourceData
from daohang.metro.systems import SYSTEMS
from daohang.rail.payloads import StationOfLinePayload
from daohang.rail.station_ids import to_stop_id
from daohang.tdx.client import BASIC_API_PATH
from daohang.tdx.errors import UpstreamError
from daohang.tdx.payloads import decode_rows
from daohang.timetable.enums import Operator

SINGLE_TICKET = 1
ADULT = 1
GZIP_MAGIC = b"\x1f\x8b"
MISSING_STATUS_CODES = (400, 404)


def get_table_id(operator: Operator, row: PairFarePayload, ticket: TicketPayload) -> str | None:
    if operator == Operator.TRA:
        return TABLE_ID_BY_TRAIN_TYPE.get(str(row.train_type))
    if operator == Operator.THSR:
        return get_thsr_table_id(ticket.cabin_class or CabinClass.STANDARD)
    return operator


def build_fare_tables(operator: Operator, rows: list[PairFarePayload]) -> list[FareTableRow]:
    """Keep each pair's lowest fare: TRA also lists the long way round the island."""
    tables: defaultdict[str, dict[tuple[str, str], int]] = defaultdict(dict)
    for row in rows:
        origin_id = to_stop_id(operator, row.origin_station_id)
        pair = origin_id, to_stop_id(operator, row.destination_station_id)
        for ticket in row.fares:
            is_adult_single = (ticket.ticket_type, ticket.fare_class) == (SINGLE_TICKET, ADULT)
            table_id = get_table_id(operator, row, ticket)
            if is_adult_single and ticket.price > 0 and table_id:
                tables[table_id][pair] = min(ticket.price, tables[table_id].get(pair, ticket.price))
    return [build_table_row(table_id, amounts) for table_id, amounts in tables.items()]


def build_table_row(table_id: str, amounts: dict[tuple[str, str], int]) -> FareTableRow:
    """A pair that the source lists in one direction costs the same in the other."""
    stop_ids = sorted({stop_id for pair in amounts for stop_id in pair})
    matrix = [
        amounts.get((origin_id, destination_id))
        or amounts.get((destination_id, origin_id), UNKNOWN_AMOUNT)
        for origin_id in stop_ids
        for destination_id in stop_ids
    ]
    return FareTableRow(id=table_id, stop_ids=stop_ids, amounts=matrix)


async def load_fares(
    operator: Operator, path: str, array_name: str | None, context: ImportContext
) -> SourceData:
    rows = await context.download_rows(path, PairFarePayload, array_name)
    return SourceData(await asyncio.to_thread(build_fare_tables, operator, rows))


async def load_tra_fares(context: ImportContext) -> SourceData:
    try:
        # The attachment takes no query options.
        response = await context.upstream.tdx.get(f"{BASIC_API_PATH}/v3/Rail/TRA/ODFare", {})
        tables = await asyncio.to_thread(decode_tra_attachment, response.content)
    except UpstreamError as error:
        if error.status_code not in MISSING_STATUS_CODES:
            raise
        tables = []
    if not tables:
        path = "/v3/Rail/TRA/StationOfLine"
        orders = await context.download_rows(path, StationOfLinePayload, "StationOfLines")
        tables = await asyncio.to_thread(estimate_fare_tables, orders)
        context.remarks["tables computed from distance"] += len(tables)
    return SourceData(tables)


def decode_tra_attachment(body: bytes) -> list[FareTableRow]:
    content = gzip.decompress(body) if body.startswith(GZIP_MAGIC) else body
    return build_fare_tables(Operator.TRA, decode_rows(content, PairFarePayload, "ODFares").rows)


def create_source(operator: Operator, path: str, array_name: str | None = None) -> Source:
    return Source(f"fares:{operator}", partial(load_fares, operator, path, array_name))


FARE_SOURCES = [
    Source(f"fares:{Operator.TRA}", load_tra_fares),
    create_source(Operator.THSR, "/v2/Rail/THSR/ODFare"),
    create_source(Operator.AFR, "/v3/Rail/AFR/ODFare", "ODFares"),
    *(create_source(operator, system.get_path("ODFare")) for operator, system in SYSTEMS.items()),
]
