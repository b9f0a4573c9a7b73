"""The planner's index builders."""

from functools import partial

import numpy as np
from sqlalchemy.orm import Session

from daohang.clock import ONE_DAY, list_dates
from daohang.dataset import Dataset
from daohang.fares.pricing import price_rides
from daohang.planner.network import PlannerNetwork
from daohang.planner.paths import PathFinder
from daohang.planner.pool import SearchPool
from daohang.timetable.overlay import TIMETABLE_ONLY


def build_planner_network(dataset: Dataset, _: Session) -> PlannerNetwork:
    """Build the first days and compile the kernel, so that no rider waits for either."""
    network = PlannerNetwork(dataset, partial(price_rides, dataset))
    first_date = dataset.timetable.first_date
    days = list_dates(first_date, first_date + 2 * ONE_DAY)
    layers = network.list_layers(days, TIMETABLE_ONLY)
    first_node = np.zeros(1, np.int32)
    terminal = network.lower_bounds.build_terminal(first_node, first_node)
    transfers = network.graph.transfers["normal"]
    finder = PathFinder([layers[0].schedule], transfers, terminal, terminal)
    finder.find_earliest_paths(0)
    finder.find_tight_paths(1, 0, max_ride_count=1)
    return network


def create_search_pool(_dataset: Dataset, _session: Session) -> SearchPool:
    return SearchPool()
