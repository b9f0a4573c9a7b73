from datetime import date

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from daohang.database import Base


class SourceRow(Base):
    """One unit of import, such as an operator or a city. Deleting it deletes its rows."""

    __tablename__ = "sources"

    id: Mapped[str] = mapped_column(primary_key=True)
    # Changes whenever the rows do; replicas compare it to decide when to reload.
    revision: Mapped[str]
    upstream_version: Mapped[str | None]
    first_date: Mapped[date]
    last_date: Mapped[date]


class ImportedRow(Base):
    """A row that belongs to a source. The writer fills in `source_id`."""

    __abstract__ = True

    source_id: Mapped[str] = mapped_column(
        ForeignKey(SourceRow.id, ondelete="CASCADE"), primary_key=True, init=False, sort_order=-1
    )
