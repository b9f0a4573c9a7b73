import msgspec

from daohang.tdx.payloads import Name, Payload, Position, Timestamp

API_PATH = "/v2/Bike"
CITIES = (
    "Taipei",
    "NewTaipei",
    "Taoyuan",
    "Hsinchu",
    "HsinchuCounty",
    "MiaoliCounty",
    "Taichung",
    "ChanghuaCounty",
    "YunlinCounty",
    "Chiayi",
    "ChiayiCounty",
    "Tainan",
    "Kaohsiung",
    "PingtungCounty",
    "TaitungCounty",
)


class StationPayload(Payload):
    station_uid: str = msgspec.field(name="StationUID")
    station_name: Name
    station_position: Position
    service_type: int | None = None


class RentDetailPayload(Payload):
    electric_bikes: int | None = None


class AvailabilityPayload(Payload):
    station_uid: str = msgspec.field(name="StationUID")
    service_status: int | None = None
    available_rent_bikes: int | None = None
    available_return_bikes: int | None = None
    available_rent_bikes_detail: RentDetailPayload | None = None
    src_update_time: Timestamp | None = None
    update_time: Timestamp | None = None
