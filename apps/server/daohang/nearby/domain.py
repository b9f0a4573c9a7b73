from daohang.domain import Domain
from daohang.nearby.router import router
from daohang.nearby.stations import build_station_point_index

NEARBY_DOMAIN = Domain(router, index_builders=[build_station_point_index])
