"""Turns one railway's stations, lines and dated trains into schedule rows."""

from collections import Counter, defaultdict
from dataclasses import dataclass
from datetime import date

from daohang.geometry import is_in_taiwan
from daohang.importing.models import ImportedRow
from daohang.importing.source import EmptySourceError
from daohang.rail.payloads import (
    LineStationPayload,
    ShapePayload,
    StationOfLinePayload,
    StationPayload,
)
from daohang.rail.station_ids import STOP_ALIASES, to_stop_id
from daohang.rail.train import StoppingPattern, Train
from daohang.tdx.payloads import Name
from daohang.timetable.enums import Operator, qualify_id
from daohang.timetable.models import LineRow, PatternRow, RouteRow, ServiceRow, StopRow, TripRow
from daohang.timetable.track import TrackNetwork


@dataclass(frozen=True)
class Railway:
    operator: Operator
    color_hex: str
    routes: list[RouteRow]
    stations: list[StationPayload]
    station_orders: list[StationOfLinePayload]
    line_names: dict[str, Name]
    shapes: list[ShapePayload]
    trains_by_date: dict[date, list[Train]]


def build_railway_rows(railway: Railway, remarks: Counter[str]) -> list[ImportedRow]:
    stops = build_stop_rows(railway.operator, railway.stations)
    stop_ids_by_line = {
        order.line_id: [
            stop_id for stop_id in list_line_stop_ids(railway.operator, order) if stop_id in stops
        ]
        for order in railway.station_orders
    }
    dates_by_train: defaultdict[Train, list[date]] = defaultdict(list)
    for service_date, trains in railway.trains_by_date.items():
        for train in dict.fromkeys(trains):
            if stops.keys() >= set(train.pattern.stop_ids):
                dates_by_train[train].append(service_date)
            else:
                remarks["runs with an unknown station skipped"] += 1
    if not dates_by_train or not stop_ids_by_line:
        raise EmptySourceError(f"{railway.operator} returned no stations, lines or trains")

    shapes_wkt = [shape.geometry for shape in railway.shapes]
    track = TrackNetwork(list(stops.values()), stop_ids_by_line.values(), shapes_wkt)
    lines = [
        build_line_row(railway, line_id, stop_ids, track)
        for line_id, stop_ids in stop_ids_by_line.items()
        if len(stop_ids) >= 2
    ]
    # The station list also holds yards and workshops, which are on no line and in no timetable.
    passenger_stop_ids = {
        *(stop_id for line in lines for stop_id in line.stop_ids),
        *(stop_id for train in dates_by_train for stop_id in train.pattern.stop_ids),
    }
    return [
        *(stop for stop in stops.values() if stop.id in passenger_stop_ids),
        *lines,
        *railway.routes,
        *build_schedule_rows(railway.operator, dates_by_train, track),
    ]


def build_stop_rows(operator: Operator, stations: list[StationPayload]) -> dict[str, StopRow]:
    rows = (
        StopRow(
            id=qualify_id(operator, station.station_id),
            operator=operator,
            name_zh=station.station_name.get_chinese(),
            name_en=format_english_name(station.station_name.get_english()),
            lat=station.station_position.lat,
            lon=station.station_position.lon,
        )
        for station in stations
    )
    return {
        row.id: row for row in rows if row.id not in STOP_ALIASES and is_in_taiwan(row.lat, row.lon)
    }


def format_english_name(name: str) -> str:
    """Turn the source's `Zhongli_Taoyuan` into `Zhongli (Taoyuan)`."""
    station, _, county = name.partition("_")
    return f"{station} ({county})" if county else station


def list_station_ids(stations: list[LineStationPayload]) -> list[str]:
    return [station.station_id for station in sorted(stations, key=lambda item: item.sequence)]


def list_line_stop_ids(operator: Operator, order: StationOfLinePayload) -> list[str]:
    station_ids = list_station_ids(order.stations)
    return list(dict.fromkeys(to_stop_id(operator, station_id) for station_id in station_ids))


def build_line_row(
    railway: Railway, line_id: str, stop_ids: list[str], track: TrackNetwork
) -> LineRow:
    name = railway.line_names.get(line_id, Name(zh_tw=line_id))
    return LineRow(
        id=qualify_id(railway.operator, line_id),
        operator=railway.operator,
        name_zh=name.get_chinese(),
        name_en=name.get_english(),
        color_hex=railway.color_hex,
        stop_ids=stop_ids,
        shape=track.trace_path(stop_ids).shape,
    )


def build_schedule_rows(
    operator: Operator, dates_by_train: dict[Train, list[date]], track: TrackNetwork
) -> list[ImportedRow]:
    patterns: dict[StoppingPattern, PatternRow] = {}
    services: dict[tuple[date, ...], ServiceRow] = {}
    trips: list[TripRow] = []
    for train, dates in dates_by_train.items():
        if train.pattern not in patterns:
            pattern_id = qualify_id(operator, str(len(patterns)))
            patterns[train.pattern] = build_pattern_row(pattern_id, train.pattern, track)
        if tuple(dates) not in services:
            service_id = qualify_id(operator, str(len(services)))
            services[tuple(dates)] = ServiceRow(id=service_id, added_dates=dates)
        trips.append(
            TripRow(
                id=qualify_id(operator, str(len(trips))),
                pattern_id=patterns[train.pattern].id,
                service_id=services[tuple(dates)].id,
                train_no=train.train_no,
                arrival_times=list(train.arrival_times),
                departure_times=list(train.departure_times),
                is_cancelled=train.is_cancelled,
                details={
                    "requires_ticket": train.requires_ticket,
                    "non_reserved_cars": train.non_reserved_cars,
                },
            )
        )
    return [*patterns.values(), *services.values(), *trips]


def build_pattern_row(pattern_id: str, pattern: StoppingPattern, track: TrackNetwork) -> PatternRow:
    path = track.trace_path(pattern.stop_ids)
    return PatternRow(
        id=pattern_id,
        route_id=pattern.route_id,
        direction=pattern.direction,
        stop_ids=list(pattern.stop_ids),
        can_board=list(pattern.is_served),
        can_alight=list(pattern.is_served),
        shape=path.shape,
        distances_m=path.stop_distances_m,
        details={"via": pattern.via, "passed_distances_m": path.passed_distances_m},
    )
