import pytest

from daohang.network.stations import build_station_index
from daohang.rail.board import build_board
from daohang.rail.feeds import parse_platform
from tests.builders import (
    BANQIAO,
    HUALIEN,
    KAOHSIUNG,
    KEELUNG,
    SONGSHAN,
    TAIPEI,
    TODAY,
    TOMORROW,
    YESTERDAY,
    build_dataset,
    build_overlay,
    build_train,
    format_time,
    parse_time,
    report_call,
    report_train,
)

EVENING_CALLS = ((SONGSHAN, "17:50"), (TAIPEI, "18:00"), (BANQIAO, "18:10"))
EVENING_TRAIN = build_train("123", *EVENING_CALLS)
OVERNIGHT_TRAIN = build_train("149", (KEELUNG, "23:40"), (TAIPEI, "00:33"), (BANQIAO, "00:45"))


def get_board(dataset, time, *reports, station_id=TAIPEI):
    stop = dataset.timetable.stops[f"TRA:{station_id}"]
    station = dataset.get_index(build_station_index)[stop]
    return build_board(
        dataset.timetable, station, build_overlay(dataset, *reports), parse_time(time)
    )


def get_first_departure(train, time, *reports):
    return get_board(build_dataset(train), time, *reports).departures[0]


def test_delayed_train_stays_after_scheduled_time():
    departure = get_first_departure(
        EVENING_TRAIN, "18:10", report_train("123", SONGSHAN, "18:09", 25)
    )

    assert (departure.service_date, format_time(departure.estimated_time)) == (TODAY, "18:25")


def test_train_without_live_evidence_is_scheduled():
    departure = get_first_departure(EVENING_TRAIN, "17:00")

    assert (departure.status, departure.delay_min, departure.estimated_time) == (
        "scheduled",
        None,
        None,
    )


def test_train_reported_without_delay_is_on_time():
    departure = get_first_departure(EVENING_TRAIN, "17:55", report_train("123", SONGSHAN, "17:51"))

    assert departure.status == "onTime"


@pytest.mark.parametrize(("time", "expected_date"), [("18:00:59", TODAY), ("18:01", TOMORROW)])
def test_train_leaves_board_when_its_minute_ends(time, expected_date):
    assert get_first_departure(EVENING_TRAIN, time).service_date == expected_date


def test_rows_are_ordered_by_estimated_time():
    dataset = build_dataset(
        EVENING_TRAIN, build_train("125", (TAIPEI, "18:05"), (BANQIAO, "18:15"))
    )

    board = get_board(dataset, "17:58", report_train("123", SONGSHAN, "17:58", 8))

    assert [departure.train_no for departure in board.departures[:2]] == ["125", "123"]


def test_arrival_after_midnight_belongs_to_previous_service_date():
    assert get_board(build_dataset(OVERNIGHT_TRAIN), "00:20").arrivals[0].service_date == YESTERDAY


def test_train_that_did_not_run_yesterday_is_absent_after_midnight():
    assert get_board(build_dataset(OVERNIGHT_TRAIN, dates=[TODAY]), "00:20").arrivals == []


def test_delay_after_midnight_applies_only_to_the_running_train():
    board = get_board(
        build_dataset(OVERNIGHT_TRAIN), "00:35", report_train("149", SONGSHAN, "00:34", 6)
    )

    assert [departure.delay_min for departure in board.departures] == [6, None]


def test_terminating_train_is_only_in_arrivals():
    dataset = build_dataset(build_train("2", (TAIPEI, "08:00"), (KEELUNG, "08:45")))

    board = get_board(dataset, "08:00", station_id=KEELUNG)

    assert (board.departures, board.arrivals[0].train_no) == ([], "2")


def test_round_island_train_departs_from_and_arrives_at_taipei():
    calls = ((TAIPEI, "06:20"), (KAOHSIUNG, "11:20"), (HUALIEN, "16:50"), ("1001", "19:30"))

    board = get_board(build_dataset(build_train("1", *calls), dates=[TODAY]), "06:00")

    assert [row.stop_index for row in (*board.departures, *board.arrivals)] == [0, 3]


def test_platform_comes_from_the_station_report():
    report = report_call("123", TAIPEI, "17:55", platform="3A")

    assert get_first_departure(EVENING_TRAIN, "17:55", report).platform == "3A"


@pytest.mark.parametrize("text", ["", " ", "00", None])
def test_unassigned_platform_is_unknown(text):
    assert parse_platform(text) is None


def test_live_cancellation_at_an_earlier_station_cancels_the_run():
    report = report_call("123", SONGSHAN, "17:45", is_cancelled=True)

    assert get_first_departure(EVENING_TRAIN, "17:45", report).status == "cancelled"


def test_running_train_is_cancelled_only_where_reported():
    reports = (
        report_train("123", SONGSHAN, "17:51"),
        report_call("123", BANQIAO, "17:51", is_cancelled=True),
    )

    assert get_first_departure(EVENING_TRAIN, "17:52", *reports).status == "onTime"


@pytest.mark.parametrize("suspension", [{"SuspendedFlag": 1}, {"suspended": [TAIPEI]}])
def test_timetable_suspension_is_a_cancellation(suspension):
    train = build_train("123", *EVENING_CALLS, **suspension)

    assert get_first_departure(train, "17:00").status == "cancelled"


def test_direction_names_the_next_station():
    [direction] = get_board(build_dataset(EVENING_TRAIN), "17:00").directions

    assert (direction.direction, direction.next_station.name_en) == ("counterclockwise", "Banqiao")
