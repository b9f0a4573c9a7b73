"""Base classes and parameter types of the HTTP API."""

from datetime import datetime
from typing import Annotated, Literal

from pydantic import AwareDatetime, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from daohang.clock import TAIPEI

LiveStatus = Literal["live", "unavailable", "notProvided"]

Geometry = Annotated[list[list[float]], Field(description="[lon, lat] pairs, as in GeoJSON.")]

MAX_ID_LENGTH = 64

# The bounds keep time zone conversion from overflowing.
InstantParameter = Annotated[
    AwareDatetime,
    Field(ge=datetime(2000, 1, 1, tzinfo=TAIPEI), lt=datetime(2100, 1, 1, tzinfo=TAIPEI)),
]


class Schema(BaseModel):
    """A response record. Fields have no defaults, so that the generated types require them."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True, frozen=True
    )


class LiveResponse(Schema):
    updated_at: datetime | None = Field(description="The source's time of the live data.")
    live_status: LiveStatus


class LatLon(Schema):
    lat: float
    lon: float
