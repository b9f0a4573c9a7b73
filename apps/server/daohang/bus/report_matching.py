"""Decides which call a live report is about."""

from daohang.bus.feeds import ReportsByPole, StopReport, VehicleReport
from daohang.bus.payloads import UNKNOWN_DIRECTION
from daohang.bus.route_views import Call


def matches_call(report: StopReport | VehicleReport, call: Call) -> bool:
    """Test a report that names the pole of `call`.

    A report's direction is the vehicle's, so it counts only where directions share the pole.
    """
    details = call.view.details
    if report.sub_route_uid not in (None, details["sub_route_uid"]):
        return False
    pole_id = details["pole_ids"][call.stop_index]
    has_same_sequence = report.sequence == details["sequences"][call.stop_index]
    if pole_id in call.view.direction.route.shared_pole_ids:
        if report.direction == UNKNOWN_DIRECTION:
            return has_same_sequence
        if report.direction != call.view.pattern.direction:
            return False
    if has_same_sequence or details["pole_ids"].count(pole_id) == 1:
        return True
    # Without a sequence, a loop's repeated pole means its first call.
    return report.sequence is None and details["pole_ids"].index(pole_id) == call.stop_index


def list_call_reports(reports: ReportsByPole, call: Call) -> list[StopReport]:
    route_id = call.view.pattern.route.id
    return [
        report
        for pole_id in call.view.list_pole_ids(call.stop_index)
        for report in reports.get(pole_id, ())
        if report.route_id == route_id and matches_call(report, call)
    ]
