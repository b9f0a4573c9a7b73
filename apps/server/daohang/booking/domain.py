from daohang.booking.router import router
from daohang.domain import Domain

BOOKING_DOMAIN = Domain(router)
