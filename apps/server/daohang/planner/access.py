"""The first and last mile: which nodes an endpoint reaches, how, and in what time."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from daohang.geometry import measure_distance_m, project_to_metres
from daohang.metro.stations import list_station_stops
from daohang.planner.arrays import Integers
from daohang.planner.modes import MODE_BITS, to_mode_mask
from daohang.planner.query import Endpoint, PlanQuery
from daohang.planner.schemas import StreetMode
from daohang.planner.stop_graph import StopGraph
from daohang.planner.streets import (
    VEHICLES,
    StreetLink,
    add_detour_m,
    build_interchange_link,
    measure_drive_sec,
    measure_walk_sec,
)
from daohang.timetable.entities import Stop
from daohang.timetable.enums import TransitMode

# Radii are straight lines. A rider walks further to a station or coach stop than to a bus stop.
STOP_WALK_RADIUS_M = 750
HUB_WALK_RADIUS_M = 1200
# Where the usual radii give no plan.
EXTENDED_WALK_RADIUS_M = 2500
# Nobody starts an engine for less.
MIN_DRIVE_RADIUS_M = 500


@dataclass(frozen=True)
class Access:
    """The arrays have one element per linked node."""

    nodes: Integers
    distances_m: Integers
    durations_sec: Integers
    is_driven: NDArray[np.bool_]
    street_mode: StreetMode

    def get_link(self, node: int) -> StreetLink | None:
        """Return None if the endpoint is `node` itself."""
        index = (self.nodes == node).argmax()
        mode = self.street_mode if self.is_driven[index] else "walk"
        link = StreetLink(mode, self.distances_m.item(index), self.durations_sec.item(index))
        return link if link.duration_sec else None

    def select_links(self, is_kept: NDArray[np.bool_]) -> "Access":
        return Access(
            nodes=self.nodes[is_kept],
            distances_m=self.distances_m[is_kept],
            durations_sec=self.durations_sec[is_kept],
            is_driven=self.is_driven[is_kept],
            street_mode=self.street_mode,
        )

    def limit_walk(self, margin_m: int) -> "Access":
        """Keep the walks that are at most `margin_m` longer than the shortest."""
        return self.select_links(
            self.is_driven | (self.distances_m <= self.distances_m.min() + margin_m)
        )


def find_access(
    graph: StopGraph,
    query: PlanQuery,
    endpoint: Endpoint,
    street_mode: StreetMode,
    is_extended: bool,
) -> Access:
    """Link `endpoint` to the nodes around it that one of the query's modes serves."""
    vehicle = VEHICLES.get(street_mode)
    drive_radius_m = 0.0
    if vehicle:
        # Beyond half of the trip, the vehicle would be the main mode.
        half_trip_m = measure_distance_m(query.origin, query.destination) / 2
        drive_radius_m = min(vehicle.max_radius_m, half_trip_m)
    point = project_to_metres(np.array([endpoint.lon, endpoint.lat]))
    radius_m = max(EXTENDED_WALK_RADIUS_M if is_extended else HUB_WALK_RADIUS_M, drive_radius_m)
    nodes = np.array(graph.tree.query_ball_point(point, radius_m), np.int32)
    nodes = nodes[graph.mode_masks[nodes] & to_mode_mask(query.modes) != 0]
    straight_m = np.linalg.norm(graph.points[nodes] - point, axis=1)
    distances_m = add_detour_m(straight_m)

    is_coach_stop = graph.mode_masks[nodes] & MODE_BITS[TransitMode.COACH] != 0
    is_hub = (nodes < graph.station_count) | is_coach_stop
    walk_radii_m = np.where(is_hub, HUB_WALK_RADIUS_M, STOP_WALK_RADIUS_M)
    is_walkable = straight_m <= (EXTENDED_WALK_RADIUS_M if is_extended else walk_radii_m)
    is_in_range = (straight_m > MIN_DRIVE_RADIUS_M) & (straight_m <= drive_radius_m)
    is_driven = is_in_range & (is_hub | is_extended)
    durations_sec = measure_walk_sec(distances_m, query.walking_speed)
    if vehicle:
        durations_sec = np.where(is_driven, measure_drive_sec(distances_m, vehicle), durations_sec)
    durations_sec += graph.access_sec[nodes]

    if isinstance(endpoint, Stop):
        for node, link in list_station_links(graph, query, endpoint).items():
            is_node = nodes == node
            distances_m[is_node], durations_sec[is_node] = link.distance_m, link.duration_sec
            is_driven[is_node] = False
    access = Access(nodes, distances_m, durations_sec, is_driven, street_mode)
    return access.select_links(is_walkable | is_driven)


def list_station_links(graph: StopGraph, query: PlanQuery, stop: Stop) -> dict[int, StreetLink]:
    """Return the links that replace estimates when the endpoint is a stop."""
    links = {
        graph.nodes[interchange.stop]: build_interchange_link(interchange, query.walking_speed)
        for interchange in graph.dataset.interchanges.get(stop, [])
    }
    own_nodes = graph.list_nodes(list_station_stops(graph.dataset, stop))
    return links | dict.fromkeys(own_nodes, StreetLink("walk", 0, 0))
