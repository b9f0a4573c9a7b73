"""The lookups that every bus response starts from."""

from collections import Counter
from functools import lru_cache, partial

from sqlalchemy.orm import Session

from daohang.bus.cities import City
from daohang.bus.next_trips import find_next_trips
from daohang.bus.route_views import Call, RouteView, build_route_view
from daohang.bus.sites import Site, group_sites
from daohang.dataset import Dataset
from daohang.errors import NotFoundError
from daohang.geometry import Located
from daohang.metro.stations import is_primary_stop
from daohang.point_index import PointIndex
from daohang.timetable.enums import TransitMode

BUS_MODES = (TransitMode.BUS, TransitMode.COACH)
NEXT_TRIPS_CACHE_SIZE = 4096
CITY_SAMPLE_COUNT = 25
CITY_RADIUS_M = 10_000


class BusNetwork:
    def __init__(self, dataset: Dataset) -> None:
        timetable = self._timetable = dataset.timetable
        self.routes = {
            route.id: build_route_view(route)
            for route in timetable.routes.values()
            if route.mode in BUS_MODES
        }
        directions = [item for route in self.routes.values() for item in route.directions]
        self.patterns = {view.pattern: view for item in directions for view in item.patterns}
        self._sites = group_sites(
            {stop: item.route.city for item in directions for stop in item.stops}
        )
        self.sites = list(dict.fromkeys(self._sites.values()))
        self.site_index = PointIndex(self.sites)
        self.station_index = PointIndex(
            stop for stop in timetable.stations if is_primary_stop(dataset, stop)
        )
        self.find_next_trips = lru_cache(NEXT_TRIPS_CACHE_SIZE)(partial(find_next_trips, timetable))

    def get_route(self, route_id: str) -> RouteView:
        if route_id not in self.routes:
            raise NotFoundError(f"id={route_id} is not a known bus route", "id")
        return self.routes[route_id]

    def get_site(self, stop_id: str) -> Site:
        stop = self._timetable.get_stop(stop_id, "id")
        if stop not in self._sites:
            raise NotFoundError(f"id={stop_id} is not a bus stop", "id")
        return self._sites[stop]

    def list_calls(self, site: Site) -> list[Call]:
        return [
            Call(self.patterns[pattern], stop_index)
            for stop in site.stops
            for pattern, stop_index in self._timetable.list_calls(stop)
        ]

    def count_calls(self, site: Site) -> int:
        return sum(len(self._timetable.list_calls(stop)) for stop in site.stops)

    def find_city(self, point: Located) -> City | None:
        """Return the city that runs most of the stops around `point`."""
        neighbors = self.site_index.find_nearest(point, CITY_SAMPLE_COUNT, CITY_RADIUS_M)
        counts = Counter(
            city for site, _ in neighbors for city in site.cities if not city.is_intercity
        )
        return counts.most_common(1)[0][0] if counts else None


def build_bus_network(dataset: Dataset, _: Session) -> BusNetwork:
    return BusNetwork(dataset)
