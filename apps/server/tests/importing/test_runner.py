import pytest
from sqlalchemy.orm import Session

from daohang.importing.source import Source, SourceData
from daohang.rail.thsr_importer import THSR_SOURCE
from daohang.rail.tra_importer import TRA_SOURCE
from daohang.timetable.enums import Operator
from daohang.timetable.loader import load_timetable
from daohang.timetable.models import ServiceRow
from tests.builders import TODAY
from tests.conftest import run_import

pytestmark = pytest.mark.anyio


def has_stored_train(services, train_no="101"):
    with Session(services.database.engine) as session:
        return load_timetable(session).find_run(Operator.TRA, train_no, TODAY) is not None


@pytest.mark.parametrize(
    ("fault", "fault_path", "expected_outcome"),
    [
        ("emptyBody", "DailyTrainTimetable", "empty"),
        ("emptyBody", "Station", "empty"),
        ("emptyBody", str(TODAY), "imported"),
        ("serverError", str(TODAY), "failed"),
    ],
)
async def test_faulty_answer_keeps_stored_timetable(
    services, fake, fault, fault_path, expected_outcome
):
    await run_import(services, [TRA_SOURCE])

    fake.fault, fake.fault_path = fault, fault_path
    results = await run_import(services, [TRA_SOURCE])

    assert (results["TRA"].outcome, has_stored_train(services)) == (expected_outcome, True)


async def test_first_import_falls_back_to_general_timetable(services, fake):
    fake.fault, fake.fault_path = "emptyBody", "DailyTrainTimetable"

    await run_import(services, [TRA_SOURCE])

    assert has_stored_train(services)


async def test_failed_source_does_not_stop_the_next(services, fake):
    fake.fault, fake.fault_path = "serverError", "TRA"

    results = await run_import(services, [TRA_SOURCE, THSR_SOURCE])

    assert [result.outcome for result in results.values()] == ["failed", "imported"]


async def test_failed_write_keeps_stored_rows(services):
    await run_import(services, [TRA_SOURCE])

    async def load_duplicate_rows(_):
        return SourceData([ServiceRow(id="duplicate"), ServiceRow(id="duplicate")])

    await run_import(services, [Source("TRA", load_duplicate_rows)])

    assert has_stored_train(services)


async def test_source_imported_today_is_skipped(services):
    await run_import(services, [THSR_SOURCE])

    assert await run_import(services, [THSR_SOURCE], skip_current=True) == {}


async def test_reload_picks_up_new_source(services):
    await run_import(services, [THSR_SOURCE])
    services.datasets.reload_if_changed()

    await run_import(services, [TRA_SOURCE])
    services.datasets.reload_if_changed()

    assert "TRA:1000" in services.datasets.get_dataset().timetable.stops
