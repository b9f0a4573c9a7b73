from daohang.domain import Domain
from daohang.search.buses import build_bus_name_index
from daohang.search.router import router
from daohang.search.stations import build_station_name_index

SEARCH_DOMAIN = Domain(router, index_builders=[build_station_name_index, build_bus_name_index])
