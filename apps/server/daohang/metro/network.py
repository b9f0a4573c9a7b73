"""One system's downloaded data, and its stops, lines and routes."""

import re
from dataclasses import dataclass, field
from itertools import pairwise

from daohang.metro.payloads import (
    FirstLastTrainPayload,
    FrequencyPayload,
    LineTransferPayload,
    MetroLinePayload,
    RouteTravelTimesPayload,
    StationOfRoutePayload,
    StationTimetablePayload,
    StoppingPatternPayload,
)
from daohang.rail.payloads import ShapePayload, StationPayload
from daohang.rail.railway import build_stop_rows, list_station_ids
from daohang.timetable.enums import Operator, TransitMode, qualify_id
from daohang.timetable.interchanges import TRANSFER_TIMES_KEY
from daohang.timetable.models import LineRow, RouteRow, StopRow
from daohang.timetable.track import TrackNetwork

DEFAULT_COLOR = "#585E66"
# The English name and official colour of the lines for which TDX has neither.
LINE_DEFAULTS = {
    "KRTC:R": ("Red Line", "#E20B65"),
    "KRTC:O": ("Orange Line", "#FAA73F"),
    "LRT_KAOHSIUNG:C": ("Circular Light Rail", "#7CBD52"),
}


@dataclass(frozen=True)
class MetroData:
    operator: Operator
    stations: list[StationPayload]
    lines: list[MetroLinePayload]
    station_orders: list[StationOfRoutePayload]
    shapes: list[ShapePayload] = field(default_factory=list)
    transfers: list[LineTransferPayload] = field(default_factory=list)
    travel_times: list[RouteTravelTimesPayload] = field(default_factory=list)
    stopping_patterns: list[StoppingPatternPayload] = field(default_factory=list)
    timetables: list[StationTimetablePayload] = field(default_factory=list)
    frequencies: list[FrequencyPayload] = field(default_factory=list)
    first_last_trains: list[FirstLastTrainPayload] = field(default_factory=list)


@dataclass(frozen=True)
class RoutePath:
    """One direction of what TDX calls a route: a line, a short working or a branch."""

    tdx_route_id: str
    line_id: str
    direction: int
    stop_ids: tuple[str, ...]


def build_metro_stop_rows(data: MetroData) -> dict[str, StopRow]:
    stops = build_stop_rows(data.operator, data.stations)
    for transfer in data.transfers:
        start = stops.get(qualify_id(data.operator, transfer.from_station_id))
        end = stops.get(qualify_id(data.operator, transfer.to_station_id))
        if start and end and start is not end:
            start.details.setdefault(TRANSFER_TIMES_KEY, {})[end.id] = transfer.transfer_time * 60
    return stops


def list_route_paths(data: MetroData, stops: dict[str, StopRow]) -> list[RoutePath]:
    line_ids = {line.line_id for line in data.lines}
    paths = []
    for order in data.station_orders:
        stop_ids = (qualify_id(data.operator, item) for item in list_station_ids(order.stations))
        known_ids = tuple(stop_id for stop_id in stop_ids if stop_id in stops)
        if len(known_ids) >= 2 and order.line_id in line_ids:
            paths.append(RoutePath(order.route_id, order.line_id, order.direction, known_ids))
    return paths


def build_route_row(operator: Operator, line: MetroLinePayload, is_express: bool) -> RouteRow:
    line_id = qualify_id(operator, line.line_id)
    default_name_en, default_color = LINE_DEFAULTS.get(line_id, (None, DEFAULT_COLOR))
    name_zh = line.line_name.get_chinese()
    name_en = default_name_en or " ".join(line.line_name.get_english().split())
    color = line.line_color or ""
    return RouteRow(
        id=f"{line_id}:express" if is_express else line_id,
        operator=operator,
        mode=TransitMode.METRO,
        name_zh=f"{name_zh}直達車" if is_express else name_zh,
        name_en=f"{name_en} Express" if is_express else name_en,
        short_name_zh=line.line_id,
        short_name_en=line.line_id,
        color_hex=color.upper() if re.fullmatch("#[0-9a-fA-F]{6}", color) else default_color,
        details={"line_id": line_id, "is_express": is_express},
    )


def build_line_rows(route: RouteRow, paths: list[RoutePath], track: TrackNetwork) -> list[LineRow]:
    """Return the longest of a line's `paths`, then each branch from its junction on."""
    drawn_segments: set[frozenset[str]] = set()
    rows: list[LineRow] = []
    for path in sorted(paths, key=lambda path: (-len(path.stop_ids), path.direction)):
        new_indexes = [
            index
            for index, segment in enumerate(pairwise(path.stop_ids))
            if frozenset(segment) not in drawn_segments
        ]
        if not new_indexes:
            continue
        stop_ids = list(path.stop_ids[new_indexes[0] : new_indexes[-1] + 2])
        drawn_segments.update(map(frozenset, pairwise(stop_ids)))
        rows.append(
            LineRow(
                id=f"{route.id}:{len(rows)}" if rows else route.id,
                operator=route.operator,
                name_zh=route.name_zh,
                name_en=route.name_en,
                color_hex=route.color_hex,
                stop_ids=stop_ids,
                shape=track.trace_path(stop_ids).shape,
                details={"route_id": route.id, "is_branch": bool(rows)},
            )
        )
    return rows
