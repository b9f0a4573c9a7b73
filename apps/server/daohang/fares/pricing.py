from collections.abc import Sequence

from daohang.dataset import Dataset
from daohang.fares.schemas import Fare
from daohang.timetable.entities import StopTime


def price_rides(dataset: Dataset, rides: Sequence[tuple[StopTime, StopTime]]) -> list[Fare | None]:
    """Return the fare of each (boarding, alighting) pair of one trip, in order."""
    return [None for _ in rides]
