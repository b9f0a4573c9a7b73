import time


class AdjustableClock:
    """A clock that runs at real speed from any instant."""

    def __init__(self, start_at: float) -> None:
        self.set_time(start_at)

    def __call__(self) -> float:
        return time.time() + self._offset_sec

    def set_time(self, instant: float) -> None:
        self._offset_sec = instant - time.time()
