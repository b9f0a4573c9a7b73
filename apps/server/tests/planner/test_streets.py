"""The first and last mile, and walks between rides."""

import pytest

from tests.builders import format_time
from tests.planner.networks import (
    build_network,
    build_point,
    list_modes,
    list_routes,
    search_plans,
    specify_trip,
)

STATIONS = {"TRA:A": (0, 0), "TRA:B": (40_000, 0)}
TRAIN = specify_trip("train", "tra", ("TRA:A", "09:00"), ("TRA:B", "09:30"))


@pytest.fixture(scope="module")
def railway():
    return build_network(STATIONS, TRAIN)


def test_destination_100_m_away_has_one_walking_option():
    bus = specify_trip("bus", "bus", ("A", "08:01"), ("B", "08:02"))
    network = build_network({"A": (0, 0), "B": (100, 0)}, bus)

    plans = search_plans(network, build_point(0), build_point(100), "08:00").plans

    assert [list_modes(plan) for plan in plans] == [["walk"]]


def test_bus_slower_than_walking_is_not_offered():
    bus = specify_trip("bus", "bus", ("A", "08:01"), ("B", "08:30"))
    network = build_network({"A": (0, 0), "B": (1000, 0)}, bus)

    assert list_routes(search_plans(network, "A", "B", "08:00")) == [[]]


def test_walks_at_both_ends_are_legs(railway):
    [plan] = search_plans(railway, build_point(-500), build_point(40_300), "08:00").plans

    assert [(leg.mode, leg.distance_m) for leg in plan.legs[::2]] == [("walk", 650), ("walk", 390)]


def test_point_is_a_stop_without_a_name(railway):
    origin = build_point(-500)

    [plan] = search_plans(railway, origin, "TRA:B", "08:00").plans

    assert (plan.legs[0].stops[0].stop_id, plan.legs[0].stops[0].name_zh) == (origin.id, "")


@pytest.mark.parametrize(
    ("speed", "expected"), [("slow", "08:46"), ("normal", "08:49"), ("fast", "08:51")]
)
def test_walking_speed_sets_the_departure(railway, speed, expected):
    [plan] = search_plans(railway, build_point(-500), "TRA:B", "08:00", walking_speed=speed).plans

    assert format_time(plan.depart_at) == expected


def test_first_and_last_mile_each_use_their_own_vehicle(railway):
    modes = {"first_mile_mode": "scooter", "last_mile_mode": "car"}

    [plan] = search_plans(railway, build_point(-6000), build_point(55_000), "08:00", **modes).plans

    assert list_modes(plan) == ["scooter", "tra", "car"]


def test_rider_with_a_scooter_walks_to_the_station_next_door(railway):
    results = search_plans(railway, build_point(-200), "TRA:B", "08:00", first_mile_mode="scooter")

    assert list_modes(results.plans[0]) == ["walk", "tra"]


def test_remote_point_walks_beyond_the_usual_radius(railway):
    assert list_routes(search_plans(railway, build_point(-2000), "TRA:B", "08:00")) == [["train"]]


def test_origin_without_a_stop_says_so(railway):
    assert search_plans(railway, build_point(-9000), "TRA:B", "08:00").empty_reason == (
        "noStopNearOrigin"
    )


def test_destination_without_a_stop_says_so(railway):
    assert search_plans(railway, "TRA:A", build_point(20_000), "08:00").empty_reason == (
        "noStopNearDestination"
    )


@pytest.mark.parametrize(("time", "time_mode"), [("07:50", "departAt"), ("09:30", "arriveBy")])
def test_buses_that_share_a_stop_are_changed_there(time, time_mode):
    positions = {"A": (0, 0), "B": (3000, 0), "Near B": (3000, 290), "Shared": (4000, 0)}
    positions |= {"C": (5000, 0), "Near C": (5000, 290), "D": (9000, 0)}
    first_calls = [("A", "08:00"), ("B", "08:10"), ("Shared", "08:14"), ("C", "08:18")]
    second_calls = [("Near B", "08:30"), ("Shared", "08:34"), ("Near C", "08:38"), ("D", "08:50")]
    network = build_network(
        positions, specify_trip("1", "bus", *first_calls), specify_trip("2", "bus", *second_calls)
    )

    [plan] = search_plans(network, "A", "D", time, time_mode=time_mode).plans

    assert [leg.to_id for leg in plan.legs] == ["Shared", "D"]


def test_bus_connects_to_a_station_on_foot():
    bus = specify_trip("bus", "bus", ("Home", "08:20"), ("Station", "08:45"))
    network = build_network(STATIONS | {"Home": (-8000, 0), "Station": (-150, 0)}, bus, TRAIN)

    [plan] = search_plans(network, "Home", "TRA:B", "08:00").plans

    assert list_modes(plan) == ["bus", "walk", "tra"]


@pytest.fixture(scope="module")
def airport_plan():
    positions = {"TRTC:BL18": (5000, 0), "TRTC:BL12": (0, 0), "TYMC:A1": (-350, 200)}
    network = build_network(
        positions | {"TYMC:A12": (-30_000, 0)},
        specify_trip("blue", "metro", ("TRTC:BL18", "08:00"), ("TRTC:BL12", "08:11")),
        specify_trip("in 4 min", "metro", ("TYMC:A1", "08:15"), ("TYMC:A12", "08:50")),
        specify_trip("in 19 min", "metro", ("TYMC:A1", "08:30"), ("TYMC:A12", "09:05")),
    )
    return search_plans(network, "TRTC:BL18", "TYMC:A12", "07:50").plans[0]


def test_walk_from_taipei_main_to_airport_mrt_takes_15_minutes(airport_plan):
    walk = airport_plan.legs[1]

    assert (walk.mode, (walk.arrive_at - walk.depart_at).seconds) == ("walk", 900)


def test_four_minute_connection_to_airport_mrt_is_rejected(airport_plan):
    assert airport_plan.legs[2].ride.route.id == "in 19 min"
