from daohang.alerts.router import router
from daohang.domain import Domain

ALERTS_DOMAIN = Domain(router)
