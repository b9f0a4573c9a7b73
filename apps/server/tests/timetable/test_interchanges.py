from daohang.timetable.entities import Stop
from daohang.timetable.enums import Operator
from daohang.timetable.interchanges import find_interchanges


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
