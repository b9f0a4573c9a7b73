import pytest


def search_stop_ids(api, query):
    stations = api.get("/search", params={"query": query}).json()["stations"]
    return [station["stopId"] for station in stations]


@pytest.mark.parametrize("query", ["台北", "臺北", "taipei", "ＴＡＩＰＥＩ"])
def test_every_spelling_finds_railway_and_metro_stations(api, query):
    assert search_stop_ids(api, query)[:4] == ["TRA:1000", "THSR:1000", "TRTC:BL12", "TYMC:A1"]


def test_round_island_alias_is_not_a_station(api):
    assert search_stop_ids(api, "環島") == []


def test_station_id_is_not_a_name(api):
    assert search_stop_ids(api, "1000") == []


def search_group(api, group, query, field, **params):
    return [
        item[field] for item in api.get("/search", params={"query": query, **params}).json()[group]
    ]


def test_route_numbers_are_ordered_by_prefix_then_substring(api):
    assert search_group(api, "busRoutes", "30", "number") == ["300", "307", "紅30"]


def test_riders_city_comes_first(api):
    numbers = search_group(api, "busRoutes", "30", "number", lat=25.0466, lon=121.5175)

    assert numbers == ["307", "300", "紅30"]


def test_stops_in_riders_city_come_first(api):
    assert search_group(api, "busStops", "市", "city", lat=24.14, lon=120.68)[0] == "Taichung"


def test_coach_result_has_its_endpoints(api):
    assert search_group(api, "coachRoutes", "1915", "endpoints") == [["板橋公車站", "羅東轉運站"]]


def test_route_is_not_found_by_its_endpoint(api):
    assert search_group(api, "busRoutes", "撫遠街", "number") == []


def test_stop_that_two_cities_publish_is_listed_once_per_side(api):
    assert search_group(api, "busStops", "行政院", "stopId") == ["BUS:TPE113", "BUS:TPE1113"]


def test_stop_is_found_without_its_qualifier(api):
    assert search_group(api, "busStops", "台北車站", "nameZh")[0] == "臺北車站(忠孝)"


def test_bike_stations_are_found(api):
    assert search_group(api, "bikeStations", "捷運", "id") != []


def test_latitude_needs_a_longitude(api):
    assert api.get("/search?query=307&lat=25").json()["parameter"] == "lon"
