import pytest

from daohang.tdx.errors import InvalidPayloadError
from daohang.tdx.payloads import Name, Position, decode_rows


def test_malformed_row_is_skipped_and_counted():
    decoded = decode_rows(
        b'[{"PositionLat": 25, "PositionLon": 121}, {"PositionLat": "x"}]', Position
    )

    assert (decoded.rows, decoded.skipped_count) == ([Position(25, 121)], 1)


@pytest.mark.parametrize("body", [b"<html>", b'{"Rows": [{"Posi', b"", b'{"Rows": 1}'])
def test_invalid_body_is_rejected(body):
    with pytest.raises(InvalidPayloadError):
        decode_rows(body, Position, "Rows")


def test_source_time_wins_over_copy_time():
    body = b'{"UpdateTime": "1970-01-01T00:01:00Z", "SrcUpdateTime": "1970-01-01T00:00:30Z"}'

    assert decode_rows(body, Position, "Rows").source_updated_at == 30


def test_missing_english_name_falls_back_to_chinese():
    assert Name(zh_tw="臺北 ", en=" ").get_english() == "臺北"
