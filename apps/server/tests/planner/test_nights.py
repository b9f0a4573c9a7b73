"""Searches around the end of service."""

import pytest

from tests.builders import TODAY, TOMORROW, YESTERDAY
from tests.planner.networks import build_network, list_routes, search_plans, specify_trip

POSITIONS = {"TRA:Taipei": (0, 0), "TRA:Hualien": (50_000, 0), "TRA:Taitung": (90_000, 0)}
EVERY_DAY = (YESTERDAY, TODAY, TOMORROW)


def specify_train(name, start, end):
    return specify_trip(name, "tra", start, end, dates=EVERY_DAY)


LATE_TRAIN = specify_train("late", ("TRA:Taipei", "22:30"), ("TRA:Hualien", "24:50"))
MORNING_TRAIN = specify_train("morning", ("TRA:Taipei", "06:00"), ("TRA:Hualien", "08:00"))
DAWN_CONNECTION = specify_train("dawn", ("TRA:Hualien", "05:50"), ("TRA:Taitung", "07:50"))


@pytest.fixture(scope="module")
def network():
    through = specify_train("through", ("TRA:Taipei", "06:10"), ("TRA:Taitung", "10:00"))
    return build_network(POSITIONS, LATE_TRAIN, MORNING_TRAIN, DAWN_CONNECTION, through)


def test_five_hour_wait_tonight_gives_way_to_tomorrows_first_trip(network):
    results = search_plans(network, "TRA:Taipei", "TRA:Taitung", "22:00")

    assert (list_routes(results), results.plans[0].depart_at.date()) == ([["through"]], TOMORROW)


def test_search_after_the_last_trip_says_that_service_ended(network):
    results = search_plans(network, "TRA:Taipei", "TRA:Hualien", "23:00")

    assert (results.empty_reason, list_routes(results)[0]) == ("serviceEnded", ["morning"])


def test_overnight_wait_is_offered_when_no_day_has_a_connection():
    network = build_network(POSITIONS, LATE_TRAIN, DAWN_CONNECTION)

    results = search_plans(network, "TRA:Taipei", "TRA:Taitung", "22:00")

    assert list_routes(results) == [["late", "dawn"]]


def test_night_train_connects_to_the_next_service_date():
    night = specify_train("night", ("TRA:Taipei", "23:30"), ("TRA:Hualien", "29:20"))
    network = build_network(POSITIONS, night, DAWN_CONNECTION)

    [plan] = search_plans(network, "TRA:Taipei", "TRA:Taitung", "22:00").plans

    assert [leg.ride.service_date for leg in plan.legs] == [TODAY, TOMORROW]


def test_last_trip_ends_with_tonights_last_train(network):
    results = search_plans(network, "TRA:Taipei", "TRA:Hualien", "18:00", time_mode="lastTrip")

    assert list_routes(results) == [["late"]]


def test_last_trip_includes_a_train_dated_tomorrow():
    after_midnight = specify_train("00:20", ("TRA:Taipei", "00:20"), ("TRA:Hualien", "02:30"))
    network = build_network(POSITIONS, LATE_TRAIN, MORNING_TRAIN, after_midnight)

    results = search_plans(network, "TRA:Taipei", "TRA:Hualien", "18:00", time_mode="lastTrip")

    assert list_routes(results) == [["late"], ["00:20"]]


def test_last_trip_after_it_left_says_that_service_ended(network):
    results = search_plans(network, "TRA:Taipei", "TRA:Hualien", "23:00", time_mode="lastTrip")

    assert results.empty_reason == "serviceEnded"


def test_arrive_by_dawn_takes_last_nights_train(network):
    results = search_plans(network, "TRA:Taipei", "TRA:Hualien", "05:00", time_mode="arriveBy")

    assert results.plans[-1].legs[0].ride.service_date == YESTERDAY
