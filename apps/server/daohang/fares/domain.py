from fastapi import APIRouter

from daohang.domain import Domain

FARES_DOMAIN = Domain(APIRouter())
