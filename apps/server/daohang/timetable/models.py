"""The stored schedule model. IDs are qualified (`TRA:1000`); times are service times.

`details` holds what only one domain reads, such as a train's mountain or coast line.
"""

from datetime import date
from typing import Any

import numpy as np
from sqlalchemy import Dialect, LargeBinary, TypeDecorator
from sqlalchemy.orm import Mapped, mapped_column

from daohang.geometry import Polyline
from daohang.importing.models import ImportedRow


class PolylineType(TypeDecorator[Polyline]):
    """Little-endian float64 (lon, lat) pairs."""

    impl = LargeBinary
    cache_ok = True

    def process_bind_param(self, value: Polyline | None, dialect: Dialect) -> bytes | None:
        return value.coordinates.astype("<f8").tobytes() if value else None

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> Polyline | None:
        return Polyline(np.frombuffer(value, "<f8").reshape(-1, 2)) if value else None


class NamedRow(ImportedRow, kw_only=True):
    __abstract__ = True

    id: Mapped[str] = mapped_column(primary_key=True)
    # An `Operator` value for rail; None for buses and coaches.
    operator: Mapped[str | None]
    name_zh: Mapped[str]
    name_en: Mapped[str]
    details: Mapped[dict[str, Any]] = mapped_column(default_factory=dict)


class StopRow(NamedRow, kw_only=True):
    __tablename__ = "stops"

    lat: Mapped[float]
    lon: Mapped[float]


class LineRow(NamedRow, kw_only=True):
    """A rail line as the map draws it."""

    __tablename__ = "lines"

    color_hex: Mapped[str]
    stop_ids: Mapped[list[str]]
    shape: Mapped[Polyline] = mapped_column(PolylineType)


class RouteRow(NamedRow, kw_only=True):
    """What a badge names: a train type, a metro line or a bus route."""

    __tablename__ = "routes"

    mode: Mapped[str]
    short_name_zh: Mapped[str]
    short_name_en: Mapped[str]
    color_hex: Mapped[str]


class PatternRow(ImportedRow):
    """A sequence of stops. Every array has one element per stop."""

    __tablename__ = "patterns"

    id: Mapped[str] = mapped_column(primary_key=True)
    route_id: Mapped[str]
    direction: Mapped[int]
    stop_ids: Mapped[list[str]]
    can_board: Mapped[list[bool]]
    can_alight: Mapped[list[bool]]
    shape: Mapped[Polyline] = mapped_column(PolylineType)
    # Each stop's distance along `shape`.
    distances_m: Mapped[list[float]]
    # Average seconds from the first stop; required by headways and partly timed trips.
    run_times_sec: Mapped[list[int] | None] = mapped_column(default=None)
    details: Mapped[dict[str, Any]] = mapped_column(default_factory=dict)


class RunTimesRow(ImportedRow):
    """Measured run times that replace a pattern's own; None if the source has none."""

    __tablename__ = "run_times"

    pattern_id: Mapped[str] = mapped_column(primary_key=True)
    run_times_sec: Mapped[list[int] | None]


class ServiceRow(ImportedRow):
    """The dates on which trips run; see `Calendar.is_service_active`."""

    __tablename__ = "services"

    id: Mapped[str] = mapped_column(primary_key=True)
    # 0 is Monday.
    weekdays: Mapped[list[int]] = mapped_column(default_factory=list)
    runs_on_holidays: Mapped[bool | None] = mapped_column(default=None)
    added_dates: Mapped[list[date]] = mapped_column(default_factory=list)
    removed_dates: Mapped[list[date]] = mapped_column(default_factory=list)
    # On `added_dates`, its trips replace every other trip of their patterns.
    is_exclusive: Mapped[bool] = mapped_column(default=False)


class TripRow(ImportedRow):
    __tablename__ = "trips"

    id: Mapped[str] = mapped_column(primary_key=True)
    pattern_id: Mapped[str]
    service_id: Mapped[str]
    arrival_times: Mapped[list[int]]
    departure_times: Mapped[list[int]]
    # The stops that the two arrays describe; None means every stop of the pattern.
    timed_stop_indexes: Mapped[list[int] | None] = mapped_column(default=None)
    train_no: Mapped[str | None] = mapped_column(default=None)
    is_cancelled: Mapped[bool] = mapped_column(default=False)
    details: Mapped[dict[str, Any]] = mapped_column(default_factory=dict)


class HeadwayRow(ImportedRow):
    """Service that leaves the first stop at intervals from `start_time` until `end_time`."""

    __tablename__ = "headways"

    pattern_id: Mapped[str] = mapped_column(primary_key=True)
    service_id: Mapped[str] = mapped_column(primary_key=True)
    start_time: Mapped[int] = mapped_column(primary_key=True)
    end_time: Mapped[int]
    min_headway_sec: Mapped[int]
    max_headway_sec: Mapped[int]


class HolidayRow(ImportedRow):
    """A national or substitute holiday, or a weekend day that is a make-up workday."""

    __tablename__ = "holidays"

    calendar_date: Mapped[date] = mapped_column(primary_key=True)
    name: Mapped[str | None]
    is_workday: Mapped[bool]
