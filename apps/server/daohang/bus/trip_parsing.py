"""Places a published trip's times on the stops of its pattern."""

import re
from collections import defaultdict
from functools import lru_cache
from itertools import accumulate
from typing import NamedTuple

from daohang.bus.details import PatternDetails
from daohang.bus.payloads import StopTimePayload
from daohang.clock import parse_service_time, unwrap_midnight

CLOCK_TIME = re.compile(r"[0-4]?\d:[0-5]\d(:[0-5]\d)?", re.ASCII)


class TripTimes(NamedTuple):
    stop_indexes: tuple[int, ...]
    arrival_times: tuple[int, ...]
    departure_times: tuple[int, ...]

    def shift_times(self, duration_sec: int) -> "TripTimes":
        return TripTimes(
            self.stop_indexes,
            tuple(time + duration_sec for time in self.arrival_times),
            tuple(time + duration_sec for time in self.departure_times),
        )


@lru_cache(maxsize=4096)
def parse_optional_time(text: str | None) -> int | None:
    return parse_service_time(text) if text and CLOCK_TIME.fullmatch(text) else None


class TripParser:
    def __init__(self, details: PatternDetails) -> None:
        self._aliases = details["pole_aliases"]
        self._index_by_sequence = {value: index for index, value in enumerate(details["sequences"])}
        self._indexes_by_pole: defaultdict[str | None, list[int]] = defaultdict(list)
        for index, pole_id in enumerate(details["pole_ids"]):
            self._indexes_by_pole[pole_id].append(index)

    def parse_trip(self, stop_times: list[StopTimePayload]) -> TripTimes | None:
        """Return the usable times in `stop_times`, or None if there are none."""
        stop_indexes: list[int] = []
        times = []
        for stop_time in sorted(stop_times, key=lambda item: item.stop_sequence or 0):
            index = self._find_stop_index(stop_time, stop_indexes[-1] if stop_indexes else -1)
            arrival_time = parse_optional_time(stop_time.arrival_time or stop_time.departure_time)
            departure_time = parse_optional_time(stop_time.departure_time or stop_time.arrival_time)
            if index is not None and arrival_time is not None and departure_time is not None:
                stop_indexes.append(index)
                times += [arrival_time, departure_time]
        if not times:
            return None
        times = list(accumulate(unwrap_midnight(times), max))
        return TripTimes(tuple(stop_indexes), tuple(times[::2]), tuple(times[1::2]))

    def _find_stop_index(self, stop_time: StopTimePayload, previous_index: int) -> int | None:
        """Match by pole. The sequence decides where a pole repeats or is unknown."""
        pole_id = self._aliases.get(stop_time.stop_uid or "", stop_time.stop_uid)
        indexes = [index for index in self._indexes_by_pole[pole_id] if index > previous_index]
        sequence_index = self._index_by_sequence.get(stop_time.stop_sequence or 0, -1)
        if indexes and sequence_index not in indexes:
            return indexes[0]
        return sequence_index if sequence_index > previous_index else None
