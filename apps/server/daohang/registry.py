"""The server's domains. Sources are imported, and indexes built, in this order."""

from daohang.network.domain import NETWORK_DOMAIN
from daohang.planner.domain import PLANNER_DOMAIN
from daohang.rail.domain import RAIL_DOMAIN
from daohang.search.domain import SEARCH_DOMAIN
from daohang.timetable.calendar import HOLIDAY_SOURCE

DOMAINS = (
    RAIL_DOMAIN,
    NETWORK_DOMAIN,
    SEARCH_DOMAIN,
    PLANNER_DOMAIN,
)
SOURCES = (HOLIDAY_SOURCE, *(source for domain in DOMAINS for source in domain.sources))
INDEX_BUILDERS = tuple(builder for domain in DOMAINS for builder in domain.index_builders)
