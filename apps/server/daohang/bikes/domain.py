from fastapi import APIRouter

from daohang.domain import Domain

BIKES_DOMAIN = Domain(APIRouter())
