"""Converts a city's routes and stop lists to rows of the schedule model."""

import re
import zlib
from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from daohang.bus.cities import City
from daohang.bus.details import (
    AUTHORITY_CODE_LENGTH,
    PatternDetails,
    RouteDetails,
    get_pattern_details,
)
from daohang.bus.payloads import PolePayload, RoutePayload, ShapePayload, StopOfRoutePayload
from daohang.bus.run_times import estimate_run_times
from daohang.bus.shape_matching import parse_shape, trace_stops
from daohang.geometry import is_in_taiwan
from daohang.timetable.enums import TransitMode, qualify_id
from daohang.timetable.models import PatternRow, RouteRow, StopRow

STOP_NAMESPACE = "BUS"
BUS_COLOR, COACH_COLOR = "#2E6B62", "#6B4FA0"
ALIGHT_ONLY, BOARD_ONLY = -1, 1
# A coach headsign ends with what sets its branch apart: `…→圓山轉運站[經開南大學]`.
HEADSIGN_NOTE = re.compile(r"\[(.+?)\s*\]")


@dataclass(frozen=True)
class NetworkRows:
    stops: list[StopRow]
    routes: list[RouteRow]
    patterns: list[PatternRow]


class NetworkBuilder:
    def __init__(self, city: City, shapes: Sequence[ShapePayload], remarks: Counter[str]) -> None:
        self._city = city
        self._remarks = remarks
        self._stops: dict[str, StopRow] = {}
        self._shapes = {
            (shape.sub_route_uid or shape.route_uid, shape.direction): shape.geometry
            for shape in shapes
        }

    def build_rows(
        self, routes: Sequence[RoutePayload], stop_lists: Sequence[StopOfRoutePayload]
    ) -> NetworkRows:
        # A jointly run pattern has one stop list per operator.
        groups: defaultdict[str, dict[tuple[str, int], list[StopOfRoutePayload]]]
        groups = defaultdict(dict)
        for stop_list in stop_lists:
            key = (stop_list.sub_route_uid, stop_list.direction)
            groups[stop_list.route_uid].setdefault(key, []).append(stop_list)
        route_rows, pattern_rows = [], []
        for route in routes:
            candidates = [
                self._build_pattern(route, group)
                for group in groups.pop(route.route_uid, {}).values()
            ]
            patterns = [pattern for pattern in candidates if pattern]
            if not patterns:
                self._remarks["routes without stops skipped"] += 1
                continue
            self._distinguish_labels(patterns)
            route_rows.append(self._build_route(route, patterns[0]))
            pattern_rows += patterns
        return NetworkRows(list(self._stops.values()), route_rows, pattern_rows)

    def _build_route(self, route: RoutePayload, pattern: PatternRow) -> RouteRow:
        first, last = self._stops[pattern.stop_ids[0]], self._stops[pattern.stop_ids[-1]]
        origin_zh = (route.departure_stop_name_zh or "").strip()
        destination_zh = (route.destination_stop_name_zh or "").strip()
        details = RouteDetails(
            city=self._city.code,
            endpoints_zh=[origin_zh or first.name_zh, destination_zh or last.name_zh],
            endpoints_en=[
                (route.departure_stop_name_en or "").strip() or origin_zh or first.name_en,
                (route.destination_stop_name_en or "").strip() or destination_zh or last.name_en,
            ],
        )
        name_zh, name_en = route.route_name.get_chinese(), route.route_name.get_english()
        return RouteRow(
            id=route.route_uid,
            operator=None,
            mode=TransitMode.COACH if self._city.is_intercity else TransitMode.BUS,
            name_zh=name_zh,
            name_en=name_en,
            short_name_zh=name_zh,
            short_name_en=name_en,
            color_hex=COACH_COLOR if self._city.is_intercity else BUS_COLOR,
            details=dict(details),
        )

    def _build_pattern(
        self, route: RoutePayload, stop_lists: list[StopOfRoutePayload]
    ) -> PatternRow | None:
        main = max(stop_lists, key=lambda stop_list: len(stop_list.stops))
        poles = sorted(filter(has_position, main.stops), key=lambda pole: pole.stop_sequence)
        self._remarks["stops without a position skipped"] += len(main.stops) - len(poles)
        if len(poles) < 2:
            return None
        stops = [self._add_stop(pole) for pole in poles]
        wkt = (
            self._shapes.get((main.sub_route_uid, main.direction))
            or self._shapes.get((main.route_uid, main.direction))
            or self._shapes.get((main.route_uid, None))
        )
        shape, distances_m = trace_stops(
            np.array([(stop.lon, stop.lat) for stop in stops]), parse_shape(wkt) if wkt else None
        )
        operators = [item for stop_list in stop_lists for item in stop_list.operators]
        label_zh, label_en = get_labels(route, main)
        details = PatternDetails(
            sub_route_uid=main.sub_route_uid,
            label_zh=label_zh,
            label_en=label_en,
            operators={
                item.operator_id: [
                    item.operator_name.get_chinese(),
                    item.operator_name.get_english(),
                ]
                for item in operators or route.operators
            },
            pole_ids=[pole.stop_uid for pole in poles],
            sequences=[pole.stop_sequence for pole in poles],
            pole_aliases=map_pole_aliases(poles, stop_lists),
            has_schedule=False,
            has_full_timetable=False,
        )
        # Rows of other sources address stops by index, so the ID changes with the stop list.
        checksum = zlib.crc32(" ".join(details["pole_ids"]).encode())
        can_board, can_alight = list_boarding_flags(poles)
        return PatternRow(
            id=f"{main.sub_route_uid}-{main.direction}-{checksum:08x}",
            route_id=route.route_uid,
            direction=main.direction,
            stop_ids=[stop.id for stop in stops],
            can_board=can_board,
            can_alight=can_alight,
            shape=shape,
            distances_m=distances_m,
            run_times_sec=estimate_run_times(distances_m),
            details=dict(details),
        )

    def _add_stop(self, pole: PolePayload) -> StopRow:
        """Return the physical stop of `pole`, which poles with one `StationID` share."""
        authority_code = pole.stop_uid[:AUTHORITY_CODE_LENGTH]
        local_id = f"{authority_code}{pole.station_id}" if pole.station_id else f"P{pole.stop_uid}"
        stop_id = qualify_id(STOP_NAMESPACE, local_id)
        if stop_id not in self._stops and pole.stop_position:
            self._stops[stop_id] = StopRow(
                id=stop_id,
                operator=None,
                name_zh=pole.stop_name.get_chinese(),
                name_en=pole.stop_name.get_english(),
                lat=pole.stop_position.lat,
                lon=pole.stop_position.lon,
            )
        return self._stops[stop_id]

    def _distinguish_labels(self, patterns: list[PatternRow]) -> None:
        """Make labels differ within a direction; English ones often omit the branch."""
        labels = [(pattern, get_pattern_details(pattern)) for pattern in patterns]
        counts_zh = Counter((pattern.direction, item["label_zh"]) for pattern, item in labels)
        counts_en = Counter((pattern.direction, item["label_en"]) for pattern, item in labels)
        for pattern, item in labels:
            is_english_repeated = counts_en[pattern.direction, item["label_en"]] > 1
            if counts_zh[pattern.direction, item["label_zh"]] > 1:
                first, last = self._stops[pattern.stop_ids[0]], self._stops[pattern.stop_ids[-1]]
                item["label_zh"] += f" {first.name_zh}→{last.name_zh}"
                item["label_en"] += f" {first.name_en} → {last.name_en}"
            elif is_english_repeated:
                item["label_en"] = item["label_zh"]


def has_position(pole: PolePayload) -> bool:
    position = pole.stop_position
    return position is not None and is_in_taiwan(position.lat, position.lon)


def get_labels(route: RoutePayload, stop_list: StopOfRoutePayload) -> tuple[str, str]:
    name = stop_list.sub_route_name if stop_list.sub_route_name.get_chinese() else route.route_name
    notes = [
        note
        for item in route.sub_routes
        if (item.sub_route_uid, item.direction) == (stop_list.sub_route_uid, stop_list.direction)
        for note in HEADSIGN_NOTE.findall(item.headsign or "")
    ]
    return " ".join([name.get_chinese(), *notes[:1]]), name.get_english()


def map_pole_aliases(
    poles: list[PolePayload], stop_lists: list[StopOfRoutePayload]
) -> dict[str, str]:
    pole_ids = {pole.stop_uid for pole in poles}
    aliases = {}
    for other in (pole for stop_list in stop_lists for pole in stop_list.stops):
        if other.stop_uid in pole_ids:
            continue
        matches = [pole for pole in poles if pole.stop_name.zh_tw == other.stop_name.zh_tw]
        if matches:
            nearest = min(matches, key=lambda pole: abs(pole.stop_sequence - other.stop_sequence))
            aliases[other.stop_uid] = nearest.stop_uid
    return aliases


def list_boarding_flags(poles: list[PolePayload]) -> tuple[list[bool], list[bool]]:
    """Return `can_board` and `can_alight`. Flags that close the first stop are unreliable."""
    if poles[0].stop_boarding == ALIGHT_ONLY:
        return [True] * len(poles), [True] * len(poles)
    return (
        [pole.stop_boarding != ALIGHT_ONLY for pole in poles],
        [pole.stop_boarding != BOARD_ONLY for pole in poles],
    )
