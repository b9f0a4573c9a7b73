from pydantic import Field

from daohang.schemas import Geometry, Schema
from daohang.timetable.enums import Operator
from daohang.timetable.schemas import StopName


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
