"""A TRA disruption every morning and a Kaohsiung Metro suspension every evening."""

from fastapi import APIRouter
from fastapi.responses import JSONResponse

from daohang.clock import get_midnight, to_date
from dev.fake_tdx.state import SourceTime
from dev.fake_tdx.wire import Row, format_timestamp, respond_with_wrapper

router = APIRouter(prefix="/api/basic")

NORMAL_ROW = {"Title": "全線營運正常", "Status": 1}
TRA_DISRUPTION = {
    "AlertID": "1001",
    "Title": "板橋＝桃園間號誌故障，部分列車延誤",
    "Description": "因號誌設備故障，板橋至桃園間列車減速慢行，預估延誤 5 至 15 分鐘。"
    "維修人員已到場搶修，請旅客留意車站廣播。",
    "Status": 2,
    "Scope": {"LineSections": [{"StartingStationID": "1020", "EndingStationID": "1080"}]},
}
KRTC_SUSPENSION = {
    "AlertID": "2001",
    "Title": "供電異常，全線暫停營運",
    "Description": "電力系統異常，全線暫停營運。各站備有接駁公車，請依站務人員指示搭乘。",
    "Status": 0,
    "Scope": {"Network": {}, "Stations": [], "Lines": []},
}


def list_rows(disruption: Row, start_hour: int, end_hour: int, now: int) -> list[Row]:
    start_at, end_at = (get_midnight(to_date(now)) + hour * 3600 for hour in (start_hour, end_hour))
    if not start_at <= now < end_at:
        return [NORMAL_ROW]
    period = {"StartTime": format_timestamp(start_at), "EndTime": format_timestamp(end_at)}
    return [NORMAL_ROW, disruption | period]


@router.get("/v3/Rail/TRA/Alert")
async def get_tra_alerts(now: SourceTime) -> JSONResponse:
    return respond_with_wrapper("Alerts", list_rows(TRA_DISRUPTION, 7, 12, now), now)


@router.get("/v2/Rail/THSR/AlertInfo")
async def get_thsr_alerts(now: SourceTime) -> list[Row]:
    unset_time = "0001-01-01T00:00:00+08:06"
    return [
        NORMAL_ROW | {"Status": "", "StartTime": unset_time, "UpdateTime": format_timestamp(now)}
    ]


@router.get("/v2/Rail/Metro/Alert/{system_code}")
async def get_metro_alerts(system_code: str, now: SourceTime) -> JSONResponse:
    rows = list_rows(KRTC_SUSPENSION, 21, 23, now) if system_code == "KRTC" else [NORMAL_ROW]
    return respond_with_wrapper("Alerts", rows, now)
