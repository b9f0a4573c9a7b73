"""Reads the National Police Agency's speed camera file (data.gov.tw data set 7320)."""

import csv
import io
from dataclasses import dataclass

from daohang.geometry import is_in_taiwan
from daohang.tdx.errors import InvalidPayloadError

COLUMNS = ("CityName", "Address", "Longitude", "Latitude", "direct", "limit")
# The second header row repeats the column names in Chinese.
CHINESE_LONGITUDE_HEADER = "經度"
PLAUSIBLE_LIMITS_KMH = range(10, 131)
# Beyond this share of bad rows the file's format is in doubt, not just a few records.
MAX_SKIPPED_SHARE = 0.1


@dataclass(frozen=True)
class CameraRecord:
    # A city, a county or a freeway.
    area: str
    address: str
    lat: float
    lon: float
    direction: str
    limit_kmh: int


def read_camera_file(body: bytes) -> tuple[list[CameraRecord], int]:
    """Return the valid records and the number of rows skipped."""
    try:
        reader = csv.DictReader(io.StringIO(body.decode("utf-8-sig"), newline=""), strict=True)
        header, rows = reader.fieldnames or [], list(reader)
    except (UnicodeDecodeError, csv.Error) as error:
        raise InvalidPayloadError(f"the speed camera file is not UTF-8 CSV: {error}") from None
    if missing_columns := [column for column in COLUMNS if column not in header]:
        raise InvalidPayloadError(f"the speed camera file lacks the columns {missing_columns}")
    rows = [
        row for row in rows if any(row.values()) and row["Longitude"] != CHINESE_LONGITUDE_HEADER
    ]
    records = [record for row in rows if (record := parse_record(row))]
    skipped_count = len(rows) - len(records)
    if skipped_count > len(rows) * MAX_SKIPPED_SHARE:
        raise InvalidPayloadError(
            f"{skipped_count} of {len(rows)} speed camera rows have an invalid "
            "Latitude, Longitude or limit"
        )
    return records, skipped_count


def parse_record(row: dict[str, str | None]) -> CameraRecord | None:
    area, address, lon, lat, direction, limit = ((row[name] or "").strip() for name in COLUMNS)
    try:
        record = CameraRecord(area, address, float(lat), float(lon), direction, int(limit))
    except ValueError:
        return None
    is_valid = is_in_taiwan(record.lat, record.lon) and record.limit_kmh in PLAUSIBLE_LIMITS_KMH
    return record if is_valid else None
