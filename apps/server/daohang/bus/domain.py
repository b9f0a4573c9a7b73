from daohang.bus.fares import build_bus_fare_index
from daohang.bus.importer import CITY_SOURCES, DATED_SOURCES
from daohang.bus.network import build_bus_network
from daohang.bus.router import router
from daohang.bus.run_time_importer import RUN_TIME_SOURCE
from daohang.domain import Domain

BUS_DOMAIN = Domain(
    router,
    sources=[*CITY_SOURCES, *DATED_SOURCES, RUN_TIME_SOURCE],
    index_builders=[build_bus_network, build_bus_fare_index],
)
