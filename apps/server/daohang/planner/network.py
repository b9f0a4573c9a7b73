"""What the planner derives from a dataset, with the arrays of recently searched days."""

from collections.abc import Iterable
from datetime import date
from threading import Condition
from typing import NamedTuple

from cachetools import LRUCache, cached

from daohang.clock import get_midnight
from daohang.dataset import Dataset
from daohang.planner.journeys import PriceRides
from daohang.planner.layers import Layer, RunBlock, build_blocks, list_day_runs, pack_layer
from daohang.planner.lower_bounds import LowerBounds
from daohang.planner.modes import RAIL_MODES, ROAD_MODES
from daohang.planner.stop_graph import StopGraph
from daohang.timetable.entities import Pattern, Run
from daohang.timetable.enums import TransitMode
from daohang.timetable.overlay import TIMETABLE_ONLY, Overlay

# A day of the country's buses takes about 40 MB.
ROAD_DAY_CACHE_SIZE = 4
RAIL_DAY_CACHE_SIZE = 16
LIVE_MODES = frozenset({TransitMode.TRA})


class ScheduledPattern(NamedTuple):
    runs: list[Run]
    blocks: list[RunBlock]


class PlannerNetwork:
    """A day is three layers, so that a live update rebuilds only the small one for TRA."""

    def __init__(self, dataset: Dataset, price_rides: PriceRides) -> None:
        self.dataset = dataset
        self.price_rides = price_rides
        self.epoch = get_midnight(dataset.timetable.first_date)
        self.graph = StopGraph(dataset)
        self.lower_bounds = LowerBounds(self.graph, dataset.timetable.patterns)
        # With a condition, concurrent searches wait for one build of a missing day.
        cache_road = cached(LRUCache(ROAD_DAY_CACHE_SIZE), condition=Condition())
        cache_rail = cached(LRUCache(RAIL_DAY_CACHE_SIZE), condition=Condition())
        cache_live = cached(LRUCache(RAIL_DAY_CACHE_SIZE), condition=Condition())
        cache_patterns = cached(LRUCache(RAIL_DAY_CACHE_SIZE), condition=Condition())
        self._get_road_layer = cache_road(self._build_scheduled_layer)
        self._get_rail_layer = cache_rail(self._build_scheduled_layer)
        self._get_live_layer = cache_live(self._build_live_layer)
        self._get_live_patterns = cache_patterns(self._schedule_patterns)

    def list_rail_layers(self, days: Iterable[date], overlay: Overlay) -> list[Layer]:
        return [
            layer
            for day in days
            for layer in (
                self._get_live_layer(day, overlay),
                self._get_rail_layer(day, RAIL_MODES - LIVE_MODES),
            )
        ]

    def list_layers(self, days: list[date], overlay: Overlay) -> list[Layer]:
        road_layers = [self._get_road_layer(day, ROAD_MODES) for day in days]
        return [*self.list_rail_layers(days, overlay), *road_layers]

    def _schedule_patterns(
        self, day: date, modes: frozenset[TransitMode]
    ) -> dict[Pattern, ScheduledPattern]:
        timetable = self.dataset.timetable
        runs_by_pattern = {
            pattern: list_day_runs(timetable, pattern, day)
            for pattern in timetable.patterns
            if pattern.route.mode in modes
        }
        return {
            pattern: ScheduledPattern(runs, self._build_blocks(runs, TIMETABLE_ONLY))
            for pattern, runs in runs_by_pattern.items()
        }

    def _build_scheduled_layer(self, day: date, modes: frozenset[TransitMode]) -> Layer:
        patterns = self._schedule_patterns(day, modes).values()
        return pack_layer(self.graph, (block for item in patterns for block in item.blocks))

    def _build_live_layer(self, day: date, overlay: Overlay) -> Layer:
        changed_patterns = {
            run.trip.pattern
            for run, update in overlay.updates.items()
            if update.delay_min or update.is_cancelled or update.cancelled_stop_indexes
        }
        blocks = []
        for pattern, scheduled in self._get_live_patterns(day, LIVE_MODES).items():
            is_changed = pattern in changed_patterns
            blocks += (
                self._build_blocks(scheduled.runs, overlay) if is_changed else scheduled.blocks
            )
        return pack_layer(self.graph, blocks)

    def _build_blocks(self, runs: list[Run], overlay: Overlay) -> list[RunBlock]:
        return list(build_blocks(self.graph, self.epoch, runs, overlay))
