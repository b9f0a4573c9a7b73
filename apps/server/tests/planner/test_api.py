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
