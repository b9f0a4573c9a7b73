import pytest

from dev.fake_tdx.wire import format_timestamp
from tests.builders import TODAY, TOMORROW, format_time, parse_time
from tests.bus.builders import (
    BRANCH,
    MAIN,
    build_dataset,
    build_frequency,
    build_schedule,
    build_stop_list,
    build_trip,
    estimate_rows,
    estimate_stops,
    report_stop,
    report_vehicle,
)


def build_line(*trips, **fields):
    return build_dataset([build_stop_list("abc")], [build_schedule(*trips, **fields)])


def build_branches():
    """The rows are a, b, c, d, e; only the main pattern has c, and only the branch has d."""
    return build_dataset([build_stop_list("abce"), build_stop_list("abde", BRANCH)])


def summarize_row(row):
    return [(item.pattern_id and item.pattern_id[:5], item.plate, item.eta_sec) for item in row]


@pytest.mark.parametrize(
    ("code", "expected_status"),
    [
        (0, "normal"),
        (1, "notDeparted"),
        (2, "noStop"),
        (3, "lastGone"),
        (4, "noService"),
        (9, "normal"),
    ],
)
def test_source_status_is_kept(code, expected_status):
    stops = estimate_stops(build_line(build_trip("09:00")), [report_stop("b", StopStatus=code)])

    assert stops[1].stop_status == expected_status


@pytest.mark.parametrize("code", [1, 2, 3, 4])
def test_status_takes_precedence_over_estimate(code):
    stops = estimate_stops(build_line(), [report_stop("b", StopStatus=code, EstimateTime=30)])

    assert stops[1].eta_sec is None


def test_stop_without_estimate_shows_scheduled_time():
    stop = estimate_stops(build_line(build_trip("08:10", "08:14", "08:20")))[1]

    assert (format_time(stop.scheduled_time), stop.is_derived, stop.updated_at) == (
        "08:14",
        False,
        None,
    )


def test_time_past_midnight_is_marked_for_its_date():
    stops = estimate_stops(build_line(build_trip("23:55", "23:59", "00:04")), time="23:50")

    assert [stop.is_past_midnight for stop in stops] == [False, False, True]


def test_previous_service_date_is_used_after_midnight():
    dataset = build_line(build_trip("06:00"), build_trip("23:55", "00:10", "00:20"))

    assert format_time(estimate_stops(dataset, time="00:05")[1].scheduled_time) == "00:10"


def test_first_stop_only_route_is_timed_at_every_stop():
    reports = [report_stop(letter, StopStatus=1) for letter in "abc"]

    stops = estimate_stops(build_line(build_trip("08:10")), reports)

    assert [(format_time(stop.scheduled_time), stop.is_derived) for stop in stops] == [
        ("08:10", False),
        ("08:11", True),
        ("08:13", True),
    ]


def test_not_departed_skips_trip_that_should_have_left():
    dataset = build_line(build_trip("07:58"), build_trip("08:30"))

    stops = estimate_stops(dataset, [report_stop("c", StopStatus=1)])

    assert format_time(stops[2].scheduled_time) == "08:33"


def test_not_departed_prefers_the_time_from_the_source():
    report = report_stop("a", StopStatus=1, NextBusTime=format_timestamp(parse_time("08:17")))

    stops = estimate_stops(build_line(build_trip("08:10")), [report])

    assert format_time(stops[0].scheduled_time) == "08:17"


def test_placeholder_next_bus_time_is_ignored():
    report = report_stop("a", StopStatus=1, NextBusTime="0001-01-01T00:00:00+08:06")

    stops = estimate_stops(build_line(build_trip("08:10")), [report])

    assert format_time(stops[0].scheduled_time) == "08:10"


def test_late_last_bus_stays_not_departed():
    report = report_stop("a", "23:05", StopStatus=1)

    stop = estimate_stops(build_line(build_trip("23:00")), [report], time="23:05")[0]

    assert (stop.stop_status, stop.scheduled_time) == ("notDeparted", None)


def test_clock_alone_never_yields_last_bus_gone():
    stop = estimate_stops(build_line(build_trip("23:00")), time="23:05")[0]

    assert (stop.stop_status, stop.scheduled_time.date()) == ("normal", TOMORROW)


def test_timetable_without_a_trip_today_means_no_service():
    stop = estimate_stops(build_line(build_trip("09:00", weekdays=[TODAY.weekday() + 1])))[0]

    assert (stop.stop_status, stop.scheduled_time.date()) == ("noService", TOMORROW)


def test_pattern_without_any_timetable_is_unknown():
    stop = estimate_stops(build_line())[0]

    assert (stop.stop_status, stop.scheduled_time, stop.eta_sec) == ("normal", None, None)


def test_headway_route_gives_its_interval_and_no_time():
    stop = estimate_stops(build_line(Frequencys=[build_frequency("06:00", "22:00")]))[1]

    assert (stop.scheduled_time, dict(stop.headway)) == (
        None,
        {"min_headway_min": 10, "max_headway_min": 15},
    )


def test_headway_route_gives_its_first_bus_before_service_starts():
    dataset = build_line(Frequencys=[build_frequency("06:00", "22:00")])

    stop = estimate_stops(dataset, time="05:00")[0]

    assert (format_time(stop.scheduled_time), stop.headway) == ("06:00", None)


@pytest.mark.parametrize(("time", "expected_eta_sec"), [("08:02:00", 60), ("08:02:01", None)])
def test_estimate_ends_a_minute_after_its_arrival(time, expected_eta_sec):
    stops = estimate_stops(build_line(), [report_stop("b", EstimateTime=60)], time=time)

    assert stops[1].eta_sec == expected_eta_sec


def test_following_bus_replaces_one_that_has_passed():
    upcoming = [{"EstimateTime": 10}, {"EstimateTime": 600}]
    report = report_stop("b", EstimateTime=10, PlateNumb="AAA-1", Estimates=upcoming)

    stop = estimate_stops(build_line(), [report], time="08:03")[1]

    assert (stop.eta_sec, stop.plate) == (600, None)


@pytest.mark.parametrize("fields", [{"EstimateTime": -1}, {"EstimateTime": 20, "PlateNumb": "-1"}])
def test_placeholder_values_are_not_an_arrival(fields):
    assert estimate_stops(build_line(), [report_stop("b", **fields)])[1].eta_sec is None


def test_loop_estimate_changes_only_its_own_sequence():
    report = report_stop("a", EstimateTime=120, StopSequence=4, SubRouteUID=MAIN)

    stops = estimate_stops(build_dataset([build_stop_list("abca")]), [report])

    assert [stop.eta_sec for stop in stops] == [None, None, None, 120]


def test_vehicle_direction_does_not_hide_estimate():
    stops = estimate_stops(build_line(), [report_stop("a", EstimateTime=120, Direction=255)])

    assert stops[0].eta_sec == 120


def test_pole_of_both_directions_is_matched_by_direction():
    dataset = build_dataset([build_stop_list("abc"), build_stop_list("cba", direction=1)])
    reports = [report_stop("b", EstimateTime=120, Direction=1)]

    etas = [estimate_stops(dataset, reports, direction=item)[1].eta_sec for item in (0, 1)]

    assert etas == [None, 120]


def test_route_level_estimate_has_no_pattern_without_a_vehicle():
    rows = estimate_rows(build_branches(), [report_stop("e", EstimateTime=120)])

    assert summarize_row(rows[4]) == [(None, None, 120), (MAIN, None, None), (BRANCH, None, None)]


def test_nearest_approaching_vehicle_confirms_pattern_and_plate():
    vehicles = [report_vehicle("FAR-1", "a"), report_vehicle("NEAR-2", "d", BRANCH)]

    rows = estimate_rows(build_branches(), [report_stop("e", EstimateTime=120)], vehicles)

    assert summarize_row(rows[4]) == [(BRANCH, "NEAR-2", 120), (MAIN, None, None)]


@pytest.mark.parametrize(
    "vehicle",
    [
        report_vehicle("PAST-1", "c"),
        report_vehicle("ENDED-2", "a", DutyStatus=2),
        report_vehicle("DEPOT-3", "a", BusStatus=99),
        report_vehicle("OLD-4", "a", time="07:54"),
    ],
    ids=lambda vehicle: vehicle["PlateNumb"],
)
def test_vehicle_that_is_not_approaching_confirms_nothing(vehicle):
    stops = estimate_stops(build_branches(), [report_stop("b", EstimateTime=120)], [vehicle])

    assert (stops[1].pattern_id, stops[1].plate) == (None, None)


def test_stop_of_one_pattern_confirms_that_pattern():
    rows = estimate_rows(build_branches(), [report_stop("d", EstimateTime=120)])

    assert summarize_row(rows[3]) == [(BRANCH, None, 120)]


def test_route_level_closure_applies_to_every_pattern():
    rows = estimate_rows(build_branches(), [report_stop("b", StopStatus=2)])

    assert [item.stop_status for item in rows[1]] == ["noStop", "noStop"]


def test_all_view_prefers_running_branch_to_finished_one():
    reports = [
        report_stop("b", StopStatus=3, SubRouteUID=MAIN),
        report_stop("b", EstimateTime=900, SubRouteUID=BRANCH, PlateNumb="AAA-1"),
    ]

    assert summarize_row(estimate_rows(build_branches(), reports)[1])[0] == (BRANCH, "AAA-1", 900)
