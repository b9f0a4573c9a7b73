from collections.abc import Callable, Iterable

from fastapi import APIRouter
from fastapi.responses import JSONResponse

from daohang.clock import to_date
from dev.fake_tdx import bus_live, bus_static
from dev.fake_tdx.bus_network import ROUTES_BY_CITY
from dev.fake_tdx.bus_patterns import FakeRoute
from dev.fake_tdx.state import SourceTime
from dev.fake_tdx.wire import Row, pick_number

router = APIRouter(prefix="/api/basic/v2/Bus")

FORMATTERS: dict[str, Callable[[FakeRoute, int], Iterable[Row]]] = {
    "Route": lambda route, _: bus_static.format_route(route),
    "StopOfRoute": lambda route, _: bus_static.format_stop_lists(route),
    "Shape": lambda route, _: bus_static.format_shapes(route),
    "Schedule": lambda route, _: bus_static.format_schedules(route),
    "RouteFare": lambda route, _: bus_static.format_fares(route),
    "S2STravelTime": lambda route, _: bus_static.format_travel_times(route),
    "DailyTimeTable": lambda route, now: bus_static.format_dated_timetables(route, to_date(now)),
    "EstimatedTimeOfArrival": bus_live.format_estimates,
    "RealTimeNearStop": lambda route, now: (row for row, _ in bus_live.format_vehicles(route, now)),
    "RealTimeByFrequency": lambda route, now: (
        row for _, row in bus_live.format_vehicles(route, now)
    ),
}


@router.get("/{resource}/{area:path}")
async def get_bus_resource(resource: str, area: str, now: SourceTime) -> JSONResponse:
    """`area` is `City/{City}` or `InterCity`, optionally followed by `/{RouteID}`."""
    city, _, route_id = area.removeprefix("City/").partition("/")
    routes = [route for route in ROUTES_BY_CITY.get(city, ()) if route_id in ("", route.uid[3:])]
    if resource == "DataVersion":
        content = [(route, route.patterns[0].stops) for route in routes]
        return JSONResponse({"VersionID": pick_number(100_000, content) + 1})
    if resource not in FORMATTERS:
        return JSONResponse({"message": "Resouce Not Found"}, 404)
    return JSONResponse([row for route in routes for row in FORMATTERS[resource](route, now)])
