import msgspec

from daohang.tdx.payloads import Payload, Timestamp


class ScopeStationPayload(Payload):
    station_id: str = msgspec.field(name="StationID", default="")


class ScopeLinePayload(Payload):
    line_id: str = msgspec.field(name="LineID", default="")


class ScopeSectionPayload(Payload):
    start_station_id: str = msgspec.field(name="StartingStationID", default="")
    end_station_id: str = msgspec.field(name="EndingStationID", default="")


class ScopePayload(Payload):
    stations: list[ScopeStationPayload] | None = None
    lines: list[ScopeLinePayload] | None = None
    line_sections: list[ScopeSectionPayload] | None = None


class AlertPayload(Payload):
    title: str
    alert_id: str | None = msgspec.field(name="AlertID", default=None)
    description: str | None = None
    # A number for TRA and metro, a symbol for THSR.
    status: int | str | None = None
    scope: ScopePayload | None = None
    alert_url: str | None = msgspec.field(name="AlertURL", default=None)
    start_time: Timestamp | None = None
    end_time: Timestamp | None = None
    publish_time: Timestamp | None = None
    update_time: Timestamp | None = None
