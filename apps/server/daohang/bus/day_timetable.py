"""A route's trips and headway periods on one service date."""

from datetime import date

from daohang.bus.estimate import describe_headway
from daohang.bus.route_views import PatternView, RouteView, join_operator_names
from daohang.bus.schedule_rows import SERVICE_DAY_END_TIME
from daohang.bus.schemas import BusHeadwayPeriod, BusTimetable, BusTrip
from daohang.clock import DAY_SEC, ONE_DAY, get_midnight, to_date, to_datetime
from daohang.timetable.entities import Headway, Run
from daohang.timetable.timetable import Timetable


def build_day_timetable(
    timetable: Timetable, route: RouteView, service_date: date, now: float
) -> BusTimetable:
    trips, headways = [], []
    for view in (view for direction in route.directions for view in direction.patterns):
        runs = list_runs(timetable, view, service_date, now)
        trips += [describe_trip(view, run) for run in runs if not run.trip.headway]
        periods = {(run.trip.headway, run.service_date) for run in runs if run.trip.headway}
        headways += [describe_period(view, headway, day) for headway, day in periods]
    return BusTimetable(
        service_date=service_date,
        is_holiday_schedule=timetable.calendar.is_holiday(service_date),
        trips=sorted(trips, key=lambda trip: (trip.service_date, trip.departure_time)),
        headways=sorted(headways, key=lambda period: (period.start_time, period.end_time)),
    )


def list_runs(timetable: Timetable, view: PatternView, service_date: date, now: float) -> list[Run]:
    """Until 04:00, today's list also has the previous date's trips that run past midnight."""
    runs = [
        Run(trip, service_date) for trip in timetable.list_active_trips(view.pattern, service_date)
    ]
    if service_date != to_date(now) or now - get_midnight(service_date) >= SERVICE_DAY_END_TIME:
        return runs
    previous_date = service_date - ONE_DAY
    late_runs = [
        Run(trip, previous_date)
        for trip in timetable.list_active_trips(view.pattern, previous_date)
        if trip.arrival_times[-1] >= DAY_SEC
    ]
    return late_runs + runs


def describe_trip(view: PatternView, run: Run) -> BusTrip:
    trip, midnight = run.trip, get_midnight(run.service_date)
    operators = view.details["operators"]
    operator_ids = [item for item in trip.details.get("operator_ids", []) if item in operators]
    operator = join_operator_names([operators[item] for item in operator_ids or operators])
    last_index = len(view.pattern.stops) - 1
    return BusTrip(
        direction=view.pattern.direction,
        pattern_id=view.pattern.id,
        service_date=run.service_date,
        departure_time=to_datetime(midnight + int(trip.departure_times[0])),
        arrival_time=to_datetime(midnight + int(trip.arrival_times[-1])),
        is_arrival_derived=last_index not in (trip.timed_stop_indexes or [last_index]),
        operator=operator.name_zh,
        operator_en=operator.name_en,
    )


def describe_period(view: PatternView, headway: Headway, service_date: date) -> BusHeadwayPeriod:
    midnight = get_midnight(service_date)
    return BusHeadwayPeriod(
        **dict(describe_headway(headway)),
        direction=view.pattern.direction,
        pattern_id=view.pattern.id,
        service_date=service_date,
        start_time=to_datetime(midnight + headway.start_time),
        end_time=to_datetime(midnight + headway.end_time),
    )
