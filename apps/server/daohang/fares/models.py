from sqlalchemy.orm import Mapped, mapped_column

from daohang.importing.models import ImportedRow

UNKNOWN_AMOUNT = 0


class FareTableRow(ImportedRow):
    """Adult single fares between stops, for one operator and class of train or seat."""

    __tablename__ = "fare_tables"

    id: Mapped[str] = mapped_column(primary_key=True)
    stop_ids: Mapped[list[str]]
    # A square matrix in row-major order, with a row per origin and a column per destination.
    amounts: Mapped[list[int]]
    is_approximate: Mapped[bool] = mapped_column(default=False)
