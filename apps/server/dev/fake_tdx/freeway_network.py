"""Freeway 1 with its viaduct, and Freeways 2 and 5. Roads run straight between interchanges."""

from dataclasses import dataclass
from functools import cache
from itertools import pairwise

import numpy as np
import shapely

from daohang.geometry import PROJECTION_SCALE, Polyline, project_to_metres

SURFACE_OFFSET_M = 10
VIADUCT_OFFSET_M = 35


@dataclass(frozen=True)
class Interchange:
    name: str
    km: float
    lat: float
    lon: float


@dataclass(frozen=True)
class FakeRoad:
    id: str
    name: str
    # The direction in which kilometres increase, then its opposite.
    directions: str
    limit_kmh: int
    interchanges: tuple[Interchange, ...]
    # Each carriageway lies this far to the right of the centre line.
    offset_m: float = SURFACE_OFFSET_M


@dataclass(frozen=True)
class FakeSection:
    road: FakeRoad
    direction: str
    start: Interchange
    end: Interchange

    @property
    def id(self) -> str:
        return f"{self.road.id}-{self.direction}-{round(self.start.km)}"

    @property
    def shape(self) -> Polyline:
        ends = np.array([(point.lon, point.lat) for point in (self.start, self.end)])
        line = shapely.linestrings(project_to_metres(ends)).offset_curve(-self.road.offset_m)
        return Polyline(shapely.get_coordinates(line) / PROJECTION_SCALE)

    def list_device_markers(self) -> list[float]:
        span_km = self.end.km - self.start.km
        return [round(self.start.km + span_km * share, 1) for share in (0.2, 0.5, 0.8)]


FREEWAY_1_INTERCHANGES = (
    Interchange("基隆端", 0, 25.123, 121.736),
    Interchange("五堵交流道", 6.8, 25.089, 121.690),
    Interchange("汐止端", 13, 25.067, 121.633),
    Interchange("內湖交流道", 16.8, 25.065, 121.594),
    Interchange("圓山交流道", 23.2, 25.073, 121.532),
    Interchange("台北交流道", 25.1, 25.078, 121.514),
    Interchange("三重交流道", 27.1, 25.076, 121.494),
    Interchange("五股轉接道", 32.1, 25.072, 121.445),
    Interchange("林口交流道", 41.5, 25.065, 121.361),
    Interchange("桃園交流道", 49.1, 25.037, 121.297),
    Interchange("機場系統交流道", 52.5, 25.018, 121.270),
    Interchange("中壢交流道", 62.4, 24.956, 121.201),
    Interchange("楊梅端", 71, 24.902, 121.152),
    Interchange("新竹交流道", 95, 24.789, 121.006),
    Interchange("苗栗交流道", 132, 24.522, 120.822),
    Interchange("台中交流道", 178, 24.174, 120.624),
    Interchange("彰化交流道", 198, 24.066, 120.523),
    Interchange("嘉義交流道", 264, 23.494, 120.391),
    Interchange("台南交流道", 327, 22.974, 120.249),
    Interchange("高雄交流道", 367, 22.636, 120.336),
)
FREEWAY_2_INTERCHANGES = (
    Interchange("大園交流道", 1, 25.057, 121.213),
    Interchange("機場系統交流道", 8.6, 25.018, 121.270),
    Interchange("南桃園交流道", 11.6, 24.993, 121.279),
    Interchange("鶯歌系統交流道", 20.4, 24.942, 121.336),
)
FREEWAY_5_INTERCHANGES = (
    Interchange("南港系統交流道", 0, 25.035, 121.622),
    Interchange("石碇交流道", 4, 25.008, 121.646),
    Interchange("坪林交流道", 14.7, 24.941, 121.713),
    Interchange("頭城交流道", 30.3, 24.833, 121.791),
    Interchange("宜蘭交流道", 38.6, 24.752, 121.782),
    Interchange("蘇澳交流道", 54.3, 24.622, 121.822),
)

FREEWAY_1 = FakeRoad("000010", "國道1號", "SN", 100, FREEWAY_1_INTERCHANGES)
VIADUCT = FakeRoad("00001A", "汐五高架", "SN", 90, FREEWAY_1_INTERCHANGES[2:13], VIADUCT_OFFSET_M)
FREEWAY_5 = FakeRoad("000050", "國道5號", "SN", 90, FREEWAY_5_INTERCHANGES)
ROADS = (
    FREEWAY_1,
    VIADUCT,
    FakeRoad("000020", "國道2號", "EW", 100, FREEWAY_2_INTERCHANGES),
    FREEWAY_5,
)


@cache
def list_sections() -> list[FakeSection]:
    return [
        FakeSection(road, direction, start, end)
        for road in ROADS
        for direction, step in zip(road.directions, (1, -1), strict=True)
        for start, end in pairwise(road.interchanges[::step])
    ]


def locate_marker(road: FakeRoad, direction: str, km: float) -> tuple[float, float]:
    """Return (lon, lat) of the marker `km` on one carriageway."""
    for section in list_sections():
        share = (km - section.start.km) / (section.end.km - section.start.km)
        if (section.road, section.direction) == (road, direction) and 0 <= share <= 1:
            return section.shape.interpolate_point(section.shape.length_m * share)
    raise ValueError(f"km={km} is outside {road.name}")
