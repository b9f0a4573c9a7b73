"""Sets of transit modes, and the bit masks that stand for them in the arrays."""

from collections.abc import Iterable

from daohang.timetable.enums import TransitMode

ALL_MODES = frozenset(TransitMode)
ROAD_MODES = frozenset({TransitMode.BUS, TransitMode.COACH})
RAIL_MODES = ALL_MODES - ROAD_MODES

MODE_BITS = {mode: 1 << index for index, mode in enumerate(TransitMode)}


def to_mode_mask(modes: Iterable[TransitMode]) -> int:
    return sum(MODE_BITS[mode] for mode in set(modes))
