from sqlalchemy.orm import Session

from daohang.dataset import Dataset
from daohang.network.schemas import Station
from daohang.network.stations import build_station_index
from daohang.search.names import NameIndex
from daohang.timetable.entities import Stop
from daohang.timetable.enums import Operator

MAX_STATION_COUNT = 20
OPERATOR_ORDER: list[Operator | None] = list(Operator)


def build_station_name_index(dataset: Dataset, _: Session) -> NameIndex[Stop]:
    return NameIndex((stop, (stop.name_zh, stop.name_en)) for stop in dataset.timetable.stations)


def search_stations(dataset: Dataset, query: str) -> list[Station]:
    """Order by rank, then by operator, then the better served station first."""
    ranks = dataset.get_index(build_station_name_index).find_matches(query)
    stops = sorted(
        ranks,
        key=lambda stop: (
            ranks[stop],
            OPERATOR_ORDER.index(stop.operator),
            -len(dataset.timetable.list_calls(stop)),
        ),
    )
    stations = dataset.get_index(build_station_index)
    return [stations[stop] for stop in stops[:MAX_STATION_COUNT]]
