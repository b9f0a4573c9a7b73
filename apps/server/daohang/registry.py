"""The server's domains. Sources are imported, and indexes built, in this order."""

from daohang.alerts.domain import ALERTS_DOMAIN
from daohang.bikes.domain import BIKES_DOMAIN
from daohang.booking.domain import BOOKING_DOMAIN
from daohang.bus.domain import BUS_DOMAIN
from daohang.fares.domain import FARES_DOMAIN
from daohang.freeway.domain import FREEWAY_DOMAIN
from daohang.metro.domain import METRO_DOMAIN
from daohang.nearby.domain import NEARBY_DOMAIN
from daohang.network.domain import NETWORK_DOMAIN
from daohang.planner.domain import PLANNER_DOMAIN
from daohang.rail.domain import RAIL_DOMAIN
from daohang.rides.domain import RIDES_DOMAIN
from daohang.search.domain import SEARCH_DOMAIN
from daohang.timetable.calendar import HOLIDAY_SOURCE

DOMAINS = (
    RAIL_DOMAIN,
    METRO_DOMAIN,
    NETWORK_DOMAIN,
    FARES_DOMAIN,
    BOOKING_DOMAIN,
    ALERTS_DOMAIN,
    BUS_DOMAIN,
    BIKES_DOMAIN,
    FREEWAY_DOMAIN,
    NEARBY_DOMAIN,
    SEARCH_DOMAIN,
    PLANNER_DOMAIN,
    RIDES_DOMAIN,
)
SOURCES = (HOLIDAY_SOURCE, *(source for domain in DOMAINS for source in domain.sources))
INDEX_BUILDERS = tuple(builder for domain in DOMAINS for builder in domain.index_builders)
