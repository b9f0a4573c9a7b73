"""Taipei Metro's SOAP API: a JSON array beside, or inside, an envelope."""

import json
from collections.abc import Iterator

from fastapi import APIRouter, Response

from daohang.clock import to_datetime
from dev.fake_tdx.metro_network import FakeCalls, list_next_trains
from dev.fake_tdx.state import SourceTime
from dev.fake_tdx.wire import Row, pick_number

router = APIRouter(prefix="/metroapi")

ENVELOPE = '<?xml version="1.0"?><soap:Envelope><soap:Body>{}</soap:Body></soap:Envelope>'
ARRIVING_SEC = 20
# Weighted towards the lower levels.
CROWDING_LEVELS = "11122234"


@router.post("/TrackInfo.asmx")
async def get_track_info(now: SourceTime) -> Response:
    rows = [
        {
            "TrainNumber": "" if is_wenhu(calls) else train_no,
            "StationName": format_station_name(calls.station.name_zh),
            "DestinationName": format_station_name(calls.destination.name_zh),
            "CountDown": format_countdown(wait_sec),
            "NowDateTime": format_time(now),
        }
        for calls, train_no, wait_sec in list_approaching_trains(now)
    ]
    return respond_with_xml(format_json(rows) + ENVELOPE.format(""))


@router.post("/CarWeight.asmx")
async def get_car_weights(now: SourceTime) -> Response:
    rows = [
        {
            "TrainNumber": train_no,
            "StationID": calls.station.id,
            "utime": format_time(now),
            **{f"Cart{car}L": pick_crowding(train_no, car) for car in range(1, 7)},
        }
        for calls, train_no, _ in list_approaching_trains(now)
        if not is_wenhu(calls)
    ]
    return respond_with_xml(format_json(rows) + ENVELOPE.format(""))


@router.post("/CarWeightBR.asmx")
async def get_wenhu_car_weights(now: SourceTime) -> Response:
    rows = [
        {
            "TrainNumber": f"{train_no}-{calls.station.id}",
            "StationID": calls.station.id,
            "DU": "下行" if calls.direction else "上行",
            "UpdateTime": format_time(now),
            **{f"Car{car}": pick_crowding(train_no, car) for car in range(1, 5)},
        }
        for calls, train_no, _ in list_approaching_trains(now)
        if is_wenhu(calls)
    ]
    result = f"<getCarWeightBRInfoResult>{format_json(rows)}</getCarWeightBRInfoResult>"
    return respond_with_xml(ENVELOPE.format(result))


def list_approaching_trains(now: int) -> Iterator[tuple[FakeCalls, str, int]]:
    """Yield each platform's next train to each destination, with its number and its wait."""
    for calls, trains in list_next_trains("TRTC", now):
        for train_index, wait_sec in trains[:1]:
            yield calls, f"{calls.route.id}-{calls.direction}-{train_index}", wait_sec


def is_wenhu(calls: FakeCalls) -> bool:
    return calls.route.line_id == "BR"


def pick_crowding(train_no: str, car: int) -> str:
    return CROWDING_LEVELS[pick_number(1009, car, train_no) % len(CROWDING_LEVELS)]


def format_station_name(name: str) -> str:
    return f"{name.removesuffix('站')}站"


def format_countdown(wait_sec: int) -> str:
    return "列車進站" if wait_sec < ARRIVING_SEC else f"{wait_sec // 60:02}:{wait_sec % 60:02}"


def format_time(instant: int) -> str:
    return to_datetime(instant).strftime("%Y-%m-%d %H:%M:%S")


def format_json(rows: list[Row]) -> str:
    return json.dumps(rows, ensure_ascii=False)


def respond_with_xml(text: str) -> Response:
    return Response(text, media_type="text/xml")
