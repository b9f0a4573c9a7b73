"""Which stations an alert affects."""

from collections.abc import Iterable

from daohang.alerts.feeds import Scope
from daohang.rail.station_ids import to_stop_id
from daohang.timetable.enums import Operator, qualify_id

StopIdsByLine = dict[str, list[str]]


def list_affected_stop_ids(
    scope: Scope, operator: Operator, stop_ids_by_line: StopIdsByLine
) -> list[str] | None:
    """Return the stops in `scope`, or None for the whole system if it names no known stop."""
    stop_ids = [to_stop_id(operator, station_id) for station_id in scope.station_ids]
    for section in scope.sections:
        start_id, end_id = (to_stop_id(operator, station_id) for station_id in section)
        stop_ids += list_section_stop_ids(start_id, end_id, stop_ids_by_line.values())
    # A section's line is often listed too; the narrower scope is the meant one.
    if not stop_ids:
        for line_id in scope.line_ids:
            stop_ids += stop_ids_by_line.get(qualify_id(operator, line_id), [])
    known_ids = {
        stop_id for line_stop_ids in stop_ids_by_line.values() for stop_id in line_stop_ids
    }
    return [stop_id for stop_id in dict.fromkeys(stop_ids) if stop_id in known_ids] or None


def list_section_stop_ids(start_id: str, end_id: str, lines: Iterable[list[str]]) -> list[str]:
    """Return the stops between the two on their first shared line, or only the two without one."""
    for stop_ids in lines:
        if start_id in stop_ids and end_id in stop_ids:
            first_index, last_index = sorted((stop_ids.index(start_id), stop_ids.index(end_id)))
            return stop_ids[first_index : last_index + 1]
    return [start_id, end_id]
