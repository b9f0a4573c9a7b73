"""A seeded bus network of any size, served as Changhua County's, for benchmarks."""

import math
import random

from fastapi import APIRouter
from fastapi.responses import JSONResponse

from dev.fake_tdx.wire import WEEKDAY_NAMES, Row, format_name

SEED = 1
CENTER_LAT, CENTER_LON = 23.9, 120.7
GRID_SPACING_DEGREES = 0.003
STOPS_PER_PATTERN = 40
# With two directions, each stop is on about five patterns, as it is nationally.
STOPS_PER_ROUTE = 16
STEPS = ((0, 1), (1, 0), (0, -1), (-1, 0))

Cell = tuple[int, int]


def create_synthetic_router(stop_count: int) -> APIRouter:
    """Serve routes that wander over a square grid of about `stop_count` stops."""
    generator = random.Random(SEED)
    side = math.isqrt(stop_count)
    rows: dict[str, list[Row]] = {"Route": [], "StopOfRoute": [], "Schedule": []}
    for number in range(1, stop_count // STOPS_PER_ROUTE + 1):
        route = {"RouteUID": f"CHA{number}", "RouteName": format_name(str(number), str(number))}
        rows["Route"].append(route)
        cells = generate_path(generator, side)
        headway_min = generator.choice((10, 20, 30, 60))
        for direction, path in enumerate((cells, cells[::-1])):
            keys = {**route, "SubRouteUID": f"CHA{number}0", "Direction": direction}
            stops = [format_stop(cell, sequence, side) for sequence, cell in enumerate(path, 1)]
            rows["StopOfRoute"].append({**keys, "Stops": stops})
            rows["Schedule"].append({**keys, "Frequencys": [format_frequency(headway_min)]})

    router = APIRouter()

    @router.get("/api/basic/v2/Bus/{resource}/City/ChanghuaCounty")
    async def get_resource(resource: str) -> JSONResponse:
        return JSONResponse(rows.get(resource, []))

    return router


def generate_path(generator: random.Random, side: int) -> list[Cell]:
    """Return a path that mostly keeps its heading and never revisits a cell."""
    path = [(generator.randrange(side), generator.randrange(side))]
    heading = generator.choice(STEPS)
    while len(path) < STOPS_PER_PATTERN:
        cells = {step: (path[-1][0] + step[0], path[-1][1] + step[1]) for step in STEPS}
        steps = [
            step
            for step, cell in cells.items()
            if cell not in path and min(cell) >= 0 and max(cell) < side
        ]
        if not steps:
            break
        heading = generator.choices(steps, [8 if step == heading else 1 for step in steps])[0]
        path.append(cells[heading])
    return path


def format_stop(cell: Cell, sequence: int, side: int) -> Row:
    row, column = cell
    return {
        "StopUID": f"CHA{row * side + column}",
        "StationID": str(row * side + column),
        "StopName": format_name(f"{row}街{column}巷", f"Street {row}, Lane {column}"),
        "StopSequence": sequence,
        "StopPosition": {
            "PositionLat": CENTER_LAT + (row - side / 2) * GRID_SPACING_DEGREES,
            "PositionLon": CENTER_LON + (column - side / 2) * GRID_SPACING_DEGREES,
        },
    }


def format_frequency(headway_min: int) -> Row:
    return {
        "StartTime": "06:00",
        "EndTime": "22:00",
        "MinHeadwayMins": headway_min,
        "MaxHeadwayMins": headway_min,
        "ServiceDay": dict.fromkeys(WEEKDAY_NAMES, 1),
    }
