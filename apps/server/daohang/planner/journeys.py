"""A path in the timetable's terms, with what a rider compares: times, walks and fares."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass, replace
from functools import cached_property
from itertools import pairwise
from typing import NamedTuple
from uuid import NAMESPACE_URL, UUID, uuid5

from daohang.clock import get_midnight
from daohang.fares.schemas import Fare
from daohang.planner.layers import Layer, get_operating_day
from daohang.planner.modes import ROAD_MODES
from daohang.planner.paths import Path
from daohang.planner.schemas import PlanFare
from daohang.planner.stop_graph import SAME_STOP_TRANSFER_SEC
from daohang.planner.streets import StreetLink
from daohang.timetable.entities import Run, StopTime
from daohang.timetable.enums import TransitMode
from daohang.timetable.overlay import Overlay

# A wait this long that lasts into the next operating day is a night at the station.
OVERNIGHT_WAIT_SEC = 2 * 3600

# Effort is the time that a rider would give up to be spared something.
RIDE_EFFORT_SEC = 300
ROAD_RIDE_EFFORT_SEC = 420
WALK_EFFORT_SEC_PER_M = 0.4
DRIVE_EFFORT_SEC_PER_M = 0.08

PriceRides = Callable[[Sequence[tuple[StopTime, StopTime]]], list[Fare | None]]


class Segment(NamedTuple):
    """One ride. `depart_at` and `arrive_at` include the live delay."""

    board: StopTime
    alight: StopTime
    depart_at: int
    arrive_at: int

    @property
    def mode(self) -> TransitMode:
        return self.board.pattern.route.mode

    @property
    def delay_sec(self) -> int:
        return self.depart_at - self.board.departure_at


@dataclass(frozen=True, eq=False)
class Journey:
    """`links` has the street link before each segment and after the last; None for no link."""

    price_rides: PriceRides
    depart_at: int
    arrive_at: int
    segments: Sequence[Segment]
    links: Sequence[StreetLink | None] = ()

    @property
    def duration_sec(self) -> int:
        return self.arrive_at - self.depart_at

    @property
    def ride_count(self) -> int:
        return len(self.segments)

    @cached_property
    def walk_m(self) -> int:
        return sum(link.distance_m for link in self.links if link and link.mode == "walk")

    @cached_property
    def effort_sec(self) -> float:
        rides_sec = sum(
            ROAD_RIDE_EFFORT_SEC if segment.mode in ROAD_MODES else RIDE_EFFORT_SEC
            for segment in self.segments
        )
        drive_m = sum(link.distance_m for link in self.links if link and link.mode != "walk")
        return rides_sec + self.walk_m * WALK_EFFORT_SEC_PER_M + drive_m * DRIVE_EFFORT_SEC_PER_M

    @cached_property
    def main_run(self) -> Run | None:
        segment = max(self.segments, key=lambda item: item.arrive_at - item.depart_at, default=None)
        return segment.board.run if segment else None

    @cached_property
    def id(self) -> UUID:
        """Identify the journey by its scheduled times, so that delays and imports keep the ID.

        Stops and connecting runs are left out: another search may break a tie differently.
        """
        if not self.segments:
            return uuid5(NAMESPACE_URL, f"{self.depart_at} {self.walk_m}")
        first, last = self.segments[0], self.segments[-1]
        times = (self.depart_at - first.delay_sec, self.arrive_at - last.delay_sec)
        if self.ride_count > 1:
            return uuid5(NAMESPACE_URL, f"{times} {self.ride_count}")
        trip = first.board.run.trip
        return uuid5(NAMESPACE_URL, f"{times} {trip.pattern.route.id} {trip.train_no}")

    @cached_property
    def fares(self) -> list[Fare | None]:
        return self.price_rides([(item.board, item.alight) for item in self.segments])

    @cached_property
    def total_fare(self) -> PlanFare | None:
        known_fares = [fare for fare in self.fares if fare]
        if not known_fares:
            return None
        return PlanFare(
            amount=sum(fare.amount for fare in known_fares),
            is_partial=len(known_fares) < len(self.fares),
            is_approximate=any(fare.is_approximate for fare in known_fares),
        )

    @cached_property
    def has_overnight_wait(self) -> bool:
        return any(
            second.depart_at - first.arrive_at > OVERNIGHT_WAIT_SEC
            and get_operating_day(first.arrive_at) < get_operating_day(second.depart_at)
            for first, second in pairwise(self.segments)
        )

    def is_cancelled(self, overlay: Overlay) -> bool:
        calls = (call for segment in self.segments for call in (segment.board, segment.alight))
        return any(overlay.get_status(call) == "cancelled" for call in calls)


def delay_journey(journey: Journey, delays_sec: Sequence[int]) -> Journey | None:
    """Move each segment by its element of `delays_sec`; return None if a transfer breaks."""
    segments = [
        segment._replace(depart_at=segment.depart_at + sec, arrive_at=segment.arrive_at + sec)
        for segment, sec in zip(journey.segments, delays_sec, strict=True)
    ]
    for (first, second), link in zip(pairwise(segments), journey.links[1:-1], strict=True):
        transfer_sec = link.duration_sec if link else SAME_STOP_TRANSFER_SEC
        if first.arrive_at + transfer_sec > second.depart_at:
            return None
    return replace(
        journey,
        depart_at=journey.depart_at + delays_sec[0],
        arrive_at=journey.arrive_at + delays_sec[-1],
        segments=segments,
    )


def get_stop_time(run: Run, stop_index: int) -> StopTime:
    pattern, midnight = run.trip.pattern, get_midnight(run.service_date)
    return StopTime(
        run,
        stop_index,
        midnight + pattern.arrival_times.item(run.trip.index, stop_index),
        midnight + pattern.departure_times.item(run.trip.index, stop_index),
    )


def list_segments(layers: Sequence[Layer], epoch: int, path: Path) -> list[Segment]:
    segments = []
    for ride in path.rides:
        run = layers[ride.schedule].runs_by_block[ride.block][ride.trip]
        board = get_stop_time(run, ride.board_position)
        alight = get_stop_time(run, ride.alight_position)
        segments.append(Segment(board, alight, epoch + ride.board_time, epoch + ride.alight_time))
    return segments
