"""Every metro and light rail line, with approximate positions and an invented timetable."""

import csv
import math
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache
from itertools import accumulate, pairwise
from pathlib import Path

from daohang.clock import get_midnight, parse_service_time, to_date
from daohang.geometry import measure_distance_m
from daohang.metro.service_days import DAY_BOUNDARY_TIME
from dev.fake_tdx.wire import FakeStation

FIRST_TIME = parse_service_time("06:00")
LAST_TIME = parse_service_time("24:00")
HOLIDAY_EXTRA_HEADWAY_MIN = 2
SPEED_M_PER_MIN = 900
SATURDAY = 5
MAX_DELAY_SEC = 50
LIVE_WINDOW_SEC = 1800


def read_stations() -> dict[str, dict[str, FakeStation]]:
    """Return each system's stations by ID. A row with two IDs is a transfer station."""
    stations: dict[str, dict[str, FakeStation]] = {}
    with Path(__file__).with_name("metro_stations.csv").open(encoding="utf-8") as file:
        for row in csv.DictReader(file):
            for station_id in row["ids"].split():
                stations.setdefault(row["system"], {})[station_id] = FakeStation(
                    station_id, row["name_zh"], row["name_en"], float(row["lat"]), float(row["lon"])
                )
    return stations


STATIONS = read_stations()

# By system and line ID. As in TDX, Kaohsiung's lines have no colour and no English name.
LINES = {
    ("TRTC", "BL"): ("板南線", "Bannan Line", "#0070BD"),
    ("TRTC", "BR"): ("文湖線", "Wenhu Line", "#C48C31"),
    ("TRTC", "G"): ("松山新店線", "Songshan-Xindian Line", "#008659"),
    ("TRTC", "O"): ("中和新蘆線", "Zhonghe-Xinlu Line", "#F8B61C"),
    ("TRTC", "R"): ("淡水信義線", "Tamsui-Xinyi Line", "#E3002C"),
    ("NTMC", "Y"): ("環狀線", "Circular Line", "#FFDB00"),
    ("TYMC", "A"): ("機場捷運", "Airport MRT", "#8246AF"),
    ("TMRT", "G"): ("烏日文心北屯線", "Green Line", "#84BD00"),
    ("KRTC", "R"): ("紅線", "", ""),
    ("KRTC", "O"): ("橘線", "", ""),
    ("KLRT", "C"): ("環狀輕軌", "", ""),
    ("NTDLRT", "V"): ("淡海輕軌", "Danhai LRT", "#E5554F"),
    ("NTALRT", "K"): ("安坑輕軌", "Ankeng LRT", "#C3B091"),
}


@dataclass(frozen=True, eq=False)
class FakeRoute:
    system: str
    id: str
    station_ids: list[str]
    headway_min: int
    has_timetable: bool = True
    express_station_ids: list[str] | None = None

    @property
    def line_id(self) -> str:
        return self.id.partition("-")[0]

    def list_stations(self, direction: int) -> list[FakeStation]:
        stations = [STATIONS[self.system][station_id] for station_id in self.station_ids]
        return stations[::-1] if direction else stations


def list_ids(prefix: str, first: int, last: int) -> list[str]:
    return [f"{prefix}{number:02}" for number in range(first, last + 1)]


def list_system_ids(system: str, prefix: str = "") -> list[str]:
    return [station_id for station_id in STATIONS[system] if station_id.startswith(prefix)]


KAOHSIUNG_ORANGE_IDS = ["O1", "O2", *(f"O{number}" for number in range(4, 15)), "OT1"]
AIRPORT_EXPRESS_IDS = ["A1", "A3", "A8", "A12", "A13"]
ROUTES = [
    FakeRoute("TRTC", "BL-1", list_ids("BL", 1, 23), 8),
    FakeRoute("TRTC", "BL-2", list_ids("BL", 5, 23), 12),
    FakeRoute("TRTC", "BR-1", list_ids("BR", 1, 24), 6, has_timetable=False),
    FakeRoute("TRTC", "G-1", list_ids("G", 1, 19), 8),
    FakeRoute("TRTC", "G-3", ["G03", "G03A"], 15),
    FakeRoute("TRTC", "O-1", list_ids("O", 1, 21), 10),
    FakeRoute("TRTC", "O-2", [*list_ids("O", 1, 12), *list_ids("O", 50, 54)], 12),
    FakeRoute("TRTC", "R-1", list_ids("R", 2, 28), 8),
    FakeRoute("TRTC", "R-3", ["R22", "R22A"], 10),
    FakeRoute("NTMC", "Y-1", list_system_ids("NTMC"), 10),
    FakeRoute("TYMC", "A-1", list_system_ids("TYMC"), 15),
    FakeRoute("TYMC", "A-2", list_system_ids("TYMC")[:13], 20, True, AIRPORT_EXPRESS_IDS),
    FakeRoute("TMRT", "G-1", list_system_ids("TMRT"), 8, has_timetable=False),
    FakeRoute("KRTC", "R", list_system_ids("KRTC", "R"), 8),
    FakeRoute("KRTC", "O", KAOHSIUNG_ORANGE_IDS, 10),
    FakeRoute("KLRT", "C", [*list_system_ids("KLRT"), "C1"], 15),
    FakeRoute("NTDLRT", "V-1", list_ids("V", 1, 11), 15),
    FakeRoute("NTDLRT", "V-2", [*list_ids("V", 1, 9), "V28", "V27", "V26"], 20),
    FakeRoute("NTALRT", "K-1", list_system_ids("NTALRT"), 15),
]


@dataclass(frozen=True)
class FakeCalls:
    """A route's departures from one station in one direction."""

    route: FakeRoute
    direction: int
    station: FakeStation
    destination: FakeStation
    # The service time of each train, by the train's index in the day.
    times: range


def list_routes(system: str) -> list[FakeRoute]:
    return [route for route in ROUTES if route.system == system]


def get_run_sec(start: FakeStation, end: FakeStation) -> int:
    return 60 * math.ceil(0.5 + measure_distance_m(start, end) / SPEED_M_PER_MIN)


@cache
def list_calls(system: str, is_holiday: bool) -> list[FakeCalls]:
    calls = []
    for route in list_routes(system):
        headway_sec = (route.headway_min + is_holiday * HOLIDAY_EXTRA_HEADWAY_MIN) * 60
        for direction in (0, 1):
            stop_ids = route.express_station_ids or route.station_ids
            stations = [item for item in route.list_stations(direction) if item.id in stop_ids]
            offsets = accumulate((get_run_sec(*pair) for pair in pairwise(stations)), initial=0)
            for station, offset in zip(stations[:-1], offsets, strict=False):
                times = range(FIRST_TIME + offset, LAST_TIME + offset + 1, headway_sec)
                calls.append(FakeCalls(route, direction, station, stations[-1], times))
    return calls


def list_next_trains(system: str, now: int) -> Iterator[tuple[FakeCalls, list[tuple[int, int]]]]:
    """Yield each platform's trains of the next half hour, as (index in the day, wait) pairs."""
    service_date = to_date(now - DAY_BOUNDARY_TIME)
    service_time = now - get_midnight(service_date)
    for calls in list_calls(system, is_holiday=service_date.weekday() >= SATURDAY):
        waits_sec = (
            (index, time + (index * 37 + calls.direction * 11) % MAX_DELAY_SEC - service_time)
            for index, time in enumerate(calls.times)
        )
        yield calls, [train for train in waits_sec if 0 <= train[1] <= LIVE_WINDOW_SEC]
