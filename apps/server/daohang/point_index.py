"""Finding stops and stations by position."""

import math
from collections.abc import Iterable
from typing import Generic, NamedTuple, TypeVar

import numpy as np
from scipy.spatial import KDTree

from daohang.geometry import Located, measure_distance_m, project_to_metres

ItemT = TypeVar("ItemT", bound=Located)

# Covers the projection's error, so that the exact distance decides what is within a radius.
RADIUS_MARGIN = 1.05


class Bounds(NamedTuple):
    west: float
    south: float
    east: float
    north: float


class PointIndex(Generic[ItemT]):
    def __init__(self, items: Iterable[ItemT]) -> None:
        self._items = list(items)
        self._coordinates = np.array([(item.lon, item.lat) for item in self._items]).reshape(-1, 2)
        self._tree = KDTree(project_to_metres(self._coordinates))

    def find_nearest(
        self, point: Located, count: int, radius_m: float = math.inf
    ) -> list[tuple[ItemT, float]]:
        """Return up to `count` (item, distance_m) pairs within `radius_m`, nearest first."""
        _, indexes = self._tree.query(
            project_to_metres(np.array([point.lon, point.lat])),
            k=count,
            distance_upper_bound=radius_m * RADIUS_MARGIN,
        )
        # The tree pads its result with an index past the last item.
        items = [self._items[i] for i in np.atleast_1d(indexes).tolist() if i < len(self._items)]
        pairs = [(item, measure_distance_m(point, item)) for item in items]
        return sorted((pair for pair in pairs if pair[1] <= radius_m), key=lambda pair: pair[1])

    def find_in_bounds(self, bounds: Bounds, count: int) -> list[ItemT]:
        """Return the `count` items in `bounds` that are nearest to its centre."""
        south_west, north_east = np.array(bounds).reshape(2, 2)
        is_inside = (self._coordinates >= south_west) & (self._coordinates <= north_east)
        indexes = np.flatnonzero(is_inside.all(axis=1))
        offsets = project_to_metres(self._coordinates[indexes] - (south_west + north_east) / 2)
        nearest = indexes[np.argsort(np.hypot(offsets[:, 0], offsets[:, 1]))[:count]]
        return [self._items[index] for index in nearest.tolist()]
