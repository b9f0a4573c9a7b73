import json

import pytest


def get_batch(api, *paths):
    return api.get("/batch", params={"path": paths})


def test_each_response_equals_that_of_its_own_request(api):
    paths = ["/boards/tra/1000", "/bus/stops/BUS%3ATPE112", "/bikes/stations/TPE01"]

    responses = get_batch(api, *paths).json()["responses"]

    assert [json.loads(item["body"]) for item in responses] == [
        api.get(path).json() for path in paths
    ]


def test_unknown_id_fails_alone(api):
    responses = get_batch(api, "/bikes/stations/TPE99", "/boards/tra/1000").json()["responses"]

    assert [item["status"] for item in responses] == [404, 200]


@pytest.mark.parametrize("path", ["/network", "/batch", "/boards/../network", ""])
def test_path_of_no_favorite_is_refused(api, path):
    response = get_batch(api, path)

    assert (response.status_code, response.json()["parameter"]) == (422, "path")


def test_more_than_30_paths_are_refused(api):
    assert get_batch(api, *["/boards/tra/1000"] * 31).status_code == 422
