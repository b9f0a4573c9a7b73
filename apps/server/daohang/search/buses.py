import re
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray
from sqlalchemy.orm import Session

from daohang.bus.cities import City
from daohang.bus.network import build_bus_network
from daohang.bus.route_views import RouteView
from daohang.bus.schemas import BusRouteSummary, BusStopSummary
from daohang.bus.site_descriptions import get_route_order, summarize_site
from daohang.bus.sites import CITY_ORDER, Site
from daohang.dataset import Dataset
from daohang.search.names import NameIndex

MAX_ROUTE_COUNT = 40
MAX_STOP_COUNT = 15
# `臺北車站(忠孝)` is also found as `臺北車站`.
NAME_QUALIFIER = re.compile(r"\s*[(（].*")


@dataclass(frozen=True)
class BusNameIndex:
    """Each index lists its items in the order in which equally ranked results appear."""

    bus_routes: NameIndex[RouteView]
    coach_routes: NameIndex[RouteView]
    sites: NameIndex[Site]
    # One bit per city, by `CITY_ORDER`, for each of `sites.items`.
    site_city_masks: NDArray[np.int64]


def build_bus_name_index(dataset: Dataset, _: Session) -> BusNameIndex:
    network = dataset.get_index(build_bus_network)
    routes = sorted(
        network.routes.values(), key=lambda route: (get_route_order(route), CITY_ORDER[route.city])
    )
    sites = sorted(network.sites, key=network.count_calls, reverse=True)
    return BusNameIndex(
        bus_routes=index_routes([route for route in routes if not route.city.is_intercity]),
        coach_routes=index_routes([route for route in routes if route.city.is_intercity]),
        sites=NameIndex((site, list_site_names(site)) for site in sites),
        site_city_masks=np.array([build_city_mask(site.cities) for site in sites], np.int64),
    )


def index_routes(routes: list[RouteView]) -> NameIndex[RouteView]:
    return NameIndex((view, (view.route.name_zh, view.route.name_en)) for view in routes)


def list_site_names(site: Site) -> list[str]:
    names = [site.stops[0].name_zh, site.stops[0].name_en]
    return [*names, *(NAME_QUALIFIER.sub("", name) for name in names)]


def build_city_mask(cities: list[City]) -> int:
    return sum(1 << CITY_ORDER[city] for city in cities)


def search_routes(
    index: NameIndex[RouteView], query: str, city: City | None
) -> list[BusRouteSummary]:
    """Order by rank, then those in `city`, then by number."""
    ranks = index.find_matches(query)
    routes = sorted(ranks, key=lambda route: (ranks[route], route.city is not city))
    return [route.summary for route in routes[:MAX_ROUTE_COUNT]]


def search_bus_stops(dataset: Dataset, query: str, city: City | None) -> list[BusStopSummary]:
    """Order by rank, then those in `city`, then the better served stop first."""
    index = dataset.get_index(build_bus_name_index)
    site_indexes, ranks = index.sites.rank_items(query)
    is_elsewhere = (
        index.site_city_masks[site_indexes] & build_city_mask([city] if city else []) == 0
    )
    best_indexes = site_indexes[np.lexsort((is_elsewhere, ranks))[:MAX_STOP_COUNT]]
    network = dataset.get_index(build_bus_network)
    return [summarize_site(network, index.sites.items[item]) for item in best_indexes.tolist()]
