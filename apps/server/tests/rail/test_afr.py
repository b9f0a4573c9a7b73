def test_forest_railway_board_is_a_timetable(api):
    board = api.get("/boards/afr/360").json()

    assert board["liveStatus"] == "notProvided"
    assert [(row["trainNo"], row["direction"]) for row in board["departures"]] == [
        ("1", "uphill"),
        ("5", "uphill"),
    ]


def test_forest_railway_train_is_not_the_tra_train_of_the_same_number(api):
    train = api.get("/trains/1?operator=AFR").json()

    assert (train["origin"]["stopId"], train["destination"]["stopId"]) == ("AFR:360", "AFR:372")
