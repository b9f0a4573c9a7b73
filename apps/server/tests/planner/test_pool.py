import asyncio
import threading

import pytest

from daohang.errors import UnavailableError
from daohang.planner.pool import SearchPool

pytestmark = pytest.mark.anyio


async def test_search_runs_off_the_event_loop():
    assert await SearchPool().run_search(threading.get_ident) != threading.get_ident()


async def test_search_beyond_the_limit_is_refused():
    pool, release = SearchPool(max_pending_count=1), threading.Event()
    pending = asyncio.create_task(pool.run_search(release.wait))
    await asyncio.sleep(0)

    try:
        with pytest.raises(UnavailableError):
            await pool.run_search(list)
    finally:
        release.set()
        await pending
