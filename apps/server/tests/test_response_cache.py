from tests.builders import parse_time


def get_position(api):
    return api.get("/trains/0801?operator=THSR").json()["position"]["updatedAt"]


def test_response_is_shared_for_five_seconds(api):
    api.fake.clock.now = parse_time("06:06")
    get_position(api)

    api.fake.clock.now += 4

    assert get_position(api) == "2027-03-08T06:06:00+08:00"


def test_response_is_rebuilt_after_five_seconds(api):
    api.fake.clock.now = parse_time("06:06")
    get_position(api)

    api.fake.clock.now += 5

    assert get_position(api) == "2027-03-08T06:06:05+08:00"


def test_client_without_gzip_gets_plain_body(api):
    api.get("/network")

    assert "Content-Encoding" not in api.get("/network", headers={"Accept-Encoding": ""}).headers
