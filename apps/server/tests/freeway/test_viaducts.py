from daohang.freeway.carriageway import Carriageway
from daohang.freeway.viaducts import fill_shape_gaps
from tests.freeway.builders import build_segment


def fill_gap(next_start_lon):
    viaduct = [
        build_segment("first", (121.6, 121.56), lat=25.0002),
        build_segment("next", (next_start_lon, 121.5), lat=25.0002),
    ]
    return fill_shape_gaps(viaduct, Carriageway([build_segment()]))


def test_gap_is_filled_20_m_to_the_right_of_the_road_below():
    assert fill_gap(121.54)["first"][-1].round(5).tolist() == [121.54, 25.00018]


def test_overlapping_shapes_are_not_extended():
    assert fill_gap(121.57) == {}
