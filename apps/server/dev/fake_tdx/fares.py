"""Invented fares that follow distance, and the booking links that TDX issues on approval."""

from collections.abc import Collection
from itertools import permutations

from fastapi import APIRouter
from fastapi.responses import JSONResponse

from daohang.geometry import measure_distance_m
from dev.fake_tdx import afr, metro_network, thsr_network
from dev.fake_tdx.state import SourceTime
from dev.fake_tdx.wire import FakeStation, Row, respond_with_wrapper

router = APIRouter(prefix="/api")

# Dollars per straight-line kilometre, by cabin class.
THSR_RATES = {1: 5.145, 2: 8.42, 3: 4.99}


@router.get("/basic/v3/Rail/TRA/ODFare")
async def get_tra_fares(now: SourceTime) -> JSONResponse:
    """The all-pairs attachment is missing, so the server computes fares from distance."""
    return respond_with_wrapper("ODFares", [], now)


@router.get("/basic/v2/Rail/THSR/ODFare")
async def get_thsr_fares() -> JSONResponse:
    return JSONResponse(format_fares(thsr_network.STATIONS, 0, THSR_RATES))


@router.get("/basic/v3/Rail/AFR/ODFare")
async def get_afr_fares(now: SourceTime) -> JSONResponse:
    stations = {*afr.MAIN_LINE, *afr.ZHUSHAN_LINE}
    return respond_with_wrapper("ODFares", format_fares(stations, 50, {1: 14.8}), now)


@router.get("/basic/v2/Rail/Metro/ODFare/{system}")
async def get_metro_fares(system: str) -> JSONResponse:
    rate = 4.5 if system == "TYMC" else 1.7
    return JSONResponse(format_fares(metro_network.STATIONS[system].values(), 20, {1: rate}))


@router.get("/{service}/booking/deeplink/direct/{railway}")
async def get_booking_link(railway: str, train_date: str, train_number: str) -> Row:
    link = f"https://booking.example/{railway}/{train_date}/{train_number}"
    return {"result": "success", "data": {"deeplink": link}}


def format_fares(
    stations: Collection[FakeStation], base_amount: int, rates: dict[int, float]
) -> list[Row]:
    return [
        {
            "OriginStationID": origin.id,
            "DestinationStationID": destination.id,
            "Fares": [
                {
                    "TicketType": 1,
                    "FareClass": 1,
                    "CabinClass": cabin_class,
                    "Price": base_amount
                    + int(measure_distance_m(origin, destination) / 1000 * rate / 5) * 5,
                }
                for cabin_class, rate in rates.items()
            ],
        }
        for origin, destination in permutations(stations, 2)
    ]
