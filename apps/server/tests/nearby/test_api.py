import pytest

from tests.builders import parse_time

TAIPEI_MAIN = "lat=25.0466&lon=121.5175"
WENHU_LINE_STATION = "lat=24.9982&lon=121.5794"
YUSHAN = "lat=23.47&lon=120.957"


def get_nearby(api, position=TAIPEI_MAIN):
    return api.get(f"/nearby-departures?{position}").json()


def list_directions(body, operator):
    return [item for item in body["trainDirections"] if item["station"]["operator"] == operator]


def test_bus_route_is_listed_once_in_each_direction(api):
    arrivals = [item for stop in get_nearby(api)["busStops"] for item in stop["arrivals"]]

    directions = [
        item["estimate"]["direction"] for item in arrivals if item["route"]["number"] == "307"
    ]
    assert sorted(directions) == [0, 1]


def test_railway_station_lists_each_direction_once(api):
    assert len(list_directions(get_nearby(api), "TRA")) == 2


def test_metro_transfer_station_lists_both_directions_of_each_line(api):
    directions = list_directions(get_nearby(api), "TRTC")

    line_names = [
        item["trains"][0]["route"]["shortNameEn"]
        for item in directions
        if item["station"]["stopId"] == "TRTC:BL12"
    ]
    assert sorted(line_names) == ["BL", "BL", "R", "R"]


def test_headway_line_without_countdown_gives_its_headway(api):
    api.fake.fault = "serverError"

    [direction, *_] = list_directions(get_nearby(api, WENHU_LINE_STATION), "TRTC")

    assert direction["trains"][0]["headway"] is not None


def test_timetable_only_train_is_not_live(api):
    directions = list_directions(get_nearby(api), "THSR")

    assert {train["isLive"] for item in directions for train in item["trains"]} == {False}


def test_no_train_is_listed_in_the_middle_of_the_night(api):
    api.fake.clock.now = parse_time("02:30")

    assert get_nearby(api)["trainDirections"] == []


def test_bike_stations_are_within_500_m(api):
    body = get_nearby(api, "lat=24.1375&lon=120.6855")

    assert [station["id"] for station in body["bikeStations"]] == ["TXG01"]


def test_remote_position_gets_only_nearest_stations(api):
    body = get_nearby(api, YUSHAN)

    assert body["busStops"] == body["trainDirections"] == body["bikeStations"] == []
    assert [station["operator"] for station in body["nearestStations"]] == ["AFR"] * 3


@pytest.mark.parametrize("fault_path", ["/Bike/", "/TRA/", "/Bus/"])
def test_failed_feed_is_reported_and_trains_stay(api, fault_path):
    api.fake.fault, api.fake.fault_path = "serverError", fault_path

    body = get_nearby(api)

    assert (body["liveStatus"], len(list_directions(body, "TRA"))) == ("unavailable", 2)
