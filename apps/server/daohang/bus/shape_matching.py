"""Places a pattern's stops on the source's geometry."""

import numpy as np
import shapely
from numpy.typing import NDArray

from daohang.geometry import Coordinates, Polyline, project_to_metres, simplify_coordinates

SIMPLIFY_TOLERANCE_M = 5
# A stop farther than this from the shape is on a branch that the shape does not cover.
MAX_OFFSET_M = 150


def parse_shape(wkt: str) -> Coordinates | None:
    geometry = shapely.from_wkt(wkt, on_invalid="ignore")
    if geometry is None:
        return None
    coordinates = shapely.get_coordinates(geometry)
    if len(coordinates) < 2 or not np.isfinite(coordinates).all():
        return None
    return simplify_coordinates(coordinates, SIMPLIFY_TOLERANCE_M)


def trace_stops(stops: Coordinates, shape: Coordinates | None) -> tuple[Polyline, list[float]]:
    """Return the path through `stops` and each stop's distance along it.

    The path follows `shape` between stops that are on it, and is straight elsewhere.
    """
    if shape is None:
        path = Polyline(stops)
        return path, list(path.distances_m.round(1).tolist())
    segment_indexes, anchors, is_on_shape = match_stops(stops, shape)
    points: list[Coordinates] = []
    anchor_indexes = []
    for index, segment_index in enumerate(segment_indexes):
        if index > 0 and is_on_shape[index - 1] and is_on_shape[index]:
            points.extend(shape[segment_indexes[index - 1] + 1 : segment_index + 1])
        anchor_indexes.append(len(points))
        points.append(anchors[index] if is_on_shape[index] else stops[index])
    path = Polyline(np.array(points))
    return path, list(path.distances_m[anchor_indexes].round(1).tolist())


def match_stops(
    stops: Coordinates, shape: Coordinates
) -> tuple[list[int], Coordinates, NDArray[np.bool_]]:
    """Return each stop's segment of `shape`, its nearest point there, and whether it is near."""
    vertices = project_to_metres(shape)
    steps = np.diff(vertices, axis=0)
    relative = project_to_metres(stops)[:, np.newaxis] - vertices[:-1]
    fractions = np.clip((relative * steps).sum(2) / np.maximum((steps**2).sum(1), 1e-9), 0, 1)
    offsets_m = np.linalg.norm(relative - fractions[..., np.newaxis] * steps, axis=2)
    segment_indexes = choose_ordered_segments(np.minimum(offsets_m, 2 * MAX_OFFSET_M))
    chosen = (np.arange(len(stops)), segment_indexes)
    anchors = (
        shape[segment_indexes]
        + fractions[chosen][:, np.newaxis] * np.diff(shape, axis=0)[segment_indexes]
    )
    return segment_indexes, anchors, offsets_m[chosen] <= MAX_OFFSET_M


def choose_ordered_segments(offsets_m: NDArray[np.float64]) -> list[int]:
    """Minimise the total offset without going back, since a route can use a street twice."""
    costs = offsets_m.copy()
    for index in range(1, len(costs)):
        costs[index] += np.minimum.accumulate(costs[index - 1])
    segment_indexes = [int(costs[-1].argmin())]
    for stop_costs in costs[-2::-1]:
        segment_indexes.append(int(stop_costs[: segment_indexes[-1] + 1].argmin()))
    return segment_indexes[::-1]
