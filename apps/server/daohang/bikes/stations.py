"""The imported bike stations in memory."""

from collections.abc import Iterable
from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.orm import Session

from daohang.bikes.models import BikeStationRow
from daohang.bikes.schemas import BikeStationSummary
from daohang.bus.cities import CITIES
from daohang.dataset import Dataset
from daohang.errors import NotFoundError
from daohang.point_index import PointIndex


@dataclass(slots=True, eq=False)
class Station:
    id: str
    city: str
    name_zh: str
    name_en: str
    lat: float
    lon: float
    is_moovo: bool


class StationIndex:
    def __init__(self, stations: Iterable[Station]) -> None:
        self.by_id = {station.id: station for station in stations}
        self.points = PointIndex(self.by_id.values())

    def get_station(self, station_id: str) -> Station:
        if station_id not in self.by_id:
            raise NotFoundError(f"no bike station has id={station_id}", "id")
        return self.by_id[station_id]


def build_bike_index(_: Dataset, session: Session) -> StationIndex:
    return StationIndex(
        Station(row.id, row.city, row.name_zh, row.name_en, row.lat, row.lon, row.is_moovo)
        for row in session.scalars(select(BikeStationRow).order_by(BikeStationRow.id))
    )


def summarize_station(station: Station) -> BikeStationSummary:
    city = CITIES[station.city]
    return BikeStationSummary(
        id=station.id,
        name_zh=station.name_zh,
        name_en=station.name_en,
        lat=station.lat,
        lon=station.lon,
        city=city.code,
        city_zh=city.name_zh,
        city_en=city.name_en,
    )
