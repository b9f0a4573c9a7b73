"""Lower bounds on travel time, by which the kernel discards stops that lead nowhere useful.

The nodes are split into compact cells. A cell's bounds are shortest paths from it over each hop's
fastest run, with no waiting and in either direction. Delays shift whole trips, so the bounds hold.
"""

from collections.abc import Sequence

import numpy as np
from scipy.sparse import csr_array
from scipy.sparse.csgraph import dijkstra

from daohang.geometry import Coordinates
from daohang.planner.arrays import Integers
from daohang.planner.raptor import UNREACHED, Terminal
from daohang.planner.stop_graph import StopGraph
from daohang.timetable.entities import Pattern

MAX_CELL_COUNT = 256
MIN_CELL_SIZE = 16
MAX_BOUND_SEC = np.iinfo(np.uint16).max


class LowerBounds:
    def __init__(self, graph: StopGraph, patterns: Sequence[Pattern]) -> None:
        node_count = len(graph.stops)
        cells = split_nodes(graph.points, np.arange(node_count, dtype=np.int32), MAX_CELL_COUNT)
        hops = build_hop_matrix(graph, patterns)
        self._cell_indexes = np.empty(node_count, np.int32)
        self._bounds_sec = np.empty((len(cells), node_count), np.uint16)
        for cell_index, nodes in enumerate(cells):
            self._cell_indexes[nodes] = cell_index
            durations_sec = dijkstra(hops, indices=nodes, min_only=True)
            self._bounds_sec[cell_index] = np.minimum(durations_sec, MAX_BOUND_SEC)

    def build_terminal(
        self, nodes: Integers, durations_sec: Integers, node_count: int | None = None
    ) -> Terminal:
        """Describe an endpoint that links to `nodes`, within the first `node_count` nodes."""
        bounds_sec = self._bounds_sec[:, :node_count]
        link_sec = np.full(bounds_sec.shape[1], UNREACHED, np.int32)
        link_sec[nodes] = durations_sec
        lower_bounds_sec = np.full_like(link_sec, UNREACHED)
        cell_indexes = self._cell_indexes[nodes]
        for cell_index in np.unique(cell_indexes):
            shortest_link_sec = durations_sec[cell_indexes == cell_index].min()
            cell_bounds_sec = np.add(bounds_sec[cell_index], shortest_link_sec, dtype=np.int32)
            np.minimum(lower_bounds_sec, cell_bounds_sec, out=lower_bounds_sec)
        return Terminal(link_sec, lower_bounds_sec)


def split_nodes(points: Coordinates, nodes: Integers, cell_count: int) -> list[Integers]:
    """Halve `nodes` across their longer side until there are `cell_count` cells."""
    if cell_count == 1 or len(nodes) < 2 * MIN_CELL_SIZE:
        return [nodes]
    axis = np.ptp(points[nodes], axis=0).argmax()
    halves = np.array_split(nodes[np.argsort(points[nodes, axis], kind="stable")], 2)
    return [cell for half in halves for cell in split_nodes(points, half, cell_count // 2)]


def build_hop_matrix(graph: StopGraph, patterns: Sequence[Pattern]) -> csr_array:
    node_count = len(graph.stops)
    transfers = graph.transfers["fast"].forward
    transfer_starts = np.repeat(np.arange(node_count), np.diff(transfers.offsets))
    tables = [np.column_stack([transfer_starts, transfers.stops, transfers.durations_sec])]
    for pattern in patterns:
        if pattern.trips:
            nodes = graph.list_nodes(pattern.stops)
            hops_sec = (pattern.arrival_times[:, 1:] - pattern.departure_times[:, :-1]).min(axis=0)
            tables.append(np.column_stack([nodes[:-1], nodes[1:], np.maximum(hops_sec, 0)]))
    edges = np.vstack(tables)
    edges = np.vstack([edges, edges[:, [1, 0, 2]]])
    edges = edges[np.argsort(edges[:, 2], kind="stable")]
    edges = edges[np.unique(edges[:, 0] * node_count + edges[:, 1], return_index=True)[1]]
    # The constant keeps a zero-length hop from reading as absent in the sparse matrix.
    return csr_array((edges[:, 2] + 1e-6, edges[:, :2].T), (node_count, node_count))
