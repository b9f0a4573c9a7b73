"""TDX's live bus records. Each city fills different fields."""

from msgspec import field

from daohang.bus.payloads import UNKNOWN_DIRECTION
from daohang.tdx.payloads import Payload, Position, Timestamp


class UpcomingBusPayload(Payload):
    estimate_time: int = -1


class EstimatePayload(Payload):
    stop_uid: str = field(name="StopUID")
    route_uid: str = field(name="RouteUID")
    sub_route_uid: str | None = field(name="SubRouteUID", default=None)
    direction: int = UNKNOWN_DIRECTION
    stop_sequence: int | None = None
    stop_status: int = 0
    estimate_time: int | None = None
    plate_numb: str | None = None
    next_bus_time: Timestamp | None = None
    is_last_bus: bool | None = None
    estimates: tuple[UpcomingBusPayload, ...] | None = None
    src_update_time: Timestamp | None = None
    src_trans_time: Timestamp | None = None
    update_time: Timestamp | None = None


class VehiclePayload(Payload, kw_only=True):
    plate_numb: str
    gps_time: Timestamp = field(name="GPSTime")
    duty_status: int = 0
    bus_status: int = 0


class NearStopPayload(VehiclePayload, kw_only=True):
    route_uid: str = field(name="RouteUID")
    stop_uid: str = field(name="StopUID")
    sub_route_uid: str | None = field(name="SubRouteUID", default=None)
    direction: int = UNKNOWN_DIRECTION
    stop_sequence: int | None = None
    event_type: int = field(name="A2EventType", default=0)


class PositionPayload(VehiclePayload, kw_only=True):
    bus_position: Position
    azimuth: float | None = None
