import pytest

from daohang.metro.stations import is_primary_stop
from tests.builders import parse_time

TAIPEI_MAIN = "/boards/metro/TRTC/BL12"


def list_live_departures(board):
    return [row for row in board["departures"] if row["estimatedTime"]]


def test_board_of_a_transfer_station_has_every_line_with_the_requested_one_first(api):
    services = api.get("/boards/metro/TRTC/R10").json()["services"]

    assert list(dict.fromkeys(service["stationId"] for service in services)) == ["R10", "BL12"]


def test_one_stop_represents_a_transfer_station(api):
    dataset = api.app.state.services.datasets.get_dataset()
    stops = [dataset.timetable.stops[stop_id] for stop_id in ("TRTC:BL12", "TRTC:R10", "TYMC:A1")]

    assert [is_primary_stop(dataset, stop) for stop in stops] == [True, False, True]


@pytest.mark.parametrize(("station_id", "car_count"), [("BL13", 6), ("BR08", 4)])
def test_taipei_countdown_has_crowding_by_car(api, station_id, car_count):
    departures = list_live_departures(api.get(f"/boards/metro/TRTC/{station_id}").json())

    assert {len(row["crowding"]) for row in departures} == {car_count}


def test_countdowns_survive_an_outage_of_crowding(api):
    api.fake.fault, api.fake.fault_path = "serverError", "CarWeight"

    departures = list_live_departures(api.get(TAIPEI_MAIN).json())

    assert {row["crowding"] for row in departures} == {None}


def test_taipei_board_is_scheduled_without_an_account(api, monkeypatch):
    monkeypatch.setattr(api.app.state.services.upstream.settings, "taipei_metro_username", None)

    board = api.get(TAIPEI_MAIN).json()

    assert (board["liveStatus"], board["departures"][0]["estimatedTime"]) == ("notProvided", None)


@pytest.mark.parametrize("path", [TAIPEI_MAIN, "/boards/metro/KRTC/R10"])
@pytest.mark.parametrize("fault", ["serverError", "emptyBody", "htmlBody", "truncatedBody"])
def test_board_uses_scheduled_times_when_the_source_fails(api, path, fault):
    api.fake.fault = fault

    board = api.get(path).json()

    assert (board["liveStatus"], board["departures"][0]["estimatedTime"]) == ("unavailable", None)


def test_empty_source_overnight_is_not_an_outage(api):
    api.fake.clock.now = parse_time("03:30")

    assert api.get("/boards/metro/KRTC/R10").json()["liveStatus"] == "notProvided"


def test_loop_has_a_countdown_in_each_direction(api):
    departures = list_live_departures(api.get("/boards/metro/LRT_KAOHSIUNG/C14").json())

    assert len({row["serviceId"] for row in departures}) == 2


def test_airport_express_and_commuter_are_separate_services(api):
    services = api.get("/boards/metro/TYMC/A8").json()["services"]

    to_taipei = [item for item in services if item["destination"]["stopId"] == "TYMC:A1"]
    assert [item["isExpress"] for item in to_taipei] == [False, True]


def test_line_without_a_published_colour_gets_its_official_one(api):
    route = api.get("/boards/metro/KRTC/R3").json()["services"][0]["route"]

    assert (route["nameEn"], route["colorHex"]) == ("Red Line", "#E20B65")


def test_railway_is_not_a_metro_operator(api):
    response = api.get("/boards/metro/TRA/1000")

    assert (response.status_code, response.json()["parameter"]) == (422, "operator")


def test_unknown_station_is_not_found(api):
    assert api.get("/boards/metro/TRTC/BL99").status_code == 404
