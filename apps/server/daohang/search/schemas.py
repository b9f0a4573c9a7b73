from daohang.network.schemas import Station
from daohang.schemas import Schema


class SearchResults(Schema):
    stations: list[Station]
