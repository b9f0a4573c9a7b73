from daohang.planner.network import PlannerNetwork
from tests.builders import (
    BANQIAO,
    HSINCHU,
    TAIPEI,
    TAOYUAN,
    TODAY,
    TOMORROW,
    YESTERDAY,
    build_dataset,
    build_overlay,
    build_train,
    format_time,
    report_call,
    report_train,
)
from tests.planner.networks import search_plans

FEEDER = build_train("101", (TAIPEI, "08:00"), (BANQIAO, "08:10"))
CONNECTION = build_train("102", (BANQIAO, "08:15"), (HSINCHU, "09:00"))
NEXT_CONNECTION = build_train("103", (BANQIAO, "08:45"), (HSINCHU, "09:30"))


def plan_trip(trains, time, *reports, dates=(TODAY,), **options):
    dataset = build_dataset(*trains, dates=dates)
    network = PlannerNetwork(dataset, lambda rides: [None for _ in rides])
    overlay = build_overlay(dataset, *reports)
    return search_plans(network, f"TRA:{TAIPEI}", f"TRA:{HSINCHU}", time, overlay, **options).plans


def list_train_numbers(plans):
    return [[leg.ride.train_no for leg in plan.legs] for plan in plans]


def test_plan_takes_first_connection():
    assert list_train_numbers(plan_trip([FEEDER, CONNECTION, NEXT_CONNECTION], "07:50")) == [
        ["101", "102"]
    ]


def test_leg_reports_wait_at_transfer():
    assert plan_trip([FEEDER, CONNECTION], "07:50")[0].legs[1].wait_min == 5


def test_delay_that_breaks_transfer_takes_next_connection():
    plans = plan_trip(
        [FEEDER, CONNECTION, NEXT_CONNECTION], "07:50", report_train("101", TAIPEI, "07:50", 8)
    )

    assert list_train_numbers(plans) == [["101", "103"]]


def test_cancelled_train_is_not_planned():
    report = report_call("102", BANQIAO, "07:50", is_cancelled=True)

    assert list_train_numbers(
        plan_trip([FEEDER, CONNECTION, NEXT_CONNECTION], "07:50", report)
    ) == [["101", "103"]]


def test_transfer_that_gains_nothing_is_not_offered():
    direct = build_train("104", (TAIPEI, "08:00"), (HSINCHU, "09:00"))

    assert list_train_numbers(plan_trip([FEEDER, CONNECTION, direct], "07:50")) == [["104"]]


def test_slower_direct_train_is_labelled_fewest_transfers():
    direct = build_train("104", (TAIPEI, "08:01"), (HSINCHU, "09:25"))

    plans = plan_trip([FEEDER, CONNECTION, direct], "07:50")

    assert [plan.labels for plan in plans] == [["fastest"], ["fewestTransfers"]]


def test_arrive_by_excludes_later_arrivals():
    trains = [
        build_train(hour, (TAIPEI, f"{hour}:00"), (HSINCHU, f"{hour}:50")) for hour in ("10", "11")
    ]

    assert list_train_numbers(plan_trip(trains, "11:49", time_mode="arriveBy")) == [["10"]]


def test_plan_boards_yesterdays_train_after_midnight():
    train = build_train("149", ("0900", "23:40"), (TAIPEI, "00:30"), (HSINCHU, "01:30"))

    assert plan_trip([train], "00:10", dates=[YESTERDAY])[0].legs[0].ride.service_date == YESTERDAY


def test_plan_after_last_train_starts_tomorrow():
    plans = plan_trip([FEEDER, CONNECTION], "23:00", dates=[TODAY, TOMORROW])

    assert plans[0].depart_at.date() == TOMORROW


def test_unreachable_destination_has_no_plans():
    assert plan_trip([build_train("101", (TAIPEI, "08:00"), (TAOYUAN, "08:30"))], "07:50") == []


def test_package_tour_train_is_not_planned():
    assert plan_trip([build_train("1", (TAIPEI, "08:00"), (HSINCHU, "09:00"))], "07:50") == []


def test_delayed_train_can_be_caught_after_its_scheduled_time():
    report = report_train("101", TAIPEI, "08:00", 8)

    [plan] = plan_trip([FEEDER, NEXT_CONNECTION], "08:05", report)

    assert format_time(plan.depart_at) == "08:08"


def test_delayed_plan_is_found_again_from_its_scheduled_departure():
    [plan] = plan_trip([FEEDER, NEXT_CONNECTION], "07:50")
    report = report_train("101", TAIPEI, "08:00", 8)

    [delayed] = plan_trip([FEEDER, NEXT_CONNECTION], format_time(plan.scheduled_depart_at), report)

    assert (delayed.id, delayed.scheduled_depart_at) == (plan.id, plan.scheduled_depart_at)


def test_plan_id_keeps_a_plan_that_a_delay_made_dominated():
    trains = [
        build_train("201", (TAIPEI, "08:00"), (HSINCHU, "09:00")),
        build_train("202", (TAIPEI, "08:20"), (HSINCHU, "09:05")),
    ]
    plan_id = plan_trip(trains, "07:50")[0].id

    plans = plan_trip(trains, "08:00", report_train("201", TAIPEI, "08:00", 10), plan_id=plan_id)

    assert list_train_numbers(plans) == [["201"], ["202"]]
