import pytest

from tests.builders import TOMORROW, parse_time


def get_live_state(response):
    return response.json()["liveStatus"], response.json()["updatedAt"]


def test_tra_board_is_live(api):
    assert get_live_state(api.get("/boards/tra/1000")) == ("live", "2027-03-08T08:00:00+08:00")


def test_stale_source_keeps_its_own_time(api):
    api.fake.fault = "stale"

    assert get_live_state(api.get("/boards/tra/1000")) == ("live", "2027-03-08T07:57:00+08:00")


def test_thsr_board_has_no_live_times(api):
    assert get_live_state(api.get("/boards/thsr/1000")) == ("notProvided", None)


@pytest.mark.parametrize("fault", ["serverError", "emptyBody"])
def test_board_uses_scheduled_times_when_source_fails(api, fault):
    api.fake.fault = fault

    board = api.get("/boards/tra/1000").json()

    assert (board["liveStatus"], {row["status"] for row in board["departures"]}) == (
        "unavailable",
        {"scheduled"},
    )


@pytest.mark.parametrize(("system", "expected_name"), [("tra", "Banqiao"), ("thsr", "Taoyuan")])
def test_station_id_is_scoped_to_operator(api, system, expected_name):
    assert api.get(f"/boards/{system}/1020").json()["station"]["nameEn"] == expected_name


def test_train_number_is_scoped_to_operator(api):
    assert api.get("/trains/101?operator=THSR").status_code == 404


def test_round_island_alias_opens_taipei(api):
    assert api.get("/boards/tra/1001").json()["station"]["stopId"] == "TRA:1000"


def test_board_starts_at_requested_time(api):
    board = api.get("/boards/tra/0930", params={"startTime": "2027-03-09T22:30:00+08:00"}).json()

    assert board["departures"][0]["scheduledTime"] == "2027-03-09T22:30:00+08:00"


def test_train_without_date_is_the_run_under_way(api):
    api.fake.clock.now = parse_time("00:30", TOMORROW)

    assert api.get("/trains/181").json()["serviceDate"] == "2027-03-08"


def test_train_stop_lists_interchange(api):
    stops = {stop["stationId"]: stop for stop in api.get("/trains/101").json()["stops"]}

    assert "THSR" in stops["1020"]["interchangeOperators"]
