"""The fields that a board's row and a train's detail share."""

from datetime import datetime
from typing import Any

from daohang.clock import to_datetime
from daohang.rail.schemas import Direction, StoppingType
from daohang.timetable.entities import Pattern, Run, StopTime
from daohang.timetable.enums import Operator, get_local_id
from daohang.timetable.overlay import Overlay
from daohang.timetable.schemas import describe_route, describe_stop

DIRECTIONS: dict[Operator | None, tuple[Direction, Direction]] = {
    Operator.TRA: ("clockwise", "counterclockwise"),
    Operator.THSR: ("southbound", "northbound"),
    Operator.AFR: ("uphill", "downhill"),
}
# A THSR train that serves at most this share of the stations on its way is a direct one.
DIRECT_STOP_SHARE = 0.5


def get_direction(pattern: Pattern) -> Direction:
    return DIRECTIONS[pattern.route.operator][bool(pattern.direction)]


def get_stopping_type(pattern: Pattern) -> StoppingType | None:
    """Classify a THSR train by the stations that it passes; the source has no such field."""
    if pattern.route.operator != Operator.THSR:
        return None
    passed_count = len(pattern.details["passed_distances_m"])
    if passed_count == 0:
        return "local"
    stop_share = len(pattern.stops) / (len(pattern.stops) + passed_count)
    return "direct" if stop_share <= DIRECT_STOP_SHARE else "express"


def estimate_time(scheduled_at: int, delay_min: int | None) -> datetime | None:
    return None if delay_min is None else to_datetime(scheduled_at + delay_min * 60)


def get_summary_fields(run: Run) -> dict[str, Any]:
    """Return the fields of `TrainSummary`."""
    pattern = run.trip.pattern
    return {
        "train_no": run.trip.train_no,
        "operator": pattern.route.operator,
        "service_date": run.service_date,
        "direction": get_direction(pattern),
        "train_type": pattern.route.name_en,
        "route": describe_route(pattern.route),
        "via": pattern.details.get("via"),
        "stopping_type": get_stopping_type(pattern),
        "requires_ticket": run.trip.details.get("requires_ticket", False),
        "non_reserved_cars": run.trip.details.get("non_reserved_cars") or None,
        "origin": describe_stop(pattern.stops[0]),
        "destination": describe_stop(pattern.stops[-1]),
    }


def get_call_fields(stop_time: StopTime, scheduled_at: int, overlay: Overlay) -> dict[str, Any]:
    """Return the fields of `TrainCall` for the arrival or departure at `scheduled_at`."""
    delay_min = overlay.get_live_delay_min(stop_time)
    return {
        "station_id": get_local_id(stop_time.stop.id),
        "stop_index": stop_time.stop_index,
        "platform": overlay.get_update(stop_time.run).platforms.get(stop_time.stop_index),
        "scheduled_time": to_datetime(scheduled_at),
        "estimated_time": estimate_time(scheduled_at, delay_min),
        "delay_min": delay_min,
        "status": overlay.get_status(stop_time),
    }
