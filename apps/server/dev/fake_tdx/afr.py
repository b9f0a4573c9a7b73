"""The Alishan Forest Railway, with approximate positions and an invented timetable."""

from fastapi import APIRouter
from fastapi.responses import JSONResponse

from daohang.clock import parse_service_time
from dev.fake_tdx.state import SourceTime
from dev.fake_tdx.trains import (
    EVERY_DAY,
    FakeTrain,
    create_network_router,
    format_train,
    schedule_calls,
)
from dev.fake_tdx.wire import FakeStation, respond_with_wrapper

ALISHAN = FakeStation("378", "阿里山", "Alishan", 23.5101, 120.8042)
MAIN_LINE = [
    FakeStation("360", "嘉義", "Chiayi", 23.4794, 120.4413),
    FakeStation("361", "北門", "Beimen", 23.4875, 120.4545),
    FakeStation("362", "鹿麻產", "Lumachan", 23.5040, 120.5316),
    FakeStation("363", "竹崎", "Zhuqi", 23.5235, 120.5532),
    FakeStation("365", "樟腦寮", "Zhangnaoliao", 23.5330, 120.6021),
    FakeStation("366", "獨立山", "Dulishan", 23.5385, 120.6074),
    FakeStation("368", "交力坪", "Jiaoliping", 23.5338, 120.6432),
    FakeStation("370", "奮起湖", "Fenqihu", 23.5053, 120.6948),
    FakeStation("372", "十字路", "Shizilu", 23.4931, 120.7540),
    FakeStation("377", "神木", "Shenmu", 23.5190, 120.8077),
    ALISHAN,
]
ZHUSHAN_LINE = [
    ALISHAN,
    FakeStation("379", "沼平", "Zhaoping", 23.5146, 120.8139),
    FakeStation("381", "祝山", "Zhushan", 23.5101, 120.8231),
]
LINES = {"1": ("本線", "Main Line", MAIN_LINE), "2": ("祝山線", "Zhushan Line", ZHUSHAN_LINE)}
SPEED_KMH = 11
# The train number, its direction, its path and its departure time.
SCHEDULE = [
    ("1", 0, MAIN_LINE[:9], "09:00"),
    ("5", 0, MAIN_LINE, "10:00"),
    ("8", 1, MAIN_LINE[::-1], "11:50"),
    ("2", 1, MAIN_LINE[8::-1], "13:20"),
    ("97", 0, ZHUSHAN_LINE, "05:30"),
    ("98", 1, ZHUSHAN_LINE[::-1], "07:10"),
]

router = APIRouter(prefix="/api/basic/v3/Rail/AFR")
router.include_router(create_network_router([*MAIN_LINE, *ZHUSHAN_LINE[1:]], LINES))


@router.get("/GeneralTrainTimetable")
async def get_general_timetable(now: SourceTime) -> JSONResponse:
    trains = (
        FakeTrain(train_no, direction, schedule_calls(path, parse_service_time(time), SPEED_KMH))
        for train_no, direction, path, time in SCHEDULE
    )
    rows = [{**format_train(train), "ServiceDay": EVERY_DAY} for train in trains]
    return respond_with_wrapper("TrainTimetables", rows, now)
