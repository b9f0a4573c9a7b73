"""A stop's page: its routes, and what a rider can change to nearby."""

from daohang.bus.arrivals import describe_arrival, estimate_arrivals
from daohang.bus.live import describe_sources, load_snapshots
from daohang.bus.network import BusNetwork, build_bus_network
from daohang.bus.route_views import Call
from daohang.bus.schemas import BusStopBoard, ConnectingRoute, NearbyStation
from daohang.bus.site_descriptions import describe_nearby_site, get_route_order, summarize_site
from daohang.bus.sites import Site
from daohang.context import RequestContext
from daohang.network.stations import build_station_index
from daohang.timetable.schemas import describe_stop

NEARBY_STOP_RADIUS_M = 300
NEARBY_STATION_RADIUS_M = 500
MAX_NEARBY_COUNT = 8
MAX_CONNECTING_ROUTE_COUNT = 30


async def build_stop_board(context: RequestContext, site: Site) -> BusStopBoard:
    network = context.dataset.get_index(build_bus_network)
    snapshots = await load_snapshots(context, site.cities)
    calls = network.list_calls(site)
    estimates = estimate_arrivals(network, drop_terminating_calls(calls), snapshots, context.now)
    nearest = network.site_index.find_nearest(site, MAX_NEARBY_COUNT + 1, NEARBY_STOP_RADIUS_M)
    neighbors = [(other, distance_m) for other, distance_m in nearest if other is not site]
    stations = context.dataset.get_index(build_station_index)
    return BusStopBoard(
        **dict(describe_sources(snapshots, site.cities)),
        stop=summarize_site(network, site),
        arrivals=[describe_arrival(estimate) for estimate in estimates],
        nearby_stops=[describe_nearby_site(network, *neighbor) for neighbor in neighbors],
        nearby_stations=[
            NearbyStation(**dict(stations[station]), distance_m=round(distance_m))
            for station, distance_m in network.station_index.find_nearest(
                site, MAX_NEARBY_COUNT, NEARBY_STATION_RADIUS_M
            )
        ],
        connecting_routes=list_connecting_routes(network, calls, neighbors),
    )


def drop_terminating_calls(calls: list[Call]) -> list[Call]:
    """Keep a bus that ends here only if its route does not also leave from here."""
    departing_routes = {call.view.pattern.route for call in calls if not call.is_last}
    return [
        call
        for call in calls
        if not call.is_last or call.view.pattern.route not in departing_routes
    ]


def list_connecting_routes(
    network: BusNetwork, own_calls: list[Call], neighbors: list[tuple[Site, float]]
) -> list[ConnectingRoute]:
    """List each route that the stop lacks once, at its nearest stop."""
    listed_routes = {call.view.direction.route for call in own_calls}
    connections = []
    for site, distance_m in neighbors:
        calls = network.list_calls(site)
        for call in sorted(calls, key=lambda call: get_route_order(call.view.direction.route)):
            route = call.view.direction.route
            if route not in listed_routes and not call.is_last:
                listed_routes.add(route)
                connections.append(
                    ConnectingRoute(
                        route=route.summary,
                        stop=describe_stop(call.view.pattern.stops[call.stop_index]),
                        direction=call.view.pattern.direction,
                        distance_m=round(distance_m),
                    )
                )
    return connections[:MAX_CONNECTING_ROUTE_COUNT]
