from pydantic import Field

from daohang.schemas import LiveResponse


class TrainRideStatus(LiveResponse):
    """What a tracked trip polls, in a fraction of a train detail's bytes."""

    delay_min: int | None = Field(description="Null without live evidence.")
    is_cancelled: bool = Field(description="The train does not call at `stopIndex`.")
    platform: str | None
