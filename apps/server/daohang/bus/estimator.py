"""Combines live reports with the timetable. Every bus response takes its statuses from here."""

from collections.abc import Sequence
from dataclasses import dataclass

from daohang.bus.estimate import Estimate, rank_by_evidence
from daohang.bus.feeds import ReportsByPole, StopReport
from daohang.bus.network import BusNetwork
from daohang.bus.next_trips import NextTrips, ScheduledCall
from daohang.bus.report_matching import list_call_reports
from daohang.bus.route_views import Call
from daohang.bus.vehicles import Vehicle, find_approaching_vehicle
from daohang.clock import DAY_SEC

ARRIVING_SEC = 60
# A bus counts as gone this long after its estimated arrival.
PASSED_AFTER_SEC = 60


@dataclass(frozen=True)
class Estimator:
    network: BusNetwork
    now: float
    reports: ReportsByPole
    vehicles: Sequence[Vehicle] = ()

    def estimate_row(self, calls: Sequence[Call]) -> list[Estimate]:
        """Return one estimate for each of a row's `calls` and any without a pattern, best first."""
        estimates = []
        unconfirmed: dict[int, Estimate] = {}
        confirmed_report_ids = set()
        for call in calls:
            candidates = []
            for report in list_call_reports(self.reports, call):
                estimate = self._read_report(report, call, calls)
                if estimate.is_pattern_confirmed:
                    candidates.append(estimate)
                    confirmed_report_ids.add(id(report))
                else:
                    unconfirmed[id(report)] = estimate
            best = min(candidates, key=rank_by_evidence, default=None)
            estimates.append(best or self._read_timetable(call))
        estimates += [item for key, item in unconfirmed.items() if key not in confirmed_report_ids]
        return sorted(estimates, key=rank_by_evidence)

    def _read_report(self, report: StopReport, call: Call, row_calls: Sequence[Call]) -> Estimate:
        """A status without a pattern holds for all of them; an arrival belongs to only one."""
        estimate = Estimate(call, report.status, reported_at=report.reported_at)
        if report.status == "normal":
            self._add_arrival(estimate, report)
        if estimate.eta_sec is None:
            self._add_scheduled_time(estimate, report, row_calls)
        elif report.sub_route_uid is None:
            is_arriving = estimate.eta_sec < ARRIVING_SEC
            vehicle = find_approaching_vehicle(self.vehicles, row_calls, is_arriving)
            is_own_vehicle = vehicle is not None and vehicle.pattern is call.view
            estimate.is_pattern_confirmed = is_own_vehicle or len(row_calls) == 1
            if vehicle and is_own_vehicle:
                estimate.plate = vehicle.report.plate
        return estimate

    def _add_arrival(self, estimate: Estimate, report: StopReport) -> None:
        if report.eta_sec is None:
            return
        min_eta_sec = self.now - PASSED_AFTER_SEC - report.reported_at
        if report.eta_sec >= min_eta_sec and not report.has_passed:
            estimate.eta_sec, estimate.following_eta_sec = report.eta_sec, report.following_eta_sec
            estimate.plate, estimate.is_last_bus = report.plate, report.is_last_bus
        elif report.following_eta_sec is not None and report.following_eta_sec >= min_eta_sec:
            estimate.eta_sec = report.following_eta_sec
        else:
            estimate.has_passed = True

    def _add_scheduled_time(
        self, estimate: Estimate, report: StopReport, row_calls: Sequence[Call]
    ) -> None:
        next_trips, stop_index = self._find_next_trips(estimate.call), estimate.call.stop_index
        if report.status == "normal":
            self._apply_call(estimate, next_trips.find_call(stop_index))
        elif report.status == "notDeparted":
            self._add_departure(estimate, report, next_trips)
            if report.sub_route_uid is None and len(row_calls) > 1:
                # A time from the source is for an unnamed pattern; none at all rules this one out.
                has_own_time = report.eta_sec is None and estimate.scheduled_at is not None
                estimate.is_pattern_confirmed = has_own_time
        elif report.status != "noStop":
            scheduled = next_trips.find_unstarted_call(stop_index)
            self._apply_call(
                estimate, scheduled if scheduled and scheduled.day_offset > 0 else None
            )

    def _add_departure(self, estimate: Estimate, report: StopReport, next_trips: NextTrips) -> None:
        """Time a bus that has not departed: by the source, or else by the timetable."""
        source_at = report.next_bus_at
        if report.eta_sec is not None:
            source_at = report.reported_at + report.eta_sec
        if source_at and self.now - PASSED_AFTER_SEC <= source_at <= self.now + DAY_SEC:
            estimate.scheduled_at = source_at
            estimate.is_past_midnight = source_at >= next_trips.midnight + DAY_SEC
            return
        stop_index = estimate.call.stop_index
        # A late last bus is still the next one; tomorrow's first bus is not.
        options = (next_trips.find_unstarted_call(stop_index), next_trips.find_call(stop_index))
        self._apply_call(
            estimate, next((item for item in options if item and item.day_offset <= 0), None)
        )

    def _read_timetable(self, call: Call) -> Estimate:
        """The clock alone never yields `lastGone`, since the last bus can be late."""
        next_trips = self._find_next_trips(call)
        estimate = Estimate(call)
        self._apply_call(estimate, next_trips.find_call(call.stop_index))
        has_no_service = call.view.pattern.trips and not next_trips.has_service_today
        if has_no_service and estimate.expected_at is None:
            estimate.status = "noService"
        return estimate

    def _apply_call(self, estimate: Estimate, scheduled: ScheduledCall | None) -> None:
        if scheduled is None:
            return
        trip, midnight = scheduled.trip, scheduled.service_midnight
        stop_index = estimate.call.stop_index
        estimate.scheduled_at = scheduled.departure_at
        estimate.is_later_service_date = scheduled.day_offset > 0
        estimate.is_past_midnight = (
            estimate.is_later_service_date or scheduled.departure_at >= midnight + DAY_SEC
        )
        timed_stop_indexes = [0] if trip.headway else trip.timed_stop_indexes
        estimate.is_derived = (
            timed_stop_indexes is not None and stop_index not in timed_stop_indexes
        )
        if trip.headway and self._is_within_headway(scheduled, trip.headway.max_sec):
            estimate.headway = trip.headway

    def _is_within_headway(self, scheduled: ScheduledCall, interval_sec: int) -> bool:
        first_stop_time = scheduled.trip.pattern.departure_times.item(scheduled.trip.index, 0)
        return bool(scheduled.service_midnight + first_stop_time - self.now <= interval_sec)

    def _find_next_trips(self, call: Call) -> NextTrips:
        """A time stays listed until its minute ends."""
        return self.network.find_next_trips(call.view.pattern, int(self.now) // 60 * 60)
