from daohang.domain import Domain
from daohang.planner.indexes import build_planner_network, create_search_pool
from daohang.planner.router import router

PLANNER_DOMAIN = Domain(router, index_builders=[build_planner_network, create_search_pool])
