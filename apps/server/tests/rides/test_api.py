from tests.builders import parse_time


def test_status_has_the_delay_of_a_train_that_has_left_the_boarding_stop(api):
    api.fake.clock.now = parse_time("08:00")
    board = api.get("/boards/tra/1000").json()
    late_train = next(row for row in board["departures"] if row["delayMin"] and row["stopIndex"])

    status = api.get(f"/rides/trains/{late_train['trainNo']}?stopIndex=0").json()

    assert (status["delayMin"], status["isCancelled"]) == (late_train["delayMin"], False)


def test_status_is_under_200_bytes(api):
    response = api.get("/rides/trains/101?stopIndex=1")

    assert response.status_code == 200
    assert len(response.content) < 200


def test_stop_index_past_the_last_stop_is_not_found(api):
    response = api.get("/rides/trains/101?stopIndex=999")

    assert (response.status_code, response.json()["parameter"]) == (404, "stopIndex")
