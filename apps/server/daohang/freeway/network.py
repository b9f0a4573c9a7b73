"""The geometry on which the app draws the map and matches a driver to a level."""

from collections.abc import Sequence
from itertools import groupby

from daohang.freeway.carriageway import Carriageway, build_carriageways, get_carriageway_key
from daohang.freeway.models import SegmentRow
from daohang.freeway.schemas import FreewayNetwork, FreewayRoad, FreewayShape
from daohang.freeway.viaducts import fill_shape_gaps, list_ramps
from daohang.geometry import round_coordinates, simplify_coordinates

# A viaduct can run as little as 10 m beside the road below it.
SIMPLIFY_TOLERANCE_M = 3


def build_freeway_network(
    segments: Sequence[SegmentRow], roads: list[FreewayRoad]
) -> FreewayNetwork:
    """`segments` are grouped by carriageway, in driving order."""
    carriageways = build_carriageways(segments)
    coordinates_by_id = {item.id: item.shape.coordinates for item in segments if item.shape}
    ramps = []
    for key, members in groupby(segments, get_carriageway_key):
        if key.level == "elevated":
            viaduct = list(members)
            surface = carriageways.get(key._replace(level="surface"), Carriageway([]))
            ramps += list_ramps(viaduct, surface)
            coordinates_by_id |= fill_shape_gaps(viaduct, surface)
    shapes = [
        FreewayShape(
            segment_id=segment.id,
            road_id=segment.road_id,
            direction=segment.direction,
            level=segment.level,
            geometry=round_coordinates(
                simplify_coordinates(coordinates_by_id[segment.id], SIMPLIFY_TOLERANCE_M)
            ),
        )
        for segment in segments
        if segment.shape
    ]
    return FreewayNetwork(roads=roads, shapes=shapes, ramps=ramps)
