"""A speed camera's direction, level and kilometre marker, from the file's free text."""

import re

from daohang.freeway.schemas import CameraLevel

HEADINGS = {
    "北": 0,
    "東北": 45,
    "東": 90,
    "東南": 135,
    "南": 180,
    "西南": 225,
    "西": 270,
    "西北": 315,
}
POINT = "(東北|東南|西南|西北|[北東南西])"
# A compass character inside a name, as in 往南崁 or 台北, is not a direction.
WORD_END = r"(?=$|[\s(（]|方向|向|上|下|車道)"

LIMIT_PATTERN = re.compile(rf"{POINT}向(\d+)")
AXIS_PATTERN = re.compile(r"(南北|北南|東西|西東)(?=$|[雙相]?向)")
FROM_TO_PATTERN = re.compile(rf"{POINT}[向往]{POINT}{WORD_END}")
TOWARD_PATTERN = re.compile(rf"(?:^|往){POINT}{WORD_END}")
KILOMETRE_PATTERN = re.compile(r"(\d+(?:\.\d+)?)公里")
# 高架道下… means either "below the viaduct" or "the viaduct's exit to…".
AMBIGUOUS_LEVEL_PATTERN = re.compile(r"高架(道下|橋[下前頭])|高架.*(下橋|路口)")
EXPRESSWAY_PATTERN = re.compile(r"快速|陸橋|[台臺](6[1-8]|7[2-8]|8[2-8])(?!\d)")


def parse_limits_by_heading(direction: str, limit_kmh: int) -> dict[int, int]:
    """Return the limit for each direction of travel; empty if `direction` names no bearing."""
    if limits := LIMIT_PATTERN.findall(direction):
        return {HEADINGS[point]: int(limit) for point, limit in limits}
    if axis := AXIS_PATTERN.search(direction):
        return {HEADINGS[point]: limit_kmh for point in axis[1]}
    points = [end for _, end in FROM_TO_PATTERN.findall(direction)]
    headings = [HEADINGS[point] for point in points or TOWARD_PATTERN.findall(direction)]
    if "雙向" in direction:
        headings += [(heading + 180) % 360 for heading in headings]
    return dict.fromkeys(headings, limit_kmh)


def parse_street_level(address: str) -> CameraLevel:
    """Return the level of a camera that is not on a freeway."""
    if "平面" in address or "高架下" in address:
        return "surface"
    if AMBIGUOUS_LEVEL_PATTERN.search(address):
        return "unknown"
    if "高架" in address:
        return "elevated"
    # Expressways are raised in some parts only, and no source says where.
    return "unknown" if EXPRESSWAY_PATTERN.search(address) else "surface"


def parse_kilometre(address: str) -> float | None:
    match = KILOMETRE_PATTERN.search(address)
    return float(match[1]) if match else None
