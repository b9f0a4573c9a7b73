"""Which options a search returns, and their labels and fares."""

from daohang.planner.modes import ALL_MODES
from tests.builders import format_time
from tests.planner.networks import (
    build_network,
    build_point,
    list_routes,
    search_plans,
    specify_trip,
)

POSITIONS = {"TRA:A": (0, 0), "THSR:A": (0, 50), "TRA:M": (30_000, 0)}
POSITIONS |= {"TRA:B": (70_000, 0), "THSR:B": (70_000, 50)}
ROAD = {"A": (0, 0), "M": (4000, 0), "B": (9000, 0)}
FREQUENT_BUS = specify_trip(
    "bus", "bus", ("A", "06:00"), ("B", "06:30"), headway=("22:00", 480, 720)
)


def list_departures(results):
    return [format_time(plan.depart_at) for plan in results.plans]


def test_cheaper_transfer_is_not_offered_beside_a_better_direct_train():
    network = build_network(
        POSITIONS,
        specify_trip("direct", "tra", ("TRA:A", "08:10"), ("TRA:B", "09:00"), fare=200),
        specify_trip("first", "tra", ("TRA:A", "08:05"), ("TRA:M", "08:30"), fare=40),
        specify_trip("second", "tra", ("TRA:M", "08:35"), ("TRA:B", "09:00"), fare=40),
    )

    assert list_routes(search_plans(network, "TRA:A", "TRA:B", "08:00")) == [["direct"]]


def test_slower_cheap_train_is_kept_and_labelled():
    network = build_network(
        POSITIONS,
        specify_trip("thsr", "thsr", ("THSR:A", "08:15"), ("THSR:B", "08:45"), fare=290),
        specify_trip("tra", "tra", ("TRA:A", "08:05"), ("TRA:B", "09:40"), fare=110),
    )

    plans = search_plans(network, "TRA:A", "TRA:B", "08:00").plans

    assert [(plan.fare.amount, plan.labels) for plan in plans] == [
        (110, ["cheapest"]),
        (290, ["fastest"]),
    ]


def test_slower_bus_from_the_door_is_labelled_least_walking():
    network = build_network(
        ROAD | {"Far": (0, 600)},
        specify_trip("express", "bus", ("Far", "08:15"), ("B", "08:30")),
        specify_trip("door", "bus", ("A", "08:02"), ("B", "08:40")),
    )

    plans = search_plans(network, build_point(10), "B", "08:00").plans

    assert [plan.labels for plan in plans] == [["leastWalking"], ["fastest"]]


def test_feeders_to_one_train_give_one_option():
    network = build_network(
        POSITIONS | {"Home": (-5000, 0), "Station": (-50, 0)},
        specify_trip(
            "feeder", "bus", ("Home", "08:00"), ("Station", "08:15"), headway=("09:00", 600, 600)
        ),
        specify_trip("train", "tra", ("TRA:A", "09:00"), ("TRA:B", "10:00")),
    )

    assert list_departures(search_plans(network, "Home", "TRA:B", "07:50")) == ["08:40"]


def test_excluded_mode_is_not_used():
    network = build_network(
        ROAD,
        specify_trip("bus", "bus", ("A", "08:10"), ("B", "08:30")),
        specify_trip("coach", "coach", ("A", "08:05"), ("B", "08:50")),
    )

    results = search_plans(network, "A", "B", "08:00", modes=ALL_MODES - {"bus"})

    assert list_routes(results) == [["coach"]]


def test_alight_only_stop_is_not_boarded():
    coach = specify_trip(
        "coach", "coach", ("A", "08:10"), ("M", "08:20"), ("B", "08:30"), no_boarding=["M"]
    )

    assert search_plans(build_network(ROAD, coach), "M", "B", "08:00").empty_reason == "noService"


def test_board_only_stop_is_not_a_destination():
    coach = specify_trip(
        "coach", "coach", ("A", "08:10"), ("M", "08:20"), ("B", "08:30"), no_alighting=["M"]
    )

    assert search_plans(build_network(ROAD, coach), "A", "M", "08:00").plans == []


def test_depart_at_lists_the_next_five_departures():
    results = search_plans(build_network(ROAD, FREQUENT_BUS), "A", "B", "08:01")

    assert list_departures(results) == ["08:10", "08:20", "08:30", "08:40", "08:50"]


def test_arrive_by_lists_the_last_five_arrivals():
    network = build_network(ROAD, FREQUENT_BUS)

    results = search_plans(network, "A", "B", "08:39", time_mode="arriveBy")

    assert list_departures(results) == ["07:20", "07:30", "07:40", "07:50", "08:00"]


def test_departures_without_a_train_number_have_distinct_ids():
    plans = search_plans(build_network(ROAD, FREQUENT_BUS), "A", "B", "08:01").plans

    assert len({plan.id for plan in plans}) == 5


def test_headway_ride_states_its_interval():
    plan = search_plans(build_network(ROAD, FREQUENT_BUS), "A", "B", "08:01").plans[0]

    assert dict(plan.legs[0].ride.headway_min) == {"min": 8, "max": 12}


def test_total_with_an_unknown_fare_is_partial():
    network = build_network(
        ROAD,
        specify_trip("priced", "bus", ("A", "08:00"), ("M", "08:10"), fare=15),
        specify_trip("unpriced", "bus", ("M", "08:15"), ("B", "08:30")),
    )

    [plan] = search_plans(network, "A", "B", "08:00").plans

    assert (plan.fare.amount, plan.fare.is_partial) == (15, True)


def test_plan_without_any_known_fare_has_no_total():
    assert search_plans(build_network(ROAD, FREQUENT_BUS), "A", "B", "08:00").plans[0].fare is None


def test_hop_on_tour_bus_is_not_planned():
    tour = specify_trip("臺北觀光巴士紅線", "bus", ("A", "08:10"), ("B", "08:30"))

    assert search_plans(build_network(ROAD, tour), "A", "B", "08:00").plans == []


def test_coach_is_boarded_at_the_origin_rather_than_chased_by_train():
    network = build_network(
        POSITIONS | {"Terminal": (-20, 0), "Stop": (30_020, 0), "Lake": (90_000, 0)},
        specify_trip("coach", "coach", ("Terminal", "08:10"), ("Stop", "08:50"), ("Lake", "10:00")),
        specify_trip("train", "tra", ("TRA:A", "08:20"), ("TRA:M", "08:40")),
    )

    assert list_routes(search_plans(network, build_point(-10), "Lake", "08:00")) == [["coach"]]


def test_extra_ride_after_the_same_train_is_not_a_second_option():
    network = build_network(
        POSITIONS | {"Station": (70_020, 0), "Door": (70_500, 0)},
        specify_trip("train", "tra", ("TRA:A", "08:10"), ("TRA:M", "08:40")),
        specify_trip("branch", "tra", ("TRA:M", "08:45"), ("TRA:B", "09:20")),
        specify_trip("bus", "bus", ("Station", "09:30"), ("Door", "09:33")),
    )

    assert list_routes(search_plans(network, "TRA:A", "Door", "08:00")) == [["train", "branch"]]
