import pytest


def search_stop_ids(api, query):
    stations = api.get("/search", params={"query": query}).json()["stations"]
    return [station["stopId"] for station in stations]


@pytest.mark.parametrize("query", ["台北", "臺北", "taipei", "ＴＡＩＰＥＩ"])
def test_every_spelling_finds_both_railways(api, query):
    assert search_stop_ids(api, query)[:2] == ["TRA:1000", "THSR:1000"]


def test_round_island_alias_is_not_a_station(api):
    assert search_stop_ids(api, "環島") == []


def test_station_id_is_not_a_name(api):
    assert search_stop_ids(api, "1000") == []
