from datetime import date, datetime
from typing import Literal

from pydantic import Field

from daohang.network.schemas import Station
from daohang.schemas import Geometry, LiveResponse, Schema
from daohang.timetable.enums import Operator
from daohang.timetable.schemas import RouteSummary, StopName

StopStatus = Literal["normal", "notDeparted", "noStop", "lastGone", "noService"]
CompassPoint = Literal["N", "NE", "E", "SE", "S", "SW", "W", "NW"]


class CityName(Schema):
    city: str = Field(description="TDX's code, such as `Taipei`; `InterCity` for coaches.")
    city_zh: str
    city_en: str


class BusRouteSummary(CityName):
    id: str = Field(description="TDX's `RouteUID`, which is also the ID in a plan's leg.")
    number: str
    number_en: str
    color_hex: str
    is_loop: bool
    is_coach: bool
    endpoints: list[str] = Field(description="The origin and the destination.")
    endpoints_en: list[str]
    operator: str = Field(description="Every operator of the route.")
    operator_en: str


class BusPattern(Schema):
    id: str
    label: str
    label_en: str
    operator: str = Field(description="Every operator of a jointly run pattern.")
    operator_en: str
    direction: int
    stop_ids: list[str]
    stop_indexes: list[int] = Field(description="Each stop's index in its direction's `stops`.")
    first_stop_only_timetable: bool
    geometry: Geometry


class BusRouteStop(StopName):
    lat: float
    lon: float
    metro_lines: list[RouteSummary] = Field(description="Those with a station beside the stop.")
    railways: list[Operator] = Field(description="Those with a station beside the stop.")


class BusDirection(Schema):
    direction: int
    is_loop: bool
    destination_zh: str
    destination_en: str
    stops: list[BusRouteStop] = Field(description="Every pattern's stops, merged in order.")


class BusRoute(BusRouteSummary):
    directions: list[BusDirection]
    patterns: list[BusPattern]


class BusHeadway(Schema):
    min_headway_min: int
    max_headway_min: int


class BusEstimate(Schema):
    """The next bus at one stop. Without `etaSec`, `scheduledTime` or `headway` applies."""

    stop_id: str
    direction: int
    stop_index: int = Field(description="Into the direction's `stops`; a loop repeats a stop ID.")
    pattern_id: str | None = Field(description="Null unless the pattern is confirmed.")
    plate: str | None = Field(description="The approaching bus, if it is confirmed.")
    stop_status: StopStatus
    eta_sec: int | None = Field(description="Counted from `updatedAt`; only with `normal`.")
    following_eta_sec: int | None = Field(description="The bus after, where the source gives it.")
    is_last_bus: bool
    scheduled_time: datetime | None = Field(description="Null with `etaSec` or `headway`.")
    is_past_midnight: bool = Field(description="`scheduledTime` needs its date.")
    is_derived: bool = Field(description="`scheduledTime` comes from average run times.")
    headway: BusHeadway | None = Field(description="Set while buses run at intervals.")
    updated_at: datetime | None = Field(description="Null if only the timetable is known.")


class BusVehicle(Schema):
    plate: str
    direction: int
    pattern_id: str | None
    stop_index: int = Field(description="The stop at which the bus stands, or the last it left.")
    is_at_stop: bool
    lat: float
    lon: float
    heading: float | None = Field(description="Degrees clockwise from north.")
    updated_at: datetime


class BusEstimates(LiveResponse):
    estimates: list[BusEstimate] = Field(
        description="A stop's first estimate is the one for all patterns together. Each pattern "
        "also has exactly one at each of its stops."
    )
    vehicles: list[BusVehicle]


class BusSchedule(Schema):
    direction: int
    pattern_id: str
    service_date: date


class BusTrip(BusSchedule):
    departure_time: datetime = Field(description="At the first stop.")
    arrival_time: datetime = Field(description="At the last stop.")
    is_arrival_derived: bool
    operator: str
    operator_en: str


class BusHeadwayPeriod(BusSchedule, BusHeadway):
    start_time: datetime
    end_time: datetime


class BusTimetable(Schema):
    """Until 04:00, today's lists start with the previous service date's trips past midnight."""

    service_date: date
    is_holiday_schedule: bool
    trips: list[BusTrip]
    headways: list[BusHeadwayPeriod]


class BusStopMarker(StopName):
    lat: float
    lon: float
    is_bus_stop: bool
    is_coach_stop: bool


class BusStopMarkers(Schema):
    stops: list[BusStopMarker]
    is_truncated: bool = Field(description="Only those nearest to the centre are listed.")


class BusStopSummary(BusStopMarker, CityName):
    heading: CompassPoint | None = Field(description="Of the buses; tells a road's sides apart.")
    route_numbers: list[str]
    route_numbers_en: list[str]


class BusArrival(Schema):
    """One route and direction at a stop."""

    route: BusRouteSummary
    is_loop: bool
    destination_zh: str
    destination_en: str
    branch_zh: str | None = Field(description="Set if a branch has its own row.")
    branch_en: str | None
    estimate: BusEstimate


class NearbyBusStop(BusStopSummary):
    distance_m: int


class NearbyStation(Station):
    distance_m: int


class ConnectingRoute(Schema):
    """A route that calls at a nearby stop and not at this one."""

    route: BusRouteSummary
    stop: StopName
    direction: int
    distance_m: int


class BusStopBoard(LiveResponse):
    stop: BusStopSummary
    arrivals: list[BusArrival] = Field(description="Soonest first.")
    nearby_stops: list[NearbyBusStop]
    nearby_stations: list[NearbyStation]
    connecting_routes: list[ConnectingRoute]


class NearbyStopArrivals(LiveResponse):
    stop: NearbyBusStop
    arrivals: list[BusArrival] = Field(description="Soonest first.")
