"""Chooses and labels the few journeys that a rider would compare."""

from collections.abc import Callable, Collection
from typing import NamedTuple

from daohang.planner.journeys import Journey
from daohang.planner.schemas import PlanLabel
from daohang.timetable.entities import Run

MAX_OPTION_COUNT = 5

# How much of a rival's lead at one end of the trip offsets a journey's lead at the other.
LEAD_OFFSET_FACTOR = 0.25
# Between variations of one trip, such as chasing a coach by train, the plain one is preferred.
SIMILAR_EFFORT_FACTOR = 2


class Criterion(NamedTuple):
    """A reason to offer a journey that is slower than the others."""

    label: PlanLabel
    # Lower is better; None is unknown.
    measure: Callable[[Journey], int | None]
    min_saving: int
    # The journey may take this many times as long as the fastest, plus `DURATION_MARGIN_SEC`.
    max_duration_factor: float


def get_whole_fare(journey: Journey) -> int | None:
    fare = journey.total_fare
    return fare.amount if fare and not fare.is_partial else None


MAX_DURATION_FACTOR = 3
DURATION_MARGIN_SEC = 900
MIN_LEAD_SEC = 60
MIN_WALK_SAVING_M = 300
MAX_EXTRA_WALK_M = 700
CRITERIA = (
    Criterion("fewestTransfers", lambda journey: max(journey.ride_count, 1), 1, 1.5),
    Criterion("cheapest", get_whole_fare, 15, MAX_DURATION_FACTOR),
    Criterion("leastWalking", lambda journey: journey.walk_m, MIN_WALK_SAVING_M, 1.25),
)
MIN_SAVING_RATIO = 0.15


def measure_cost_sec(journey: Journey) -> float:
    return journey.duration_sec + SIMILAR_EFFORT_FACTOR * journey.effort_sec


def measure_lead_sec(journey: Journey, other: Journey) -> int:
    """Return how much later `journey` leaves than `other`, plus how much sooner it arrives."""
    departure_lead_sec = max(journey.depart_at - other.depart_at, 0)
    return departure_lead_sec + max(other.arrive_at - journey.arrive_at, 0)


def is_dominated(journey: Journey, other: Journey) -> bool:
    """Test whether the lead of `journey` over `other` is not worth its extra effort."""
    offset_sec = LEAD_OFFSET_FACTOR * measure_lead_sec(other, journey)
    return measure_lead_sec(journey, other) - offset_sec < journey.effort_sec - other.effort_sec


def drop_dominated(journeys: list[Journey], rivals: Collection[Journey]) -> list[Journey]:
    return [item for item in journeys if not any(is_dominated(item, rival) for rival in rivals)]


def list_regular_options(journeys: list[Journey]) -> list[Journey]:
    """Return the journeys that their times justify: one for each main run."""
    options: dict[Run | None, Journey] = {}
    for journey in sorted(drop_dominated(journeys, journeys), key=lambda item: item.duration_sec):
        if not any(is_no_better(journey, option) for option in options.values()):
            rival = options.get(journey.main_run, journey)
            options[journey.main_run] = min(rival, journey, key=measure_cost_sec)
    return list(options.values())


def is_no_better(journey: Journey, other: Journey) -> bool:
    """Compare what a list of options shows, whatever the modes."""
    return (
        measure_lead_sec(journey, other) < MIN_LEAD_SEC
        and journey.ride_count >= other.ride_count
        and journey.walk_m > other.walk_m - MIN_WALK_SAVING_M
    )


def is_pointless_transfer(journey: Journey, journeys: list[Journey]) -> bool:
    """Test whether a direct journey leaves no earlier and arrives no later."""
    return journey.ride_count > 1 and any(
        other.ride_count == 1 and measure_lead_sec(journey, other) == 0 for other in journeys
    )


def is_padded(journey: Journey, options: list[Journey]) -> bool:
    """Test whether `journey` is one of `options` with a further ride at either end."""
    runs = {segment.board.run for segment in journey.segments}
    return any({segment.board.run for segment in option.segments} < runs for option in options)


def select_options(journeys: list[Journey], is_backward: bool) -> list[Journey]:
    """Return the options nearest to the requested time, and the best by each criterion."""

    def rank(journey: Journey) -> int:
        return -journey.arrive_at if is_backward else journey.depart_at

    candidates = [item for item in journeys if not is_pointless_transfer(item, journeys)]
    options = sorted(list_regular_options(candidates), key=rank)[:MAX_OPTION_COUNT]
    if not options:
        return []
    fastest = find_fastest(options, is_backward)
    # An alternative must not be far behind the page, or the next page would skip options.
    last_rank = max(map(rank, options)) + fastest.duration_sec // 2
    candidates = [
        item for item in candidates if rank(item) <= last_rank and not is_padded(item, options)
    ]
    kept_options = {fastest}
    for criterion in CRITERIA:
        best = find_best(criterion, candidates, fastest)
        holder = find_best(criterion, options, fastest)
        if best and is_saving(criterion, best, holder or fastest):
            options.append(best)
            kept_options.add(best)
        elif holder:
            kept_options.add(holder)
    options = list(dict.fromkeys(options))
    options.sort(key=lambda option: (option not in kept_options, rank(option)))
    return options[:MAX_OPTION_COUNT]


def find_fastest(options: list[Journey], is_backward: bool) -> Journey:
    """Return the earliest arrival, or the latest departure of a backward search."""
    if is_backward:
        return max(options, key=lambda option: (option.depart_at, -option.arrive_at))
    return min(options, key=lambda option: (option.arrive_at, -option.depart_at))


def find_best(criterion: Criterion, journeys: list[Journey], fastest: Journey) -> Journey | None:
    """Return the journey that saves most over `fastest` within the time and walk limits."""
    max_duration_sec = fastest.duration_sec * criterion.max_duration_factor + DURATION_MARGIN_SEC
    max_walk_m = fastest.walk_m + MAX_EXTRA_WALK_M
    best = fastest
    for journey in sorted(journeys, key=measure_cost_sec):
        is_acceptable = journey.duration_sec <= max_duration_sec and journey.walk_m <= max_walk_m
        if is_acceptable and is_saving(criterion, journey, best):
            best = journey
    return None if best is fastest else best


def is_saving(criterion: Criterion, journey: Journey, other: Journey) -> bool:
    value, other_value = criterion.measure(journey), criterion.measure(other)
    if value is None or other_value is None:
        return False
    return other_value - value >= max(criterion.min_saving, other_value * MIN_SAVING_RATIO)


def label_options(options: list[Journey], is_backward: bool) -> dict[Journey, list[PlanLabel]]:
    labels: dict[Journey, list[PlanLabel]] = {option: [] for option in options}
    if len(options) < 2:
        return labels
    fastest = find_fastest(options, is_backward)
    labels[fastest].append("fastest")
    for criterion in CRITERIA:
        if best := find_best(criterion, options, fastest):
            labels[best].append(criterion.label)
    return labels
