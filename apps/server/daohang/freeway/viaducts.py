"""What the published viaduct data leaves out: its ramps, and parts of its shapes."""

from itertools import pairwise

import numpy as np
import shapely

from daohang.freeway.carriageway import Carriageway
from daohang.freeway.models import SegmentRow
from daohang.geometry import PROJECTION_SCALE, Coordinates, project_to_metres
from daohang.schemas import LatLon

TRANSFER_RAMP_WORD = "轉接"
MIN_GAP_M = 300
# Each deck of the Freeway 1 viaduct typically runs this far to the right of its carriageway.
DECK_OFFSET_M = 20


def list_ramps(viaduct: list[SegmentRow], surface: Carriageway) -> list[LatLon]:
    """Return the ends and transfer ramps. A viaduct's other interchanges lead only to streets."""
    markers_km = [viaduct[0].start_km, viaduct[-1].end_km]
    markers_km += [item.start_km for item in viaduct if TRANSFER_RAMP_WORD in item.start_name]
    points = [point for km in markers_km if (point := surface.locate_marker(km))]
    return [LatLon(lat=round(point.lat, 5), lon=round(point.lon, 5)) for point in points]


def fill_shape_gaps(viaduct: list[SegmentRow], surface: Carriageway) -> dict[str, Coordinates]:
    """Extend each shape that ends short of the next along the road below; key them by segment ID.

    In a gap, a driver on the viaduct would match only the surface road.
    """
    centre_line = surface.build_centre_line()
    if centre_line is None:
        return {}
    line = shapely.linestrings(project_to_metres(centre_line.coordinates))
    shapes = [(segment.id, segment.shape.coordinates) for segment in viaduct if segment.shape]
    extended_shapes = {}
    for (segment_id, coordinates), (_, next_coordinates) in pairwise(shapes):
        gap_ends = project_to_metres(np.array([coordinates[-1], next_coordinates[0]]))
        start_m, end_m = shapely.line_locate_point(line, shapely.points(gap_ends))
        if end_m - start_m >= MIN_GAP_M:
            below = project_to_metres(centre_line.slice_coordinates(start_m, end_m))
            deck = shapely.get_coordinates(shapely.linestrings(below).offset_curve(-DECK_OFFSET_M))
            extended_shapes[segment_id] = np.vstack([coordinates, deck / PROJECTION_SCALE])
    return extended_shapes
