"""THSR's stations, with approximate positions, and an invented timetable."""

from functools import cache

from dev.fake_tdx.trains import FakeTrain, schedule_calls
from dev.fake_tdx.wire import FakeStation

STATIONS = [
    FakeStation("0990", "南港", "Nangang", 25.0535, 121.607),
    FakeStation("1000", "台北", "Taipei", 25.0474, 121.5165),
    FakeStation("1010", "板橋", "Banqiao", 25.0142, 121.4635),
    FakeStation("1020", "桃園", "Taoyuan", 25.013, 121.215),
    FakeStation("1030", "新竹", "Hsinchu", 24.808, 121.040),
    FakeStation("1035", "苗栗", "Miaoli", 24.605, 120.825),
    FakeStation("1040", "台中", "Taichung", 24.112, 120.616),
    FakeStation("1043", "彰化", "Changhua", 23.874, 120.575),
    FakeStation("1047", "雲林", "Yunlin", 23.736, 120.417),
    FakeStation("1050", "嘉義", "Chiayi", 23.459, 120.323),
    FakeStation("1060", "台南", "Tainan", 22.925, 120.286),
    FakeStation("1070", "左營", "Zuoying", 22.687, 120.308),
]
SPEED_KMH = 230
# The train number's hundreds, the minute at which it starts each hour, and where it stops.
SERIES = [
    (8, 5, None),
    (1, 25, {"1000", "1010", "1040"}),
    (6, 40, {"1000", "1010", "1020", "1030", "1040", "1050", "1060"}),
]


@cache
def list_trains() -> list[FakeTrain]:
    return [
        FakeTrain(
            train_no=f"{hundreds * 100 + (hour - 6) * 2 + direction + 1:04}",
            direction=direction,
            calls=schedule_calls(path, hour * 3600 + minute * 60, SPEED_KMH, stop_ids),
        )
        for hundreds, minute, stop_ids in SERIES
        for hour in range(6, 22)
        for direction, path in enumerate((STATIONS, STATIONS[::-1]))
    ]
