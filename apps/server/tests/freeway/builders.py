import numpy as np

from daohang.freeway.models import SegmentRow
from daohang.geometry import Polyline


def build_segment(segment_id="1", lons=(121.6, 121.5), lat=25.0, end_km=20):
    """A southbound carriageway whose shape runs due west, by default for 10 km."""
    return SegmentRow(
        id=segment_id,
        road_id="000010",
        road_name="國道1號",
        direction="southbound",
        level="surface",
        start_name="汐止",
        end_name="圓山",
        start_km=10,
        end_km=end_km,
        limit_kmh=100,
        shape=Polyline(np.array([(lon, lat) for lon in lons])),
    )
