"""Runs the kernel in either direction of time and reads its labels back as paths."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import NamedTuple

import numpy as np

from daohang.planner.arrays import (
    Block,
    Integers,
    NetworkArrays,
    Transfer,
    pack_arrays,
    reverse_block,
    reverse_transfer,
)
from daohang.planner.raptor import NONE, UNREACHED, Labels, search_earliest_arrivals

MAX_RIDE_COUNT = 6

# Seconds between an endpoint and each stop from which it can be reached.
Access = Mapping[int, int]


class Ride(NamedTuple):
    block: int
    trip: int
    board_position: int
    alight_position: int


@dataclass(frozen=True)
class Path:
    """Times are at the endpoints, so they include access and egress."""

    departure_time: int
    arrival_time: int
    rides: tuple[Ride, ...]


class Router:
    def __init__(
        self, stop_count: int, blocks: Sequence[Block], transfers: Sequence[Transfer]
    ) -> None:
        self._stop_count = stop_count
        self._blocks = blocks
        self._forward = pack_arrays(stop_count, blocks, transfers)
        self._backward = pack_arrays(
            stop_count, [*map(reverse_block, blocks)], [*map(reverse_transfer, transfers)]
        )

    def find_earliest_paths(
        self,
        origin: Access,
        destination: Access,
        start_time: int,
        max_ride_count: int = MAX_RIDE_COUNT,
    ) -> list[Path]:
        """Return the earliest arrival for each ride count that improves it, fewest rides first."""
        ride_lists = self._search(self._forward, origin, destination, start_time, max_ride_count)
        return [self._build_path(rides, origin, destination) for rides in ride_lists]

    def find_latest_paths(
        self,
        origin: Access,
        destination: Access,
        end_time: int,
        max_ride_count: int = MAX_RIDE_COUNT,
    ) -> list[Path]:
        """Return the latest departure for each ride count that improves it, fewest rides first."""
        ride_lists = self._search(self._backward, destination, origin, -end_time, max_ride_count)
        return [
            self._build_path([*map(self._reverse_ride, reversed(rides))], origin, destination)
            for rides in ride_lists
        ]

    def _search(
        self,
        network: NetworkArrays,
        source: Access,
        target: Access,
        start_time: int,
        max_ride_count: int,
    ) -> list[list[Ride]]:
        start_times = self._spread({stop: start_time + sec for stop, sec in source.items()})
        labels = search_earliest_arrivals(
            network, start_times, self._spread(target), max_ride_count
        )
        return [
            trace_rides(network, labels, ride_count)
            for ride_count, stop in enumerate(labels.target_stops)
            if stop != NONE
        ]

    def _spread(self, values_by_stop: Mapping[int, int]) -> Integers:
        values = np.full(self._stop_count, UNREACHED, np.int32)
        values[list(values_by_stop)] = list(values_by_stop.values())
        return values

    def _reverse_ride(self, ride: Ride) -> Ride:
        last_trip, last_position = (
            size - 1 for size in self._blocks[ride.block].arrival_times.shape
        )
        return Ride(
            block=ride.block,
            trip=last_trip - ride.trip,
            board_position=last_position - ride.alight_position,
            alight_position=last_position - ride.board_position,
        )

    def _build_path(self, rides: list[Ride], origin: Access, destination: Access) -> Path:
        first, last = rides[0], rides[-1]
        first_block, last_block = self._blocks[first.block], self._blocks[last.block]
        board_time = int(first_block.departure_times[first.trip, first.board_position])
        alight_time = int(last_block.arrival_times[last.trip, last.alight_position])
        return Path(
            departure_time=board_time - origin[first_block.stops[first.board_position]],
            arrival_time=alight_time + destination[last_block.stops[last.alight_position]],
            rides=tuple(rides),
        )


def trace_rides(network: NetworkArrays, labels: Labels, ride_count: int) -> list[Ride]:
    rides: list[Ride] = []
    stop = labels.target_stops[ride_count]
    for round_index in range(ride_count, 0, -1):
        ride = Ride(*labels.rides[round_index, stop].tolist())
        rides.insert(0, ride)
        board_stop = network.block_stops[network.block_offsets[ride.block] + ride.board_position]
        stop = labels.transfer_origins[round_index - 1, board_stop]
    return rides
