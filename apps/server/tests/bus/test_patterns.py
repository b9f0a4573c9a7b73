import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st

from daohang.bus.shape_matching import parse_shape, trace_stops
from daohang.bus.stop_merging import merge_stop_lists
from tests.bus.builders import BRANCH, build_dataset, build_pole, build_stop_list, get_route

OUT_AND_BACK_SHAPE = parse_shape("LINESTRING (121.5 25, 121.5 25.02, 121.5001 25.02, 121.5001 25)")


def get_patterns(*stop_lists):
    return get_route(build_dataset(stop_lists)).route.patterns


def test_branch_stops_are_merged_between_shared_stops():
    assert merge_stop_lists(["abce", "abde"]) == (list("abcde"), [[0, 1, 2, 4], [0, 1, 3, 4]])


@given(st.lists(st.text("abcdef", min_size=2, max_size=8), min_size=1, max_size=4))
def test_merged_list_holds_every_pattern_in_order(stop_lists):
    merged, index_lists = merge_stop_lists(stop_lists)

    for stops, indexes in zip(stop_lists, index_lists, strict=True):
        assert ("".join(merged[index] for index in indexes), indexes) == (stops, sorted({*indexes}))


@pytest.mark.parametrize(("letters", "is_loop"), [("abca", True), ("abc", False)])
def test_single_direction_that_returns_to_its_start_is_a_loop(letters, is_loop):
    assert get_route(build_dataset([build_stop_list(letters)])).summary.is_loop is is_loop


def test_operators_stop_lists_are_one_pattern():
    assert len(get_patterns(build_stop_list("abc"), build_stop_list("abc", prefix="TPE9"))) == 1


def test_poles_of_one_station_are_one_stop():
    main, branch = get_patterns(build_stop_list("ab"), build_stop_list("ac", BRANCH, prefix="TPE9"))

    assert main.stops[0] is branch.stops[0]


def test_stop_without_a_position_is_skipped():
    stop_list = build_stop_list("abc")
    stop_list["Stops"][1]["StopPosition"] = {"PositionLat": 0, "PositionLon": 0}

    assert [stop.name_zh for stop in get_patterns(stop_list)[0].stops] == ["A", "C"]


@pytest.mark.parametrize(
    ("flags", "expected_can_board"), [((1, 0, -1), [True, True, False]), ((-1, -1, -1), [True] * 3)]
)
def test_boarding_flags_apply_unless_they_close_the_first_stop(flags, expected_can_board):
    poles = [build_pole("abc"[index], index, StopBoarding=flag) for index, flag in enumerate(flags)]

    assert get_patterns(build_stop_list("", Stops=poles))[0].can_board == expected_can_board


def test_equal_labels_gain_their_endpoints():
    patterns = get_patterns(build_stop_list("abc"), build_stop_list("ab", BRANCH))

    assert [pattern.details["label_zh"] for pattern in patterns] == ["1 A→C", "1 A→B"]


def test_stop_on_a_street_used_twice_is_placed_in_order():
    stops = np.array([(121.5, 25), (121.5, 25.02), (121.5, 25.01)])

    _, distances_m = trace_stops(stops, OUT_AND_BACK_SHAPE)

    assert distances_m == pytest.approx([0, 2224, 3346], abs=15)


def test_stop_off_the_shape_is_joined_by_straight_lines():
    stops = np.array([(121.5, 25), (121.51, 25.01), (121.5, 25.02)])

    path, _ = trace_stops(stops, OUT_AND_BACK_SHAPE)

    assert path.coordinates == pytest.approx(stops, abs=2e-4)


@pytest.mark.parametrize("wkt", ["", "LINESTRING EMPTY", "POINT (121 25)", "LINESTRING (121"])
def test_unusable_shape_is_ignored(wkt):
    assert parse_shape(wkt) is None
