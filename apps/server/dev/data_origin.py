"""Keeps the fake's invented timetables apart from imported ones."""

from datetime import date

from sqlalchemy import Engine, delete, select
from sqlalchemy.orm import Session

from daohang.importing.models import SourceRow

FAKE_MARKER_ID = "fake-tdx"


def claim_database(engine: Engine, uses_fake: bool, today: date) -> None:
    """Delete earlier fake data. Exit rather than let the fake replace imported data."""
    with Session(engine) as session, session.begin():
        source_ids = set(session.scalars(select(SourceRow.id)))
        if FAKE_MARKER_ID in source_ids:
            session.execute(delete(SourceRow))
        elif source_ids and uses_fake:
            raise SystemExit(
                "DATABASE_URL holds imported TDX data. Set TDX_CLIENT_ID to use it, or point "
                "DATABASE_URL at another database for the fake TDX."
            )
        if uses_fake:
            session.add(
                SourceRow(
                    id=FAKE_MARKER_ID,
                    revision="",
                    upstream_version=None,
                    first_date=today,
                    last_date=today,
                )
            )
