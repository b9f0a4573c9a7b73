"""THSR's seat availability."""

from typing import NamedTuple

from daohang.feed_cache.feed import Snapshot, create_tdx_feed
from daohang.rail.payloads import SeatStatusPayload
from daohang.rail.schemas import SeatStatus
from daohang.tdx.payloads import decode_rows

UPDATE_INTERVAL_SEC = 300
STATUS_BY_CODE: dict[str | None, SeatStatus] = {"O": "available", "L": "limited", "X": "full"}


class Seats(NamedTuple):
    standard: SeatStatus | None
    business: SeatStatus | None


UNKNOWN_SEATS = Seats(None, None)

# By train number, origin station ID and destination station ID.
SeatIndex = dict[tuple[str, str, str], Seats]


def decode_seats(body: bytes) -> Snapshot[SeatIndex]:
    decoded = decode_rows(body, SeatStatusPayload, "AvailableSeats")
    seats = {
        (row.train_no, row.station_id, stop.station_id): Seats(
            STATUS_BY_CODE.get(stop.standard_seat_status),
            STATUS_BY_CODE.get(stop.business_seat_status),
        )
        for row in decoded.rows
        for stop in row.stop_stations
    }
    return Snapshot(seats, decoded.require_source_time())


SEAT_FEED = create_tdx_feed(
    "/v2/Rail/THSR/AvailableSeatStatusList", UPDATE_INTERVAL_SEC, decode_seats
)
