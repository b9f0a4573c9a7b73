import httpx2
import pytest

from daohang.booking.links import request_link
from daohang.tdx.errors import UpstreamError
from tests.builders import HSINCHU, TAIPEI, TODAY, TOMORROW, build_dataset, build_train

QUERY = {
    "operator": "THSR",
    "trainNo": "0805",
    "serviceDate": "2027-03-08",
    "origin": "THSR:1000",
    "destination": "THSR:1070",
}


class StubTdx:
    def __init__(self, reply):
        self.reply = reply

    async def get(self, _, params):
        self.params = params
        if isinstance(self.reply, Exception):
            raise self.reply
        return httpx2.Response(200, json={"data": self.reply})


async def request_overnight_link(tdx):
    train = build_train("181", ("0900", "23:30"), (TAIPEI, "00:10"), (HSINCHU, "01:20"))
    _, boarding, alighting = (
        build_dataset(train).timetable.find_run("TRA", "181", TODAY).list_stop_times()
    )
    return await request_link(tdx, boarding, alighting.stop)


def test_link_is_for_the_requested_train(api):
    link = api.get("/booking-links", params=QUERY).json()

    assert link == {"url": "https://booking.example/hsr/2027-03-08/0805"}


def test_destination_before_the_origin_is_rejected(api):
    response = api.get("/booking-links", params={**QUERY, "destination": "THSR:0990"})

    assert (response.status_code, response.json()["parameter"]) == (422, "destination")


def test_operator_without_a_booking_app_is_rejected(api):
    response = api.get("/booking-links", params={**QUERY, "operator": "AFR"})

    assert (response.status_code, response.json()["parameter"]) == (422, "operator")


@pytest.mark.anyio
async def test_request_names_the_operators_spelling_and_the_date_of_boarding():
    tdx = StubTdx({"url": "https://booking.example"})

    await request_overnight_link(tdx)

    assert (tdx.params["start_station"], tdx.params["train_date"]) == ("臺北", str(TOMORROW))


@pytest.mark.anyio
@pytest.mark.parametrize("reply", [UpstreamError("forbidden", 403), {"deeplink": "tel:110"}, None])
async def test_refusal_or_unusable_reply_gives_no_link(reply):
    assert await request_overnight_link(StubTdx(reply)) is None
