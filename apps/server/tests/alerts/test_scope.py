from daohang.alerts.feeds import Scope
from daohang.alerts.scope import list_affected_stop_ids
from daohang.timetable.enums import Operator

LINES = {"TRA:WL": ["TRA:1", "TRA:2", "TRA:3", "TRA:4"], "TRA:PX": ["TRA:8", "TRA:9"]}


def list_stop_ids(station_ids=(), line_ids=(), sections=()):
    return list_affected_stop_ids(Scope(station_ids, line_ids, sections), Operator.TRA, LINES)


def test_reversed_section_includes_intermediate_stations():
    assert list_stop_ids(sections=[("3", "1")]) == ["TRA:1", "TRA:2", "TRA:3"]


def test_section_across_lines_keeps_its_ends():
    assert list_stop_ids(sections=[("1", "9")]) == ["TRA:1", "TRA:9"]


def test_line_includes_all_its_stations():
    assert list_stop_ids(line_ids=["PX"]) == ["TRA:8", "TRA:9"]


def test_station_narrows_its_line():
    assert list_stop_ids(station_ids=["2"], line_ids=["WL"]) == ["TRA:2"]


def test_unknown_scope_affects_whole_system():
    assert list_stop_ids(station_ids=["404"]) is None
