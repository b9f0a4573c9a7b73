from collections import defaultdict

from sqlalchemy.orm import Session

from daohang.dataset import Dataset
from daohang.network.schemas import InterchangeStation, Station
from daohang.timetable.entities import Stop
from daohang.timetable.enums import get_local_id
from daohang.timetable.schemas import describe_stop


def build_station_index(dataset: Dataset, _: Session) -> dict[Stop, Station]:
    """Return every rail station's response record."""
    line_ids: defaultdict[Stop, list[str]] = defaultdict(list)
    for line in dataset.timetable.lines.values():
        for stop in dict.fromkeys(line.stops):
            line_ids[stop].append(line.id)
    return {
        stop: Station(
            **dict(describe_stop(stop)),
            id=get_local_id(stop.id),
            operator=stop.operator,
            lat=stop.lat,
            lon=stop.lon,
            line_ids=line_ids[stop],
            is_transfer=len(line_ids[stop]) > 1 or bool(interchanges),
            interchanges=[
                InterchangeStation(**dict(describe_stop(item.stop)), operator=item.stop.operator)
                for item in interchanges
                if item.stop.operator
            ],
        )
        for stop, interchanges in dataset.interchanges.items()
        if stop.operator
    }
