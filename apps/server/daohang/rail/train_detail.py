"""One run's stops, estimates and position."""

from daohang.clock import to_datetime
from daohang.dataset import Dataset
from daohang.rail.describe import estimate_time, get_call_fields, get_summary_fields
from daohang.rail.schemas import TrainDetail, TrainPhase, TrainPosition, TrainStop
from daohang.timetable.entities import Route, Run, Stop, StopTime
from daohang.timetable.enums import TransitMode
from daohang.timetable.overlay import TIMETABLE_ONLY, Overlay
from daohang.timetable.position import RunPosition, locate_run
from daohang.timetable.schemas import describe_route, describe_stop


def build_train_detail(dataset: Dataset, run: Run, overlay: Overlay, now: float) -> TrainDetail:
    stop_times = run.list_stop_times()
    position = locate_run(run, overlay, now)
    phase = get_phase(stop_times[0], position, overlay, now)
    passed_count = len(stop_times) if phase == "finished" else 0
    if position:
        passed_count = position.stop_index + (0 if position.is_at_stop else 1)
    return TrainDetail(
        **get_summary_fields(run),
        **dict(overlay.describe_source()),
        phase=phase,
        delay_min=None if phase == "cancelled" else overlay.get_update(run).delay_min,
        stops=[
            describe_train_stop(dataset, stop_time, overlay, stop_time.stop_index < passed_count)
            for stop_time in stop_times
        ],
        position=describe_position(run, position) if position else None,
    )


def get_phase(
    first_call: StopTime, position: RunPosition | None, overlay: Overlay, now: float
) -> TrainPhase:
    if overlay.is_run_cancelled(first_call.run):
        return "cancelled"
    if position:
        return "running"
    start_at = first_call.departure_at + overlay.get_delay_sec(first_call.run)
    return "notStarted" if now < start_at else "finished"


def describe_train_stop(
    dataset: Dataset, stop_time: StopTime, overlay: Overlay, has_passed: bool
) -> TrainStop:
    # The present delay says nothing about when the train left an earlier stop.
    stop_overlay = TIMETABLE_ONLY if has_passed else overlay
    scheduled_at = stop_time.arrival_at if stop_time.is_last else stop_time.departure_at
    stop = stop_time.stop
    operators = (interchange.stop.operator for interchange in dataset.interchanges[stop])
    return TrainStop(
        **get_call_fields(stop_time, scheduled_at, stop_overlay),
        **dict(describe_stop(stop)),
        lat=stop.lat,
        lon=stop.lon,
        scheduled_arrival_time=to_datetime(stop_time.arrival_at),
        estimated_arrival_time=estimate_time(
            stop_time.arrival_at, stop_overlay.get_live_delay_min(stop_time)
        ),
        has_passed=has_passed,
        interchange_operators=sorted({operator for operator in operators if operator}),
        interchange_routes=[describe_route(route) for route in list_metro_routes(dataset, stop)],
    )


def list_metro_routes(dataset: Dataset, stop: Stop) -> list[Route]:
    routes = (
        pattern.route
        for interchange in dataset.interchanges[stop]
        for pattern, _ in dataset.timetable.list_calls(interchange.stop)
    )
    return [
        route
        for route in dict.fromkeys(routes)
        if route.mode == TransitMode.METRO and not route.details["is_express"]
    ]


def describe_position(run: Run, position: RunPosition) -> TrainPosition:
    return TrainPosition(
        train_no=run.trip.train_no or "",
        lat=round(position.lat, 5),
        lon=round(position.lon, 5),
        source=position.source,
        updated_at=to_datetime(position.updated_at),
        stop_index=position.stop_index,
        is_at_stop=position.is_at_stop,
    )
