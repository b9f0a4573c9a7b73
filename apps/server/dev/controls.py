"""The endpoints behind the app's dev menu."""

from fastapi import APIRouter
from pydantic import AwareDatetime

from daohang.clock import to_datetime
from daohang.context import Services
from daohang.schemas import Schema
from dev.clock import AdjustableClock
from dev.fake_tdx.state import FakeState, Fault


class Controls(Schema):
    now: AwareDatetime
    fault: Fault


class ControlsChange(Schema):
    now: AwareDatetime | None = None
    fault: Fault | None = None
    fault_path: str = ""
    # Keeping the cached payloads shows the last-good fallback instead of a cold failure.
    keeps_cache: bool = False


def create_controls_router(
    services: Services, clock: AdjustableClock, fake: FakeState
) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("/controls")
    async def get_controls() -> Controls:
        return Controls(now=to_datetime(clock()), fault=fake.fault)

    @router.patch("/controls")
    async def change_controls(change: ControlsChange) -> Controls:
        if change.now:
            clock.set_time(change.now.timestamp())
        if change.fault:
            fake.fault, fake.fault_path = change.fault, change.fault_path
        services.responses.clear()
        if not change.keeps_cache:
            await services.feeds.clear_payloads()
        return await get_controls()

    return router
