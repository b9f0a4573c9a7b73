"""Segments with their live speeds."""

from functools import lru_cache

from daohang.clock import to_datetime
from daohang.feed_cache.feed import Snapshot
from daohang.freeway.feeds import Traffic
from daohang.freeway.index import FreewayIndex, Segment
from daohang.freeway.schemas import (
    FreewayCctv,
    FreewayDetector,
    FreewayRoad,
    FreewaySegment,
    FreewaySegmentDetail,
    FreewaySegmentList,
)


# Every driver gets the same list until the feed or the import changes.
@lru_cache(maxsize=1)
def build_segment_list(
    index: FreewayIndex, snapshot: Snapshot[dict[str, Traffic]] | None
) -> FreewaySegmentList:
    traffic_by_id = snapshot.data if snapshot else {}
    return FreewaySegmentList(
        updated_at=to_datetime(snapshot.updated_at) if snapshot else None,
        live_status="live" if snapshot else "unavailable",
        roads=list(index.roads.values()),
        segments=[
            describe_segment(
                segment, index.roads[segment.row.road_id], traffic_by_id.get(segment_id, Traffic())
            )
            for segment_id, segment in index.segments.items()
        ],
    )


def describe_segment(segment: Segment, road: FreewayRoad, traffic: Traffic) -> FreewaySegment:
    row = segment.row
    middle_km = (row.start_km + row.end_km) / 2
    cctv = min(segment.cctvs, key=lambda item: abs(item.km - middle_km), default=None)
    return FreewaySegment(
        id=row.id,
        road_id=road.id,
        road=road.name_zh,
        direction=row.direction,
        level=row.level,
        start_name=row.start_name,
        end_name=row.end_name,
        start_km=row.start_km,
        end_km=row.end_km,
        limit_kmh=row.limit_kmh,
        speed_kmh=traffic.speed_kmh,
        travel_time_sec=traffic.travel_time_sec,
        is_closed=traffic.is_closed,
        cctv_url=cctv.url if cctv else None,
    )


def build_segment_detail(
    segment: Segment, snapshot: Snapshot[dict[str, int | None]] | None
) -> FreewaySegmentDetail:
    speeds_by_id = snapshot.data if snapshot else {}
    return FreewaySegmentDetail(
        updated_at=to_datetime(snapshot.updated_at) if snapshot else None,
        live_status="live" if snapshot else "unavailable",
        id=segment.row.id,
        detectors=[
            FreewayDetector(id=row.id, km=row.km, speed_kmh=speeds_by_id.get(row.id))
            for row in segment.detectors
        ],
        cctvs=[FreewayCctv(id=row.id, km=row.km, url=row.url) for row in segment.cctvs],
    )
