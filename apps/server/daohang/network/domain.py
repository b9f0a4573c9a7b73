from daohang.domain import Domain
from daohang.network.network import build_network
from daohang.network.router import router
from daohang.network.runs import build_run_index
from daohang.network.stations import build_station_index
from daohang.network.trams import build_tram_tracks

NETWORK_DOMAIN = Domain(
    router, index_builders=[build_station_index, build_network, build_run_index, build_tram_tracks]
)
