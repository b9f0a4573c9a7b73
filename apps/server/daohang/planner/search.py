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
    list_regular_options,
)
from daohang.planner.paths import NO_TIME_LIMIT, Path, PathFinder
from daohang.planner.schemas import WalkingSpeed
from daohang.timetable.enums import TransitMode

MAX_STEP_COUNT = 8
# A search for a known plan goes on for longer, because a delay may have moved it down the list.
MAX_REOPEN_STEP_COUNT = 16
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

    def iterate_steps(self, max_duration_sec: int = NO_TIME_LIMIT) -> Iterator[list[Journey]]:
        """Yield the journeys of successive departures, or of preceding arrivals if backward.

        A step finds the best far end for each ride count, then searches back from each for the
        best near end, so that a journey has no needless wait. Times here are multiplied by `sign`.
        """
        finder = self._create_finder()
        sign = -1 if self.is_backward else 1
        search_out, search_back = (finder.find_earliest_paths, finder.find_latest_paths)[::sign]

        def get_ends(path: Path) -> list[int]:
            return sorted([sign * path.departure_time, sign * path.arrival_time])

        time = sign * (self.instant - self.network.epoch)
        time_limit = min(time + max_duration_sec, NO_TIME_LIMIT)
        tight_paths: dict[tuple[int, int], Path] = {}
        while loose_paths := search_out(sign * time, sign * time_limit):
            near_times, new_paths = [], []
            for path in loose_paths:
                near_time, far_time = get_ends(path)
                key = (far_time, len(path.rides))
                if key not in tight_paths:
                    paths = search_back(sign * far_time, sign * near_time, len(path.rides))
                    tight_paths[key] = paths[-1]
                    new_paths.append(paths[-1])
                near_times.append(get_ends(tight_paths[key])[0])
            yield [self._build_journey(path) for path in new_paths]
            time = min(near_times) + 1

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
        journeys += step_journeys
        usable_journeys = [journey for journey in journeys if not journey.has_overnight_wait]
        if not is_reopening and len(list_regular_options(usable_journeys)) >= MAX_OPTION_COUNT:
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
