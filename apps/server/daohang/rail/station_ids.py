from daohang.timetable.enums import Operator, qualify_id

# TRA gives Taipei a second ID, 臺北-環島, at which its round-island trains end.
STOP_ALIASES = {"TRA:1001": "TRA:1000"}


def to_stop_id(operator: Operator, station_id: str) -> str:
    stop_id = qualify_id(operator, station_id)
    return STOP_ALIASES.get(stop_id, stop_id)
