"""Every parameter in the OpenAPI file, with each bad value and the others valid."""

from urllib.parse import quote

import pytest

from daohang.app import create_api

BAD_VALUES = [
    *("\x00", "NaN", "Infinity", "-1", "1e999", "9" * 40, "NaN,NaN", "1e999,0,0,1e999", "91,181"),
    *("9999-12-31", "0001-01-01", "9999-12-31T23:59:59-12:00", "0001-01-01T00:00:00+08:06"),
    *("' OR 1=1 --", "字" * 3400),
]
VALID_VALUES = {
    "stationId": "1000",
    "trainNo": "101",
    "query": "台北",
    "origin": "TRA:1000",
    "destination": "TRA:1210",
    "date": "2027-03-08",
    "serviceDate": "2027-03-08",
    "operator": "TRA",
    "lat": "25.0466",
    "lon": "121.5175",
    "bounds": "25.04,121.51,25.05,121.52",
}
PARAMETERS_BY_PATH = {
    path: operations["get"].get("parameters", [])
    for path, operations in create_api().openapi()["paths"].items()
}


def request_with(api, path, name, value):
    parameters = PARAMETERS_BY_PATH[path]
    required_names = [parameter["name"] for parameter in parameters if parameter["required"]]
    values = {key: VALID_VALUES.get(key, "1") for key in required_names} | {name: value}
    url = path.format_map({key: quote(text, safe="") for key, text in values.items()})
    return api.get(url, params={key: values[key] for key in values if f"{{{key}}}" not in path})


@pytest.mark.parametrize(
    ("path", "name"),
    [(path, item["name"]) for path, items in PARAMETERS_BY_PATH.items() for item in items],
)
def test_bad_value_is_accepted_or_refused_by_name(api, path, name):
    responses = [request_with(api, path, name, value) for value in BAD_VALUES]

    refusals = [response for response in responses if response.status_code != 200]

    assert all(response.is_client_error and response.json()["parameter"] for response in refusals)
