from collections import Counter

import numpy as np
import pytest

from daohang.freeway.camera_file import CameraRecord
from daohang.freeway.camera_placement import build_camera_rows
from daohang.freeway.models import SegmentRow
from daohang.geometry import METRES_PER_DEGREE, Polyline


def build_segment(end_km=20):
    """A southbound carriageway whose shape runs due west for 10 km along 25°N."""
    return SegmentRow(
        id="1",
        road_id="000010",
        road_name="國道1號",
        direction="southbound",
        level="surface",
        start_name="汐止",
        end_name="圓山",
        start_km=10,
        end_km=end_km,
        limit_kmh=100,
        shape=Polyline(np.array([(121.6, 25.0), (121.5, 25.0)])),
    )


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


@pytest.mark.parametrize(("offset_m", "expected"), [(49, True), (51, False)])
def test_street_camera_is_near_freeway_within_50_m(offset_m, expected):
    [row] = place_cameras(build_record(offset_m, area="臺北市"))

    assert row.is_near_freeway is expected
