from fastapi import APIRouter

from daohang.domain import Domain

METRO_DOMAIN = Domain(APIRouter())
