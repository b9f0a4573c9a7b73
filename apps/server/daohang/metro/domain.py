from fastapi import APIRouter

from daohang.domain import Domain
from daohang.metro.importer import METRO_SOURCES

METRO_DOMAIN = Domain(APIRouter(), sources=METRO_SOURCES)
