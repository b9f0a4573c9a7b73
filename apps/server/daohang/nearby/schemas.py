from datetime import datetime

from pydantic import Field

from daohang.bikes.schemas import NearbyBikeStation
from daohang.bus.schemas import NearbyStation, NearbyStopArrivals
from daohang.metro.schemas import MetroHeadway
from daohang.schemas import LiveResponse, Schema
from daohang.timetable.schemas import RouteSummary, StopName


class NearbyTrain(Schema):
    route: RouteSummary
    destination: StopName
    departure_time: datetime = Field(description="Includes any delay.")
    is_live: bool
    headway: MetroHeadway | None = Field(
        description="Set if `departureTime` is only derived from it."
    )


class NearbyTrainDirection(Schema):
    station: NearbyStation
    trains: list[NearbyTrain] = Field(description="The next few, soonest first; never empty.")


class NearbyDepartures(LiveResponse):
    """What leaves within 500 m. Each list starts with the nearest stop."""

    bus_stops: list[NearbyStopArrivals]
    train_directions: list[NearbyTrainDirection]
    bike_stations: list[NearbyBikeStation]
    nearest_stations: list[NearbyStation] = Field(
        description="At any distance, for when nothing is leaving within range."
    )
