import pytest

from tests.builders import parse_time


def get_source_statuses(api):
    return {row["operator"]: row["liveStatus"] for row in api.get("/alerts").json()["sources"]}


def test_normal_rows_are_not_alerts(api):
    api.fake.clock.now = parse_time("13:00")

    assert api.get("/alerts").json()["alerts"] == []


def test_section_alert_lists_its_stations(api):
    [alert] = api.get("/alerts").json()["alerts"]

    assert (alert["stopIds"][0], alert["stopIds"][-1]) == ("TRA:1020", "TRA:1080")


def test_cached_alert_is_dropped_at_its_end_time(api):
    api.fake.clock.now = parse_time("11:59")
    api.get("/alerts")
    api.fake.fault = "serverError"
    api.fake.clock.now = parse_time("12:00")

    assert api.get("/alerts").json()["alerts"] == []


@pytest.mark.parametrize("fault", ["serverError", "emptyBody", "htmlBody", "malformedRow"])
def test_failed_feed_is_unavailable_while_others_stay_live(api, fault):
    api.fake.fault, api.fake.fault_path = fault, "THSR"

    statuses = get_source_statuses(api)

    assert (statuses["THSR"], statuses["TRA"]) == ("unavailable", "live")


def test_operator_without_feed_is_not_provided(api):
    assert get_source_statuses(api)["AFR"] == "notProvided"


@pytest.mark.parametrize(("time", "expected_status"), [("08:05", "live"), ("08:06", "unavailable")])
def test_cached_feed_is_unavailable_after_five_minutes_of_failure(api, time, expected_status):
    api.get("/alerts")
    api.fake.fault = "serverError"
    api.fake.clock.now = parse_time(time)

    assert get_source_statuses(api)["THSR"] == expected_status
