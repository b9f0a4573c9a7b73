"""Places a reported Kaohsiung light rail position on its track."""

import numpy as np
import shapely
from sqlalchemy.orm import Session

from daohang.dataset import Dataset
from daohang.geometry import project_to_metres
from daohang.network.feeds import TramReport
from daohang.timetable.entities import Pattern
from daohang.timetable.enums import Operator
from daohang.timetable.position import MAX_REPORT_AGE_SEC, RunPosition, build_position

# A report further from the track is a bad fix.
MAX_TRACK_DISTANCE_M = 300


class TramTrack:
    def __init__(self, pattern: Pattern) -> None:
        self.pattern = pattern
        self._line = shapely.LineString(project_to_metres(pattern.shape.coordinates))

    def locate_report(self, report: TramReport, now: float) -> RunPosition | None:
        """Return the nearest point on the track, or None if the report is old or far from it."""
        point = shapely.Point(project_to_metres(np.array([report.lon, report.lat])))
        is_stale = now - report.reported_at > MAX_REPORT_AGE_SEC
        if is_stale or self._line.distance(point) > MAX_TRACK_DISTANCE_M:
            return None
        distance_m = self._line.project(point)
        return build_position(self.pattern, distance_m, "reported", report.reported_at)


def build_tram_tracks(dataset: Dataset, _: Session) -> dict[int, TramTrack]:
    """Return the longest pattern's track for each direction."""
    patterns = [
        pattern
        for pattern in dataset.timetable.patterns
        if pattern.route.operator == Operator.LRT_KAOHSIUNG
    ]
    patterns.sort(key=lambda pattern: len(pattern.stops))
    return {pattern.direction: TramTrack(pattern) for pattern in patterns}
