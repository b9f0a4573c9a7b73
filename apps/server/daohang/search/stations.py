from sqlalchemy.orm import Session

from daohang.dataset import Dataset
from daohang.geometry import Located, measure_distance_m
from daohang.metro.stations import is_primary_stop
from daohang.network.schemas import Station
from daohang.network.stations import build_station_index
from daohang.search.names import NameIndex
from daohang.timetable.entities import Stop
from daohang.timetable.enums import Operator

MAX_STATION_COUNT = 20
# Stations have no city, so those within this distance count as being in the rider's.
LOCAL_RADIUS_M = 25_000
OPERATOR_ORDER: list[Operator | None] = list(Operator)


def build_station_name_index(dataset: Dataset, _: Session) -> NameIndex[Stop]:
    stops = [stop for stop in dataset.timetable.stations if is_primary_stop(dataset, stop)]
    return NameIndex((stop, (stop.name_zh, stop.name_en)) for stop in stops)


def search_stations(dataset: Dataset, query: str, rider: Located | None = None) -> list[Station]:
    """Order by rank, then those near `rider`, then by operator, then the better served first."""
    ranks = dataset.get_index(build_station_name_index).find_matches(query)
    stops = sorted(
        ranks,
        key=lambda stop: (
            ranks[stop],
            rider is not None and measure_distance_m(rider, stop) > LOCAL_RADIUS_M,
            OPERATOR_ORDER.index(stop.operator),
            -len(dataset.timetable.list_calls(stop)),
        ),
    )
    stations = dataset.get_index(build_station_index)
    return [stations[stop] for stop in stops[:MAX_STATION_COUNT]]
