from daohang.planner.network import PlannerNetwork
from daohang.planner.station_pairs import find_station_pairs
from tests.builders import (
    BANQIAO,
    HSINCHU,
    KEELUNG,
    TAIPEI,
    TODAY,
    YESTERDAY,
    build_dataset,
    build_overlay,
    build_train,
    format_time,
    report_call,
    report_train,
)

LOCAL = build_train("101", (TAIPEI, "08:00"), (BANQIAO, "08:10"), (HSINCHU, "09:40"))
EXPRESS = build_train("102", (TAIPEI, "08:20"), (HSINCHU, "09:20"))


def list_pairs(trains, *reports):
    dataset = build_dataset(*trains, dates=[YESTERDAY, TODAY])
    network = PlannerNetwork(dataset, lambda rides: [None for _ in rides])
    stations = (dataset.timetable.stops[f"TRA:{station}"] for station in (TAIPEI, HSINCHU))
    return find_station_pairs(network, build_overlay(dataset, *reports), *stations, TODAY).plans


def list_train_numbers(plans):
    return [[ride.train_no for ride in plan.rides] for plan in plans]


def test_overtaken_train_is_listed_and_marked():
    assert [plan.is_overtaken for plan in list_pairs([LOCAL, EXPRESS])] == [True, False]


def test_cancelled_train_is_listed_and_overtakes_nothing():
    plans = list_pairs([LOCAL, EXPRESS], report_call("102", TAIPEI, "08:00", is_cancelled=True))

    assert [(plan.rides[0].status, plan.is_overtaken) for plan in plans] == [
        ("scheduled", False),
        ("cancelled", False),
    ]


def test_times_include_the_delay():
    [plan] = list_pairs([EXPRESS], report_train("102", TAIPEI, "08:15", 7))

    assert (format_time(plan.depart_at), plan.rides[0].delay_min) == ("08:27", 7)


def test_combination_that_saves_time_is_listed():
    connection = build_train("103", (BANQIAO, "08:15"), (HSINCHU, "09:00"))

    assert list_train_numbers(list_pairs([LOCAL, connection])) == [["101"], ["101", "103"]]


def test_combination_that_saves_two_minutes_is_not_listed():
    connection = build_train("103", (BANQIAO, "08:15"), (HSINCHU, "09:38"))

    assert list_train_numbers(list_pairs([LOCAL, connection])) == [["101"]]


def test_train_after_midnight_is_listed_at_both_ends_of_the_day():
    train = build_train("149", (KEELUNG, "23:40"), (TAIPEI, "00:30"), (HSINCHU, "01:30"))

    assert [plan.rides[0].service_date for plan in list_pairs([train])] == [YESTERDAY, TODAY]


def test_train_in_the_other_direction_is_not_listed():
    assert list_pairs([build_train("104", (HSINCHU, "08:00"), (TAIPEI, "09:00"))]) == []


def test_package_tour_train_is_not_listed():
    assert list_pairs([build_train("2", (TAIPEI, "08:00"), (HSINCHU, "09:00"))]) == []
