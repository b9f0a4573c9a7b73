"""Paths through a source's shapes, whose parts are unordered, overlap and have gaps."""

from collections.abc import Iterable

import numpy as np
import shapely
from numpy.typing import NDArray
from scipy.sparse import coo_array
from scipy.sparse.csgraph import dijkstra
from scipy.spatial import KDTree

from daohang.geometry import METRES_PER_DEGREE, Coordinates, project_to_metres

NODE_SPACING_M = 50
CROSSOVER_RADIUS_M = 60
GAP_RADIUS_M = 600
# Leaving a part costs extra, so that a path does it only at a junction or a gap.
JUMP_COST_FACTOR = 3
JUMP_PENALTY_M = 50
MAX_SNAP_DISTANCE_M = 500

Indexes = NDArray[np.int64]


class ShapeGraph:
    def __init__(self, shapes_wkt: Iterable[str]) -> None:
        parts = shapely.get_parts(shapely.from_wkt(list(shapes_wkt), on_invalid="ignore"))
        parts = shapely.segmentize(parts, NODE_SPACING_M / METRES_PER_DEGREE)
        self._nodes, part_indexes = shapely.get_coordinates(parts, return_index=True)
        points = project_to_metres(self._nodes)
        self._tree = KDTree(points)

        part_edges = np.flatnonzero(np.diff(part_indexes) == 0)[:, None] + np.array([0, 1])
        edges = np.vstack([part_edges, find_jump_edges(self._tree, part_indexes)])
        # The constant keeps a zero-length edge from reading as absent in the sparse matrix.
        costs = np.linalg.norm(points[edges[:, 0]] - points[edges[:, 1]], axis=1) + 0.001
        costs[len(part_edges) :] = costs[len(part_edges) :] * JUMP_COST_FACTOR + JUMP_PENALTY_M
        directed_edges = np.vstack([edges, edges[:, ::-1]])
        matrix_shape = (len(points), len(points))
        self._graph = coo_array((np.tile(costs, 2), directed_edges.T), matrix_shape).tocsr()

    def find_path(self, start: Coordinates, end: Coordinates) -> Coordinates:
        """Return the track between two (lon, lat) points, or a straight line if there is none."""
        start_index, end_index = self._find_node(start), self._find_node(end)
        straight_line = np.array(
            [
                start if start_index is None else self._nodes[start_index],
                end if end_index is None else self._nodes[end_index],
            ]
        )
        if start_index is None or end_index is None or start_index == end_index:
            return straight_line
        # A mountain railway's spirals and switchbacks are several times the direct distance.
        limit_m = 6 * np.linalg.norm(project_to_metres(end - start)) + 2000
        costs, predecessors = dijkstra(
            self._graph, indices=end_index, return_predecessors=True, limit=limit_m
        )
        if np.isinf(costs[start_index]):
            return straight_line
        node_indexes = [start_index]
        while node_indexes[-1] != end_index:
            node_indexes.append(predecessors[node_indexes[-1]])
        return np.asarray(self._nodes[node_indexes])

    def _find_node(self, point: Coordinates) -> int | None:
        distance_m, node_index = self._tree.query(project_to_metres(point))
        return int(node_index) if distance_m <= MAX_SNAP_DISTANCE_M else None


def find_jump_edges(tree: KDTree, part_indexes: Indexes) -> Indexes:
    """Return node pairs that join parts where they touch, bridge gaps, and close rings."""
    is_end = np.diff(part_indexes, prepend=-1).astype(bool)
    is_end |= np.diff(part_indexes, append=-1).astype(bool)
    gap_edges = [
        sorted((end_index, neighbor_index))
        for end_index in np.flatnonzero(is_end)
        for neighbor_index in tree.query_ball_point(tree.data[end_index], GAP_RADIUS_M)
    ]
    crossover_edges = tree.query_pairs(CROSSOVER_RADIUS_M, output_type="ndarray")
    edges = np.unique(np.vstack([crossover_edges, np.array(gap_edges, int).reshape(-1, 2)]), axis=0)
    starts, ends = edges.T
    closes_ring = is_end[starts] & is_end[ends] & (ends - starts > 1)
    return np.asarray(edges[(part_indexes[starts] != part_indexes[ends]) | closes_ring])
