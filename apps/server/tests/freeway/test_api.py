import pytest


def get_segment(api, segment_id):
    segments = api.get("/freeway/segments").json()["segments"]
    return next(segment for segment in segments if segment["id"] == segment_id)


def test_northbound_segments_are_in_driving_order(api):
    names = [
        segment["startName"]
        for segment in api.get("/freeway/segments").json()["segments"]
        if (segment["roadId"], segment["direction"]) == ("000010", "northbound")
    ]

    assert names[:3] == ["高雄", "台南", "嘉義"]


def test_viaduct_is_elevated(api):
    segment = get_segment(api, "00001A-S-13")

    assert (segment["road"], segment["level"]) == ("國道 1 號高架", "elevated")


def test_invalid_reading_has_no_speed(api):
    assert get_segment(api, "000010-S-49")["speedKmh"] is None


@pytest.mark.parametrize("fault", ["serverError", "emptyBody", "htmlBody", "truncatedBody"])
def test_segments_are_listed_without_speeds_when_feed_fails(api, fault):
    api.fake.fault = fault

    body = api.get("/freeway/segments").json()

    speeds = {segment["speedKmh"] for segment in body["segments"]}
    assert (body["liveStatus"], speeds) == ("unavailable", {None})


def test_detectors_are_in_driving_order(api):
    detectors = api.get("/freeway/segments/000010-N-25").json()["detectors"]

    assert [detector["km"] for detector in detectors] == [24.7, 24.1, 23.6]


def test_unknown_segment_is_not_found(api):
    assert api.get("/freeway/segments/missing").status_code == 404


def test_network_has_viaduct_ends_and_transfer_ramp_in_each_direction(api):
    assert len(api.get("/freeway/network").json()["ramps"]) == 6


def test_southbound_camera_takes_westward_heading_of_its_road(api):
    cameras = api.get("/freeway/speed-cameras").json()["cameras"]

    [camera] = [row for row in cameras if row["address"] == "國道一號汐五高架南向18公里"]

    assert (camera["heading"], camera["level"]) == (278, "elevated")
