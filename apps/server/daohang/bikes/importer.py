import re
from collections import Counter
from functools import partial

from daohang.bikes.models import BikeStationRow
from daohang.bikes.payloads import API_PATH, CITIES, StationPayload
from daohang.geometry import is_in_taiwan
from daohang.importing.source import ImportContext, Source, SourceData

MOOVO_SERVICE_TYPE = 3
BRAND_PREFIX = re.compile(r"^(YouBike ?\d\.\d|Moovo)_", re.IGNORECASE)


def build_station_rows(
    city: str, stations: list[StationPayload], remarks: Counter[str]
) -> list[BikeStationRow]:
    rows: dict[str, BikeStationRow] = {}
    for station in stations:
        position, name = station.station_position, station.station_name
        if not is_in_taiwan(position.lat, position.lon):
            remarks["stations outside Taiwan skipped"] += 1
            continue
        rows[station.station_uid] = BikeStationRow(
            id=station.station_uid,
            city=city,
            name_zh=BRAND_PREFIX.sub("", name.get_chinese()),
            name_en=BRAND_PREFIX.sub("", name.get_english()),
            lat=position.lat,
            lon=position.lon,
            is_moovo=station.service_type == MOOVO_SERVICE_TYPE,
        )
    return list(rows.values())


async def load_city(city: str, context: ImportContext) -> SourceData:
    stations = await context.download_rows(f"{API_PATH}/Station/City/{city}", StationPayload)
    return SourceData(build_station_rows(city, stations, context.remarks))


BIKE_SOURCES = [Source(f"bikes:{city}", partial(load_city, city)) for city in CITIES]
