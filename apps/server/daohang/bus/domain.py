from fastapi import APIRouter

from daohang.domain import Domain

BUS_DOMAIN = Domain(APIRouter())
