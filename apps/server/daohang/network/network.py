from sqlalchemy.orm import Session

from daohang.dataset import Dataset
from daohang.geometry import Polyline, round_coordinates, simplify_coordinates
from daohang.network.schemas import Line, Network
from daohang.network.stations import build_station_index
from daohang.timetable.enums import get_local_id

MAP_TOLERANCE_M = 15


def simplify_for_map(shape: Polyline) -> list[list[float]]:
    return round_coordinates(simplify_coordinates(shape.coordinates, MAP_TOLERANCE_M))


def build_network(dataset: Dataset, _: Session) -> Network:
    lines = [
        Line(
            id=line.id,
            operator=line.operator,
            name=line.name_zh,
            name_en=line.name_en,
            color_hex=line.color_hex,
            station_ids=[get_local_id(stop.id) for stop in line.stops],
            geometry=simplify_for_map(line.shape),
        )
        for line in dataset.timetable.lines.values()
    ]
    return Network(stations=list(dataset.get_index(build_station_index).values()), lines=lines)
