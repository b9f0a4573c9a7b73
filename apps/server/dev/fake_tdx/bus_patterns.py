"""How the fake describes a bus route, and the stop lists and times that follow from it."""

from dataclasses import dataclass, replace
from functools import cached_property
from itertools import accumulate, pairwise
from typing import Literal

from daohang.clock import parse_service_time
from daohang.geometry import measure_distance_m
from dev.fake_tdx.bus_stops import STOPS
from dev.fake_tdx.wire import FakeStation

EVERY_DAY, WEEKDAYS, WEEKEND = tuple(range(7)), tuple(range(5)), (5, 6)
# The stop for the return direction is across the road.
OPPOSITE_SIDE_OFFSET_DEG = 0.0002

ScheduleKind = Literal["headway", "firstStop", "everyStop", "datedOnly"]


@dataclass(frozen=True)
class Period:
    first: str
    last: str
    interval_min: int
    weekdays: tuple[int, ...] = EVERY_DAY

    def list_start_times(self) -> range:
        first_time, last_time = parse_service_time(self.first), parse_service_time(self.last)
        return range(first_time, last_time + 1, self.interval_min * 60)


@dataclass(frozen=True)
class Branch:
    stop_keys: str
    periods: tuple[Period, ...]
    name: tuple[str, str] | None = None


@dataclass(frozen=True)
class FakeRoute:
    """A route whose first and last stop differ also runs in reverse."""

    uid: str
    name: tuple[str, str]
    kind: ScheduleKind
    operators: tuple[tuple[str, str], ...]
    branches: tuple[Branch, ...]
    closed_stop_key: str | None = None
    buffer_zone_keys: tuple[str, str] | None = None

    @cached_property
    def patterns(self) -> list["FakePattern"]:
        return [
            FakePattern(self, branch, f"{self.uid}{'0ABC'[index]}{direction + 1}", direction)
            for index, branch in enumerate(self.branches)
            for direction in ((0,) if is_loop(branch) else (0, 1))
        ]


@dataclass(frozen=True)
class FakePattern:
    route: FakeRoute
    branch: Branch
    uid: str
    direction: int

    @cached_property
    def stop_keys(self) -> list[str]:
        return self.branch.stop_keys.split()[:: -1 if self.direction else 1]

    @cached_property
    def stops(self) -> list[FakeStation]:
        stops = [STOPS[key] for key in self.stop_keys]
        return [move_across_road(stop) for stop in stops] if self.direction else stops

    @cached_property
    def offsets_sec(self) -> list[int]:
        lengths_m = (measure_distance_m(start, end) for start, end in pairwise(self.stops))
        durations_min = (1 + min(length, 2000) / 400 + length / 1300 for length in lengths_m)
        return [0, *accumulate(round(duration) * 60 for duration in durations_min)]

    def get_pole_id(self, stop_index: int, operator_index: int = 0) -> str:
        """Return the local `StopID`; each route, direction and operator has its own."""
        return f"{self.route.uid[3:]}{self.direction}{operator_index}{self.stops[stop_index].id}"

    def get_pole_uid(self, stop_index: int, operator_index: int = 0) -> str:
        return self.route.uid[:3] + self.get_pole_id(stop_index, operator_index)

    def list_start_times(self, weekday: int) -> list[int]:
        periods = [period for period in self.branch.periods if weekday in period.weekdays]
        return sorted({time for period in periods for time in period.list_start_times()})


def is_loop(branch: Branch) -> bool:
    keys = branch.stop_keys.split()
    return keys[0] == keys[-1]


def move_across_road(stop: FakeStation) -> FakeStation:
    return replace(stop, id=f"1{stop.id}", lat=round(stop.lat + OPPOSITE_SIDE_OFFSET_DEG, 5))
