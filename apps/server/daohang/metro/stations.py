"""A metro transfer station has one stop per line, such as `TRTC:BL12` and `TRTC:R10`."""

from daohang.dataset import Dataset
from daohang.timetable.entities import Stop


def list_station_stops(dataset: Dataset, stop: Stop) -> list[Stop]:
    """Return the stops of the station that `stop` belongs to; the first one represents it."""
    neighbors = (interchange.stop for interchange in dataset.interchanges.get(stop, []))
    stops = [stop, *(neighbor for neighbor in neighbors if neighbor.operator == stop.operator)]
    return sorted(stops, key=lambda item: item.id)


def is_primary_stop(dataset: Dataset, stop: Stop) -> bool:
    """Test whether `stop` represents its station in a list. A railway's stop always does."""
    return list_station_stops(dataset, stop)[0] is stop
