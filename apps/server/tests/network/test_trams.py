import json

import pytest

from daohang.network.feeds import TramReport, decode_tram_reports
from daohang.network.trams import TramTrack
from daohang.tdx.errors import InvalidPayloadError
from dev.fake_tdx.tra_network import STATIONS
from tests.builders import BANQIAO, TAIPEI, build_dataset, build_train, parse_time

NOW = parse_time("08:00")
TIMESTAMP = "2027-03-08T08:00:00+08:00"


def build_row(trip_id, lat=22.6, **fields):
    position = {"PositionLat": lat, "PositionLon": 120.3}
    row = {"TripID": trip_id, "Direction": 0, "TrainPosition": position, "GPSTime": TIMESTAMP}
    return row | fields


def locate_near_taipei(lat_offset=0.0, age_sec=0):
    dataset = build_dataset(build_train("1", (TAIPEI, "08:00"), (BANQIAO, "08:10")))
    station = STATIONS[TAIPEI]
    report = TramReport("1", 0, station.lat + lat_offset, station.lon, NOW - age_sec)
    return TramTrack(dataset.timetable.patterns[0]).locate_report(report, NOW)


def list_tram_sources(api):
    positions = api.get("/train-positions").json()["positions"]
    return {train["source"] for train in positions if train["operator"] == "LRT_KAOHSIUNG"}


@pytest.mark.parametrize(
    "row", [build_row("2", TrainStatus=99), build_row("2", lat=0), build_row("2", GPSTime="")]
)
def test_unusable_row_is_skipped(row):
    body = json.dumps({"SrcUpdateTime": TIMESTAMP, "LivePositions": [build_row("1"), row]})

    assert [report.trip_id for report in decode_tram_reports(body.encode()).data] == ["1"]


def test_empty_outage_body_is_rejected():
    with pytest.raises(InvalidPayloadError):
        decode_tram_reports(b"[]")


def test_report_beside_the_track_is_moved_onto_it():
    assert locate_near_taipei(lat_offset=0.001).lat == pytest.approx(STATIONS[TAIPEI].lat, abs=1e-5)


def test_report_far_from_the_track_is_ignored():
    assert locate_near_taipei(lat_offset=0.01) is None


@pytest.mark.parametrize(("age_sec", "is_located"), [(180, True), (181, False)])
def test_report_expires_after_three_minutes(age_sec, is_located):
    assert (locate_near_taipei(age_sec=age_sec) is not None) == is_located


def test_reported_trams_replace_estimated_ones(api):
    assert list_tram_sources(api) == {"reported"}


def test_trams_are_estimated_while_their_feed_is_down(api):
    api.fake.fault, api.fake.fault_path = "serverError", "LivePosition"

    assert list_tram_sources(api) == {"estimated"}
