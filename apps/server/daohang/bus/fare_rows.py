"""Converts section, stage and stop-pair fares to one zone table per pattern."""

from bisect import bisect_left, bisect_right
from collections import defaultdict
from collections.abc import Sequence

from daohang.bus.details import get_pattern_details, index_local_pole_ids, strip_authority_code
from daohang.bus.models import UNKNOWN_AMOUNT, BusFareRow
from daohang.bus.payloads import (
    PricePayload,
    RouteFarePayload,
    SectionFarePayload,
    StageFarePayload,
    StopPairFarePayload,
)
from daohang.timetable.models import PatternRow

SINGLE_TICKET, ADULT_CLASS = 1, 1


def build_fare_rows(
    patterns: Sequence[PatternRow], fares: Sequence[RouteFarePayload]
) -> list[BusFareRow]:
    fares_by_route: defaultdict[str, list[RouteFarePayload]] = defaultdict(list)
    for route_fare in fares:
        fares_by_route[route_fare.route_id].append(route_fare)
    rows = []
    for pattern in patterns:
        fare = choose_fare(pattern, fares_by_route[strip_authority_code(pattern.route_id)])
        if fare and (row := build_fare_row(pattern, fare)):
            rows.append(row)
    return rows


def choose_fare(pattern: PatternRow, fares: list[RouteFarePayload]) -> RouteFarePayload | None:
    sub_route_id = strip_authority_code(get_pattern_details(pattern)["sub_route_uid"])
    candidates = [
        *(fare for fare in fares if fare.sub_route_id == sub_route_id),
        *(fare for fare in fares if fare.is_for_all_sub_routes or not fare.sub_route_id),
    ]
    return candidates[0] if candidates else None


def build_fare_row(pattern: PatternRow, fare: RouteFarePayload) -> BusFareRow | None:
    if fare.is_free_bus:
        zones = [0] * len(pattern.stop_ids)
        return BusFareRow(
            pattern_id=pattern.id, boarding_zones=zones, alighting_zones=zones, amounts=[0]
        )
    if fare.section_fares:
        return build_section_row(pattern, fare.section_fares[0])
    return build_stage_row(pattern, fare.stop_pair_fares or fare.stage_fares)


def find_adult_amount(prices: list[PricePayload]) -> int | None:
    amounts = (
        price.price
        for price in prices
        if (price.ticket_type, price.fare_class) == (SINGLE_TICKET, ADULT_CLASS)
        and price.price >= 0
    )
    return next(amounts, None)


def build_section_row(pattern: PatternRow, fare: SectionFarePayload) -> BusFareRow | None:
    """Charge one section, and another for each buffer zone that a ride passes right through."""
    amount = find_adult_amount(fare.fares)
    if amount is None:
        return None
    indexes = index_local_pole_ids(get_pattern_details(pattern))
    buffers = [
        sorted((indexes[zone.origin.stop_id], indexes[zone.destination.stop_id]))
        for zone in fare.buffer_zones
        if zone.direction == pattern.direction
        and {zone.origin.stop_id, zone.destination.stop_id} <= indexes.keys()
    ]
    stop_indexes, zones = range(len(pattern.stop_ids)), range(len(buffers) + 1)
    return BusFareRow(
        pattern_id=pattern.id,
        boarding_zones=[sum(start <= index for start, _ in buffers) for index in stop_indexes],
        alighting_zones=[sum(end < index for _, end in buffers) for index in stop_indexes],
        amounts=[amount * max(1, last - first + 1) for first in zones for last in zones],
    )


def build_stage_row(
    pattern: PatternRow, fares: Sequence[StopPairFarePayload | StageFarePayload]
) -> BusFareRow | None:
    """Charge from the last priced stop before boarding to the first one after alighting."""
    indexes = index_local_pole_ids(get_pattern_details(pattern))
    amounts = {
        (indexes[fare.origin.stop_id], indexes[fare.destination.stop_id]): amount
        for fare in fares
        if {fare.origin.stop_id, fare.destination.stop_id} <= indexes.keys()
        and (amount := find_adult_amount(fare.fares)) is not None
    }
    if not amounts:
        return None
    stop_indexes = range(len(pattern.stop_ids))
    stages = sorted({0, stop_indexes[-1], *(index for pair in amounts for index in pair)})
    return BusFareRow(
        pattern_id=pattern.id,
        boarding_zones=[bisect_right(stages, index) - 1 for index in stop_indexes],
        alighting_zones=[bisect_left(stages, index) for index in stop_indexes],
        amounts=[amounts.get((first, last), UNKNOWN_AMOUNT) for first in stages for last in stages],
    )
