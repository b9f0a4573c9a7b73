"""Turns the file's records into one camera per enforced direction."""

import hashlib
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, replace

import numpy as np
import shapely

from daohang.freeway.camera_file import CameraRecord
from daohang.freeway.camera_text import parse_kilometre, parse_limits_by_heading, parse_street_level
from daohang.freeway.carriageway import Carriageway, CarriagewayKey, build_carriageways
from daohang.freeway.models import SegmentRow, SpeedCameraRow
from daohang.freeway.roads import parse_freeway_number
from daohang.geometry import project_to_metres

MAX_ROAD_DISTANCE_M = 300
MAX_FREEWAY_DISTANCE_M = 100
ASCENDING_HEADINGS = (90, 180)

RELOCATED_REMARK = "relocated by kilometre marker"
NO_DIRECTION_REMARK = "without a usable direction"


@dataclass(frozen=True)
class Placement:
    lat: float
    lon: float
    limit_kmh: int
    level: str
    heading: int | None
    is_relocated: bool = False


def build_camera_rows(
    records: list[CameraRecord], segments: Sequence[SegmentRow], remarks: Counter[str]
) -> list[SpeedCameraRow]:
    carriageways = build_carriageways(segments)
    freeway_lines = shapely.STRtree(
        [shapely.linestrings(project_to_metres(s.shape.coordinates)) for s in segments if s.shape]
    )
    rows = {}
    for record in records:
        freeway_number = parse_freeway_number(record.area)
        placements = list_placements(record, freeway_number, carriageways)
        remarks[RELOCATED_REMARK] += any(item.is_relocated for item in placements)
        remarks[NO_DIRECTION_REMARK] += any(item.heading is None for item in placements)
        distance_m = 0 if freeway_number else measure_freeway_distance_m(record, freeway_lines)
        for placement in placements:
            row = build_row(placement, record, distance_m)
            rows[row.id] = row
    return list(rows.values())


def measure_freeway_distance_m(record: CameraRecord, freeway_lines: shapely.STRtree) -> int:
    point = shapely.points(project_to_metres(np.array([record.lon, record.lat])))
    _, distances_m = freeway_lines.query_nearest(
        point, MAX_FREEWAY_DISTANCE_M, return_distance=True
    )
    return round(min(map(float, distances_m), default=MAX_FREEWAY_DISTANCE_M))


def list_placements(
    record: CameraRecord,
    freeway_number: str | None,
    carriageways: dict[CarriagewayKey, Carriageway],
) -> list[Placement]:
    if freeway_number:
        level = "elevated" if "高架" in record.address else "surface"
    else:
        level = parse_street_level(record.address)
    undirected = Placement(record.lat, record.lon, record.limit_kmh, level, heading=None)
    placements = []
    for heading, limit_kmh in parse_limits_by_heading(record.direction, record.limit_kmh).items():
        placement = replace(undirected, heading=heading, limit_kmh=limit_kmh)
        if freeway_number:
            # On a freeway the compass word names the carriageway, not the local bearing.
            key = CarriagewayKey(freeway_number, level, heading in ASCENDING_HEADINGS)
            carriageway = carriageways.get(key, Carriageway([]))
            placement = place_on_carriageway(
                placement, carriageway, parse_kilometre(record.address)
            )
        placements.append(placement)
    return placements or [undirected]


def place_on_carriageway(
    camera: Placement, carriageway: Carriageway, km: float | None
) -> Placement:
    if point := carriageway.find_nearest_point(camera, MAX_ROAD_DISTANCE_M):
        return replace(camera, heading=point.heading)
    if km is not None and (point := carriageway.locate_marker(km)):
        return replace(
            camera, lat=point.lat, lon=point.lon, heading=point.heading, is_relocated=True
        )
    return replace(camera, heading=None)


def build_row(
    placement: Placement, record: CameraRecord, freeway_distance_m: int
) -> SpeedCameraRow:
    lat, lon = round(placement.lat, 5), round(placement.lon, 5)
    # The file has no IDs and repeats some cameras. This ID is stable and merges the repeats.
    identity = f"{lat},{lon},{placement.level},{placement.heading}"
    return SpeedCameraRow(
        id=hashlib.sha256(identity.encode()).hexdigest()[:10],
        address=record.address,
        lat=lat,
        lon=lon,
        limit_kmh=placement.limit_kmh,
        level=placement.level,
        heading=placement.heading,
        freeway_distance_m=freeway_distance_m,
    )
