from daohang.domain import Domain
from daohang.rides.router import router

RIDES_DOMAIN = Domain(router)
