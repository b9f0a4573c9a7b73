import numpy as np

from daohang.geometry import simplify_coordinates
from daohang.timetable.shape_graph import ShapeGraph

START, END = np.array([121.0, 24.0]), np.array([121.02, 24.02])


def find_simplified_path(*shapes_wkt):
    return simplify_coordinates(ShapeGraph(shapes_wkt).find_path(START, END), 100).round(2).tolist()


def test_path_joins_unordered_reversed_parts():
    path = find_simplified_path("MULTILINESTRING((121.02 24.02, 121.02 24), (121 24, 121.02 24))")

    assert path == [[121, 24], [121.02, 24], [121.02, 24.02]]


def test_path_bridges_short_gap():
    path = find_simplified_path(
        "LINESTRING (121 24, 121.018 24)", "LINESTRING(121.02 24, 121.02 24.02)"
    )

    assert [121.02, 24] in path


def test_path_is_straight_without_geometry():
    assert find_simplified_path() == [[121, 24], [121.02, 24.02]]


def test_invalid_shape_is_ignored():
    assert find_simplified_path("LINESTRING(") == [[121, 24], [121.02, 24.02]]
