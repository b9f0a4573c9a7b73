from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray
from sqlalchemy import select
from sqlalchemy.orm import Session

from daohang.bus.models import UNKNOWN_AMOUNT, BusFareRow
from daohang.dataset import Dataset
from daohang.fares.schemas import Fare
from daohang.timetable.entities import StopTime


@dataclass(frozen=True, slots=True)
class FareTable:
    boarding_zones: Sequence[int]
    alighting_zones: Sequence[int]
    amounts: NDArray[np.int16]


def build_bus_fare_index(_: Dataset, session: Session) -> dict[str, FareTable]:
    """Return the fare tables by pattern ID."""
    return {
        row.pattern_id: FareTable(
            row.boarding_zones,
            row.alighting_zones,
            np.array(row.amounts, np.int16).reshape(round(len(row.amounts) ** 0.5), -1),
        )
        for row in session.scalars(select(BusFareRow).execution_options(yield_per=200))
    }


def find_bus_fare(dataset: Dataset, boarding: StopTime, alighting: StopTime) -> Fare | None:
    """Return the adult cash fare, or None if the source has none for this ride."""
    table = dataset.get_index(build_bus_fare_index).get(boarding.pattern.id)
    if table is None:
        return None
    zones = table.boarding_zones[boarding.stop_index], table.alighting_zones[alighting.stop_index]
    amount = int(table.amounts[zones])
    if amount == UNKNOWN_AMOUNT:
        return None
    return Fare(amount=amount, is_approximate=False, is_included=False)
