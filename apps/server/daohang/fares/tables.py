"""Fare tables in memory."""

from enum import IntEnum

import numpy as np
from sqlalchemy import select
from sqlalchemy.orm import Session

from daohang.dataset import Dataset
from daohang.fares.models import UNKNOWN_AMOUNT, FareTableRow
from daohang.fares.schemas import Fare
from daohang.timetable.entities import Stop
from daohang.timetable.enums import Operator, qualify_id


class CabinClass(IntEnum):
    STANDARD = 1
    BUSINESS = 2
    NON_RESERVED = 3


def get_thsr_table_id(cabin_class: int) -> str:
    return qualify_id(Operator.THSR, str(cabin_class))


class FareTables:
    def __init__(self, rows: list[FareTableRow]) -> None:
        self._tables = {
            row.id: (
                {stop_id: index for index, stop_id in enumerate(row.stop_ids)},
                np.array(row.amounts, np.int32).reshape(len(row.stop_ids), -1),
                row.is_approximate,
            )
            for row in rows
        }

    def find_fare(self, table_id: str | None, origin: Stop, destination: Stop) -> Fare | None:
        if table_id not in self._tables:
            return None
        indexes, amounts, is_approximate = self._tables[table_id]
        if origin.id not in indexes or destination.id not in indexes:
            return None
        amount = int(amounts[indexes[origin.id], indexes[destination.id]])
        if amount == UNKNOWN_AMOUNT:
            return None
        return Fare(amount=amount, is_approximate=is_approximate, is_included=False)


def load_fare_tables(_: Dataset, session: Session) -> FareTables:
    return FareTables(list(session.scalars(select(FareTableRow))))
