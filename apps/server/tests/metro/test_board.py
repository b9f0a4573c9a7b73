from daohang.metro.board import build_metro_board
from daohang.metro.live import LivePredictions
from daohang.metro.predictions import Prediction
from dev.fake_tdx.metro import WORKDAYS
from tests.builders import TODAY, TOMORROW, format_time, parse_time
from tests.metro.builders import build_frequency, build_metro, build_timetable_row

MORNING = build_timetable_row("X1", "08:00", "08:10", "08:20")


def get_board(dataset, time, *predicted_times, station_id="X1"):
    predictions = [Prediction("TRTC:X1", "TRTC:X4", parse_time(item)) for item in predicted_times]
    live = LivePredictions("live", parse_time(time), predictions)
    stop = dataset.timetable.stops[f"TRTC:{station_id}"]
    return build_metro_board(dataset, stop, live, parse_time(time))


def list_times(board):
    return [
        (format_time(row.scheduled_time), format_time(row.estimated_time))
        for row in board.departures
        if row.service_date == TODAY
    ]


def test_late_train_stays_on_the_board_with_its_countdown():
    board = get_board(build_metro(MORNING), "08:02", "08:03")

    assert list_times(board) == [("08:00", "08:03"), ("08:10", None), ("08:20", None)]


def test_scheduled_train_before_the_first_countdown_is_dropped():
    board = get_board(build_metro(MORNING), "07:55", "08:11")

    assert list_times(board) == [("08:10", "08:11"), ("08:20", None)]


def test_expired_countdown_gives_way_to_the_timetable():
    board = get_board(build_metro(MORNING), "08:05", "08:01")

    assert list_times(board) == [("08:10", None), ("08:20", None)]


def test_first_and_last_trains_after_midnight_are_those_of_the_day_before():
    dataset = build_metro(build_timetable_row("X1", "06:00", "00:30"))

    service = get_board(dataset, "24:10").services[0]

    assert service.first_train_time.timestamp() == parse_time("06:00")
    assert service.last_train_time.timestamp() == parse_time("00:30", TOMORROW)


def test_board_shows_tomorrows_first_train_after_the_last():
    departure = get_board(build_metro(MORNING), "23:00").departures[0]

    assert departure.scheduled_time.timestamp() == parse_time("08:00", TOMORROW)


def test_train_that_ends_at_the_station_is_only_an_arrival():
    board = get_board(build_metro(MORNING), "08:00", station_id="X4")

    assert (len(board.departures), len(board.arrivals)) == (0, 3)


def test_occasional_short_working_is_listed_only_shortly_before_it_leaves():
    dataset = build_metro(MORNING, build_timetable_row("X1", "09:00", destination="X3"))

    assert [len(get_board(dataset, time).services) for time in ("08:00", "08:45")] == [1, 2]


def test_headway_line_states_its_headway_only_during_service_hours():
    dataset = build_metro(frequencies=[build_frequency(("06:00", "24:00", 4, 10))])

    assert get_board(dataset, "08:00").services[0].headway.max_minutes == 10
    assert get_board(dataset, "05:00").services[0].headway is None


def test_headway_line_uses_the_published_first_train():
    published = {
        "StationID": "X3",
        "DestinationStaionID": "X4",
        "FirstTrainTime": "06:00",
        "LastTrainTime": "00:06",
        "ServiceDay": WORKDAYS,
    }
    frequency = build_frequency(("06:00", "24:00", 4, 10))
    dataset = build_metro(frequencies=[frequency], first_last_trains=[published])

    service = get_board(dataset, "08:00", station_id="X3").services[0]

    assert format_time(service.first_train_time) == "06:00"
