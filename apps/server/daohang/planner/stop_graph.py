"""The planner's nodes and the walks between them. The kernel's stop indexes are these nodes."""

from functools import lru_cache

import numpy as np
from numpy.typing import NDArray
from scipy.sparse import coo_array
from scipy.sparse.csgraph import connected_components
from scipy.spatial import KDTree

from daohang.dataset import Dataset
from daohang.geometry import Coordinates, project_to_metres
from daohang.planner.arrays import Integers, pack_transfers
from daohang.planner.modes import MODE_BITS
from daohang.planner.schemas import WalkingSpeed
from daohang.planner.streets import (
    WALKING_SPEEDS_M_PER_SEC,
    StreetLink,
    add_detour_m,
    build_interchange_link,
    measure_walk_sec,
)
from daohang.timetable.entities import Stop
from daohang.timetable.enums import Operator

SAME_STOP_TRANSFER_SEC = 180
# Added to a walk to or from a bus stop, because buses keep time loosely.
ROAD_TRANSFER_BUFFER_SEC = 120
ROAD_TRANSFER_RADIUS_M = 300
STATION_TRANSFER_RADIUS_M = 400
# Bus stops of one name this close are one node: each route and city lists its own pole.
MERGE_RADIUS_M = 40
# Between the street and the platform.
DEFAULT_STATION_ACCESS_SEC = 120
STATION_ACCESS_SEC_BY_OPERATOR = {Operator.THSR: 300}
LINK_CACHE_SIZE = 4096


class StopGraph:
    """Rail stations are the first `station_count` nodes, so a rail search needs only those."""

    def __init__(self, dataset: Dataset) -> None:
        self.dataset = dataset
        stations = dataset.timetable.stations
        road_stops = [stop for stop in dataset.timetable.stops.values() if not stop.operator]
        stops = [*stations, *road_stops]
        nodes = np.concatenate([np.arange(len(stations)), len(stations) + merge_stops(road_stops)])
        self.nodes: dict[Stop, int] = dict(zip(stops, nodes.tolist(), strict=True))
        self.stops = [stops[index] for index in np.unique(nodes, return_index=True)[1]]
        self.station_count = len(stations)
        self.points = project_stops(self.stops)
        self.tree = KDTree(self.points)
        self.access_sec = np.array([*map(get_access_sec, self.stops)], np.int32)
        self.mode_masks = np.zeros(len(self.stops), np.int32)
        for pattern in dataset.timetable.patterns:
            if pattern.trips:
                self.mode_masks[self.list_nodes(pattern.stops)] |= MODE_BITS[pattern.route.mode]
        self.interchanges = {
            (self.nodes[station], self.nodes[interchange.stop]): interchange
            for station, interchanges in dataset.interchanges.items()
            for interchange in interchanges
        }
        self.get_transfer_link = lru_cache(LINK_CACHE_SIZE)(self._build_transfer_link)
        pairs = self._find_road_pairs()
        self.transfers = {
            speed: pack_transfers(len(self.stops), self._list_transfer_rows(pairs, speed))
            for speed in WALKING_SPEEDS_M_PER_SEC
        }
        self.rail_transfers = pack_transfers(
            self.station_count, self._list_transfer_rows(pairs[:0], "normal", self.station_count)
        )

    def list_nodes(self, stops: list[Stop]) -> list[int]:
        return [self.nodes[stop] for stop in stops]

    def _build_transfer_link(self, start: int, end: int, speed: WalkingSpeed) -> StreetLink | None:
        """Return the walk of a transfer between two nodes, or None within one node."""
        if start == end:
            return None
        if interchange := self.interchanges.get((start, end)):
            return build_interchange_link(interchange, speed)
        distances_m, durations_sec = self._measure_walks(np.array([[start, end]]), speed)
        return StreetLink("walk", distances_m.item(), durations_sec.item())

    def _measure_walks(self, pairs: Integers, speed: WalkingSpeed) -> tuple[Integers, Integers]:
        steps = self.points[pairs[:, 0]] - self.points[pairs[:, 1]]
        distances_m = add_detour_m(np.hypot(steps[:, 0], steps[:, 1]))
        access_sec = self.access_sec[pairs].sum(axis=1)
        return distances_m, measure_walk_sec(distances_m, speed) + access_sec

    def _find_road_pairs(self) -> Integers:
        """Return each pair of nodes within a walk, in both orders, that is not two stations."""
        pairs = self.tree.query_pairs(STATION_TRANSFER_RADIUS_M, output_type="ndarray")
        straight_m = np.linalg.norm(self.points[pairs[:, 0]] - self.points[pairs[:, 1]], axis=1)
        station_counts = (pairs < self.station_count).sum(axis=1)
        is_near = (station_counts == 0) & (straight_m <= ROAD_TRANSFER_RADIUS_M)
        pairs = pairs[is_near | (station_counts == 1)]
        return np.vstack([pairs, pairs[:, ::-1]]).astype(np.int32)

    def _list_transfer_rows(
        self, road_pairs: Integers, speed: WalkingSpeed, node_count: int | None = None
    ) -> Integers:
        nodes = np.arange(len(self.stops))[:node_count]
        interchange_rows = [
            (*pair, max(build_interchange_link(item, speed).duration_sec, SAME_STOP_TRANSFER_SEC))
            for pair, item in self.interchanges.items()
        ]
        road_sec = self._measure_walks(road_pairs, speed)[1] + ROAD_TRANSFER_BUFFER_SEC
        return np.vstack(
            [
                np.column_stack([nodes, nodes, np.full_like(nodes, SAME_STOP_TRANSFER_SEC)]),
                np.reshape(interchange_rows, (-1, 3)),
                np.column_stack([road_pairs, road_sec]),
            ]
        ).astype(np.int32)


def get_access_sec(stop: Stop) -> int:
    if not stop.operator:
        return 0
    return STATION_ACCESS_SEC_BY_OPERATOR.get(stop.operator, DEFAULT_STATION_ACCESS_SEC)


def project_stops(stops: list[Stop]) -> Coordinates:
    return project_to_metres(np.array([(stop.lon, stop.lat) for stop in stops]).reshape(-1, 2))


def merge_stops(stops: list[Stop]) -> NDArray[np.int64]:
    """Return a group index for each stop."""
    if not stops:
        return np.empty(0, np.int64)
    name_indexes = np.unique([stop.name_zh for stop in stops], return_inverse=True)[1]
    # The third axis puts stops of different names out of each other's reach.
    points = np.column_stack([project_stops(stops), name_indexes * MERGE_RADIUS_M * 2])
    pairs = KDTree(points).query_pairs(MERGE_RADIUS_M, output_type="ndarray")
    graph = coo_array((np.ones(len(pairs), np.bool_), pairs.T), (len(stops), len(stops)))
    return np.asarray(connected_components(graph, directed=False)[1], np.int64)
