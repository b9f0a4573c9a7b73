"""Matching by name, however the rider typed it."""

import re
import unicodedata
from collections.abc import Iterable
from typing import Generic, TypeVar

import numpy as np
from numpy.typing import NDArray

ItemT = TypeVar("ItemT")

EXACT, PREFIX, SUBSTRING, NO_MATCH = range(4)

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
        self.items: list[ItemT] = []
        names, item_indexes = [], []
        for item, item_names in entries:
            for name in dict.fromkeys(map(fold_name, set(item_names))):
                names.append(name)
                item_indexes.append(len(self.items))
            self.items.append(item)
        self._text = SEPARATOR.join(names)
        self._item_indexes = np.array(item_indexes, np.intp)
        self._lengths = np.array([len(name) for name in names], np.intp)
        self._offsets = np.cumsum(self._lengths + 1) - self._lengths - 1

    def rank_items(self, query: str) -> tuple[NDArray[np.intp], NDArray[np.intp]]:
        """Return the indexes of the matching `items`, and each one's best rank."""
        folded_query = fold_name(query)
        # Each match takes the rest of its name, so that a name matches once.
        pattern = f"{re.escape(folded_query)}[^{SEPARATOR}]*"
        matches = re.finditer(pattern, self._text) if folded_query else ()
        offsets = np.fromiter(map(re.Match.start, matches), np.intp)
        name_indexes = np.searchsorted(self._offsets, offsets, side="right") - 1
        is_whole = self._lengths[name_indexes] == len(folded_query)
        is_prefix = offsets == self._offsets[name_indexes]
        name_ranks = np.select([is_whole, is_prefix], [EXACT, PREFIX], SUBSTRING)
        ranks = np.full(len(self.items), NO_MATCH)
        np.minimum.at(ranks, self._item_indexes[name_indexes], name_ranks)
        item_indexes = np.flatnonzero(ranks != NO_MATCH)
        return item_indexes, ranks[item_indexes]

    def find_matches(self, query: str) -> dict[ItemT, int]:
        """Return each matching item's best rank: `EXACT`, `PREFIX` or `SUBSTRING`."""
        indexes, ranks = self.rank_items(query)
        items = [self.items[index] for index in indexes.tolist()]
        return dict(zip(items, ranks.tolist(), strict=True))
