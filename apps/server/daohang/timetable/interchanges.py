"""Which stations a rider can change between. Stations join by distance, never by name."""

from dataclasses import dataclass

import numpy as np
from scipy.spatial import KDTree

from daohang.geometry import measure_distance_m, project_to_metres
from daohang.timetable.entities import Stop
from daohang.timetable.enums import Operator

INTERCHANGE_RADIUS_M = 500
# The sources have no street network, so a walk is the straight line times this factor.
WALK_DETOUR_FACTOR = 1.3
WALK_SPEED_M_PER_SEC = 1.25

DEFAULT_MINIMUM_SEC = 300
# Gates, stairs and long corridors that distance does not show, by the slower of the two systems.
MINIMUM_SEC_BY_OPERATOR = {Operator.THSR: 480}
# Interchanges whose time is far from what their distance suggests, in either direction.
MINIMUM_SEC_BY_PAIR = {
    frozenset(stop_ids): minutes * 60
    for *stop_ids, minutes in (
        ("TYMC:A1", "TRTC:BL12", 15),
        ("TYMC:A1", "TRTC:R10", 15),
        ("TYMC:A1", "TRTC:G13", 10),
        ("TYMC:A1", "TRA:1000", 12),
        ("TYMC:A1", "THSR:1000", 12),
        ("NTMC:Y16", "TRTC:BL07", 11),
        ("NTMC:Y17", "TRTC:BL08", 9),
        ("NTMC:Y11", "TRTC:O02", 6),
        ("NTMC:Y18", "TRTC:O17", 6),
        ("NTMC:Y07", "TRTC:G04", 3),
    )
}
# In a metro stop's details: the operator's own time to each other line's platform, by stop ID.
TRANSFER_TIMES_KEY = "transfer_times_sec"


@dataclass(frozen=True)
class Interchange:
    stop: Stop
    distance_m: int
    duration_sec: int


def find_interchanges(stations: list[Stop]) -> dict[Stop, list[Interchange]]:
    """Return each station's interchanges, nearest first.

    Two stations of one operator join only if it publishes a transfer between them.
    """
    interchanges: dict[Stop, list[Interchange]] = {station: [] for station in stations}
    coordinates = np.array([(station.lon, station.lat) for station in stations]).reshape(-1, 2)
    for pair in sorted(KDTree(project_to_metres(coordinates)).query_pairs(INTERCHANGE_RADIUS_M)):
        first, second = stations[pair[0]], stations[pair[1]]
        if first.operator != second.operator or find_published_sec(first, second) is not None:
            interchanges[first].append(build_interchange(first, second))
            interchanges[second].append(build_interchange(second, first))
    for candidates in interchanges.values():
        candidates.sort(key=lambda interchange: interchange.distance_m)
    return interchanges


def build_interchange(start: Stop, end: Stop) -> Interchange:
    distance_m = round(measure_distance_m(start, end) * WALK_DETOUR_FACTOR)
    if published_sec := find_published_sec(start, end):
        return Interchange(end, distance_m, published_sec)
    minimum_sec = max(
        MINIMUM_SEC_BY_OPERATOR.get(stop.operator, DEFAULT_MINIMUM_SEC)
        for stop in (start, end)
        if stop.operator
    )
    walk_min = np.ceil(distance_m / WALK_SPEED_M_PER_SEC / 60)
    return Interchange(end, distance_m, max(minimum_sec, int(walk_min) * 60))


def find_published_sec(start: Stop, end: Stop) -> int | None:
    return (
        MINIMUM_SEC_BY_PAIR.get(frozenset((start.id, end.id)))
        or start.details.get(TRANSFER_TIMES_KEY, {}).get(end.id)
        or end.details.get(TRANSFER_TIMES_KEY, {}).get(start.id)
    )
