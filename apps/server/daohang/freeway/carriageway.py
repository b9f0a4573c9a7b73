"""Positions and headings along one direction of one road."""

import math
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from typing import NamedTuple

import numpy as np
import shapely

from daohang.freeway.models import SegmentRow
from daohang.freeway.roads import parse_freeway_number
from daohang.geometry import Coordinates, Located, Polyline, project_to_metres

# The heading is that of the chord this far to each side, which smooths a jagged shape.
HEADING_SPAN_M = 40
# Some published shapes cover only a part of their segment; markers cannot be located on those.
MIN_SHAPE_COVERAGE = 0.6


class CarriagewayKey(NamedTuple):
    freeway_number: str | None
    level: str
    is_ascending: bool


@dataclass(frozen=True)
class RoadPoint:
    lat: float
    lon: float
    heading: int


class Carriageway:
    def __init__(self, segments: Iterable[SegmentRow]) -> None:
        self._parts = [(segment, segment.shape) for segment in segments if segment.shape]
        self._lines = [
            shapely.linestrings(project_to_metres(s.coordinates)) for _, s in self._parts
        ]

    def find_nearest_point(self, position: Located, max_distance_m: float) -> RoadPoint | None:
        if not self._parts:
            return None
        point = shapely.points(project_to_metres(np.array([position.lon, position.lat])))
        distances_m = shapely.distance(self._lines, point)
        index = int(np.argmin(distances_m))
        if distances_m[index] > max_distance_m:
            return None
        return get_road_point(self._parts[index][1], self._lines[index].project(point))

    def build_centre_line(self) -> Polyline | None:
        """Join the shapes, which must be in driving order, dropping each overlap."""
        pieces: list[Coordinates] = []
        for (_, shape), line in zip(self._parts, self._lines, strict=True):
            start_m = (
                line.project(shapely.points(project_to_metres(pieces[-1][-1]))) if pieces else 0
            )
            pieces.append(shape.slice_coordinates(start_m, shape.length_m))
        return Polyline(np.vstack(pieces)) if pieces else None

    def locate_marker(self, km: float) -> RoadPoint | None:
        for segment, shape in self._parts:
            span_km = abs(segment.end_km - segment.start_km)
            is_complete = shape.length_m >= span_km * 1000 * MIN_SHAPE_COVERAGE
            if span_km and is_complete and segment.measure_gap_km(km) == 0:
                return get_road_point(shape, abs(km - segment.start_km) / span_km * shape.length_m)
        return None


def get_road_point(shape: Polyline, distance_m: float) -> RoadPoint:
    chord = [shape.interpolate_point(distance_m + side * HEADING_SPAN_M) for side in (-1, 1)]
    start, end = project_to_metres(np.array(chord))
    east_m, north_m = end - start
    lon, lat = shape.interpolate_point(distance_m)
    return RoadPoint(lat, lon, round(math.degrees(math.atan2(east_m, north_m))) % 360)


def get_carriageway_key(segment: SegmentRow) -> CarriagewayKey:
    number = parse_freeway_number(segment.road_name)
    return CarriagewayKey(number, segment.level, segment.is_ascending)


def build_carriageways(segments: Iterable[SegmentRow]) -> dict[CarriagewayKey, Carriageway]:
    segments_by_key = defaultdict(list)
    for segment in segments:
        segments_by_key[get_carriageway_key(segment)].append(segment)
    return {key: Carriageway(members) for key, members in segments_by_key.items()}
