import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar

from daohang.errors import UnavailableError

ResultT = TypeVar("ResultT")

# Only the kernel releases the GIL, so more threads would slow the event loop and gain nothing.
THREAD_COUNT = 2
MAX_PENDING_COUNT = 32


class SearchPool:
    """Runs searches off the event loop, and refuses those that would queue for long."""

    def __init__(self, max_pending_count: int = MAX_PENDING_COUNT) -> None:
        self._executor = ThreadPoolExecutor(THREAD_COUNT, thread_name_prefix="planner")
        self._slots = asyncio.Semaphore(max_pending_count)

    async def run_search(self, search: Callable[[], ResultT]) -> ResultT:
        if self._slots.locked():
            raise UnavailableError("too many searches are pending; retry shortly")
        async with self._slots:
            return await asyncio.get_running_loop().run_in_executor(self._executor, search)
