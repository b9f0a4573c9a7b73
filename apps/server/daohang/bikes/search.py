from sqlalchemy.orm import Session

from daohang.bikes.schemas import BikeStationSummary
from daohang.bikes.stations import Station, build_bike_index, summarize_station
from daohang.dataset import Dataset
from daohang.search.names import NameIndex

MAX_RESULT_COUNT = 10


def build_bike_name_index(dataset: Dataset, _: Session) -> NameIndex[Station]:
    stations = dataset.get_index(build_bike_index).by_id.values()
    return NameIndex((station, (station.name_zh, station.name_en)) for station in stations)


def search_bike_stations(
    dataset: Dataset, query: str, city: str | None = None
) -> list[BikeStationSummary]:
    """Order by rank, then those in `city`, then the shorter name first."""
    ranks = dataset.get_index(build_bike_name_index).find_matches(query)
    stations = sorted(
        ranks, key=lambda station: (ranks[station], station.city != city, len(station.name_zh))
    )
    return [summarize_station(station) for station in stations[:MAX_RESULT_COUNT]]
