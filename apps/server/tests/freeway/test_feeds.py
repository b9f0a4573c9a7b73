import json

import pytest

from daohang.freeway.feeds import Traffic, decode_detector_speeds, decode_traffic

FEED_TIME = "2027-03-08T08:00:00+08:00"


def encode_feed(array_name, row):
    rows = [{"DataCollectTime": FEED_TIME, **row}]
    return json.dumps({"SrcUpdateTime": FEED_TIME, array_name: rows}).encode()


def decode_segment(**fields):
    return decode_traffic(encode_feed("LiveTraffics", {"SectionID": "1", **fields})).data.get("1")


def decode_detector(speeds_and_volumes, status=0):
    lanes = [
        {"Speed": speed, "Vehicles": [{"Volume": count}]} for speed, count in speeds_and_volumes
    ]
    row = {"VDID": "1", "Status": status, "LinkFlows": [{"Lanes": lanes}]}
    return decode_detector_speeds(encode_feed("VDLives", row)).data["1"]


@pytest.mark.parametrize("speed_kmh", [-99, 0, 255, None])
def test_unmeasured_speed_is_unknown(speed_kmh):
    assert decode_segment(TravelSpeed=speed_kmh, TravelTime=0) == Traffic()


@pytest.mark.parametrize("fields", [{"TravelSpeed": -1}, {"CongestionLevel": "-1"}])
def test_minus_one_is_a_closed_road(fields):
    assert decode_segment(**fields) == Traffic(is_closed=True)


def test_row_that_stopped_updating_is_dropped():
    assert decode_segment(TravelSpeed=90, DataCollectTime="2027-03-08T07:49:59+08:00") is None


def test_detector_speed_is_weighted_by_volume():
    assert decode_detector([(100, 3), (60, 1), (0, 0), (-99, 5)]) == 90


def test_detector_without_vehicles_has_no_speed():
    assert decode_detector([(0, 0)]) is None


def test_faulty_detector_has_no_speed():
    assert decode_detector([(100, 3)], status=1) is None
