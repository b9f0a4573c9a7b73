from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from daohang.schemas import Geometry, LatLon, LiveResponse, Schema
from daohang.timetable.overlay import CallStatus
from daohang.timetable.schemas import RouteSummary, StopName

LegMode = Literal["walk", "scooter", "car", "tra", "thsr", "metro", "afr", "bus", "coach"]
PlanLabel = Literal["fastest", "fewestTransfers"]


class LegStop(StopName, LatLon):
    """Times include the live delay."""

    arrive_at: datetime
    depart_at: datetime


class LegRide(Schema):
    route: RouteSummary
    pattern_id: str
    direction: int
    headsign: StopName
    train_no: str | None
    service_date: date
    board_stop_index: int = Field(description="The first stop's index in the whole trip.")
    platform: str | None
    status: CallStatus
    delay_min: int | None


class Leg(Schema):
    mode: LegMode
    from_id: str
    to_id: str
    depart_at: datetime
    arrive_at: datetime
    wait_min: int = Field(description="The wait between the previous leg and this one.")
    distance_m: int
    stops: list[LegStop] = Field(description="Both ends, and each stop between them.")
    geometry: Geometry
    ride: LegRide | None = Field(description="Null for a walk, scooter or car leg.")


class TripPlan(Schema):
    id: UUID
    origin: LatLon
    destination: LatLon
    legs: list[Leg]
    depart_at: datetime
    arrive_at: datetime
    total_walk_m: int
    transfer_count: int
    labels: list[PlanLabel]


class PlanResults(LiveResponse):
    plans: list[TripPlan]
