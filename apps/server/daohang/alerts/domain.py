from fastapi import APIRouter

from daohang.domain import Domain

ALERTS_DOMAIN = Domain(APIRouter())
