from daohang.bikes.schemas import BikeStationSummary
from daohang.bus.schemas import BusRouteSummary, BusStopSummary
from daohang.network.schemas import Station
from daohang.schemas import Schema


class SearchResults(Schema):
    stations: list[Station]
    bus_routes: list[BusRouteSummary]
    coach_routes: list[BusRouteSummary]
    bus_stops: list[BusStopSummary]
    bike_stations: list[BikeStationSummary]
