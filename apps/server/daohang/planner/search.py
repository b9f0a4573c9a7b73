"""Collects candidate journeys by alternating searches in both directions of time."""

from collections.abc import Iterator
from dataclasses import dataclass, replace
from itertools import islice, pairwise

from daohang.planner.access import Access
from daohang.planner.journeys import Journey, list_segments
from daohang.planner.layers import Layer
from daohang.planner.modes import ROAD_MODES, to_mode_mask
from daohang.planner.network import PlannerNetwork
from daohang.planner.options import (
    DURATION_MARGIN_SEC,
    MAX_DURATION_FACTOR,
    MAX_OPTION_COUNT,
    drop_dominated,
    list_regular_options,
)
from daohang.planner.paths import NO_TIME_LIMIT, Path, PathFinder
from daohang.planner.schemas import WalkingSpeed
from daohang.timetable.enums import TransitMode

MAX_STEP_COUNT = 10
# A search for a known plan goes on for longer, because a delay may have moved it down the list.
MAX_REOPEN_STEP_COUNT = 16
LIKELY_INTERVAL_SEC = 3700
# A later step may add one ride to the last step's best journey, up to this many.
LIKELY_RIDE_COUNT = 4
LOW_WALK_MARGIN_M = 250
LONG_WALK_M = 700


@dataclass(frozen=True)
class Search:
    network: PlannerNetwork
    layers: list[Layer]
    origin: Access
    destination: Access
    modes: frozenset[TransitMode]
    walking_speed: WalkingSpeed
    instant: int
    is_backward: bool

    @property
    def sign(self) -> int:
        return -1 if self.is_backward else 1

    def iterate_steps(self, max_duration_sec: int = NO_TIME_LIMIT) -> Iterator[list[Journey]]:
        """Yield the journeys of successive departures, or of preceding arrivals if backward."""
        finder = self._create_finder()
        time = self._to_search_time(self.instant)
        time_limit = min(time + max_duration_sec, NO_TIME_LIMIT)
        journeys: dict[Path, Journey] = {}
        paths = finder.find_tight_paths(self.sign, time, time_limit)
        while paths:
            journeys |= {path: self._build_journey(path) for path in paths if path not in journeys}
            step_journeys = [journeys[path] for path in paths]
            yield step_journeys
            # Stepping past poor journeys one by one would use up the steps.
            rivals = drop_dominated(step_journeys, journeys.values()) or step_journeys
            time = 1 + min(map(self._get_near_time, rivals))
            # The next journey is usually much like the last, and a search for that is cheap.
            best = min(rivals, key=lambda journey: journey.duration_sec)
            likely_time = self._get_near_time(best) + best.duration_sec + LIKELY_INTERVAL_SEC
            max_ride_count = max(best.ride_count, min(best.ride_count + 1, LIKELY_RIDE_COUNT))
            paths = finder.find_tight_paths(self.sign, time, likely_time, max_ride_count)
            if not paths:
                paths = finder.find_tight_paths(self.sign, time, time_limit, max_ride_count)

    def _to_search_time(self, instant: int) -> int:
        return self.sign * (instant - self.network.epoch)

    def _get_near_time(self, journey: Journey) -> int:
        """Return the time of the end at which the search starts."""
        return self._to_search_time(journey.arrive_at if self.is_backward else journey.depart_at)

    def _create_finder(self) -> PathFinder:
        origin, destination = (
            self.network.lower_bounds.build_terminal(access.nodes, access.durations_sec)
            for access in (self.origin, self.destination)
        )
        schedules = [layer.schedule for layer in self.layers]
        transfers = self.network.graph.transfers[self.walking_speed]
        return PathFinder(schedules, transfers, origin, destination, to_mode_mask(self.modes))

    def _build_journey(self, path: Path) -> Journey:
        graph, epoch = self.network.graph, self.network.epoch
        transfer_links = (
            graph.get_transfer_link(first.alight_stop, second.board_stop, self.walking_speed)
            for first, second in pairwise(path.rides)
        )
        return Journey(
            price_rides=self.network.price_rides,
            depart_at=epoch + path.departure_time,
            arrive_at=epoch + path.arrival_time,
            segments=list_segments(self.layers, epoch, path),
            links=[
                self.origin.get_link(path.rides[0].board_stop),
                *transfer_links,
                self.destination.get_link(path.rides[-1].alight_stop),
            ],
        )


def collect_journeys(search: Search, is_reopening: bool) -> list[Journey]:
    """Return enough journeys to fill a page, and alternatives to them."""
    journeys: list[Journey] = []
    step_count = MAX_REOPEN_STEP_COUNT if is_reopening else MAX_STEP_COUNT
    for step_journeys in islice(search.iterate_steps(), step_count):
        journeys += [journey for journey in step_journeys if journey not in journeys]
        usable_journeys = [journey for journey in journeys if not journey.has_overnight_wait]
        if not is_reopening and is_page_full(usable_journeys):
            break
    if not journeys:
        return []
    first_sec = min(
        search.instant - item.depart_at if search.is_backward else item.arrive_at - search.instant
        for item in journeys
    )
    shortest_sec = min(journey.duration_sec for journey in journeys)
    max_duration_sec = first_sec + shortest_sec * (MAX_DURATION_FACTOR - 1) + DURATION_MARGIN_SEC
    for variant in list_variants(search, list_regular_options(journeys), is_reopening):
        for step_journeys in islice(variant.iterate_steps(max_duration_sec), 1 + is_reopening):
            journeys += step_journeys
    return list({journey.id: journey for journey in reversed(journeys)}.values())


def is_page_full(journeys: list[Journey]) -> bool:
    return (
        len(journeys) >= MAX_OPTION_COUNT
        and len(list_regular_options(journeys)) >= MAX_OPTION_COUNT
    )


def list_variants(search: Search, options: list[Journey], is_exhaustive: bool) -> list[Search]:
    """Return narrower searches for what the fastest journeys hide."""
    variants = []
    for excluded_modes in (frozenset({TransitMode.THSR}), ROAD_MODES):
        is_used = any(item.mode in excluded_modes for option in options for item in option.segments)
        if (is_used or is_exhaustive) and search.modes - excluded_modes:
            variants.append(replace(search, modes=search.modes - excluded_modes))
    if is_exhaustive or min(option.walk_m for option in options) > LONG_WALK_M:
        origin = search.origin.limit_walk(LOW_WALK_MARGIN_M)
        destination = search.destination.limit_walk(LOW_WALK_MARGIN_M)
        variants.append(replace(search, origin=origin, destination=destination))
    return variants
