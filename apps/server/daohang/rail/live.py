"""Matches TRA's live reports, which carry no service date, to runs."""

import asyncio
from collections import defaultdict
from functools import lru_cache

from daohang.clock import ONE_DAY, get_midnight, list_dates, to_date
from daohang.context import RequestContext
from daohang.feed_cache.feed import Snapshot
from daohang.rail.feeds import CALL_REPORT_FEED, TRAIN_REPORT_FEED, CallReport, TrainReport
from daohang.timetable.entities import Run
from daohang.timetable.enums import Operator
from daohang.timetable.overlay import (
    LIVE_UNAVAILABLE,
    TIMETABLE_ONLY,
    Overlay,
    RunUpdate,
    StationReport,
)
from daohang.timetable.timetable import Timetable

# A report further than this from every run of its train number describes none of them.
MAX_REPORT_GAP_SEC = 3 * 3600


async def get_overlay(context: RequestContext, operator: Operator) -> Overlay:
    if operator != Operator.TRA:
        return TIMETABLE_ONLY
    trains, calls = await asyncio.gather(
        context.feeds.get_snapshot(TRAIN_REPORT_FEED), context.feeds.get_snapshot(CALL_REPORT_FEED)
    )
    return build_tra_overlay(context.timetable, trains, calls)


@lru_cache(maxsize=1)
def build_tra_overlay(
    timetable: Timetable,
    trains: Snapshot[list[TrainReport]] | None,
    calls: Snapshot[list[CallReport]] | None,
) -> Overlay:
    source_times = [snapshot.updated_at for snapshot in (trains, calls) if snapshot]
    if not source_times:
        return LIVE_UNAVAILABLE
    updates: defaultdict[Run, RunUpdate] = defaultdict(RunUpdate)
    for train_report in trains.data if trains else []:
        if run := match_run(timetable, train_report):
            apply_train_report(updates[run], train_report, timetable)
    for call_report in calls.data if calls else []:
        if run := match_run(timetable, call_report):
            apply_call_report(updates[run], call_report, run)
    for update in updates.values():
        # A train that runs on part of its route has a delay report from that part.
        update.is_cancelled = bool(update.cancelled_stop_indexes) and update.delay_min is None
    return Overlay("live", min(source_times), dict(updates))


def match_run(timetable: Timetable, report: TrainReport | CallReport) -> Run | None:
    """Return the run of the reported train whose schedule is nearest to the report's time."""
    delay_sec = (report.delay_min or 0) * 60

    def measure_gap_sec(run: Run) -> float:
        service_time = report.reported_at - get_midnight(run.service_date)
        start_time, end_time = int(run.trip.departure_times[0]), int(run.trip.arrival_times[-1])
        return max(start_time - service_time, service_time - end_time - delay_sec, 0)

    report_date = to_date(report.reported_at)
    candidates = (
        timetable.find_run(Operator.TRA, report.train_no, service_date)
        for service_date in list_dates(report_date - ONE_DAY, report_date + ONE_DAY)
    )
    run = min((run for run in candidates if run), key=measure_gap_sec, default=None)
    return run if run and measure_gap_sec(run) <= MAX_REPORT_GAP_SEC else None


def apply_train_report(update: RunUpdate, report: TrainReport, timetable: Timetable) -> None:
    update.delay_min = report.delay_min
    if stop := timetable.stops.get(report.stop_id):
        update.report = StationReport(stop, report.has_departed, report.reported_at)


def apply_call_report(update: RunUpdate, report: CallReport, run: Run) -> None:
    stop_indexes = [
        index for index, stop in enumerate(run.trip.pattern.stops) if stop.id == report.stop_id
    ]
    if not stop_indexes:
        return
    service_time = report.reported_at - get_midnight(run.service_date)
    stop_index = min(
        stop_indexes, key=lambda index: abs(run.trip.departure_times[index] - service_time)
    )
    if report.platform:
        update.platforms[stop_index] = report.platform
    if report.is_cancelled:
        update.cancelled_stop_indexes.add(stop_index)
    elif update.delay_min is None:
        update.delay_min = report.delay_min
