import pytest

from daohang.freeway.camera_file import read_camera_file
from daohang.tdx.errors import InvalidPayloadError

HEADER = (
    "CityName,Address,Longitude,Latitude,direct,limit\n設置縣市,設置地址,經度,緯度,拍攝方向,速限\n"
)
ROW = "臺北市,仁愛路,121.5,25.0, 往北,50\n"


def test_byte_order_mark_and_second_header_are_not_records():
    records, skipped_count = read_camera_file((HEADER + ROW).encode("utf-8-sig"))

    assert ([record.direction for record in records], skipped_count) == (["往北"], 0)


@pytest.mark.parametrize(
    "bad_row", ["市,路,0,0,往北,50", "市,路,nan,25,往北,50", "市,路,121,25,往北,0", "市"]
)
def test_one_bad_row_is_skipped(bad_row):
    records, skipped_count = read_camera_file((HEADER + ROW * 9 + bad_row).encode())

    assert (len(records), skipped_count) == (9, 1)


@pytest.mark.parametrize(
    ("body", "expected_message"),
    [
        (b"<html>Maintenance</html>", "lacks the columns"),
        ((HEADER + ROW).encode("big5"), "not UTF-8"),
        ((HEADER + ROW + "市,路,25,121,往北,50").encode(), "1 of 2 speed camera rows"),
    ],
)
def test_malformed_file_is_rejected(body, expected_message):
    with pytest.raises(InvalidPayloadError, match=expected_message):
        read_camera_file(body)
