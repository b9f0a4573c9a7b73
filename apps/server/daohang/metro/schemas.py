from datetime import date, datetime

from pydantic import Field

from daohang.network.schemas import Station
from daohang.schemas import LiveResponse, Schema
from daohang.timetable.schemas import RouteSummary, StopName


class MetroHeadway(Schema):
    min_minutes: int
    max_minutes: int


class MetroService(Schema):
    """The trains of one line from one platform to one destination."""

    id: str
    station_id: str = Field(description="The station's code on this line, such as `BL12`.")
    route: RouteSummary
    is_express: bool
    direction: int = Field(description="0 or 1. On a loop, 0 is clockwise.")
    is_loop: bool
    destination: StopName
    next_station: StopName
    first_train_time: datetime | None = Field(description="Null if none runs on the service date.")
    last_train_time: datetime | None
    headway: MetroHeadway | None = Field(
        description="Set during service hours on a line that has no timetable."
    )


class MetroArrival(Schema):
    station_id: str
    route_id: str
    service_date: date
    destination: StopName
    scheduled_time: datetime
    is_approximate: bool = Field(description="`scheduledTime` is derived from a headway.")


class MetroDeparture(MetroArrival):
    service_id: str
    estimated_time: datetime | None = Field(description="Null without live evidence.")
    has_seconds: bool = Field(description="The source gives `estimatedTime` to the second.")
    crowding: list[int] | None = Field(description="By car, from 1 (comfortable) to 4 (crowded).")


class MetroBoard(LiveResponse):
    station: Station
    services: list[MetroService] = Field(description="Of every line at the station.")
    departures: list[MetroDeparture] = Field(description="The next few of each service.")
    arrivals: list[MetroArrival] = Field(description="The next trains that end here.")
