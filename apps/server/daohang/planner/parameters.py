"""Turns request parameters into the planner's values, or raises a 4xx that names one."""

import re

from daohang.errors import InvalidParameterError
from daohang.geometry import is_in_taiwan
from daohang.planner.modes import ALL_MODES
from daohang.planner.query import Endpoint, Point
from daohang.timetable.entities import Stop
from daohang.timetable.enums import TransitMode
from daohang.timetable.timetable import Timetable

POINT_PATTERN = re.compile(r"(-?\d+(?:\.\d+)?), ?(-?\d+(?:\.\d+)?)", re.ASCII)


def parse_endpoint(timetable: Timetable, text: str, parameter: str) -> Endpoint:
    """Errors leave out the coordinates, which are the rider's."""
    if "," not in text:
        return timetable.get_stop(text, parameter)
    match = POINT_PATTERN.fullmatch(text)
    if not match:
        raise InvalidParameterError(f"{parameter} is not a stop ID or decimal lat,lon", parameter)
    point = Point(text, float(match[1]), float(match[2]))
    if not is_in_taiwan(point.lat, point.lon):
        raise InvalidParameterError(f"{parameter} is outside Taiwan", parameter)
    return point


def parse_station(timetable: Timetable, stop_id: str, parameter: str) -> Stop:
    stop = timetable.get_stop(stop_id, parameter)
    if not stop.operator:
        raise InvalidParameterError(f"{parameter}={stop_id} is not a rail station", parameter)
    return stop


def parse_modes(text: str | None) -> frozenset[TransitMode]:
    if text is None:
        return ALL_MODES
    try:
        return frozenset(map(TransitMode, text.split(",")))
    except ValueError:
        message = f"modes={text} is not a comma-separated list of {', '.join(TransitMode)}"
        raise InvalidParameterError(message, "modes") from None


def check_distinct_endpoints(origin: str, destination: str) -> None:
    if origin == destination:
        raise InvalidParameterError("destination equals origin", "destination")
