from fastapi import APIRouter

from daohang.domain import Domain
from daohang.fares.importer import FARE_SOURCES
from daohang.fares.tables import load_fare_tables

FARES_DOMAIN = Domain(APIRouter(), sources=FARE_SOURCES, index_builders=[load_fare_tables])
