from unittest.mock import Mock

import pytest

from daohang.bus.fares import build_bus_fare_index, find_bus_fare
from daohang.bus.models import BusFareRow
from daohang.timetable.entities import Run
from tests.builders import TODAY
from tests.bus.builders import build_rows, build_schedule, build_stop_list, build_trip, load_rows

LETTERS = "abcde"


def build_prices(amount):
    return [
        {"TicketType": 1, "FareClass": 3, "Price": 8},
        {"TicketType": 1, "FareClass": 1, "Price": amount},
    ]


def build_pair(letters, amount, kind):
    origin, destination = ({"StopID": letter} for letter in letters)
    return {
        f"Origin{kind}": origin,
        f"Destination{kind}": destination,
        "Fares": build_prices(amount),
    }


def find_amount(ride, **fields):
    schedule = build_schedule(build_trip("08:00"))
    rows = build_rows([build_stop_list(LETTERS)], [schedule], fares=[{"RouteID": "1", **fields}])
    dataset = load_rows(rows)
    fare_rows = [row for row in rows if isinstance(row, BusFareRow)]
    dataset.add_index(build_bus_fare_index, Mock(scalars=lambda _: fare_rows))
    stop_times = Run(dataset.timetable.patterns[0].trips[0], TODAY).list_stop_times()
    fare = find_bus_fare(dataset, *(stop_times[LETTERS.index(letter)] for letter in ride))
    return fare and fare.amount


@pytest.mark.parametrize(
    ("ride", "expected_amount"), [("ad", 15), ("be", 15), ("bd", 15), ("ae", 30)]
)
def test_second_section_is_charged_only_across_the_whole_buffer_zone(ride, expected_amount):
    zone = {
        "Direction": 0,
        "FareBufferZoneOrigin": {"StopID": "b"},
        "FareBufferZoneDestination": {"StopID": "d"},
    }

    amount = find_amount(ride, SectionFares=[{"BufferZones": [zone], "Fares": build_prices(15)}])

    assert amount == expected_amount


@pytest.mark.parametrize(("ride", "expected_amount"), [("ab", 26), ("bd", 60), ("de", 35)])
def test_stage_fare_covers_the_stages_around_the_ride(ride, expected_amount):
    stages = [build_pair(*pair, "Stage") for pair in (("ac", 26), ("ce", 35), ("ae", 60))]

    assert find_amount(ride, StageFares=stages) == expected_amount


def test_stop_pair_fare_is_the_adult_price():
    assert find_amount("bd", ODFares=[build_pair("bd", 90, "Stop")]) == 90


def test_ticket_that_is_not_sold_has_no_fare():
    pairs = [
        build_pair("ae", 90, "Stop"),
        build_pair("ab", -1, "Stop"),
        build_pair("be", 70, "Stop"),
    ]

    assert find_amount("ab", ODFares=pairs) is None


def test_free_bus_costs_nothing():
    assert find_amount("ae", IsFreeBus=1) == 0


def test_fare_of_another_branch_is_not_used():
    assert find_amount("ae", SubRouteID="11", IsFreeBus=1) is None
