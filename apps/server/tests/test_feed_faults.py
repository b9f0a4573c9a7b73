"""Every live endpoint against every way in which its sources fail."""

import pytest
from structlog.testing import capture_logs

from dev.fake_tdx.app import CLIENT_SECRET

LIVE_URLS = [
    "/boards/tra/1000",
    "/trains/105",
    "/boards/metro/TRTC/BL12",
    "/boards/metro/KRTC/R11",
    "/train-positions",
    "/bus/routes/TPE16111/estimates",
    "/bus/stops/BUS:TPE112",
    "/bikes/nearby?lat=25.0466&lon=121.5175",
    "/freeway/segments",
    "/plans?origin=TRA:1000&destination=TRA:1210",
]
OTHER_URLS = [
    "/alerts",
    "/boards/thsr/1000",
    "/nearby-departures?lat=25.0466&lon=121.5175",
    "/plans?origin=25.0466,121.5175&destination=TRA:1210",
    "/station-pairs?origin=TRA:1000&destination=TRA:1210",
]
OUTAGES = [
    "timeout",
    "serverError",
    "rateLimit",
    "unauthorized",
    "emptyBody",
    "htmlBody",
    "truncatedBody",
]
# Longer than two update intervals of any of these feeds.
REFRESH_SEC = 180


@pytest.fixture
def start_fault(api, monkeypatch):
    def start_fault(fault):
        api.fake.fault = fault
        # In place of the real 10 s.
        wait_sec = 0.2 if fault == "timeout" else 10
        monkeypatch.setattr(api.app.state.services.feeds, "_wait_sec", wait_sec)

    return start_fault


def get_live_state(api, url):
    body = api.get(url).raise_for_status().json()
    api.portal.call(api.app.state.services.feeds.wait_for_refreshes)
    return body["liveStatus"], body["updatedAt"]


@pytest.mark.parametrize("fault", OUTAGES)
@pytest.mark.parametrize("url", LIVE_URLS)
def test_outage_without_cache_is_unavailable(api, start_fault, url, fault):
    start_fault(fault)

    assert get_live_state(api, url) == ("unavailable", None)


@pytest.mark.parametrize("fault", OUTAGES)
@pytest.mark.parametrize("url", LIVE_URLS)
def test_outage_serves_last_payload_with_its_time(api, start_fault, url, fault):
    expected = get_live_state(api, url)

    start_fault(fault)
    api.fake.clock.now += REFRESH_SEC

    assert get_live_state(api, url) == expected


@pytest.mark.parametrize("fault", ["rateLimit", "unauthorized"])
@pytest.mark.parametrize("url", LIVE_URLS)
def test_feed_recovers_without_restart(api, start_fault, url, fault):
    start_fault(fault)
    get_live_state(api, url)

    start_fault("none")
    api.fake.clock.now += 2 * REFRESH_SEC

    assert get_live_state(api, url)[0] == "live"


@pytest.mark.parametrize("url", LIVE_URLS)
def test_malformed_row_spares_the_other_rows(api, start_fault, url):
    start_fault("malformedRow")

    assert get_live_state(api, url)[0] == "live"


@pytest.mark.parametrize("url", LIVE_URLS)
def test_old_payload_keeps_its_own_time(api, start_fault, url):
    start_fault("stale")

    assert get_live_state(api, url)[1] <= "2027-03-08T07:57:00+08:00"


@pytest.mark.parametrize("fault", [*OUTAGES, "malformedRow", "stale"])
@pytest.mark.parametrize("url", OTHER_URLS)
def test_combined_response_survives_fault(api, start_fault, url, fault):
    start_fault(fault)

    assert api.get(url).status_code == 200


@pytest.mark.parametrize("private_text", [CLIENT_SECRET, "25.0466", "121.5175"])
def test_log_of_an_outage_omits_private_text(api, start_fault, private_text):
    start_fault("serverError")

    with capture_logs() as entries:
        for url in (*LIVE_URLS, *OTHER_URLS):
            api.get(url)

    assert entries
    assert private_text not in repr(entries)


def test_server_makes_no_live_call_without_riders(api):
    api.fake.clock.now += 3600

    api.get("/health")

    assert api.fake.request_counts == {}
