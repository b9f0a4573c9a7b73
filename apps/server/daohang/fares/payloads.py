"""TDX's shapes for fares, which every rail system shares."""

from msgspec import field

from daohang.tdx.payloads import Payload


class TicketPayload(Payload):
    ticket_type: int
    fare_class: int
    price: int
    cabin_class: int | None = None


class PairFarePayload(Payload, kw_only=True):
    origin_station_id: str = field(name="OriginStationID")
    destination_station_id: str = field(name="DestinationStationID")
    train_type: int | None = None
    fares: list[TicketPayload]
