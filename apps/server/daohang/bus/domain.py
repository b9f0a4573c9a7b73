from daohang.bus.router import router
from daohang.domain import Domain

BUS_DOMAIN = Domain(router)
