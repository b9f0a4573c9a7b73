from typing import Literal

from pydantic import Field

from daohang.schemas import Geometry, LatLon, LiveResponse, Schema

RoadLevel = Literal["elevated", "surface"]
CameraLevel = Literal["elevated", "surface", "unknown"]
RoadDirection = Literal["northbound", "southbound", "eastbound", "westbound"]


class FreewayRoad(Schema):
    id: str
    name_zh: str
    name_en: str


class FreewaySegment(Schema):
    id: str
    road_id: str
    road: str = Field(description="The road's Chinese name.")
    direction: RoadDirection
    level: RoadLevel
    start_name: str
    end_name: str
    start_km: float
    end_km: float
    limit_kmh: int | None
    speed_kmh: int | None = Field(description="Null without a measurement; never 0.")
    travel_time_sec: int | None
    is_closed: bool
    cctv_url: str | None = Field(description="The live camera nearest the segment's middle.")


class FreewaySegmentList(LiveResponse):
    roads: list[FreewayRoad]
    segments: list[FreewaySegment] = Field(description="By road and direction, in driving order.")


class FreewayDetector(Schema):
    id: str
    km: float
    speed_kmh: int | None


class FreewayCctv(Schema):
    id: str
    km: float
    url: str


class FreewaySegmentDetail(LiveResponse):
    """Devices in driving order. `updatedAt` and `liveStatus` describe the detector feed."""

    id: str
    detectors: list[FreewayDetector]
    cctvs: list[FreewayCctv]


class FreewayShape(Schema):
    segment_id: str
    road_id: str
    direction: RoadDirection
    level: RoadLevel
    geometry: Geometry


class FreewayNetwork(Schema):
    roads: list[FreewayRoad]
    shapes: list[FreewayShape] = Field(description="Each runs in the direction of travel.")
    ramps: list[LatLon] = Field(description="Where a viaduct and the road below it connect.")


class SpeedCamera(Schema):
    id: str
    address: str
    lat: float
    lon: float
    limit_kmh: int
    level: CameraLevel
    heading: int | None = Field(description="Direction of travel in degrees; null if unknown.")
    freeway_distance_m: int = Field(description="0 on a freeway, and at most 100.")


class SpeedCameraList(Schema):
    cameras: list[SpeedCamera] = Field(description="One per enforced direction.")
