"""TRA's distance-based tariff of June 2025, for when TDX has no all-pairs table."""

from itertools import pairwise

import numpy as np
from scipy.sparse.csgraph import shortest_path

from daohang.fares.models import UNKNOWN_AMOUNT, FareTableRow
from daohang.rail.payloads import StationOfLinePayload
from daohang.rail.station_ids import to_stop_id
from daohang.timetable.enums import Operator

MINIMUM_DISTANCE_KM = 10
BAND_STARTS_KM = np.array([0, 50, 100, 200, 300])
BAND_LENGTHS_KM = np.diff(BAND_STARTS_KM, append=np.inf)
# New Taiwan dollars per kilometre in each band, by fare table ID.
RATES = {
    "TRA:tze-chiang": (3.39, 2.98, 2.81, 2.37, 2.20),
    "TRA:chu-kuang": (2.61, 2.30, 2.17, 1.83, 1.70),
    "TRA:local": (2.18, 1.92, 1.81, 1.53, 1.42),
    "TRA:ordinary": (1.06, 1.06, 1.06, 1.06, 1.06),
}
TABLE_ID_BY_TRAIN_TYPE = {
    **dict.fromkeys(("1", "2", "3", "11"), "TRA:tze-chiang"),
    "4": "TRA:chu-kuang",
    **dict.fromkeys(("5", "6", "10"), "TRA:local"),
    "7": "TRA:ordinary",
}


def estimate_fare_tables(orders: list[StationOfLinePayload]) -> list[FareTableRow]:
    """Price each station pair by its shortest distance, so never the long way round the island."""
    lengths_km = list_segment_lengths_km(orders)
    stop_ids = sorted({stop_id for segment in lengths_km for stop_id in segment})
    if not stop_ids:
        return []
    graph = np.zeros((len(stop_ids), len(stop_ids)))
    for (start_id, end_id), length_km in lengths_km.items():
        graph[stop_ids.index(start_id), stop_ids.index(end_id)] = length_km
    distances_km = shortest_path(graph, directed=False).ravel()
    is_known = np.isfinite(distances_km) & (distances_km > 0)
    charged_km = np.where(is_known, np.maximum(distances_km, MINIMUM_DISTANCE_KM), 0)
    band_km = np.clip(charged_km[:, None] - BAND_STARTS_KM, 0, BAND_LENGTHS_KM)
    return [
        FareTableRow(
            id=table_id,
            stop_ids=stop_ids,
            amounts=np.where(is_known, np.rint(band_km @ rates), UNKNOWN_AMOUNT)
            .astype(int)
            .tolist(),
            is_approximate=True,
        )
        for table_id, rates in RATES.items()
    ]


def list_segment_lengths_km(orders: list[StationOfLinePayload]) -> dict[tuple[str, str], float]:
    lengths_km = {}
    for order in orders:
        posts = sorted(
            (station.cumulative_distance, to_stop_id(Operator.TRA, station.station_id))
            for station in order.stations
            if station.cumulative_distance is not None
        )
        for (start_km, start_id), (end_km, end_id) in pairwise(posts):
            # A length of 0 would read as no segment.
            lengths_km[start_id, end_id] = max(end_km - start_km, 0.001)
    return lengths_km
