"""The next bus at one stop, and the order in which such estimates are shown."""

from dataclasses import dataclass

from daohang.bus.route_views import Call
from daohang.bus.schemas import BusEstimate, BusHeadway, StopStatus
from daohang.clock import to_datetime
from daohang.timetable.entities import Headway

CLOSED_STATUS_ORDER: tuple[StopStatus, ...] = ("noStop", "lastGone", "noService")


@dataclass(slots=True)
class Estimate:
    call: Call
    status: StopStatus = "normal"
    is_pattern_confirmed: bool = True
    plate: str | None = None
    eta_sec: int | None = None
    following_eta_sec: int | None = None
    is_last_bus: bool = False
    # The source's last estimate was for a bus that has gone by.
    has_passed: bool = False
    scheduled_at: float | None = None
    is_past_midnight: bool = False
    is_later_service_date: bool = False
    is_derived: bool = False
    headway: Headway | None = None
    reported_at: float | None = None

    @property
    def live_arrival_at(self) -> float | None:
        if self.eta_sec is None or self.reported_at is None:
            return None
        return self.reported_at + self.eta_sec

    @property
    def expected_at(self) -> float | None:
        """The next arrival of the current service date, live or scheduled."""
        if self.status in CLOSED_STATUS_ORDER or self.is_later_service_date:
            return None
        return self.live_arrival_at or self.scheduled_at


def rank_by_evidence(estimate: Estimate) -> tuple[int, float]:
    """Order one row's estimates: what the source reports beats what the timetable says."""
    if estimate.live_arrival_at is not None:
        return 0, estimate.live_arrival_at
    if estimate.status == "noStop":
        return 1, 0
    if estimate.expected_at is not None:
        return 2 if estimate.reported_at is not None else 3, estimate.expected_at
    rank = {"notDeparted": 4, "lastGone": 5, "normal": 6, "noService": 7}[estimate.status]
    return rank, estimate.scheduled_at or float("inf")


def rank_by_arrival(estimate: Estimate) -> tuple[int, float]:
    """Order different routes: by time, then those with no bus to come."""
    if estimate.expected_at is not None:
        return 0, estimate.expected_at
    return rank_by_evidence(estimate)


def describe_headway(headway: Headway) -> BusHeadway:
    return BusHeadway(min_headway_min=headway.min_sec // 60, max_headway_min=headway.max_sec // 60)


def describe_estimate(estimate: Estimate) -> BusEstimate:
    view, stop_index = estimate.call
    # The departures that stand for a headway are not published times.
    scheduled_at = None if estimate.headway else estimate.scheduled_at
    return BusEstimate(
        stop_id=view.pattern.stops[stop_index].id,
        direction=view.pattern.direction,
        stop_index=view.row_indexes[stop_index],
        pattern_id=view.pattern.id if estimate.is_pattern_confirmed else None,
        plate=estimate.plate,
        stop_status=estimate.status,
        eta_sec=estimate.eta_sec,
        following_eta_sec=estimate.following_eta_sec,
        is_last_bus=estimate.is_last_bus,
        scheduled_time=to_datetime(scheduled_at) if scheduled_at else None,
        is_past_midnight=estimate.is_past_midnight,
        is_derived=estimate.is_derived,
        headway=describe_headway(estimate.headway) if estimate.headway else None,
        updated_at=to_datetime(estimate.reported_at) if estimate.reported_at else None,
    )
