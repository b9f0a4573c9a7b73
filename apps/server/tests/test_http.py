import pytest
from fastapi.testclient import TestClient

from daohang.app import create_app
from tests.conftest import create_test_services


def test_health_reports_imported_range(api):
    assert api.get("/health").json() == {"firstDate": "2027-03-07", "lastDate": "2027-03-15"}


def test_health_is_unavailable_before_first_import(empty_database_url, fake):
    app = create_app(create_test_services(empty_database_url, fake), refreshes_daily=False)

    with TestClient(app) as client:
        assert client.get("/health").status_code == 503


def test_matching_etag_gets_304(api):
    etag = api.get("/network").headers["ETag"]

    response = api.get("/network", headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


def test_response_is_compressed(api):
    assert api.get("/network").headers["Content-Encoding"] == "gzip"


@pytest.mark.parametrize(
    ("url", "status_code", "parameter"),
    [
        ("/boards/tra/9999", 404, "stationId"),
        ("/boards/tra/1000?startTime=soon", 422, "startTime"),
        ("/boards/tra/1000?startTime=9999-12-31T23:59:59Z", 422, "startTime"),
        ("/trains/9999", 404, "trainNo"),
        ("/trains/101?operator=JR", 422, "operator"),
        ("/search?query=" + "a" * 65, 422, "query"),
        ("/plans?origin=TRA:1000", 422, "destination"),
        ("/plans?origin=TRA:1000&destination=TRA:1000", 422, "destination"),
        ("/plans?origin=TRA:0&destination=TRA:1000", 404, "origin"),
    ],
)
def test_bad_request_names_its_parameter(api, url, status_code, parameter):
    response = api.get(url)

    assert (response.status_code, response.json()["parameter"]) == (status_code, parameter)


def test_date_outside_timetable_names_the_range(api):
    assert api.get("/trains/101?serviceDate=2031-01-01").json() == {
        "code": "dateOutOfRange",
        "message": "serviceDate=2031-01-01 is outside the imported range 2027-03-07..2027-03-15",
        "parameter": "serviceDate",
    }
