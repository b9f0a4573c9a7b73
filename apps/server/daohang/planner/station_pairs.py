"""Every rail departure of one date between two stations."""

import math
from bisect import bisect_left
from collections.abc import Iterator
from datetime import date

import numpy as np

from daohang.clock import DAY_SEC, ONE_DAY, get_midnight, to_datetime
from daohang.metro.stations import list_station_stops
from daohang.planner.journeys import RIDE_EFFORT_SEC, Journey, Segment, get_stop_time, list_segments
from daohang.planner.layers import get_day_start, is_tour
from daohang.planner.legs import list_ride_fields
from daohang.planner.modes import RAIL_MODES, to_mode_mask
from daohang.planner.network import PlannerNetwork
from daohang.planner.options import measure_lead_sec
from daohang.planner.paths import Path, PathFinder
from daohang.planner.schemas import PairPlan, PairRide, StationPairResults
from daohang.timetable.entities import Pattern, Run, Stop
from daohang.timetable.overlay import Overlay
from daohang.timetable.schemas import describe_stop

MAX_PAIR_RIDE_COUNT = 5
# A combination is compared with the journeys that leave this close to it.
RIVAL_WINDOW_SEC = MAX_PAIR_RIDE_COUNT * RIDE_EFFORT_SEC

# The seconds from the chosen station to each station at which a ride may start or end.
PairEnd = dict[Stop, int]


def find_station_pairs(
    network: PlannerNetwork, overlay: Overlay, origin: Stop, destination: Stop, travel_date: date
) -> StationPairResults:
    """Two stations of one operator are joined by that operator's mode alone."""
    is_one_operator = origin.operator == destination.operator
    starts = list_pair_end(network, origin, is_one_operator)
    ends = list_pair_end(network, destination, is_one_operator)
    journeys: list[Journey] = []
    cancelled: set[Journey] = set()
    if not starts.keys() & ends.keys():
        own_mask = network.graph.mode_masks.item(network.graph.nodes[origin])
        mode_mask = own_mask if is_one_operator else to_mode_mask(RAIL_MODES)
        direct = list(list_direct_journeys(network, overlay, starts, ends, travel_date))
        combined = list_combinations(network, overlay, starts, ends, travel_date, mode_mask)
        cancelled = {journey for journey in direct if journey.is_cancelled(overlay)}
        running = [journey for journey in direct if journey not in cancelled]
        journeys = [*direct, *filter_combinations(combined, running)]
    journeys = [journey for journey in journeys if is_on_date(journey, travel_date)]
    journeys.sort(key=lambda journey: (journey.depart_at, -journey.arrive_at))
    overtaken = find_overtaken([item for item in journeys if item not in cancelled])
    plans = [describe_pair_plan(journey, overlay, journey in overtaken) for journey in journeys]
    return StationPairResults(**dict(overlay.describe_source()), plans=plans)


def list_pair_end(network: PlannerNetwork, station: Stop, is_one_operator: bool) -> PairEnd:
    interchanges = [] if is_one_operator else network.dataset.interchanges[station]
    end = {interchange.stop: interchange.duration_sec for interchange in interchanges}
    return end | dict.fromkeys(list_station_stops(network.dataset, station), 0)


def list_direct_journeys(
    network: PlannerNetwork, overlay: Overlay, starts: PairEnd, ends: PairEnd, travel_date: date
) -> Iterator[Journey]:
    """Read the timetable, which keeps the overtaken and cancelled trains that a search drops."""
    timetable = network.dataset.timetable
    patterns = dict.fromkeys(call[0] for stop in starts for call in timetable.list_calls(stop))
    for pattern in patterns:
        if not (span := find_shortest_span(pattern, starts, ends)):
            continue
        for service_date in (travel_date - ONE_DAY, travel_date):
            earliest_time = get_midnight(travel_date) - get_midnight(service_date)
            is_late_enough = pattern.departure_times[:, span[0]] >= earliest_time
            for trip in timetable.list_active_trips(pattern, service_date):
                if is_late_enough[trip.index] and not is_tour(trip):
                    run = Run(trip, service_date)
                    board, alight = get_stop_time(run, span[0]), get_stop_time(run, span[1])
                    delay_sec = overlay.get_delay_sec(run)
                    times = (board.departure_at + delay_sec, alight.arrival_at + delay_sec)
                    yield Journey(network.price_rides, *times, [Segment(board, alight, *times)])


def find_shortest_span(pattern: Pattern, starts: PairEnd, ends: PairEnd) -> tuple[int, int] | None:
    """Return the boarding and alighting index; a loop can call at a station twice."""
    spans = []
    board_index = None
    for index, stop in enumerate(pattern.stops):
        if stop in ends and pattern.can_alight[index] and board_index is not None:
            spans.append((board_index, index))
        if stop in starts and pattern.can_board[index]:
            board_index = index
    return min(spans, key=lambda span: span[1] - span[0], default=None)


def list_combinations(
    network: PlannerNetwork,
    overlay: Overlay,
    starts: PairEnd,
    ends: PairEnd,
    travel_date: date,
    mode_mask: int,
) -> list[Journey]:
    """Search after each departure, keeping the last departure for each arrival and ride count."""
    graph, epoch = network.graph, network.epoch
    origin, destination = (
        network.lower_bounds.build_terminal(
            np.array(graph.list_nodes(list(end))), np.array(list(end.values())), graph.station_count
        )
        for end in (starts, ends)
    )
    journeys = []
    for day in (travel_date - ONE_DAY, travel_date):
        layers = network.list_rail_layers([day], overlay)
        schedules = [layer.schedule for layer in layers]
        finder = PathFinder(schedules, graph.rail_transfers, origin, destination, mode_mask)
        latest_paths: dict[tuple[int, int], Path] = {}
        time = max(get_day_start(day), get_midnight(travel_date)) - epoch
        while paths := finder.find_earliest_paths(time, max_ride_count=MAX_PAIR_RIDE_COUNT):
            latest_paths |= {(path.arrival_time, len(path.rides)): path for path in paths}
            time = min(path.departure_time for path in paths) + 1
        for path in latest_paths.values():
            if len(path.rides) > 1:
                segments = list_segments(layers, epoch, path)
                times = (segments[0].depart_at, segments[-1].arrive_at)
                journeys.append(Journey(network.price_rides, *times, segments))
    return list({journey.id: journey for journey in journeys}.values())


def filter_combinations(combinations: list[Journey], direct: list[Journey]) -> list[Journey]:
    """Keep the combinations whose lead over every other journey is worth their transfers."""
    journeys = sorted([*combinations, *direct], key=lambda journey: journey.depart_at)
    departures = [journey.depart_at for journey in journeys]
    kept_combinations = []
    for journey in combinations:
        first_index = bisect_left(departures, journey.depart_at - RIVAL_WINDOW_SEC)
        rivals = journeys[first_index : bisect_left(departures, journey.arrive_at)]
        if not any(is_pair_dominated(journey, rival) for rival in rivals):
            kept_combinations.append(journey)
    return kept_combinations


def is_pair_dominated(journey: Journey, rival: Journey) -> bool:
    if rival.arrive_at > journey.arrive_at + RIVAL_WINDOW_SEC or rival is journey:
        return False
    extra_ride_count = journey.ride_count - rival.ride_count
    return (
        extra_ride_count >= 0
        and measure_lead_sec(journey, rival) <= extra_ride_count * RIDE_EFFORT_SEC
    )


def is_on_date(journey: Journey, travel_date: date) -> bool:
    """Accept the calendar date's departures, and its service's departures after midnight."""
    board = journey.segments[0].board
    time = board.departure_at - get_midnight(travel_date)
    return 0 <= time < DAY_SEC or (time >= 0 and board.run.service_date == travel_date)


def find_overtaken(journeys: list[Journey]) -> set[Journey]:
    """Return those of `journeys`, which are in departure order, that a later one passes."""
    overtaken = set()
    earliest_arrival = math.inf
    for journey in reversed(journeys):
        if earliest_arrival < journey.arrive_at:
            overtaken.add(journey)
        earliest_arrival = min(earliest_arrival, journey.arrive_at)
    return overtaken


def describe_pair_plan(journey: Journey, overlay: Overlay, is_overtaken: bool) -> PairPlan:
    return PairPlan(
        id=journey.id,
        depart_at=to_datetime(journey.depart_at),
        arrive_at=to_datetime(journey.arrive_at),
        rides=[describe_pair_ride(segment, overlay) for segment in journey.segments],
        transfer_count=journey.ride_count - 1,
        fare=journey.total_fare,
        is_overtaken=is_overtaken,
    )


def describe_pair_ride(segment: Segment, overlay: Overlay) -> PairRide:
    fields = list_ride_fields(segment.board, overlay)
    if overlay.get_status(segment.alight) == "cancelled":
        fields |= {"status": "cancelled", "delay_min": None}
    return PairRide(
        **fields,
        from_stop=describe_stop(segment.board.stop),
        to_stop=describe_stop(segment.alight.stop),
        depart_at=to_datetime(segment.depart_at),
        arrive_at=to_datetime(segment.arrive_at),
    )
