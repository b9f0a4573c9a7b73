from daohang.timetable.entities import Stop
from daohang.timetable.enums import Operator
from daohang.timetable.interchanges import TRANSFER_TIMES_KEY, find_interchanges


def build_station(operator, name, lat, lon):
    return Stop(f"{operator}:{name}", operator, name, name, lat, lon, {})


THSR_TAICHUNG = build_station(Operator.THSR, "Taichung", 24.112, 120.616)


def test_adjoining_stations_join_whatever_their_names():
    xinwuri = build_station(Operator.TRA, "Xinwuri", 24.110, 120.614)

    assert [item.stop for item in find_interchanges([xinwuri, THSR_TAICHUNG])[xinwuri]] == [
        THSR_TAICHUNG
    ]


def test_distant_stations_with_one_name_do_not_join():
    taichung = build_station(Operator.TRA, "Taichung", 24.137, 120.687)

    assert find_interchanges([taichung, THSR_TAICHUNG])[taichung] == []


def test_interchange_with_thsr_takes_at_least_eight_minutes():
    neighbor = build_station(Operator.TRA, "Neighbor", 24.112, 120.616)

    assert find_interchanges([neighbor, THSR_TAICHUNG])[neighbor][0].duration_sec == 480


def test_two_stations_13_m_apart_stay_two_stations():
    first = build_station(Operator.TRTC, "First", 25.0, 121.5)
    second = build_station(Operator.TRTC, "Second", 25.000117, 121.5)

    assert find_interchanges([first, second]) == {first: [], second: []}


def test_lines_of_one_metro_join_in_the_published_time():
    blue = build_station(Operator.TRTC, "BL12", 25.0463, 121.5175)
    red = build_station(Operator.TRTC, "R10", 25.0463, 121.5175)
    blue.details[TRANSFER_TIMES_KEY] = {red.id: 240}

    assert find_interchanges([blue, red])[red][0].duration_sec == 240


def test_taipei_main_metro_to_the_airport_mrt_takes_15_minutes():
    metro = build_station(Operator.TRTC, "BL12", 25.0463, 121.5175)
    airport_mrt = build_station(Operator.TYMC, "A1", 25.0487, 121.5143)

    assert find_interchanges([metro, airport_mrt])[metro][0].duration_sec == 900
