from datetime import datetime
from typing import Literal

from pydantic import Field

from daohang.bus.schemas import CityName
from daohang.schemas import LiveResponse

BikeSystem = Literal["standard", "electric", "second"]
BikeStatus = Literal["operating", "suspended", "closed", "unknown"]


class BikeStationSummary(CityName):
    id: str
    name_zh: str
    name_en: str
    lat: float
    lon: float


class BikeStation(BikeStationSummary):
    """Counts are null when unknown, and when the station is suspended or closed."""

    system: BikeSystem
    status: BikeStatus
    bikes: int | None = Field(description="All bikes for hire, `eBikes` included.")
    e_bikes: int | None
    docks: int | None
    updated_at: datetime | None


class NearbyBikeStation(BikeStation):
    distance_m: int


class NearbyBikeStations(LiveResponse):
    stations: list[NearbyBikeStation] = Field(description="Nearest first.")


class BikeStationLayer(LiveResponse):
    stations: list[BikeStation]


class BikeStationDetail(BikeStation, LiveResponse):
    neighbors: list[NearbyBikeStation] = Field(description="Other stations, nearest first.")
