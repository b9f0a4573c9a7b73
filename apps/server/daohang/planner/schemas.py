from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from daohang.fares.schemas import Fare
from daohang.schemas import Geometry, LatLon, LiveResponse, Schema
from daohang.timetable.overlay import CallStatus
from daohang.timetable.schemas import RouteSummary, StopName

LegMode = Literal["walk", "scooter", "car", "tra", "thsr", "metro", "afr", "bus", "coach"]
StreetMode = Literal["walk", "scooter", "car"]
WalkingSpeed = Literal["slow", "normal", "fast"]
PlanLabel = Literal["fastest", "fewestTransfers", "cheapest", "leastWalking"]
EmptyReason = Literal["noStopNearOrigin", "noStopNearDestination", "noService", "serviceEnded"]


class LegStop(StopName, LatLon):
    """Times include the live delay. A point has the `stopId` `lat,lon` and empty names."""

    arrive_at: datetime
    depart_at: datetime


class HeadwayRange(Schema):
    min: int
    max: int


class PlanFare(Schema):
    amount: int = Field(description="The sum of the known fares, in New Taiwan dollars.")
    is_partial: bool = Field(description="Some ride's fare is unknown, so `amount` is a minimum.")
    is_approximate: bool


class RideSummary(Schema):
    route: RouteSummary
    headsign: StopName
    train_no: str | None
    service_date: date
    board_stop_index: int = Field(description="The first stop's index in the whole trip.")
    status: CallStatus
    delay_min: int | None
    headway_min: HeadwayRange | None = Field(
        description="Set when the route runs at intervals, so that its times are approximate."
    )


class LegRide(RideSummary):
    pattern_id: str
    direction: int
    platform: str | None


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
    fare: Fare | None = Field(description="Null when unknown, and for a leg without a ride.")


class TripPlan(Schema):
    id: UUID
    origin: LatLon
    destination: LatLon
    legs: list[Leg]
    depart_at: datetime
    scheduled_depart_at: datetime = Field(
        description="`departAt` without delay; a search from this time finds the plan again."
    )
    arrive_at: datetime
    total_walk_m: int
    transfer_count: int
    fare: PlanFare | None = Field(description="Null when no ride's fare is known.")
    labels: list[PlanLabel]


class PlanResults(LiveResponse):
    plans: list[TripPlan]
    empty_reason: EmptyReason | None = Field(
        description="Why nothing runs at the requested time. With `serviceEnded`, `plans` holds "
        "the next day's first trips."
    )


class PairRide(RideSummary):
    """Times include the live delay."""

    from_stop: StopName
    to_stop: StopName
    depart_at: datetime
    arrive_at: datetime


class PairPlan(Schema):
    id: UUID
    depart_at: datetime
    arrive_at: datetime
    rides: list[PairRide]
    transfer_count: int
    fare: PlanFare | None = Field(description="Null when no ride's fare is known.")
    is_overtaken: bool = Field(description="A later train of the list arrives sooner.")


class StationPairResults(LiveResponse):
    plans: list[PairPlan] = Field(description="By departure.")
