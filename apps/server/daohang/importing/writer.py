from collections import defaultdict
from datetime import date
from typing import Any
from uuid import uuid4

from sqlalchemy import Engine, delete, insert, update

from daohang.importing.models import ImportedRow, SourceRow
from daohang.importing.source import SourceData


def replace_source(
    engine: Engine, source_id: str, data: SourceData, dates: list[date]
) -> dict[str, int]:
    """Replace every row of `source_id` in one transaction; return the row count by table."""
    values_by_model: defaultdict[type[ImportedRow], list[dict[str, Any]]] = defaultdict(list)
    for row in data.rows:
        values = {column.key: getattr(row, column.key) for column in row.__table__.columns}
        values_by_model[type(row)].append({**values, "source_id": source_id})
    with engine.begin() as connection:
        connection.execute(delete(SourceRow).where(SourceRow.id == source_id))
        connection.execute(
            insert(SourceRow).values(
                id=source_id,
                revision=uuid4().hex,
                upstream_version=data.upstream_version,
                first_date=dates[0],
                last_date=dates[-1],
            )
        )
        for model, value_rows in values_by_model.items():
            connection.execute(insert(model), value_rows)
    return {model.__tablename__: len(rows) for model, rows in values_by_model.items()}


def extend_source(engine: Engine, source_id: str, dates: list[date]) -> None:
    """Record that the stored rows of `source_id` also hold for `dates`."""
    statement = update(SourceRow).where(SourceRow.id == source_id)
    with engine.begin() as connection:
        connection.execute(statement.values(first_date=dates[0], last_date=dates[-1]))
