from datetime import date

from fastapi import APIRouter

from dev.fake_tdx.thsr_network import STATIONS, list_trains
from dev.fake_tdx.trains import format_stop_times
from dev.fake_tdx.wire import Row, format_shape, format_station, format_station_order

router = APIRouter(prefix="/api/basic/v2/Rail/THSR")


@router.get("/Station")
async def get_stations() -> list[Row]:
    return [format_station(station) for station in STATIONS]


@router.get("/StationOfLine")
async def get_station_orders() -> list[Row]:
    return [format_station_order("THSR", STATIONS)]


@router.get("/Shape")
async def get_shapes() -> list[Row]:
    return [format_shape("HSRL", STATIONS)]


@router.get("/DailyTimetable/TrainDate/{train_date}")
async def get_daily_timetable(train_date: date) -> list[Row]:
    return [
        {
            "TrainDate": train_date.isoformat(),
            "DailyTrainInfo": {"TrainNo": train.train_no, "Direction": train.direction},
            "StopTimes": format_stop_times(train),
        }
        for train in list_trains()
    ]
