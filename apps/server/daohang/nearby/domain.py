from fastapi import APIRouter

from daohang.domain import Domain

NEARBY_DOMAIN = Domain(APIRouter())
