import pytest


def get_plans(api, origin, destination, **params):
    return api.get("/plans", params={"origin": origin, "destination": destination, **params})


def test_plan_combines_thsr_and_tra(api):
    plans = get_plans(api, "THSR:1000", "TRA:5000").json()["plans"]

    assert ["thsr", "walk", "tra"] in [[leg["mode"] for leg in plan["legs"]] for plan in plans]


def test_search_returns_five_options(api):
    assert len(get_plans(api, "TRA:1000", "TRA:1210").json()["plans"]) == 5


def test_stations_of_one_interchange_get_a_walk(api):
    [plan] = get_plans(api, "TRA:1000", "THSR:1000").json()["plans"]

    assert [leg["mode"] for leg in plan["legs"]] == ["walk"]


def test_both_time_parameters_are_rejected(api):
    time = "2027-03-08T09:00:00+08:00"

    assert get_plans(api, "TRA:1000", "TRA:1210", departAt=time, arriveBy=time).status_code == 422


@pytest.mark.parametrize(
    ("parameter", "value"),
    [
        ("origin", "35.68,139.76"),
        ("origin", "nan,121.5"),
        ("origin", "25.0,121.5,3"),
        ("destination", "TRA:1000"),
        ("modes", "tra,ferry"),
        ("modes", ""),
        ("firstMileMode", "bicycle"),
        ("walkingSpeed", "1.4"),
        ("departAt", "2031-01-01T08:00:00+08:00"),
    ],
)
def test_bad_value_is_rejected_by_name(api, parameter, value):
    params = {"origin": "TRA:1000", "destination": "TRA:1210", parameter: value}

    response = api.get("/plans", params=params)

    assert (response.status_code, response.json()["parameter"]) == (422, parameter)


def test_plan_between_points_starts_and_ends_on_foot(api):
    [plan, *_] = get_plans(api, "25.0339,121.5645", "22.6320,120.3020").json()["plans"]

    assert [plan["legs"][0]["mode"], plan["legs"][-1]["mode"]] == ["walk", "walk"]


def test_modes_limit_the_legs(api):
    plans = get_plans(api, "TRA:1000", "TRA:4400", modes="tra").json()["plans"]

    assert {leg["mode"] for plan in plans for leg in plan["legs"]} == {"tra"}


def get_pairs(api, origin, destination, **params):
    return api.get(
        "/station-pairs", params={"origin": origin, "destination": destination, **params}
    )


def test_thsr_pair_lists_only_thsr_trains(api):
    plans = get_pairs(api, "THSR:1000", "THSR:1070").json()["plans"]

    assert {ride["route"]["mode"] for plan in plans for ride in plan["rides"]} == {"thsr"}


def test_metro_pair_on_two_lines_lists_combinations(api):
    plans = get_pairs(api, "TRTC:BL18", "TRTC:R28").json()["plans"]

    assert min(plan["transferCount"] for plan in plans) == 1


def test_pair_date_outside_the_timetable_is_rejected(api):
    response = get_pairs(api, "TRA:1000", "TRA:1210", date="2031-01-01")

    assert (response.status_code, response.json()["parameter"]) == (422, "date")


def list_first_plan_fares(api, origin, destination):
    plan = get_plans(api, origin, destination, modes="metro").json()["plans"][0]
    return [leg["fare"] for leg in plan["legs"] if leg["ride"]]


def test_two_lines_inside_the_gates_have_one_fare(api):
    fares = list_first_plan_fares(api, "TRTC:BL18", "TRTC:R28")

    assert [fare["isIncluded"] for fare in fares] == [False, True]


def test_leaving_for_the_airport_mrt_adds_a_fare(api):
    fares = list_first_plan_fares(api, "TRTC:BL18", "TYMC:A12")

    assert [fare["amount"] > 0 for fare in fares] == [True, True]


def test_bus_about_to_leave_is_live(api):
    plans = get_plans(api, "BUS:TPE112", "BUS:TPE114", modes="bus").json()["plans"]

    assert "onTime" in [
        leg["ride"]["status"] for plan in plans for leg in plan["legs"] if leg["ride"]
    ]
