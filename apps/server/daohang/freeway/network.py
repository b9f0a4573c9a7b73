"""The geometry on which the app draws the map and matches a driver to a level."""

from collections.abc import Sequence
from itertools import groupby

from daohang.freeway.carriageway import Carriageway, build_carriageways, get_carriageway_key
from daohang.freeway.models import SegmentRow
from daohang.freeway.schemas import FreewayNetwork, FreewayRoad, FreewayShape
from daohang.geometry import round_coordinates, simplify_coordinates
from daohang.schemas import LatLon

# A viaduct can run as little as 10 m beside the road below it.
SIMPLIFY_TOLERANCE_M = 3
TRANSFER_RAMP_WORD = "轉接"


def build_freeway_network(
    segments: Sequence[SegmentRow], roads: list[FreewayRoad]
) -> FreewayNetwork:
    """`segments` are grouped by carriageway, in driving order."""
    shapes = [
        FreewayShape(
            segment_id=segment.id,
            road_id=segment.road_id,
            direction=segment.direction,
            level=segment.level,
            geometry=round_coordinates(
                simplify_coordinates(segment.shape.coordinates, SIMPLIFY_TOLERANCE_M)
            ),
        )
        for segment in segments
        if segment.shape
    ]
    return FreewayNetwork(roads=roads, shapes=shapes, ramps=list_ramps(segments))


def list_ramps(segments: Sequence[SegmentRow]) -> list[LatLon]:
    """Return a viaduct's ends and transfer ramps. Its other interchanges lead only to streets."""
    carriageways = build_carriageways(segments)
    ramps = []
    for key, members in groupby(segments, get_carriageway_key):
        if key.level != "elevated":
            continue
        viaduct = list(members)
        markers_km = [viaduct[0].start_km, viaduct[-1].end_km]
        markers_km += [item.start_km for item in viaduct if TRANSFER_RAMP_WORD in item.start_name]
        surface = carriageways.get(key._replace(level="surface"), Carriageway([]))
        points = [point for km in markers_km if (point := surface.locate_marker(km))]
        ramps += [LatLon(lat=round(point.lat, 5), lon=round(point.lon, 5)) for point in points]
    return ramps
