"""Schedule entities as other responses embed them."""

from pydantic import Field

from daohang.schemas import Schema
from daohang.timetable.entities import Route, Stop
from daohang.timetable.enums import Operator, TransitMode


class StopName(Schema):
    stop_id: str = Field(description="Unique across operators, such as `TRA:1000`.")
    name_zh: str
    name_en: str


class RouteSummary(Schema):
    id: str
    mode: TransitMode
    operator: Operator | None
    name_zh: str
    name_en: str
    short_name_zh: str
    short_name_en: str
    color_hex: str


def describe_stop(stop: Stop) -> StopName:
    return StopName(stop_id=stop.id, name_zh=stop.name_zh, name_en=stop.name_en)


def describe_route(route: Route) -> RouteSummary:
    return RouteSummary.model_validate(route, from_attributes=True)
