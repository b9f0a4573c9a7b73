from collections.abc import Iterator
from datetime import date

from fastapi import APIRouter
from fastapi.responses import JSONResponse

from daohang.clock import ONE_DAY, get_midnight, to_date
from dev.fake_tdx.state import SourceTime
from dev.fake_tdx.tra_network import LINES, ROUND_ISLAND_TERMINUS, STATIONS, list_trains
from dev.fake_tdx.trains import EVERY_DAY, FakeTrain, create_network_router, format_train
from dev.fake_tdx.wire import (
    format_timestamp,
    pick_number,
    respond_with_wrapper,
)

router = APIRouter(prefix="/api/basic/v3/Rail/TRA")
router.include_router(create_network_router([*STATIONS.values(), ROUND_ISLAND_TERMINUS], LINES))

CANCELLED_TRAIN_NO = "4109"
LIVE_BOARD_WINDOW_SEC = 1800


@router.get("/DailyTrainTimetable/TrainDate/{train_date}")
async def get_daily_timetable(now: SourceTime, train_date: date) -> JSONResponse:
    return respond_with_wrapper("TrainTimetables", [*map(format_train, list_trains())], now)


@router.get("/GeneralTrainTimetable")
async def get_general_timetable(now: SourceTime) -> JSONResponse:
    rows = [{**format_train(train), "ServiceDay": EVERY_DAY} for train in list_trains()]
    return respond_with_wrapper("TrainTimetables", rows, now)


@router.get("/TrainLiveBoard")
async def get_train_live_board(now: SourceTime) -> JSONResponse:
    rows = []
    for train, service_time in list_train_clocks(now):
        reached_calls = [call for call in train.calls if call.arrival_time <= service_time]
        is_running = reached_calls and service_time <= train.calls[-1].departure_time
        if is_running and train.train_no != CANCELLED_TRAIN_NO:
            has_departed = service_time >= reached_calls[-1].departure_time
            rows.append(
                {
                    "TrainNo": train.train_no,
                    "StationID": reached_calls[-1].station.id,
                    "TrainStationStatus": 2 if has_departed else 1,
                    "DelayTime": get_delay_min(train),
                    "UpdateTime": format_timestamp(now),
                }
            )
    return respond_with_wrapper("TrainLiveBoards", rows, now)


@router.get("/StationLiveBoard")
async def get_station_live_board(now: SourceTime) -> JSONResponse:
    rows = [
        {
            "TrainNo": train.train_no,
            "StationID": call.station.id,
            "Platform": f"{4 - train.direction}{'AB'[pick_number(2, train.train_no)]}",
            "DelayTime": get_delay_min(train),
            "RunningStatus": get_running_status(train),
            "UpdateTime": format_timestamp(now),
        }
        for train, service_time in list_train_clocks(now)
        for call in train.calls
        if 0 <= call.departure_time - service_time <= LIVE_BOARD_WINDOW_SEC
    ]
    return respond_with_wrapper("StationLiveBoards", rows, now)


def list_train_clocks(now: int) -> Iterator[tuple[FakeTrain, int]]:
    """Yield yesterday's and today's trains with the service time that each has reached."""
    for service_date in (to_date(now) - ONE_DAY, to_date(now)):
        elapsed_sec = now - get_midnight(service_date)
        for train in list_trains():
            yield train, elapsed_sec - get_delay_min(train) * 60


def get_delay_min(train: FakeTrain) -> int:
    """Every fifth train number is late, by the same amount each day."""
    return 4 + int(train.train_no) % 7 if int(train.train_no) % 5 == 0 else 0


def get_running_status(train: FakeTrain) -> int:
    return 2 if train.train_no == CANCELLED_TRAIN_NO else int(get_delay_min(train) > 0)
