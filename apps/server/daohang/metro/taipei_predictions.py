"""Joins Taipei Metro's countdowns, which have only names, to stops and to crowding."""

import asyncio

from daohang.context import RequestContext
from daohang.feed_cache.feed import Snapshot
from daohang.metro.predictions import Prediction
from daohang.metro.taipei_api import (
    COUNTDOWN_FEED,
    HEAVY_RAIL_LOAD_FEED,
    WENHU_LOAD_FEED,
    CarLoad,
    Countdown,
)
from daohang.timetable.entities import Stop
from daohang.timetable.enums import get_local_id
from daohang.timetable.timetable import Timetable

WENHU_STOP_ID_PREFIX = "TRTC:BR"
MISSPELLED_NAMES = {"港漧": "港墘", "松山機楊": "松山機場"}
MAX_CROWDING_AGE_SEC = 300


async def get_taipei_predictions(
    context: RequestContext, stops: list[Stop]
) -> Snapshot[list[Prediction]] | None:
    """Return the countdowns at `stops`, which are those of one station."""
    load_feeds = {WENHU_LOAD_FEED if is_wenhu(stop) else HEAVY_RAIL_LOAD_FEED for stop in stops}
    countdowns, load_snapshots = await asyncio.gather(
        context.feeds.get_snapshot(COUNTDOWN_FEED),
        asyncio.gather(*map(context.feeds.get_snapshot, load_feeds)),
    )
    if countdowns is None:
        return None
    loads = [
        load
        for snapshot in load_snapshots
        for load in (snapshot.data if snapshot else [])
        if context.now - load.reported_at <= MAX_CROWDING_AGE_SEC
    ]
    predictions = list_predictions(context.timetable, stops, countdowns.data, loads)
    return Snapshot(predictions, countdowns.updated_at)


def list_predictions(
    timetable: Timetable, stops: list[Stop], countdowns: list[Countdown], loads: list[CarLoad]
) -> list[Prediction]:
    station_name = normalize_name(stops[0].name_zh)
    headings = {
        (stop, pattern.stops[-1])
        for stop in stops
        for pattern, stop_index in timetable.list_calls(stop)
        if stop_index < len(pattern.stops) - 1
    }
    predictions = []
    for countdown in countdowns:
        if normalize_name(countdown.station_name) != station_name:
            continue
        if heading := find_heading(countdown, headings):
            stop, destination = heading
            predictions.append(
                Prediction(
                    stop_id=stop.id,
                    destination_id=destination.id,
                    expected_at=countdown.expected_at,
                    has_seconds=True,
                    crowding=find_crowding(countdown, stop, destination, loads),
                )
            )
    return predictions


def find_heading(
    countdown: Countdown, headings: set[tuple[Stop, Stop]]
) -> tuple[Stop, Stop] | None:
    """Return the (stop, destination) of `countdown`.

    Two lines run from Zhongxiao Fuxing to one terminus; only the Wenhu line has no train number.
    """
    name = normalize_name(countdown.destination_name)
    return max(
        (heading for heading in headings if normalize_name(heading[1].name_zh) == name),
        key=lambda heading: is_wenhu(heading[0]) == (not countdown.train_no),
        default=None,
    )


def find_crowding(
    countdown: Countdown, stop: Stop, destination: Stop, loads: list[CarLoad]
) -> tuple[int, ...] | None:
    if is_wenhu(stop):
        position = get_local_id(stop.id), destination.id > stop.id
        matches = [load for load in loads if (load.station_id, load.is_increasing) == position]
    else:
        matches = [load for load in loads if load.train_no == countdown.train_no != ""]
    return max(matches, key=lambda load: load.reported_at).levels if matches else None


def is_wenhu(stop: Stop) -> bool:
    return stop.id.startswith(WENHU_STOP_ID_PREFIX)


def normalize_name(name: str) -> str:
    bare_name = name.strip().replace("臺", "台").rstrip("站")
    return MISSPELLED_NAMES.get(bare_name, bare_name)
