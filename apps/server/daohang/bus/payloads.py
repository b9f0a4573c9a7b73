"""TDX's static bus records. A pole is what TDX calls a stop: one route's sign."""

from datetime import date

from msgspec import field

from daohang.tdx.payloads import ClockTime, Name, Payload, Position, ServiceDayPayload

UNKNOWN_DIRECTION = 255


class VersionPayload(Payload):
    version_id: int = field(name="VersionID")


class OperatorPayload(Payload):
    operator_id: str = field(name="OperatorID", default="")
    operator_name: Name = field(default_factory=Name)


class SubRoutePayload(Payload):
    sub_route_uid: str = field(name="SubRouteUID")
    direction: int = UNKNOWN_DIRECTION
    headsign: str | None = None


class RoutePayload(Payload):
    route_uid: str = field(name="RouteUID")
    route_name: Name
    operators: list[OperatorPayload] = field(default_factory=list)
    sub_routes: list[SubRoutePayload] = field(default_factory=list)
    departure_stop_name_zh: str | None = None
    departure_stop_name_en: str | None = None
    destination_stop_name_zh: str | None = None
    destination_stop_name_en: str | None = None


class PolePayload(Payload):
    stop_uid: str = field(name="StopUID")
    stop_sequence: int
    stop_name: Name
    stop_position: Position | None = None
    station_id: str | None = field(name="StationID", default=None)
    stop_boarding: int | None = None


class StopOfRoutePayload(Payload):
    route_uid: str = field(name="RouteUID")
    sub_route_uid: str = field(name="SubRouteUID")
    stops: list[PolePayload]
    direction: int = UNKNOWN_DIRECTION
    sub_route_name: Name = field(default_factory=Name)
    operators: list[OperatorPayload] = field(default_factory=list)


class ShapePayload(Payload):
    route_uid: str = field(name="RouteUID")
    geometry: str
    sub_route_uid: str | None = field(name="SubRouteUID", default=None)
    direction: int | None = None


class DatePeriodPayload(Payload):
    start_date: date
    end_date: date


class SpecialDayPayload(Payload):
    service_status: int
    dates: list[date] = field(default_factory=list)
    date_period: DatePeriodPayload | None = None


class StopTimePayload(Payload):
    stop_sequence: int | None = None
    stop_uid: str | None = field(name="StopUID", default=None)
    arrival_time: str | None = None
    departure_time: str | None = None


class TripPayload(Payload):
    stop_times: list[StopTimePayload] = field(default_factory=list)
    service_day: ServiceDayPayload | None = None
    special_days: list[SpecialDayPayload] = field(default_factory=list)


class FrequencyPayload(Payload):
    start_time: ClockTime
    end_time: ClockTime
    min_headway_mins: int = 0
    max_headway_mins: int = 0
    service_day: ServiceDayPayload | None = None
    special_days: list[SpecialDayPayload] = field(default_factory=list)


class SchedulePayload(Payload):
    """A row of `Schedule` or, with `bus_date`, of `DailyTimeTable`."""

    sub_route_uid: str = field(name="SubRouteUID")
    direction: int = UNKNOWN_DIRECTION
    operator_id: str | None = field(name="OperatorID", default=None)
    bus_date: str | None = None
    timetables: list[TripPayload] = field(default_factory=list)
    frequencies: list[FrequencyPayload] = field(name="Frequencys", default_factory=list)


class SegmentTimePayload(Payload):
    from_stop_id: str = field(name="FromStopID")
    to_stop_id: str = field(name="ToStopID")
    run_time: int


class TravelTimePayload(Payload):
    segments: list[SegmentTimePayload] = field(name="S2STimes", default_factory=list)


class RouteTravelTimePayload(Payload):
    travel_times: list[TravelTimePayload] = field(default_factory=list)


class PricePayload(Payload):
    ticket_type: int
    fare_class: int
    price: int


class FareStopPayload(Payload):
    stop_id: str = field(name="StopID")


class BufferZonePayload(Payload):
    direction: int
    origin: FareStopPayload = field(name="FareBufferZoneOrigin")
    destination: FareStopPayload = field(name="FareBufferZoneDestination")


class SectionFarePayload(Payload):
    fares: list[PricePayload]
    buffer_zones: list[BufferZonePayload] = field(default_factory=list)


class StopPairFarePayload(Payload):
    fares: list[PricePayload]
    origin: FareStopPayload = field(name="OriginStop")
    destination: FareStopPayload = field(name="DestinationStop")


class StageFarePayload(Payload):
    fares: list[PricePayload]
    origin: FareStopPayload = field(name="OriginStage")
    destination: FareStopPayload = field(name="DestinationStage")


class RouteFarePayload(Payload):
    route_id: str = field(name="RouteID")
    sub_route_id: str | None = field(name="SubRouteID", default=None)
    is_free_bus: bool = False
    is_for_all_sub_routes: bool = False
    section_fares: list[SectionFarePayload] = field(default_factory=list)
    stop_pair_fares: list[StopPairFarePayload] = field(name="ODFares", default_factory=list)
    stage_fares: list[StageFarePayload] = field(default_factory=list)
