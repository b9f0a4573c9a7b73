import pytest

from tests.builders import BANQIAO, TAIPEI, TAOYUAN, build_train


def test_times_continue_past_midnight():
    train = build_train("1", (TAIPEI, "23:50"), (BANQIAO, "23:59", "00:02"), (TAOYUAN, "00:30"))

    assert train.departure_times == (85_800, 86_520, 88_200)


def test_train_that_pulls_in_before_midnight_starts_on_its_service_date():
    train = build_train("1", (TAIPEI, "23:58", "00:02"), (BANQIAO, "00:10"))

    assert train.departure_times == (120, 600)


def test_time_that_steps_back_a_minute_is_not_a_new_day():
    train = build_train("1", (TAIPEI, "08:00"), (BANQIAO, "08:10", "08:09"), (TAOYUAN, "08:30"))

    assert train.departure_times == (28_800, 29_400, 30_600)


def test_repeated_stop_row_is_dropped():
    train = build_train("1", (TAIPEI, "08:00"), (TAIPEI, "08:00"), (BANQIAO, "08:10"))

    assert train.pattern.stop_ids == ("TRA:1000", "TRA:1020")


def test_unknown_train_type_gets_generic_route():
    train = build_train("1", (TAIPEI, "08:00"), (BANQIAO, "08:10"), TrainTypeCode="99")

    assert train.pattern.route_id == "TRA:other"


def test_train_with_one_stop_is_rejected():
    assert build_train("1", (TAIPEI, "08:00")) is None


@pytest.mark.parametrize(
    ("type_code", "note", "is_required"),
    [
        ("2", "", True),
        ("3", "", False),
        ("3", "非持本班次車票旅客", True),
        ("11", "第9至12節為自由座車廂", False),
    ],
)
def test_ticket_requirement_follows_from_type_and_note(type_code, note, is_required):
    calls = ("1000", "08:00"), ("1210", "09:00")

    train = build_train("1", *calls, TrainTypeCode=type_code, Note=note)

    assert train.requires_ticket == is_required
