import json

import pytest

from daohang.metro.taipei_api import (
    Countdown,
    decode_countdowns,
    decode_heavy_rail_loads,
    decode_wenhu_loads,
)
from daohang.metro.taipei_predictions import list_predictions
from daohang.tdx.errors import InvalidPayloadError
from tests.builders import parse_time

NOW = "2027-03-08 08:00:00"


def encode_reply(*rows):
    return f'{json.dumps(rows)}<?xml version="1.0"?><soap:Envelope/>'.encode()


def build_load(levels, time=NOW):
    cars = {f"Cart{number}L": level for number, level in enumerate(levels, 1)}
    return {"TrainNumber": "101", "utime": time, **cars}


def find_stop_ids(api, station_id, countdown):
    timetable = api.app.state.services.datasets.get_dataset().timetable
    stops = [timetable.stops[f"TRTC:{item}"] for item in station_id.split()]
    return [item.stop_id for item in list_predictions(timetable, stops, [countdown], [])]


@pytest.mark.parametrize(("text", "expected_time"), [("01:45", "08:01:45"), ("列車進站", "08:00")])
def test_countdown_runs_from_the_rows_time(text, expected_time):
    snapshot = decode_countdowns(encode_reply({"CountDown": text, "NowDateTime": NOW}))

    assert snapshot.data[0].expected_at == parse_time(expected_time)


def test_status_text_is_no_countdown():
    reply = encode_reply({"CountDown": "營運時間已過", "NowDateTime": NOW})

    assert decode_countdowns(reply).data == []


def test_html_page_is_an_outage():
    with pytest.raises(InvalidPayloadError):
        decode_countdowns(b"<html>Service Unavailable</html>")


def test_train_with_a_car_out_of_range_has_no_crowding():
    assert decode_heavy_rail_loads(encode_reply(build_load("123405"))).data == []


def test_only_a_trains_newest_crowding_counts():
    reply = encode_reply(build_load("222222"), build_load("111111", "2027-03-08 07:58:00"))

    assert [load.levels for load in decode_heavy_rail_loads(reply).data] == [(2,) * 6]


def test_wenhu_crowding_is_read_from_inside_the_envelope():
    row = {"UpdateTime": NOW, "Car1": "1", "Car2": "2", "Car3": "3", "Car4": "4"}
    escaped_json = json.dumps([row]).replace('"', "&quot;")

    snapshot = decode_wenhu_loads(f"<Result>{escaped_json}</Result>".encode())

    assert snapshot.data[0].levels == (1, 2, 3, 4)


def test_misspelled_station_name_is_recognized(api):
    assert find_stop_ids(api, "BR17", Countdown("", "港漧站", "動物園站", 0)) == ["TRTC:BR17"]


@pytest.mark.parametrize(("train_no", "expected_id"), [("", "TRTC:BR10"), ("204", "TRTC:BL15")])
def test_train_number_tells_two_lines_to_one_terminus_apart(api, train_no, expected_id):
    countdown = Countdown(train_no, "忠孝復興站", "南港展覽館站", 0)

    assert find_stop_ids(api, "BL15 BR10", countdown) == [expected_id]
