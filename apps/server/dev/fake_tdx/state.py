"""The fake's clock and fault switches."""

from collections import Counter
from dataclasses import dataclass, field
from typing import Annotated, Literal

from fastapi import Depends, Request

from daohang.clock import Clock

Fault = Literal[
    "none",
    "delay",
    "timeout",
    "serverError",
    "rateLimit",
    "unauthorized",
    "emptyBody",
    "htmlBody",
    "truncatedBody",
    "malformedRow",
    "stale",
]

STALE_AGE_SEC = 180


@dataclass
class FakeState:
    clock: Clock
    fault: Fault = "none"
    # The fault applies to the paths that contain this text.
    fault_path: str = ""
    request_counts: Counter[str] = field(default_factory=Counter)

    def get_fault(self, path: str) -> Fault:
        return self.fault if self.fault_path in path else "none"


async def get_source_time(request: Request) -> int:
    state: FakeState = request.app.state.fake
    is_stale = state.get_fault(request.url.path) == "stale"
    return int(state.clock()) - (STALE_AGE_SEC if is_stale else 0)


# The instant as of which a handler generates its live data.
SourceTime = Annotated[int, Depends(get_source_time)]
