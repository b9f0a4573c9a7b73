from sqlalchemy.orm import Mapped, mapped_column

from daohang.geometry import Polyline
from daohang.importing.models import ImportedRow
from daohang.timetable.models import PolylineType


class SegmentRow(ImportedRow, kw_only=True):
    """One carriageway between two interchanges. `shape` runs in the direction of travel."""

    __tablename__ = "freeway_segments"

    id: Mapped[str] = mapped_column(primary_key=True)
    road_id: Mapped[str]
    road_name: Mapped[str]
    direction: Mapped[str]
    level: Mapped[str]
    start_name: Mapped[str]
    end_name: Mapped[str]
    start_km: Mapped[float]
    end_km: Mapped[float]
    limit_kmh: Mapped[int | None]
    shape: Mapped[Polyline | None] = mapped_column(PolylineType)

    @property
    def is_ascending(self) -> bool:
        """Kilometre markers increase southwards and eastwards."""
        return self.end_km > self.start_km

    def measure_gap_km(self, km: float) -> float:
        """Return how far the marker `km` lies outside this segment, or 0 if inside."""
        low_km, high_km = sorted((self.start_km, self.end_km))
        return max(low_km - km, km - high_km, 0)


class DeviceRow(ImportedRow, kw_only=True):
    __abstract__ = True

    id: Mapped[str] = mapped_column(primary_key=True)
    segment_id: Mapped[str]
    km: Mapped[float]


class DetectorRow(DeviceRow, kw_only=True):
    __tablename__ = "freeway_detectors"


class CctvRow(DeviceRow, kw_only=True):
    __tablename__ = "freeway_cctvs"

    url: Mapped[str]


class SpeedCameraRow(ImportedRow, kw_only=True):
    """One enforced direction; a two-way camera has two rows."""

    __tablename__ = "speed_cameras"

    id: Mapped[str] = mapped_column(primary_key=True)
    address: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]
    limit_kmh: Mapped[int]
    level: Mapped[str]
    heading: Mapped[int | None]
    freeway_distance_m: Mapped[int]
