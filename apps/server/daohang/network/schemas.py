from datetime import date, datetime

from pydantic import Field

from daohang.schemas import Geometry, LiveResponse, Schema
from daohang.timetable.enums import Operator
from daohang.timetable.position import PositionSource
from daohang.timetable.schemas import RouteSummary, StopName


class InterchangeStation(StopName):
    operator: Operator


class Station(StopName):
    id: str = Field(description="Unique only within `operator`.")
    operator: Operator
    lat: float
    lon: float
    line_ids: list[str]
    is_transfer: bool
    interchanges: list[InterchangeStation] = Field(description="Nearest first.")


class Line(Schema):
    id: str
    operator: Operator
    name: str
    name_en: str
    color_hex: str
    station_ids: list[str]
    geometry: Geometry


class Network(Schema):
    stations: list[Station]
    lines: list[Line]


class MapTrain(Schema):
    id: str = Field(description="Stays the same between responses.")
    train_no: str | None = Field(description="Null for a metro or light rail train.")
    operator: Operator
    service_date: date
    route_id: str = Field(description="One of the response's `routes`.")
    lat: float
    lon: float
    source: PositionSource
    updated_at: datetime
    delay_min: int | None
    destination_stop_id: str
    previous_stop_id: str = Field(description="Where the train stands, or the last stop it left.")
    next_stop_id: str | None = Field(description="Null at the last stop.")
    is_at_stop: bool
    path: Geometry = Field(
        description="The expected [lon, lat] every `pathStepSec` after `locatedAt`. Empty for a "
        "reported position."
    )


class TrainPositions(LiveResponse):
    """`liveStatus` and `updatedAt` describe TRA's feed."""

    located_at: datetime
    path_step_sec: int
    positions: list[MapTrain]
    routes: list[RouteSummary]


class TrainGeometry(Schema):
    geometry: Geometry
