from daohang.domain import Domain
from daohang.metro.importer import METRO_SOURCES
from daohang.metro.router import router

METRO_DOMAIN = Domain(router, sources=METRO_SOURCES)
