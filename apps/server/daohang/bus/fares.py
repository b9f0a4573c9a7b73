from daohang.dataset import Dataset
from daohang.fares.schemas import Fare
from daohang.timetable.entities import StopTime


def find_bus_fare(dataset: Dataset, boarding: StopTime, alighting: StopTime) -> Fare | None:
    return None
