import pytest

from daohang.rail.train_detail import build_train_detail
from daohang.timetable.enums import Operator
from tests.builders import (
    BANQIAO,
    HSINCHU,
    HUALIEN,
    KAOHSIUNG,
    SONGSHAN,
    TAIPEI,
    TAOYUAN,
    TODAY,
    WANHUA,
    build_dataset,
    build_overlay,
    build_train,
    format_time,
    parse_time,
    report_train,
)

EXPRESS = build_train(
    "123", (SONGSHAN, "08:00"), (TAIPEI, "08:08", "08:10"), (BANQIAO, "08:20"), (TAOYUAN, "08:40")
)
OVERNIGHT_TRAIN = build_train("149", (TAIPEI, "22:30"), (TAOYUAN, "23:58"), (HSINCHU, "00:40"))
ROUND_ISLAND_CALLS = (
    (TAIPEI, "06:20"),
    (KAOHSIUNG, "11:20"),
    (HUALIEN, "16:50"),
    ("1001", "19:30"),
)


def get_detail(train, time, *reports):
    dataset = build_dataset(train)
    run = dataset.timetable.find_run(Operator.TRA, train.train_no, TODAY)
    return build_train_detail(dataset, run, build_overlay(dataset, *reports), parse_time(time))


def test_overnight_train_stays_whole():
    detail = get_detail(OVERNIGHT_TRAIN, "22:00")

    assert detail.stops[-1].scheduled_time.isoformat() == "2027-03-09T00:40:00+08:00"


@pytest.mark.parametrize(
    ("time", "expected_phase"),
    [("22:29", "notStarted"), ("24:20", "running"), ("24:41", "finished")],
)
def test_overnight_train_phase(time, expected_phase):
    assert get_detail(OVERNIGHT_TRAIN, time).phase == expected_phase


def test_delay_shifts_remaining_stops_once():
    detail = get_detail(EXPRESS, "08:12", report_train("123", SONGSHAN, "08:10", 10))

    assert [format_time(stop.estimated_time) for stop in detail.stops] == [
        None,
        "08:20",
        "08:30",
        "08:50",
    ]


def test_delay_shifts_position_once():
    late = get_detail(EXPRESS, "08:25", report_train("123", TAIPEI, "08:20", 10)).position
    punctual = get_detail(EXPRESS, "08:15").position

    assert (late.lat, late.lon, late.stop_index) == (punctual.lat, punctual.lon, 1)


def test_late_train_keeps_position_after_scheduled_arrival():
    assert (
        get_detail(EXPRESS, "08:50", report_train("123", BANQIAO, "08:45", 25)).phase == "running"
    )


def test_estimated_position_follows_track_through_passed_station():
    position = get_detail(EXPRESS, "08:13:35").position

    assert (position.lat, position.lon) == pytest.approx((25.033, 121.500), abs=0.001)


def test_position_between_stations_is_estimated():
    assert (
        get_detail(EXPRESS, "08:15", report_train("123", TAIPEI, "08:10")).position.source
        == "estimated"
    )


def test_position_at_station_is_reported():
    report = report_train("123", TAIPEI, "08:09", has_departed=False)

    position = get_detail(EXPRESS, "08:11", report).position

    assert (position.source, position.stop_index, position.is_at_stop) == ("reported", 1, True)


def test_report_from_passed_station_lies_between_stops():
    report = report_train("123", WANHUA, "08:13", has_departed=False)

    position = get_detail(EXPRESS, "08:13", report).position

    assert (position.source, position.stop_index, position.is_at_stop) == ("reported", 1, False)


def test_old_report_gives_way_to_estimate():
    report = report_train("123", TAIPEI, "08:09", has_departed=False)

    assert get_detail(EXPRESS, "08:15", report).position.source == "estimated"


def test_position_is_never_behind_last_departed_station():
    assert (
        get_detail(EXPRESS, "08:19", report_train("123", BANQIAO, "08:19")).position.stop_index == 2
    )


def test_cancelled_train_has_no_position():
    detail = get_detail(
        build_train("5", (TAIPEI, "08:00"), (BANQIAO, "08:10"), SuspendedFlag=1), "08:05"
    )

    assert (detail.phase, detail.position) == ("cancelled", None)


@pytest.mark.parametrize(("direction", "expected"), [(0, "clockwise"), (1, "counterclockwise")])
def test_round_island_train_starts_and_ends_at_taipei(direction, expected):
    detail = get_detail(build_train("1", *ROUND_ISLAND_CALLS, direction=direction), "06:00")

    assert (detail.direction, detail.origin.name_en, detail.destination.name_en) == (
        expected,
        "Taipei",
        "Taipei",
    )


def test_evening_report_at_taipei_is_round_island_trains_last_call():
    report = report_train("1", TAIPEI, "19:30", has_departed=False)

    assert (
        get_detail(build_train("1", *ROUND_ISLAND_CALLS), "19:30", report).position.stop_index == 3
    )
