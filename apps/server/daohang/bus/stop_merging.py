"""Merges the stop lists of a direction's patterns into the list that shows them all."""

from collections.abc import Hashable, Sequence
from difflib import SequenceMatcher
from typing import TypeVar

StopT = TypeVar("StopT", bound=Hashable)


def merge_stop_lists(stop_lists: Sequence[Sequence[StopT]]) -> tuple[list[StopT], list[list[int]]]:
    """Return a list that has each of `stop_lists` in order, and each one's indexes into it."""
    merged = list(stop_lists[0])
    index_lists = [list(range(len(merged)))]
    for stops in stop_lists[1:]:
        extended: list[StopT] = []
        moved_indexes: list[int] = []
        indexes: list[int] = []
        matcher = SequenceMatcher(None, merged, stops, autojunk=False)
        for operation, start, end, other_start, other_end in matcher.get_opcodes():
            kept_indexes = range(len(extended), len(extended) + end - start)
            extended += merged[start:end]
            moved_indexes += kept_indexes
            if operation == "equal":
                indexes += kept_indexes
            else:
                indexes += range(len(extended), len(extended) + other_end - other_start)
                extended += stops[other_start:other_end]
        index_lists = [[moved_indexes[index] for index in item] for item in index_lists]
        index_lists.append(indexes)
        merged = extended
    return merged, index_lists
