"""Rail and metro stations by distance."""

from sqlalchemy.orm import Session

from daohang.bus.schemas import NearbyStation
from daohang.dataset import Dataset
from daohang.geometry import Located
from daohang.metro.stations import list_station_stops
from daohang.network.stations import build_station_index
from daohang.point_index import PointIndex
from daohang.timetable.entities import Stop

# Enough stops for the stations that a caller lists, at up to three stops each.
MAX_STOP_COUNT = 15


def build_station_point_index(dataset: Dataset, _: Session) -> PointIndex[Stop]:
    return PointIndex(dataset.timetable.stations)


def find_stations(dataset: Dataset, position: Located, radius_m: float) -> list[NearbyStation]:
    """Return stations nearest first. A transfer station is as near as its nearest line's stop."""
    points = dataset.get_index(build_station_point_index)
    distances_m: dict[Stop, float] = {}
    for stop, distance_m in points.find_nearest(position, MAX_STOP_COUNT, radius_m):
        distances_m.setdefault(list_station_stops(dataset, stop)[0], distance_m)
    stations = dataset.get_index(build_station_index)
    return [
        NearbyStation(**dict(stations[stop]), distance_m=round(distance_m))
        for stop, distance_m in distances_m.items()
    ]
