"""Matching by name, however the rider typed it."""

import re
import unicodedata
from bisect import bisect_right
from collections.abc import Iterable
from itertools import accumulate
from typing import Generic, TypeVar

ItemT = TypeVar("ItemT")

EXACT, PREFIX, SUBSTRING = range(3)

IGNORED_CHARACTERS = re.compile(r"[\W_ʼ]")
STATION_SUFFIX = re.compile(r"(?<=.)(火車站|車站|站|(main|train|railway)?station)$")
SEPARATOR = "\n"


def fold_name(name: str) -> str:
    """Fold 臺 to 台, width and case; drop spaces, punctuation and a trailing "station"."""
    folded = unicodedata.normalize("NFKC", name).casefold().replace("臺", "台")
    return STATION_SUFFIX.sub("", IGNORED_CHARACTERS.sub("", folded))


class NameIndex(Generic[ItemT]):
    """Finds items by any of their names, with one substring scan over all of them."""

    def __init__(self, entries: Iterable[tuple[ItemT, Iterable[str]]]) -> None:
        self._entries = [
            (item, name) for item, names in entries for name in dict.fromkeys(map(fold_name, names))
        ]
        self._text = SEPARATOR.join(name for _, name in self._entries)
        self._offsets = [0, *accumulate(len(name) + 1 for _, name in self._entries)]

    def find_matches(self, query: str) -> dict[ItemT, int]:
        """Return each matching item's best rank: `EXACT`, `PREFIX` or `SUBSTRING`."""
        folded_query = fold_name(query)
        ranks: dict[ItemT, int] = {}
        offset = self._text.find(folded_query) if folded_query else -1
        while offset >= 0:
            entry_index = bisect_right(self._offsets, offset) - 1
            item, name = self._entries[entry_index]
            ranks[item] = min(rank_match(name, folded_query), ranks.get(item, SUBSTRING))
            offset = self._text.find(folded_query, self._offsets[entry_index + 1])
        return ranks


def rank_match(name: str, query: str) -> int:
    if name == query:
        return EXACT
    return PREFIX if name.startswith(query) else SUBSTRING
