"""What the bus importer stores in the schedule model's `details` columns."""

from typing import Any, Protocol, TypedDict, cast

AUTHORITY_CODE_LENGTH = 3


class RouteDetails(TypedDict):
    city: str
    endpoints_zh: list[str]
    endpoints_en: list[str]


class PatternDetails(TypedDict):
    sub_route_uid: str
    label_zh: str
    label_en: str
    # The Chinese and the English name, by operator ID.
    operators: dict[str, list[str]]
    # TDX's `StopUID` and `StopSequence` at each stop.
    pole_ids: list[str]
    sequences: list[int]
    # Another operator's pole IDs on a jointly run pattern, mapped to those in `pole_ids`.
    pole_aliases: dict[str, str]
    has_schedule: bool
    has_full_timetable: bool


class HasDetails(Protocol):
    @property
    def details(self) -> dict[str, Any]: ...


def get_route_details(route: HasDetails) -> RouteDetails:
    return cast(RouteDetails, route.details)


def get_pattern_details(pattern: HasDetails) -> PatternDetails:
    return cast(PatternDetails, pattern.details)


def strip_authority_code(uid: str) -> str:
    """Return the local ID of a UID: `16111` for `TPE16111`."""
    return uid[AUTHORITY_CODE_LENGTH:]


def index_local_pole_ids(details: PatternDetails) -> dict[str, int]:
    """Return the first stop index of each `StopID`, the form that fares and run times use."""
    indexes: dict[str, int] = {}
    for index, pole_id in enumerate(details["pole_ids"]):
        indexes.setdefault(pole_id, index)
    indexes |= {alias: indexes[pole_id] for alias, pole_id in details["pole_aliases"].items()}
    return {strip_authority_code(pole_id): index for pole_id, index in indexes.items()}
