from sqlalchemy.orm import Mapped, mapped_column

from daohang.importing.models import ImportedRow

UNKNOWN_AMOUNT = -1


class BusFareRow(ImportedRow):
    """A pattern's adult fares. Every pricing method reduces to a table between zones."""

    __tablename__ = "bus_fares"

    pattern_id: Mapped[str] = mapped_column(primary_key=True)
    # Each stop's zone for a rider who boards there, and for one who alights there.
    boarding_zones: Mapped[list[int]]
    alighting_zones: Mapped[list[int]]
    # A square table, row by row: the row is the boarding zone.
    amounts: Mapped[list[int]]
