"""Groups the stops that several sources publish for one street location."""

from collections.abc import Mapping
from dataclasses import dataclass

import numpy as np
from scipy.spatial import KDTree

from daohang.bus.cities import CITIES, City
from daohang.geometry import project_to_metres
from daohang.search.names import fold_name
from daohang.timetable.entities import Stop

SITE_RADIUS_M = 25
CITY_ORDER = {city: index for index, city in enumerate(CITIES.values())}


@dataclass(slots=True, eq=False)
class Site:
    """At most one stop per source. The first stop names the site."""

    stops: list[Stop]
    cities: list[City]

    @property
    def lat(self) -> float:
        return self.stops[0].lat

    @property
    def lon(self) -> float:
        return self.stops[0].lon


def group_sites(cities: Mapping[Stop, City]) -> dict[Stop, Site]:
    """Join equally named stops of different sources, nearest first, so road sides stay apart."""
    stops = sorted(cities, key=lambda stop: CITY_ORDER[cities[stop]])
    sites = {stop: Site([stop], [cities[stop]]) for stop in stops}
    points = project_to_metres(np.array([(stop.lon, stop.lat) for stop in stops]).reshape(-1, 2))
    pairs = KDTree(points).query_pairs(SITE_RADIUS_M, output_type="ndarray")
    distances_m = np.linalg.norm(points[pairs[:, 0]] - points[pairs[:, 1]], axis=1)
    for first, second in pairs[np.argsort(distances_m, kind="stable")].tolist():
        site, other = sites[stops[first]], sites[stops[second]]
        if set(site.cities).isdisjoint(other.cities) and has_same_name(site, other):
            members = sorted(site.stops + other.stops, key=lambda stop: CITY_ORDER[cities[stop]])
            sites |= dict.fromkeys(members, Site(members, [cities[stop] for stop in members]))
    return sites


def has_same_name(site: Site, other: Site) -> bool:
    return fold_name(site.stops[0].name_zh) == fold_name(other.stops[0].name_zh)
