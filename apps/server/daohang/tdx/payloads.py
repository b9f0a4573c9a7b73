"""Shapes that every TDX API shares, and decoding that skips malformed rows."""

from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Generic, TypeVar

import msgspec

from daohang.tdx.errors import InvalidPayloadError

RowT = TypeVar("RowT")

Timestamp = Annotated[datetime, msgspec.Meta(tz=True)]
ClockTime = Annotated[str, msgspec.Meta(pattern=r"^\d{1,2}:\d\d(:\d\d)?$")]


class Payload(msgspec.Struct, rename="pascal", gc=False):
    """An upstream record. Fields such as `StationID` need `msgspec.field(name=...)`."""


class Name(Payload):
    zh_tw: str = msgspec.field(name="Zh_tw", default="")
    en: str | None = None

    def get_chinese(self) -> str:
        return self.zh_tw.strip()

    def get_english(self) -> str:
        """Return the English name, or the Chinese one where the source has none."""
        return (self.en or "").strip() or self.get_chinese()


class Position(Payload):
    lat: float = msgspec.field(name="PositionLat")
    lon: float = msgspec.field(name="PositionLon")


class ServiceDayPayload(Payload):
    monday: bool = False
    tuesday: bool = False
    wednesday: bool = False
    thursday: bool = False
    friday: bool = False
    saturday: bool = False
    sunday: bool = False
    # Bus schedules omit it.
    national_holidays: bool | None = None

    def list_weekdays(self) -> list[int]:
        """Return the flagged weekdays; 0 is Monday."""
        flags = (
            *(self.monday, self.tuesday, self.wednesday, self.thursday, self.friday),
            *(self.saturday, self.sunday),
        )
        return [weekday for weekday, flag in enumerate(flags) if flag]


@dataclass(frozen=True)
class DecodedRows(Generic[RowT]):
    rows: list[RowT]
    skipped_count: int
    source_updated_at: float | None

    def require_source_time(self) -> float:
        """Return the wrapper's time. TDX answers an outage with an empty list that has none."""
        if self.source_updated_at is None:
            raise InvalidPayloadError("the payload has no SrcUpdateTime")
        return self.source_updated_at


def decode_rows(
    body: bytes, row_type: type[RowT], array_name: str | None = None
) -> DecodedRows[RowT]:
    """Decode a bare array, or the array `array_name` of a wrapper object."""
    try:
        array, source_updated_at = (
            read_wrapper(body, array_name) if array_name else (msgspec.Raw(body), None)
        )
        raw_rows = msgspec.json.decode(array, type=list[msgspec.Raw])
    except msgspec.DecodeError as error:
        raise InvalidPayloadError(f"invalid {row_type.__name__} payload: {error}") from None
    decoder = msgspec.json.Decoder(row_type, strict=False)
    rows = []
    for raw_row in raw_rows:
        try:
            rows.append(decoder.decode(raw_row))
        except (msgspec.DecodeError, UnicodeDecodeError):
            continue
    return DecodedRows(rows, len(raw_rows) - len(rows), source_updated_at)


def read_wrapper(body: bytes, array_name: str) -> tuple[msgspec.Raw, float | None]:
    empty_array = msgspec.Raw(b"[]")
    if body.strip() == b"[]":  # An outage can drop the wrapper.
        return empty_array, None
    wrapper = msgspec.json.decode(body, type=dict[str, msgspec.Raw])
    raw_time = wrapper.get("SrcUpdateTime") or wrapper.get("UpdateTime")
    updated_at = msgspec.json.decode(raw_time, type=Timestamp).timestamp() if raw_time else None
    return wrapper.get(array_name, empty_array), updated_at
