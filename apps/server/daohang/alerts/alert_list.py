import asyncio

from daohang.alerts.feeds import ALERT_FEEDS, AlertReport
from daohang.alerts.schemas import Alert, AlertList, AlertSource
from daohang.alerts.scope import list_affected_stop_ids
from daohang.clock import to_datetime
from daohang.context import RequestContext
from daohang.timetable.enums import Operator, qualify_id
from daohang.timetable.timetable import Timetable

# After this long without a successful request, a feed cannot vouch for normal service.
MAX_AGE_SEC = 300


async def build_alert_list(context: RequestContext) -> AlertList:
    results = await asyncio.gather(*(read_source(context, operator) for operator in Operator))
    alerts = [
        describe_alert(report, source.operator, context.timetable)
        for source, reports in results
        for report in reports
        if report.end_at is None or report.end_at > context.now
    ]
    alerts.sort(key=lambda alert: alert.severity != "suspended")
    return AlertList(alerts=alerts, sources=[source for source, _ in results])


async def read_source(
    context: RequestContext, operator: Operator
) -> tuple[AlertSource, list[AlertReport]]:
    feed = ALERT_FEEDS.get(operator)
    if feed is None:
        return AlertSource(operator=operator, live_status="notProvided", updated_at=None), []
    snapshot = await context.feeds.get_snapshot(feed)
    if snapshot is None:
        return AlertSource(operator=operator, live_status="unavailable", updated_at=None), []
    # An operator's own time can be days old on a normal day, so it says nothing about the feed.
    confirmed_at = context.feeds.get_confirmed_at(feed)
    source = AlertSource(
        operator=operator,
        live_status="live" if context.now - confirmed_at <= MAX_AGE_SEC else "unavailable",
        updated_at=to_datetime(confirmed_at),
    )
    return source, snapshot.data


def describe_alert(report: AlertReport, operator: Operator, timetable: Timetable) -> Alert:
    stop_ids_by_line = {
        line.id: [stop.id for stop in line.stops]
        for line in timetable.lines.values()
        if line.operator == operator
    }
    return Alert(
        id=qualify_id(operator, report.id),
        operator=operator,
        title=report.title,
        body=report.body,
        severity=report.severity,
        start=to_datetime(report.start_at) if report.start_at else None,
        end=to_datetime(report.end_at) if report.end_at else None,
        url=report.url,
        stop_ids=list_affected_stop_ids(report.scope, operator, stop_ids_by_line),
    )
