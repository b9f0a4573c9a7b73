from fastapi import APIRouter

from daohang.domain import Domain

FREEWAY_DOMAIN = Domain(APIRouter())
