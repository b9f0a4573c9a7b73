"""TRA's main stations, with approximate positions, and an invented timetable."""

from dataclasses import dataclass, replace
from functools import cache

from daohang.clock import parse_service_time
from dev.fake_tdx.trains import FakeTrain, schedule_calls
from dev.fake_tdx.wire import FakeStation

WESTERN_LINE = [
    FakeStation("0900", "基隆", "Keelung", 25.132, 121.739),
    FakeStation("0920", "八堵", "Badu", 25.108, 121.729),
    FakeStation("0930", "七堵", "Qidu", 25.093, 121.714),
    FakeStation("0960", "汐止", "Xizhi", 25.068, 121.662),
    FakeStation("0980", "南港", "Nangang", 25.053, 121.607),
    FakeStation("0990", "松山", "Songshan", 25.049, 121.578),
    FakeStation("1000", "臺北", "Taipei", 25.0478, 121.5171),
    FakeStation("1010", "萬華", "Wanhua", 25.033, 121.500),
    FakeStation("1020", "板橋", "Banqiao", 25.014, 121.464),
    FakeStation("1040", "樹林", "Shulin", 24.991, 121.425),
    FakeStation("1070", "鶯歌", "Yingge", 24.955, 121.355),
    FakeStation("1080", "桃園", "Taoyuan", 24.989, 121.314),
    FakeStation("1100", "中壢", "Zhongli_Taoyuan", 24.954, 121.226),
    FakeStation("1120", "楊梅", "Yangmei", 24.914, 121.146),
    FakeStation("1180", "竹北", "Zhubei", 24.839, 121.009),
    FakeStation("1210", "新竹", "Hsinchu", 24.802, 120.972),
    FakeStation("1250", "竹南", "Zhunan", 24.687, 120.881),
    FakeStation("3160", "苗栗", "Miaoli", 24.570, 120.822),
    FakeStation("3230", "豐原", "Fengyuan", 24.254, 120.724),
    FakeStation("3300", "臺中", "Taichung", 24.137, 120.687),
    FakeStation("3340", "新烏日", "Xinwuri", 24.110, 120.614),
    FakeStation("3360", "彰化", "Changhua", 24.082, 120.538),
    FakeStation("3390", "員林", "Yuanlin", 23.959, 120.570),
    FakeStation("3470", "斗六", "Douliu", 23.712, 120.541),
    FakeStation("4080", "嘉義", "Chiayi", 23.479, 120.441),
    FakeStation("4120", "新營", "Xinying", 23.307, 120.323),
    FakeStation("4220", "臺南", "Tainan", 22.997, 120.213),
    FakeStation("4310", "岡山", "Gangshan", 22.792, 120.300),
    FakeStation("4340", "新左營", "Xinzuoying", 22.688, 120.307),
    FakeStation("4400", "高雄", "Kaohsiung", 22.639, 120.303),
    FakeStation("4440", "鳳山", "Fongshan", 22.631, 120.358),
    FakeStation("5000", "屏東", "Pingtung", 22.669, 120.486),
]
SOUTH_LINK_LINE = [
    WESTERN_LINE[-1],
    FakeStation("5050", "潮州", "Chaozhou", 22.550, 120.536),
    FakeStation("5120", "枋寮", "Fangliao", 22.368, 120.595),
    FakeStation("5160", "枋山", "Fangshan", 22.267, 120.659),
    FakeStation("5190", "大武", "Dawu", 22.365, 120.901),
    FakeStation("5220", "太麻里", "Taimali", 22.619, 121.005),
    FakeStation("5230", "知本", "Zhiben", 22.710, 121.061),
    FakeStation("6000", "臺東", "Taitung", 22.794, 121.123),
]
EASTERN_LINE = [
    SOUTH_LINK_LINE[-1],
    FakeStation("6070", "池上", "Chishang", 23.126, 121.219),
    FakeStation("6110", "玉里", "Yuli", 23.332, 121.312),
    FakeStation("6130", "瑞穗", "Ruisui", 23.497, 121.377),
    FakeStation("6160", "光復", "Guangfu", 23.666, 121.421),
    FakeStation("7000", "花蓮", "Hualien", 23.993, 121.601),
    FakeStation("7030", "新城", "Xincheng", 24.128, 121.641),
    FakeStation("7060", "和平", "Heping", 24.298, 121.753),
    FakeStation("7090", "南澳", "Nan'ao", 24.463, 121.801),
    FakeStation("7130", "蘇澳新", "Su'aoxin", 24.609, 121.827),
    FakeStation("7160", "羅東", "Luodong", 24.678, 121.775),
    FakeStation("7190", "宜蘭", "Yilan", 24.755, 121.758),
    FakeStation("7210", "礁溪", "Jiaoxi", 24.827, 121.775),
    FakeStation("7290", "福隆", "Fulong", 25.016, 121.945),
    FakeStation("7330", "三貂嶺", "Sandiaoling", 25.066, 121.823),
    FakeStation("7360", "瑞芳", "Ruifang", 25.109, 121.806),
    WESTERN_LINE[1],
]
PINGXI_LINE = [
    EASTERN_LINE[-3],
    FakeStation("7332", "十分", "Shifen", 25.041, 121.775),
    FakeStation("7335", "平溪", "Pingxi", 25.026, 121.740),
    FakeStation("7336", "菁桐", "Jingtong", 25.024, 121.724),
]
LINES = {
    "WL": ("西部幹線", "Western Main Line", WESTERN_LINE),
    "SL": ("南迴線", "South Link Line", SOUTH_LINK_LINE),
    "EL": ("東部幹線", "Eastern Main Line", EASTERN_LINE),
    "PX": ("平溪線", "Pingxi Line", PINGXI_LINE),
}
STATIONS = {station.id: station for *_, stations in LINES.values() for station in stations}
ROUND_ISLAND_TERMINUS = replace(
    STATIONS["1000"], id="1001", name_zh="臺北-環島", name_en="Taipei Surround Island"
)

# Counter-clockwise from Keelung; the second lap lets a path cross the north.
RING = [*WESTERN_LINE, *SOUTH_LINK_LINE[1:], *EASTERN_LINE[1:], *WESTERN_LINE[2:]]
EXPRESS_STOP_IDS = {
    *("0930", "0960", "0980", "0990", "1000", "1020", "1080", "1100", "1210", "3160", "3230"),
    *("3300", "3360", "3390", "3470", "4080", "4220", "4340", "4400", "5000", "5120", "5230"),
    *("6000", "6070", "6110", "7000", "7160", "7190", "7360"),
}
LOCAL_TYPE_CODE = "6"
MOUNTAIN_LINE_STATION = STATIONS["3300"]


@dataclass(frozen=True)
class FakeService:
    """Trains each way along `path`, which runs counter-clockwise."""

    first_train_no: int
    type_code: str
    path: list[FakeStation]
    first_time: str
    last_time: str
    headway_min: int


def slice_ring(start_id: str, end_id: str) -> list[FakeStation]:
    start_index = RING.index(STATIONS[start_id])
    return RING[start_index : RING.index(STATIONS[end_id], start_index + 1) + 1]


SERVICES = [
    FakeService(1101, "6", slice_ring("0900", "1210"), "05:06", "23:40", 20),
    FakeService(2101, "6", slice_ring("1210", "4080"), "05:20", "22:30", 30),
    FakeService(3101, "6", slice_ring("4080", "5050"), "05:15", "22:30", 30),
    FakeService(4101, "6", slice_ring("7130", "1040"), "05:02", "22:10", 45),
    FakeService(4501, "6", slice_ring("6000", "7130"), "06:00", "19:00", 120),
    FakeService(3501, "6", slice_ring("5050", "6000"), "06:10", "19:00", 180),
    FakeService(4801, "6", [STATIONS["7360"], *PINGXI_LINE], "06:05", "21:05", 60),
    FakeService(2001, "10", slice_ring("0930", "3360"), "05:52", "21:00", 90),
    FakeService(101, "3", slice_ring("0930", "5050"), "05:43", "20:00", 60),
    FakeService(181, "3", slice_ring("0930", "3360"), "22:30", "22:30", 60),
    FakeService(301, "11", slice_ring("4340", "6000"), "06:30", "20:30", 120),
    FakeService(401, "2", slice_ring("6000", "1040"), "06:15", "20:15", 60),
    FakeService(1, "3", slice_ring("1000", "1000"), "06:20", "06:20", 60),
]


@cache
def list_trains() -> list[FakeTrain]:
    return [train for service in SERVICES for train in list_service_trains(service)]


def list_service_trains(service: FakeService) -> list[FakeTrain]:
    start_times = range(
        parse_service_time(service.first_time),
        parse_service_time(service.last_time) + 1,
        service.headway_min * 60,
    )
    is_local = service.type_code == LOCAL_TYPE_CODE
    trains: list[FakeTrain] = []
    for start_time in start_times:
        for direction, path in ((1, service.path), (0, service.path[::-1])):
            stations = [*path[:-1], ROUND_ISLAND_TERMINUS] if path[0] is path[-1] else path
            stop_ids = None if is_local else EXPRESS_STOP_IDS
            trains.append(
                FakeTrain(
                    train_no=str(service.first_train_no + len(trains)),
                    direction=direction,
                    calls=schedule_calls(stations, start_time, 70 if is_local else 90, stop_ids),
                    type_code=service.type_code,
                    trip_line=int(MOUNTAIN_LINE_STATION in path),
                )
            )
    return trains
