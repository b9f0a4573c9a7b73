import pytest

from daohang.bikes.search import search_bike_stations

TAIPEI_MAIN = "lat=25.0466&lon=121.5175"


def get_station(api, station_id):
    return api.get(f"/bikes/stations/{station_id}").json()


def test_nearby_lists_nearest_station_first(api):
    stations = api.get(f"/bikes/nearby?{TAIPEI_MAIN}").json()["stations"]

    assert [(item["id"], item["distanceM"]) for item in stations[:2]] == [
        ("TPE01", 78),
        ("TPE02", 289),
    ]


def test_nearby_is_empty_far_from_any_station(api):
    body = api.get("/bikes/nearby?lat=23.47&lon=120.957").json()

    assert body == {"updatedAt": None, "liveStatus": "notProvided", "stations": []}


def test_nearby_downloads_only_feeds_of_cities_in_range(api):
    api.get("/bikes/nearby?lat=24.1375&lon=120.6855")

    bike_paths = [path for path in api.fake.request_counts if "/Bike/" in path]
    assert bike_paths == ["/api/basic/v2/Bike/Availability/City/Taichung"]


@pytest.mark.parametrize("query", ["lat=nan&lon=121", "lat=inf&lon=121", "lat=91&lon=121", "lon=1"])
def test_nearby_rejects_invalid_lat(api, query):
    response = api.get(f"/bikes/nearby?{query}")

    assert (response.status_code, response.json()["parameter"]) == (422, "lat")


def test_name_has_no_brand_prefix(api):
    assert get_station(api, "TPE02")["nameZh"] == "臺北轉運站"


@pytest.mark.parametrize(
    ("station_id", "system"), [("TPE01", "electric"), ("TPE02", "standard"), ("CHA01", "second")]
)
def test_system_follows_operator_and_e_bikes(api, station_id, system):
    assert get_station(api, station_id)["system"] == system


def test_suspended_station_offers_no_bikes(api):
    station = get_station(api, "TPE04")

    assert (station["status"], station["bikes"]) == ("suspended", None)


def test_unknown_dock_count_is_null(api):
    assert get_station(api, "TPE05")["docks"] is None


@pytest.mark.parametrize("fault", ["serverError", "emptyBody", "htmlBody", "truncatedBody"])
def test_failed_feed_leaves_counts_unknown(api, fault):
    api.fake.fault = fault

    station = get_station(api, "TPE01")

    assert (station["liveStatus"], station["bikes"]) == ("unavailable", None)


def test_station_is_not_its_own_neighbor(api):
    assert [item["id"] for item in get_station(api, "TXG01")["neighbors"]] == ["TXG02"]


def test_unknown_station_is_not_found(api):
    assert api.get("/bikes/stations/TPE99").status_code == 404


def test_layer_lists_stations_in_bounds(api):
    stations = api.get("/bikes/stations?bounds=120.1,22.9,120.3,23.1").json()["stations"]

    assert [item["id"] for item in stations] == ["TNN02", "TNN01"]


@pytest.mark.parametrize("bounds", ["1,2,3", "a,b,c,d", "nan,22,121,23", "121,22,120,23"])
def test_layer_rejects_invalid_bounds(api, bounds):
    response = api.get(f"/bikes/stations?bounds={bounds}")

    assert (response.status_code, response.json()["parameter"]) == (422, "bounds")


def test_search_ranks_prefix_before_substring(api):
    dataset = api.app.state.services.datasets.get_dataset()

    assert [item.id for item in search_bike_stations(dataset, "台北")] == ["TPE02", "TPE01"]
