import pytest

from daohang.freeway.camera_text import parse_limits_by_heading, parse_street_level


@pytest.mark.parametrize(
    ("direction", "expected_headings"),
    [
        ("北向南", [180]),
        ("東往西向", [270]),
        ("西南向東北", [45]),
        ("南向", [180]),
        ("往北上方向", [0]),
        ("南下車道", [180]),
        ("南北雙向兼南下闖紅燈", [0, 180]),
        ("東西向", [90, 270]),
        ("東往西(雙向)", [90, 270]),
        ("南向北(區間測速) 北向南(區間測速)", [0, 180]),
        ("雙向", []),
        ("往南崁方向", []),
        ("往台北市", []),
        ("西濱路上雙向", []),
    ],
)
def test_direction_spellings(direction, expected_headings):
    assert sorted(parse_limits_by_heading(direction, 50)) == expected_headings


def test_each_direction_keeps_its_own_limit():
    assert parse_limits_by_heading("南向60北向70", 60) == {180: 60, 0: 70}


@pytest.mark.parametrize(
    ("address", "expected_level"),
    [
        ("建國高架道路仁愛路上方", "elevated"),
        ("台61線南下平面50K處", "surface"),
        ("台65線高架下", "surface"),
        ("中山路二段", "surface"),
        ("市民高架道下復興北路", "unknown"),
        ("台64線10公里", "unknown"),
    ],
)
def test_street_level(address, expected_level):
    assert parse_street_level(address) == expected_level
