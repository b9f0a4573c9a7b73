"""The stored freeway data, held in memory."""

from dataclasses import dataclass, field

from sqlalchemy import select
from sqlalchemy.orm import Session

from daohang.dataset import Dataset
from daohang.freeway.models import CctvRow, DetectorRow, SegmentRow, SpeedCameraRow
from daohang.freeway.network import build_freeway_network
from daohang.freeway.roads import format_road_names
from daohang.freeway.schemas import FreewayNetwork, FreewayRoad, SpeedCamera, SpeedCameraList


@dataclass(frozen=True)
class Segment:
    row: SegmentRow
    detectors: list[DetectorRow] = field(default_factory=list)
    cctvs: list[CctvRow] = field(default_factory=list)


@dataclass(frozen=True, eq=False)
class FreewayIndex:
    """Hashable by identity, as a cache key."""

    roads: dict[str, FreewayRoad]
    segments: dict[str, Segment]
    network: FreewayNetwork


def build_freeway_index(_: Dataset, session: Session) -> FreewayIndex:
    rows = sorted(session.scalars(select(SegmentRow)), key=get_driving_order)
    segments = {row.id: Segment(row) for row in rows}
    for detector in session.scalars(select(DetectorRow).order_by(DetectorRow.km, DetectorRow.id)):
        segments[detector.segment_id].detectors.append(detector)
    for cctv in session.scalars(select(CctvRow).order_by(CctvRow.km, CctvRow.id)):
        segments[cctv.segment_id].cctvs.append(cctv)
    for segment in segments.values():
        if not segment.row.is_ascending:
            segment.detectors.reverse()
            segment.cctvs.reverse()
    roads = {row.road_id: describe_road(row) for row in rows}
    return FreewayIndex(roads, segments, build_freeway_network(rows, list(roads.values())))


def get_driving_order(row: SegmentRow) -> tuple[str, bool, float]:
    return row.road_id, not row.is_ascending, row.start_km if row.is_ascending else -row.start_km


def describe_road(row: SegmentRow) -> FreewayRoad:
    name_zh, name_en = format_road_names(row.road_name, row.level == "elevated")
    return FreewayRoad(id=row.road_id, name_zh=name_zh, name_en=name_en)


def build_speed_camera_list(_: Dataset, session: Session) -> SpeedCameraList:
    rows = session.scalars(select(SpeedCameraRow).order_by(SpeedCameraRow.id))
    return SpeedCameraList(
        cameras=[SpeedCamera.model_validate(row, from_attributes=True) for row in rows]
    )
