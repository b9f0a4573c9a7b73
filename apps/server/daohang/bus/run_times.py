"""Average seconds from a pattern's first stop, for trips that are not timed at every stop."""

from collections import defaultdict
from collections.abc import Sequence
from itertools import accumulate, pairwise
from statistics import median

from daohang.bus.details import get_pattern_details, index_local_pole_ids
from daohang.bus.payloads import RouteTravelTimePayload
from daohang.timetable.models import PatternRow

DWELL_SEC = 20
# A bus covers the start of each segment in street traffic, and the rest of a long one faster.
STREET_LENGTH_M = 1500
STREET_SPEED_M_PER_SEC = 5.5
OPEN_ROAD_SPEED_M_PER_SEC = 19
MAX_PLAUSIBLE_SPEED_M_PER_SEC = 35


def estimate_segment_sec(length_m: float) -> int:
    street_m = min(length_m, STREET_LENGTH_M)
    open_road_sec = (length_m - street_m) / OPEN_ROAD_SPEED_M_PER_SEC
    return round(DWELL_SEC + street_m / STREET_SPEED_M_PER_SEC + open_road_sec)


def estimate_run_times(distances_m: list[float]) -> list[int]:
    return [
        0,
        *accumulate(estimate_segment_sec(end - start) for start, end in pairwise(distances_m)),
    ]


def average_run_times(
    pattern: PatternRow, rows: Sequence[RouteTravelTimePayload]
) -> list[int] | None:
    """Take each segment's median over all periods, or its distance where the source has none."""
    indexes = index_local_pole_ids(get_pattern_details(pattern))
    lengths_m = [end - start for start, end in pairwise(pattern.distances_m)]
    samples: defaultdict[int, list[int]] = defaultdict(list)
    for period in (period for row in rows for period in row.travel_times):
        for segment in period.segments:
            index = indexes.get(segment.from_stop_id)
            if index is None or indexes.get(segment.to_stop_id) != index + 1:
                continue
            if segment.run_time > lengths_m[index] / MAX_PLAUSIBLE_SPEED_M_PER_SEC:
                samples[index].append(segment.run_time)
    if not samples:
        return None
    durations_sec = [
        round(median(samples[index])) if index in samples else estimate_segment_sec(length_m)
        for index, length_m in enumerate(lengths_m)
    ]
    return [0, *accumulate(durations_sec)]
