import pytest

from daohang.network.positions import build_train_positions
from daohang.network.runs import build_run_index
from daohang.network.trams import build_tram_tracks
from tests.builders import (
    BANQIAO,
    TAIPEI,
    TAOYUAN,
    TODAY,
    TOMORROW,
    build_dataset,
    build_overlay,
    build_train,
    parse_time,
    report_call,
    report_train,
)

TRAIN = build_train("123", (TAIPEI, "18:00"), (BANQIAO, "18:10", "18:12"), (TAOYUAN, "18:30"))


def list_positions(now, *reports, train=TRAIN):
    dataset = build_dataset(train)
    dataset.add_index(build_run_index, None)
    dataset.add_index(build_tram_tracks, None)
    return build_train_positions(dataset, build_overlay(dataset, *reports), [], now).positions


@pytest.mark.parametrize(
    ("time", "expected_count"), [("17:59:59", 0), ("18:00", 1), ("18:30", 1), ("18:30:01", 0)]
)
def test_train_is_listed_from_departure_to_arrival(time, expected_count):
    assert len(list_positions(parse_time(time))) == expected_count


def test_position_names_the_stops_on_both_sides():
    (train,) = list_positions(parse_time("18:05"))

    assert (train.previous_stop_id, train.next_stop_id) == ("TRA:1000", "TRA:1020")


def test_delayed_train_is_listed_after_its_scheduled_arrival():
    (train,) = list_positions(parse_time("18:40"), report_train("123", BANQIAO, "18:38", 25))

    assert (train.train_no, train.delay_min) == ("123", 25)


def test_cancelled_train_is_not_listed():
    report = report_call("123", TAIPEI, "18:00", is_cancelled=True)

    assert list_positions(parse_time("18:05"), report) == []


def test_overnight_train_keeps_its_service_date():
    overnight = build_train("9", (TAIPEI, "23:50"), (TAOYUAN, "00:20"))

    (train,) = list_positions(parse_time("00:10", TOMORROW), train=overnight)

    assert train.service_date == TODAY


def test_path_passes_through_the_later_position():
    (train,) = list_positions(parse_time("18:05"))
    (later,) = list_positions(parse_time("18:05:20"))

    assert train.path[1] == [later.lon, later.lat]


def test_path_is_never_behind_a_reported_departure():
    (train,) = list_positions(parse_time("18:05"), report_train("123", BANQIAO, "18:05"))

    assert train.path == [[train.lon, train.lat]] * 4


def test_reported_train_has_no_path():
    report = report_train("123", BANQIAO, "18:10", has_departed=False)

    (train,) = list_positions(parse_time("18:11"), report)

    assert (train.source, train.path) == ("reported", [])
