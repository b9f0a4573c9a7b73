import numpy as np
import shapely

from daohang.geometry import project_to_metres


def list_positions(api, operator=None):
    positions = api.get("/train-positions").json()["positions"]
    return [train for train in positions if operator in (None, train["operator"])]


def get_train_url(train, suffix=""):
    query = f"operator={train['operator']}&serviceDate={train['serviceDate']}"
    return f"/trains/{train['trainNo']}{suffix}?{query}"


def measure_offset_m(train, geometries):
    point = shapely.Point(project_to_metres(np.array([train["lon"], train["lat"]])))
    return min(
        shapely.LineString(project_to_metres(np.array(geometry))).distance(point)
        for geometry in geometries
    )


def test_network_revalidates_with_its_etag(api):
    etag = api.get("/network").headers["ETag"]

    assert api.get("/network", headers={"If-None-Match": etag}).status_code == 304


def test_each_position_agrees_with_its_train_detail(api):
    trains = [train for train in list_positions(api) if train["trainNo"]]
    fields = ("lat", "lon", "source", "updatedAt", "isAtStop")

    details = [api.get(get_train_url(train)).json()["position"] for train in trains]

    assert len(trains) > 10
    assert [[train[field] for field in fields] for train in trains] == [
        [detail[field] for field in fields] for detail in details
    ]


def test_each_train_is_on_a_line_of_its_operator(api):
    lines = api.get("/network").json()["lines"]

    offsets_m = [
        measure_offset_m(
            train, [line["geometry"] for line in lines if line["operator"] == train["operator"]]
        )
        for train in list_positions(api)
    ]

    assert max(offsets_m) < 100


def test_train_ids_are_unique(api):
    train_ids = [train["id"] for train in list_positions(api)]

    assert len(set(train_ids)) == len(train_ids)


def test_positions_are_estimated_while_the_source_is_down(api):
    api.fake.fault = "serverError"

    body = api.get("/train-positions").json()

    assert body["liveStatus"] == "unavailable"
    assert {train["source"] for train in body["positions"]} == {"estimated"}


def test_train_geometry_passes_through_the_train(api):
    train = list_positions(api, "TRA")[0]

    geometry = api.get(get_train_url(train, "/geometry")).json()["geometry"]

    assert measure_offset_m(train, [geometry]) < 20


def test_geometry_of_an_unknown_train_is_not_found(api):
    response = api.get("/trains/99999/geometry?serviceDate=2027-03-08")

    assert (response.status_code, response.json()["parameter"]) == (404, "trainNo")
