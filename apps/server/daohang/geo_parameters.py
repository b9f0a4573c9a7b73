"""Query parameters that hold coordinates. Errors never repeat a value, which locates a rider."""

from typing import Annotated

from fastapi import Depends, Query

from daohang.errors import InvalidParameterError
from daohang.point_index import Bounds
from daohang.schemas import LatLon

MAX_BOUNDS_LENGTH = 128


async def read_position(
    lat: Annotated[float, Query(ge=-90, le=90, allow_inf_nan=False)],
    lon: Annotated[float, Query(ge=-180, le=180, allow_inf_nan=False)],
) -> LatLon:
    return LatLon(lat=lat, lon=lon)


async def read_bounds(
    bounds: Annotated[
        str, Query(max_length=MAX_BOUNDS_LENGTH, description="`west,south,east,north` in degrees.")
    ],
) -> Bounds:
    try:
        west, south, east, north = map(float, bounds.split(","))
    except ValueError:
        raise InvalidParameterError("bounds must be west,south,east,north", "bounds") from None
    if not (-180 <= west <= east <= 180 and -90 <= south <= north <= 90):
        raise InvalidParameterError(
            "bounds must be degrees with west <= east and south <= north", "bounds"
        )
    return Bounds(west, south, east, north)


PositionParameter = Annotated[LatLon, Depends(read_position)]
BoundsParameter = Annotated[Bounds, Depends(read_bounds)]
