import pytest

from tests.builders import parse_time

TAIPEI_MAIN = "BUS:TPE112"


def get_estimates(api, route_id, **params):
    return api.get(f"/bus/routes/{route_id}/estimates", params=params).json()


def list_arrivals(api, stop_id, *fields):
    arrivals = api.get(f"/bus/stops/{stop_id}").json()["arrivals"]
    return [(item["route"]["number"], *(item[field] for field in fields)) for item in arrivals]


def test_route_lists_its_patterns(api):
    patterns = api.get("/bus/routes/TPE16111").json()["patterns"]

    assert [item["label"] for item in patterns if item["direction"] == 0] == [
        "307經莒光路",
        "307經西藏路",
    ]


def test_route_stop_names_the_metro_lines_beside_it(api):
    stops = api.get("/bus/routes/TPE16111").json()["directions"][0]["stops"]

    ximen = next(stop for stop in stops if stop["nameZh"] == "捷運西門站")
    assert [line["shortNameEn"] for line in ximen["metroLines"]] == ["BL", "G"]


@pytest.mark.parametrize(("route_id", "expected"), [("TPE10850", True), ("TXG300", False)])
def test_pattern_says_whether_only_its_first_stop_is_timed(api, route_id, expected):
    pattern = api.get(f"/bus/routes/{route_id}").json()["patterns"][0]

    assert pattern["firstStopOnlyTimetable"] is expected


def test_jointly_run_coach_has_one_pattern_per_direction(api):
    patterns = api.get("/bus/routes/THB1915").json()["patterns"]

    assert [pattern["operator"] for pattern in patterns] == ["葛瑪蘭客運、首都客運"] * 2


def test_jointly_run_coach_trip_is_listed_once(api):
    trips = api.get("/bus/routes/THB1915/timetable").json()["trips"]

    assert sum(trip["direction"] == 0 for trip in trips) == 17


def test_plate_of_an_estimate_belongs_to_a_vehicle_of_its_pattern(api):
    body = get_estimates(api, "TPE16111")

    confirmed = {(item["plate"], item["patternId"]) for item in body["estimates"] if item["plate"]}
    assert confirmed
    assert confirmed <= {(item["plate"], item["patternId"]) for item in body["vehicles"]}


def test_stop_filter_returns_only_that_stop(api):
    body = get_estimates(api, "TPE16111", stopId=TAIPEI_MAIN)

    assert ({item["stopId"] for item in body["estimates"]}, body["vehicles"]) == ({TAIPEI_MAIN}, [])


def test_feed_outage_gives_scheduled_times_in_that_city(api):
    api.fake.fault, api.fake.fault_path = "serverError", "City/Taipei"

    body = get_estimates(api, "TPE10850")

    first_time = body["estimates"][0]["scheduledTime"]
    assert (body["liveStatus"], first_time) == ("unavailable", "2027-03-08T08:20:00+08:00")


def test_feed_outage_leaves_other_cities_live(api):
    api.fake.fault, api.fake.fault_path = "serverError", "City/Taipei"

    assert get_estimates(api, "TXG300")["liveStatus"] == "live"


def test_stale_feed_keeps_its_true_time(api):
    api.fake.fault = "stale"

    assert get_estimates(api, "TPE16111")["updatedAt"] == "2027-03-08T07:57:00+08:00"


def test_routes_of_one_city_share_its_feeds(api):
    for route_id in ("TPE16111", "TPE10417", "TPE10850"):
        get_estimates(api, route_id)

    assert {path: count for path, count in api.fake.request_counts.items() if "/Bus/" in path} == {
        f"/api/basic/v2/Bus/{resource}/City/Taipei": 1
        for resource in ("EstimatedTimeOfArrival", "RealTimeNearStop", "RealTimeByFrequency")
    }


def test_timetable_at_half_past_midnight_starts_with_last_night(api):
    api.fake.clock.now = parse_time("00:30")

    first_trip = api.get("/bus/routes/TPE10390/timetable").json()["trips"][0]

    assert (first_trip["serviceDate"], first_trip["departureTime"][11:16]) == (
        "2027-03-07",
        "23:40",
    )


def test_city_with_only_a_dated_timetable_has_trips(api):
    assert len(api.get("/bus/routes/KHH60/timetable").json()["trips"]) == 98


def test_stop_lists_both_cities_routes_by_arrival(api):
    numbers = [number for (number,) in list_arrivals(api, TAIPEI_MAIN)]

    assert numbers == ["265", "忠孝幹線", "307", "39夜", "內科快線2", "109"]


def test_either_city_id_opens_the_same_stop(api):
    assert api.get("/bus/stops/BUS:NWT112").json()["stop"]["stopId"] == TAIPEI_MAIN


def test_opposite_sides_of_a_road_name_their_own_destination(api):
    sides = [
        dict(list_arrivals(api, stop_id, "destinationZh"))
        for stop_id in (TAIPEI_MAIN, "BUS:TPE1112")
    ]

    assert [side["307"] for side in sides] == ["撫遠街", "板橋前站"]


@pytest.mark.parametrize(
    ("stop_id", "expected_destination"),
    [("BUS:TPE130", "捷運台北101/世貿站(信義)"), ("BUS:TPE123", "臺北車站(青島)")],
)
def test_loop_names_its_far_end_until_it_turns(api, stop_id, expected_destination):
    destinations = dict(list_arrivals(api, stop_id, "destinationZh"))

    assert destinations["臺北市雙層觀光巴士紅線"] == expected_destination


def test_branches_outside_the_capital_have_their_own_rows(api):
    rows = list_arrivals(api, "BUS:TXG148", "branchZh", "destinationZh")

    assert sorted(rows) == [("300", "300", "靜宜大學"), ("300", "300區", "秋紅谷(朝陽橋)")]


def test_stop_lists_what_is_nearby(api):
    body = api.get(f"/bus/stops/{TAIPEI_MAIN}").json()

    assert body["nearbyStops"][0]["stopId"] == "BUS:TPE1112"
    assert "TRA:1000" in [station["stopId"] for station in body["nearbyStations"]]
    assert [item["route"]["id"] for item in body["connectingRoutes"]] == ["TPE17001"]


def test_map_layer_tells_coach_stops_apart(api):
    stops = api.get("/bus/stops?bounds=121.516,25.046,121.519,25.05").json()["stops"]

    kinds = {stop["nameZh"]: (stop["isBusStop"], stop["isCoachStop"]) for stop in stops}
    assert kinds == {"臺北車站(忠孝)": (True, False), "臺北轉運站": (False, True)}


@pytest.mark.parametrize(
    ("url", "expected_status", "expected_parameter"),
    [
        ("/bus/routes/TRTC:BL", 404, "id"),
        ("/bus/routes/TPE0/estimates", 404, "id"),
        ("/bus/routes/TPE16111/estimates?stopId=BUS:TXG148", 404, "stopId"),
        ("/bus/routes/TPE16111/timetable?date=2031-01-01", 422, "date"),
        ("/bus/stops/TRA:1000", 404, "id"),
    ],
)
def test_error_names_its_parameter(api, url, expected_status, expected_parameter):
    response = api.get(url)

    assert (response.status_code, response.json()["parameter"]) == (
        expected_status,
        expected_parameter,
    )
