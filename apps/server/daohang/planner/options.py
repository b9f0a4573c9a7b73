"""Chooses the few paths that a rider would compare."""

from daohang.planner.paths import Access, Path, Router

MAX_OPTION_COUNT = 5
MAX_SEARCH_COUNT = 10
# A path must save this much time to justify each further ride.
RIDE_PENALTY_SEC = 300
# An option with fewer rides is dropped once it takes this much longer than the fastest.
MAX_DURATION_FACTOR = 3
MAX_DURATION_MARGIN_SEC = 1800


def find_options_after(
    router: Router, origin: Access, destination: Access, start_time: int
) -> list[Path]:
    """Return departures from `start_time` on, each leaving as late as its arrival allows."""
    paths: set[Path] = set()
    for _ in range(MAX_SEARCH_COUNT):
        found_paths = [
            router.find_latest_paths(origin, destination, path.arrival_time, len(path.rides))[-1]
            for path in router.find_earliest_paths(origin, destination, start_time)
        ]
        paths.update(found_paths)
        if not found_paths or len(filter_paths(paths)) > MAX_OPTION_COUNT:
            break
        start_time = min(path.departure_time for path in found_paths) + 1
    return filter_paths(paths)[:MAX_OPTION_COUNT]


def find_options_before(
    router: Router, origin: Access, destination: Access, end_time: int
) -> list[Path]:
    """Return the last arrivals until `end_time`, each arriving as early as its departure allows."""
    paths: set[Path] = set()
    for _ in range(MAX_SEARCH_COUNT):
        found_paths = [
            router.find_earliest_paths(origin, destination, path.departure_time, len(path.rides))[
                -1
            ]
            for path in router.find_latest_paths(origin, destination, end_time)
        ]
        paths.update(found_paths)
        if not found_paths or len(filter_paths(paths)) > MAX_OPTION_COUNT:
            break
        end_time = max(path.arrival_time for path in found_paths) - 1
    return filter_paths(paths)[-MAX_OPTION_COUNT:]


def filter_paths(paths: set[Path]) -> list[Path]:
    """Drop dominated and absurdly slow paths; order the rest by departure."""
    shortest_sec = min((path.arrival_time - path.departure_time for path in paths), default=0)
    max_duration_sec = shortest_sec * MAX_DURATION_FACTOR + MAX_DURATION_MARGIN_SEC
    kept_paths = (
        path
        for path in paths
        if path.arrival_time - path.departure_time <= max_duration_sec
        and not any(is_dominated(path, other) for other in paths)
    )
    unique_paths = {(path.departure_time, path.arrival_time): path for path in kept_paths}
    return [unique_paths[times] for times in sorted(unique_paths)]


def is_dominated(path: Path, other: Path) -> bool:
    extra_ride_count = len(path.rides) - len(other.rides)
    departure_gain_sec = path.departure_time - other.departure_time
    arrival_gain_sec = other.arrival_time - path.arrival_time
    if extra_ride_count > 0:
        gain_sec = max(departure_gain_sec, 0) + max(arrival_gain_sec, 0)
        return gain_sec < extra_ride_count * RIDE_PENALTY_SEC
    is_no_better = departure_gain_sec <= 0 and arrival_gain_sec <= 0
    return (
        extra_ride_count == 0 and is_no_better and (departure_gain_sec < 0 or arrival_gain_sec < 0)
    )
