"""A THSR board: each train's onward stops with their seats, and the fare to each station."""

from daohang.clock import to_date, to_datetime
from daohang.dataset import Dataset
from daohang.fares.tables import CabinClass, get_thsr_table_id, load_fare_tables
from daohang.feed_cache.feed import Snapshot
from daohang.rail.describe import get_direction
from daohang.rail.schemas import (
    Direction,
    OnwardStop,
    RailBoard,
    ThsrBoard,
    ThsrDeparture,
    ThsrDestination,
    TrainDeparture,
)
from daohang.rail.thsr_seats import UNKNOWN_SEATS, SeatIndex
from daohang.schemas import LiveResponse
from daohang.timetable.entities import Stop
from daohang.timetable.enums import Operator, get_local_id
from daohang.timetable.schemas import describe_stop
from daohang.timetable.timetable import Timetable


def build_thsr_board(
    dataset: Dataset, board: RailBoard, seats: Snapshot[SeatIndex] | None
) -> ThsrBoard:
    timetable = dataset.timetable
    departures = [describe_departure(timetable, row, seats) for row in board.departures]
    return ThsrBoard(
        **{**dict(board), "departures": departures},
        destinations=list_destinations(dataset, timetable.stops[board.station.stop_id]),
        seat_source=LiveResponse(
            updated_at=to_datetime(seats.updated_at) if seats else None,
            live_status="live" if seats else "unavailable",
        ),
    )


def describe_departure(
    timetable: Timetable, row: TrainDeparture, seats: Snapshot[SeatIndex] | None
) -> ThsrDeparture:
    # The feed names no date; it describes the day on which it was published.
    seat_index = seats.data if seats and to_date(seats.updated_at) == row.service_date else {}
    run = timetable.find_run(Operator.THSR, row.train_no, row.service_date)
    onward_stops = []
    for stop_time in run.list_stop_times()[row.stop_index + 1 :] if run else []:
        station_id = get_local_id(stop_time.stop.id)
        status = seat_index.get((row.train_no, row.station_id, station_id), UNKNOWN_SEATS)
        onward_stops.append(
            OnwardStop(
                station_id=station_id,
                arrival_time=to_datetime(stop_time.arrival_at),
                standard=status.standard,
                business=status.business,
            )
        )
    return ThsrDeparture(**dict(row), onward_stops=onward_stops)


def list_destinations(dataset: Dataset, origin: Stop) -> list[ThsrDestination]:
    """List the stations that a direct train reaches from `origin`, from north to south."""
    directions: dict[Stop, Direction] = {
        stop: get_direction(pattern)
        for pattern, stop_index in dataset.timetable.list_calls(origin)
        for stop in pattern.stops[stop_index + 1 :]
    }
    tables = dataset.get_index(load_fare_tables)

    def find_amount(cabin_class: CabinClass, destination: Stop) -> int | None:
        fare = tables.find_fare(get_thsr_table_id(cabin_class), origin, destination)
        return fare.amount if fare else None

    return [
        ThsrDestination(
            **dict(describe_stop(stop)),
            station_id=get_local_id(stop.id),
            direction=directions[stop],
            standard_fare=find_amount(CabinClass.STANDARD, stop),
            business_fare=find_amount(CabinClass.BUSINESS, stop),
            non_reserved_fare=find_amount(CabinClass.NON_RESERVED, stop),
        )
        # THSR numbers its stations from north to south.
        for stop in sorted(directions, key=lambda stop: stop.id)
    ]
