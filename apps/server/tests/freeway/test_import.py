import pytest
from sqlalchemy import func, select

from daohang.freeway.domain import FREEWAY_DOMAIN
from daohang.freeway.models import SpeedCameraRow
from tests.conftest import run_import

pytestmark = pytest.mark.anyio


async def test_summary_counts_relocated_and_undirected_cameras(services):
    results = await run_import(services, FREEWAY_DOMAIN.sources)

    assert results["SPEED_CAMERAS"].summary == (
        "12 speed_cameras, 1 relocated by kilometre marker, 1 without a usable direction"
    )


@pytest.mark.parametrize("fault", ["serverError", "emptyBody", "htmlBody"])
async def test_failed_or_malformed_file_keeps_previous_cameras(services, fake, fault):
    await run_import(services, FREEWAY_DOMAIN.sources)
    fake.fault, fake.fault_path = fault, "speed-cameras"

    results = await run_import(services, FREEWAY_DOMAIN.sources)

    with services.database.engine.connect() as connection:
        camera_count = connection.scalar(select(func.count()).select_from(SpeedCameraRow))
    assert (results["SPEED_CAMERAS"].outcome, camera_count) == ("failed", 12)
