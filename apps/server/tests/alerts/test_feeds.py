import json

import pytest

from daohang.alerts.feeds import decode_thsr_alerts, decode_wrapped_alerts
from daohang.tdx.errors import InvalidPayloadError

UPDATE_TIME = "2027-03-08T08:00:00+08:00"


def decode_thsr_row(**fields):
    return decode_thsr_alerts(
        json.dumps([{"Title": "地震", "UpdateTime": UPDATE_TIME, **fields}]).encode()
    ).data


def decode_tra_row(**fields):
    wrapper = {"UpdateTime": UPDATE_TIME, "Alerts": [{"Title": "地震", **fields}]}
    return decode_wrapped_alerts(json.dumps(wrapper).encode()).data


@pytest.mark.parametrize(
    ("status", "expected"), [("", []), (" ", []), ("▲", ["disrupted"]), ("X", ["suspended"])]
)
def test_thsr_status_symbols(status, expected):
    assert [report.severity for report in decode_thsr_row(Status=status)] == expected


@pytest.mark.parametrize(
    ("status", "expected"), [(1, []), (2, ["disrupted"]), (0, ["suspended"]), (9, ["disrupted"])]
)
def test_tra_status_numbers(status, expected):
    assert [report.severity for report in decode_tra_row(Status=status)] == expected


def test_year_one_is_an_unset_end_time():
    [report] = decode_thsr_row(Status="▲", EndTime="0001-01-01T00:00:00+08:06")

    assert report.end_at is None


def test_non_web_url_is_dropped():
    [report] = decode_tra_row(Status=2, AlertURL="javascript:void(0)")

    assert report.url is None


def test_malformed_row_is_not_normal_service():
    with pytest.raises(InvalidPayloadError):
        decode_tra_row(Status=2, StartTime="soon")
