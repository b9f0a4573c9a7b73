import pytest

from daohang.fares.models import FareTableRow
from daohang.fares.pricing import price_rides
from daohang.fares.tables import FareTables
from tests.builders import TODAY


@pytest.fixture
def dataset(api):
    return api.app.state.services.datasets.get_dataset()


def find_ride(timetable, origin_id, destination_id):
    return next(
        (boarding, alighting)
        for boarding in timetable.list_day_stop_times(timetable.stops[origin_id], TODAY)
        for alighting in boarding.run.list_stop_times()[boarding.stop_index + 1 :]
        if alighting.stop.id == destination_id
    )


def price(dataset, *stop_id_pairs):
    return price_rides(dataset, [find_ride(dataset.timetable, *pair) for pair in stop_id_pairs])


def test_two_lines_inside_the_gates_have_one_fare_from_end_to_end(dataset):
    fares = price(dataset, ("TRTC:BL07", "TRTC:BL12"), ("TRTC:R10", "TRTC:R28"))

    assert [(fare.amount, fare.is_included) for fare in fares] == [(45, False), (0, True)]


def test_leaving_for_the_airport_mrt_costs_a_second_fare(dataset):
    fares = price(dataset, ("TRTC:BL18", "TRTC:BL12"), ("TYMC:A1", "TYMC:A13"))

    assert [(fare.amount, fare.is_included) for fare in fares] == [(25, False), (145, False)]


def test_walking_to_another_station_of_one_metro_costs_a_second_fare(dataset):
    fares = price(dataset, ("TRTC:BL18", "TRTC:BL12"), ("TRTC:G13", "TRTC:G19"))

    assert [fare.is_included for fare in fares] == [False, False]


def test_circular_line_and_taipei_metro_share_one_approximate_fare(dataset):
    fares = price(dataset, ("NTMC:Y12", "NTMC:Y07"), ("TRTC:G04", "TRTC:G19"))

    assert [(fare.is_approximate, fare.is_included) for fare in fares] == [
        (True, False),
        (False, True),
    ]


def test_thsr_ride_costs_the_standard_fare(dataset):
    assert price(dataset, ("THSR:1000", "THSR:1070"))[0].amount == 1490


def test_tra_fare_from_distance_is_approximate(dataset):
    assert price(dataset, ("TRA:1000", "TRA:1210"))[0].is_approximate


def test_pair_without_a_fare_is_unknown_and_not_free(dataset):
    stop_ids = ["AFR:360", "AFR:361"]
    tables = FareTables([FareTableRow(id="AFR", stop_ids=stop_ids, amounts=[0, 0, 0, 0])])

    assert tables.find_fare("AFR", *(dataset.timetable.stops[item] for item in stop_ids)) is None
