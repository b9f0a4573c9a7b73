from typing import Annotated, Literal

import msgspec

from daohang.tdx.payloads import Payload, Timestamp

# Such as `1K+100`.
KilometreMarker = Annotated[str, msgspec.Meta(pattern=r"^\d+K\+\d+$")]


class LinkPayload(Payload):
    link_id: str = msgspec.field(name="LinkID")


class RoadSectionPayload(Payload):
    start: str
    end: str


class SectionMilePayload(Payload):
    start_km: KilometreMarker = msgspec.field(name="StartKM")
    end_km: KilometreMarker = msgspec.field(name="EndKM")


class SectionPayload(Payload, kw_only=True):
    section_id: str = msgspec.field(name="SectionID")
    road_id: str = msgspec.field(name="RoadID")
    road_name: str
    road_direction: Literal["N", "S", "E", "W"]
    road_section: RoadSectionPayload
    section_mile: SectionMilePayload
    speed_limit: int | None = None


class SectionShapePayload(Payload, kw_only=True):
    section_id: str = msgspec.field(name="SectionID")
    geometry: str


class SectionLinkPayload(Payload, kw_only=True):
    section_id: str = msgspec.field(name="SectionID")
    links: list[LinkPayload] = msgspec.field(name="LinkIDs")


class DetectorPayload(Payload, kw_only=True):
    detector_id: str = msgspec.field(name="VDID")
    detection_type: int
    detection_links: list[LinkPayload]
    location_mile: KilometreMarker


class CctvPayload(Payload, kw_only=True):
    cctv_id: str = msgspec.field(name="CCTVID")
    link_id: str = msgspec.field(name="LinkID")
    stream_url: str = msgspec.field(name="VideoStreamURL")
    location_mile: KilometreMarker


class LiveTrafficPayload(Payload, kw_only=True):
    section_id: str = msgspec.field(name="SectionID")
    travel_speed: float | None = None
    travel_time: float | None = None
    congestion_level: str | int | None = None
    data_collect_time: Timestamp


class VehiclePayload(Payload):
    volume: int


class LanePayload(Payload):
    speed: float
    vehicles: list[VehiclePayload] = msgspec.field(default_factory=list)


class LinkFlowPayload(Payload):
    lanes: list[LanePayload] = msgspec.field(default_factory=list)


class DetectorLivePayload(Payload, kw_only=True):
    detector_id: str = msgspec.field(name="VDID")
    status: int
    link_flows: list[LinkFlowPayload] = msgspec.field(default_factory=list)
    data_collect_time: Timestamp
