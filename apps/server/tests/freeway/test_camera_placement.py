from collections import Counter

import pytest

from daohang.freeway.camera_file import CameraRecord
from daohang.freeway.camera_placement import build_camera_rows
from daohang.geometry import METRES_PER_DEGREE
from tests.freeway.builders import build_segment


def build_record(offset_m=0, area="國道一號", direction="往南"):
    lat = 25 + offset_m / METRES_PER_DEGREE
    return CameraRecord(area, "南向15公里", lat, 121.59, direction, 100)


def place_cameras(*records, segment=None):
    return build_camera_rows(records, [segment or build_segment()], Counter())


def test_freeway_heading_comes_from_geometry():
    assert [row.heading for row in place_cameras(build_record())] == [270]


@pytest.mark.parametrize(("offset_m", "expected_lon"), [(299, 121.59), (301, 121.55)])
def test_camera_over_300_m_from_its_road_moves_to_its_marker(offset_m, expected_lon):
    assert [row.lon for row in place_cameras(build_record(offset_m))] == [expected_lon]


def test_camera_is_not_relocated_onto_a_partial_shape():
    [row] = place_cameras(build_record(301), segment=build_segment(end_km=50))

    assert (row.lon, row.heading) == (121.59, None)


def test_two_way_camera_has_one_row_per_direction():
    rows = place_cameras(build_record(area="臺北市", direction="南北雙向"))

    assert sorted(row.heading for row in rows) == [0, 180]


def test_repeated_record_is_one_camera():
    assert len(place_cameras(build_record(), build_record())) == 1


@pytest.mark.parametrize(
    ("area", "offset_m", "expected_m"),
    [("臺北市", 40, 40), ("臺北市", 900, 100), ("國道一號", 40, 0)],
)
def test_distance_to_nearest_freeway(area, offset_m, expected_m):
    [row] = place_cameras(build_record(offset_m, area=area))

    assert row.freeway_distance_m == expected_m
