"""Values in TDX's wire format."""

import zlib
from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any

from fastapi.responses import JSONResponse

from daohang.clock import DAY_SEC, to_datetime

Row = dict[str, Any]

WEEKDAY_NAMES = ("Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday")


@dataclass(frozen=True)
class FakeStation:
    id: str
    name_zh: str
    name_en: str
    lat: float
    lon: float


def format_name(name_zh: str, name_en: str) -> Row:
    return {"Zh_tw": name_zh, "En": name_en}


def format_station(station: FakeStation) -> Row:
    return {
        "StationID": station.id,
        "StationName": format_name(station.name_zh, station.name_en),
        "StationPosition": {"PositionLat": station.lat, "PositionLon": station.lon},
    }


def format_station_order(line_id: str, stations: Iterable[FakeStation]) -> Row:
    rows = [
        {"Sequence": index, "StationID": station.id} for index, station in enumerate(stations, 1)
    ]
    return {"LineID": line_id, "Stations": rows}


def format_shape(line_id: str, stations: Iterable[FakeStation]) -> Row:
    points = ", ".join(f"{station.lon} {station.lat}" for station in stations)
    return {"LineID": line_id, "Geometry": f"LINESTRING ({points})"}


def format_clock_time(service_time: int) -> str:
    """Format as `HH:mm`, wrapping at midnight as TRA does."""
    hours, minutes = divmod(service_time % DAY_SEC // 60, 60)
    return f"{hours:02}:{minutes:02}"


def format_timestamp(instant: float) -> str:
    return to_datetime(instant).isoformat()


def respond_with_wrapper(array_name: str, rows: list[Row], source_time: int) -> JSONResponse:
    timestamp = format_timestamp(source_time)
    return JSONResponse({"UpdateTime": timestamp, "SrcUpdateTime": timestamp, array_name: rows})


def pick_number(limit: int, *keys: object) -> int:
    """Return a number below `limit` that looks random and depends only on `keys`."""
    return zlib.crc32(repr(keys).encode()) % limit
