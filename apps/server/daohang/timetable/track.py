"""The track that a train follows between its stops."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from itertools import pairwise

import numpy as np
from scipy.sparse.csgraph import dijkstra

from daohang.geometry import Coordinates, Polyline, simplify_coordinates
from daohang.timetable.models import StopRow
from daohang.timetable.shape_graph import ShapeGraph

SIMPLIFY_TOLERANCE_M = 5


@dataclass(frozen=True)
class TrackPath:
    shape: Polyline
    stop_distances_m: list[float]
    # The stations on the way at which the train does not stop, by stop ID.
    passed_distances_m: dict[str, float]


class TrackNetwork:
    """Joins the stations that are adjacent on a line by the source's geometry."""

    def __init__(
        self, stops: Sequence[StopRow], lines: Iterable[Sequence[str]], shapes_wkt: Iterable[str]
    ) -> None:
        self._stops = stops
        self._index_by_id = {stop.id: index for index, stop in enumerate(stops)}
        self._shapes = ShapeGraph(shapes_wkt)
        self._segments: dict[tuple[int, int], Polyline] = {}
        lengths_m = np.zeros((len(stops), len(stops)))
        for stop_ids in lines:
            for start, end in pairwise(self._index_by_id[stop_id] for stop_id in stop_ids):
                lengths_m[start, end] = self._get_segment(start, end).length_m + 1
        _, self._predecessors = dijkstra(lengths_m, directed=False, return_predecessors=True)

    def trace_path(self, stop_ids: Sequence[str]) -> TrackPath:
        """Return the shortest track that calls at two or more `stop_ids` in order."""
        parts: list[Coordinates] = []
        distance_m = 0.0
        stop_distances_m = [0.0]
        passed_distances_m = {}
        for start, end in pairwise(self._index_by_id[stop_id] for stop_id in stop_ids):
            for segment_start, segment_end in pairwise(self._list_stations_between(start, end)):
                segment = self._get_segment(segment_start, segment_end)
                parts.append(segment.coordinates[1:] if parts else segment.coordinates)
                distance_m += segment.length_m
                if segment_end != end:
                    passed_distances_m[self._stops[segment_end].id] = round(distance_m, 1)
            stop_distances_m.append(round(distance_m, 1))
        return TrackPath(Polyline(np.vstack(parts)), stop_distances_m, passed_distances_m)

    def _list_stations_between(self, start: int, end: int) -> list[int]:
        """Return station indexes from `start` to `end`; only those two if no line joins them."""
        if self._predecessors[end, start] < 0:
            return [start, end]
        indexes = [start]
        while indexes[-1] != end:
            indexes.append(int(self._predecessors[end, indexes[-1]]))
        return indexes

    def _get_segment(self, start: int, end: int) -> Polyline:
        if (start, end) not in self._segments:
            start_stop, end_stop = self._stops[start], self._stops[end]
            path = self._shapes.find_path(
                np.array([start_stop.lon, start_stop.lat]), np.array([end_stop.lon, end_stop.lat])
            )
            coordinates = simplify_coordinates(path, SIMPLIFY_TOLERANCE_M)
            self._segments[start, end] = Polyline(coordinates)
            self._segments[end, start] = Polyline(coordinates[::-1])
        return self._segments[start, end]
