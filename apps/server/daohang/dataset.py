"""Everything imported, held in memory and replaced as a whole."""

from collections.abc import Callable, Sequence
from datetime import date
from typing import Any, TypeVar, cast

from sqlalchemy import Engine, select
from sqlalchemy.orm import Session

from daohang.errors import UnavailableError
from daohang.garbage_collection import build_long_lived_objects
from daohang.importing.models import SourceRow
from daohang.timetable.interchanges import find_interchanges
from daohang.timetable.loader import load_timetable
from daohang.timetable.timetable import Timetable

IndexT = TypeVar("IndexT")
IndexBuilder = Callable[["Dataset", Session], IndexT]


class Dataset:
    """The timetable, and what each domain derives from it or loads from its own tables."""

    def __init__(self, timetable: Timetable) -> None:
        self.timetable = timetable
        self.interchanges = find_interchanges(timetable.stations)
        self._indexes: dict[IndexBuilder[Any], object] = {}

    def add_index(self, builder: IndexBuilder[Any], session: Session) -> None:
        self._indexes[builder] = builder(self, session)

    def get_index(self, builder: IndexBuilder[IndexT]) -> IndexT:
        """Return the result of `builder`, which a `Domain` must list in `index_builders`."""
        return cast(IndexT, self._indexes[builder])


class DatasetStore:
    def __init__(self, engine: Engine, index_builders: Sequence[IndexBuilder[Any]]) -> None:
        self._engine = engine
        self._index_builders = index_builders
        self._dataset: Dataset | None = None
        self._revisions: list[tuple[str, date]] = []

    def get_dataset(self) -> Dataset:
        if self._dataset is None:
            raise UnavailableError("no timetable has been imported yet")
        return self._dataset

    def reload_if_changed(self) -> None:
        """Build a new dataset if a source changed. Requests use the old one until it is ready."""
        # One snapshot, so that a concurrent import cannot mix two versions of a source.
        engine = self._engine.execution_options(isolation_level="REPEATABLE READ")
        with Session(engine) as session:
            sources = session.scalars(select(SourceRow).order_by(SourceRow.id))
            revisions = [(source.revision, source.last_date) for source in sources]
            if revisions == self._revisions:
                return
            with build_long_lived_objects():
                dataset = Dataset(load_timetable(session))
                if not dataset.timetable.patterns:
                    return
                for builder in self._index_builders:
                    dataset.add_index(builder, session)
                self._dataset, self._revisions = dataset, revisions
