from daohang.domain import Domain
from daohang.network.network import build_network
from daohang.network.router import router
from daohang.network.stations import build_station_index

NETWORK_DOMAIN = Domain(router, index_builders=[build_station_index, build_network])
