from daohang.bikes.importer import BIKE_SOURCES
from daohang.bikes.router import router
from daohang.bikes.search import build_bike_name_index
from daohang.bikes.stations import build_bike_index
from daohang.domain import Domain

BIKES_DOMAIN = Domain(
    router, sources=BIKE_SOURCES, index_builders=[build_bike_index, build_bike_name_index]
)
