"""The fares of a journey's rides."""

from collections.abc import Sequence
from itertools import groupby

from daohang.bus.fares import find_bus_fare
from daohang.dataset import Dataset
from daohang.fares.schemas import Fare
from daohang.fares.tables import CabinClass, FareTables, get_thsr_table_id, load_fare_tables
from daohang.fares.tra_tariff import TABLE_ID_BY_TRAIN_TYPE
from daohang.timetable.entities import Route, StopTime
from daohang.timetable.enums import Operator, TransitMode, get_local_id

Ride = tuple[StopTime, StopTime]

INCLUDED_FARE = Fare(amount=0, is_approximate=False, is_included=True)
# These two share their gates, but TDX has no table across them.
THROUGH_OPERATORS = {Operator.TRTC, Operator.NTMC}
THROUGH_BASE_AMOUNT = 20


def price_rides(dataset: Dataset, rides: Sequence[Ride]) -> list[Fare | None]:
    """Return the fare of each (boarding, alighting) pair of one trip, in order.

    Metro rides within one set of gates have one fare, on the first of them.
    """
    fares: list[Fare | None] = []
    for ticket_rides in split_at_gates(dataset, rides):
        fare = price_ticket(dataset, ticket_rides)
        fares += [fare, *[INCLUDED_FARE if fare else None] * (len(ticket_rides) - 1)]
    return fares


def split_at_gates(dataset: Dataset, rides: Sequence[Ride]) -> list[list[Ride]]:
    groups: list[list[Ride]] = []
    for ride in rides:
        if groups and is_inside_gates(dataset, groups[-1][-1][1], ride[0]):
            groups[-1].append(ride)
        else:
            groups.append([ride])
    return groups


def is_inside_gates(dataset: Dataset, alighting: StopTime, boarding: StopTime) -> bool:
    if boarding.pattern.route.mode != TransitMode.METRO:
        return False
    start, end = alighting.stop, boarding.stop
    if start.operator != end.operator and {start.operator, end.operator} != THROUGH_OPERATORS:
        return False
    return start is end or any(item.stop is end for item in dataset.interchanges[start])


def price_ticket(dataset: Dataset, rides: list[Ride]) -> Fare | None:
    if rides[0][0].pattern.route.mode in (TransitMode.BUS, TransitMode.COACH):
        return find_bus_fare(dataset, *rides[0])
    tables = dataset.get_index(load_fare_tables)
    fares = [
        find_section_fare(tables, list(section))
        for _, section in groupby(rides, lambda ride: ride[0].stop.operator)
    ]
    if len(fares) == 1:
        return fares[0]
    if not all(fares):
        return None
    # The base fare is charged once.
    amount = THROUGH_BASE_AMOUNT + sum(fare.amount - THROUGH_BASE_AMOUNT for fare in fares if fare)
    return Fare(amount=amount, is_approximate=True, is_included=False)


def find_section_fare(tables: FareTables, rides: list[Ride]) -> Fare | None:
    boarding, alighting = rides[0][0], rides[-1][1]
    return tables.find_fare(get_table_id(boarding.pattern.route), boarding.stop, alighting.stop)


def get_table_id(route: Route) -> str | None:
    if route.operator == Operator.TRA:
        return TABLE_ID_BY_TRAIN_TYPE.get(get_local_id(route.id))
    if route.operator == Operator.THSR:
        return get_thsr_table_id(CabinClass.STANDARD)
    return route.operator
