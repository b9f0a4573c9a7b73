import json

import pytest

from daohang.rail.payloads import ThsrTimetablePayload
from daohang.rail.thsr_seats import decode_seats
from daohang.tdx.payloads import decode_rows
from tests.builders import parse_time


def get_departure(api, train_no):
    departures = api.get("/boards/thsr/1000").json()["departures"]
    return next(row for row in departures if row["trainNo"] == train_no)


@pytest.mark.parametrize(
    ("train_no", "expected_type"), [("0805", "local"), ("0605", "express"), ("0105", "direct")]
)
def test_stopping_type_follows_from_the_stations_passed(api, train_no, expected_type):
    assert get_departure(api, train_no)["stoppingType"] == expected_type


def test_non_reserved_cars_join_despite_the_missing_leading_zero(api):
    assert get_departure(api, "0805")["nonReservedCars"] == [9, 10, 11, 12]


def test_departure_lists_only_its_later_stops(api):
    onward_stops = get_departure(api, "0105")["onwardStops"]

    assert [stop["stationId"] for stop in onward_stops] == ["1010", "1040", "1070"]


def test_destination_has_a_fare_for_each_cabin(api):
    zuoying = api.get("/boards/thsr/1000").json()["destinations"][-1]

    fares = [zuoying[f"{cabin}Fare"] for cabin in ("standard", "business", "nonReserved")]
    assert fares == [1490, 2440, 1445]


def test_seats_are_known_for_today_but_not_for_tomorrow(api):
    api.fake.clock.now = parse_time("21:00")

    departures = api.get("/boards/thsr/1000").json()["departures"]

    assert {
        (row["serviceDate"], bool(row["onwardStops"][0]["standard"])) for row in departures
    } == {
        ("2027-03-08", True),
        ("2027-03-09", False),
    }


def test_seats_are_unknown_when_the_source_fails(api):
    api.fake.fault = "serverError"

    assert get_departure(api, "0805")["onwardStops"][0]["standard"] is None


def test_unknown_seat_code_is_not_full():
    stop = {"StationID": "1070", "StandardSeatStatus": "?", "BusinessSeatStatus": "X"}
    rows = [{"TrainNo": "0805", "StationID": "1000", "StopStations": [stop]}]
    body = json.dumps({"UpdateTime": "2027-03-08T08:00:00+08:00", "AvailableSeats": rows})

    assert decode_seats(body.encode()).data["0805", "1000", "1070"] == (None, "full")


def test_train_whose_note_is_an_empty_object_is_kept():
    info = {"TrainNo": "0805", "Direction": 0, "Note": {}}
    body = json.dumps([{"TrainDate": "2027-03-08", "DailyTrainInfo": info, "StopTimes": []}])

    assert decode_rows(body.encode(), ThsrTimetablePayload).skipped_count == 0
