"""TDX's shapes for metro and light rail. `DestinationStaionID` is the source's spelling."""

from msgspec import field

from daohang.rail.payloads import (
    LinePayload,
    LineStationPayload,
    StationOfLinePayload,
)
from daohang.tdx.payloads import ClockTime, Payload, ServiceDayPayload, Timestamp


class MetroLinePayload(LinePayload):
    line_color: str | None = None


class StationOfRoutePayload(StationOfLinePayload):
    route_id: str = field(name="RouteID")
    direction: int = 0


class StoppingPatternPayload(Payload):
    stopping_pattern_id: str = field(name="StoppingPatternID")
    stations: list[LineStationPayload]


class DeparturePayload(Payload):
    departure_time: ClockTime
    train_type: int | None = None
    stopping_pattern_id: str | None = field(name="StoppingPatternID", default=None)


class StationTimetablePayload(Payload, kw_only=True):
    route_id: str = field(name="RouteID", default="")
    line_id: str = field(name="LineID")
    station_id: str = field(name="StationID")
    direction: int = 0
    destination_id: str = field(name="DestinationStaionID")
    service_day: ServiceDayPayload
    timetables: list[DeparturePayload]


class StationPairPayload(Payload):
    from_station_id: str = field(name="FromStationID")
    to_station_id: str = field(name="ToStationID")


class LineTransferPayload(StationPairPayload):
    transfer_time: int


class TravelTimePayload(StationPairPayload):
    run_time: int
    stop_time: int | None = None


class RouteTravelTimesPayload(Payload):
    travel_times: list[TravelTimePayload]


class HeadwayPayload(Payload):
    start_time: ClockTime
    end_time: ClockTime
    # 0 where the operator publishes none.
    min_headway_mins: int
    max_headway_mins: int


class FrequencyPayload(Payload):
    route_id: str = field(name="RouteID")
    service_day: ServiceDayPayload
    headways: list[HeadwayPayload]


class FirstLastTrainPayload(Payload):
    station_id: str = field(name="StationID")
    destination_id: str = field(name="DestinationStaionID")
    first_train_time: ClockTime
    last_train_time: ClockTime
    service_day: ServiceDayPayload


class LiveBoardPayload(Payload, kw_only=True):
    station_id: str = field(name="StationID")
    destination_id: str = field(name="DestinationStationID")
    trip_head_sign: str = ""
    service_status: int = 0
    # Minutes.
    estimate_time: int | None = None
    src_update_time: Timestamp
