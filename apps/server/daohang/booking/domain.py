from fastapi import APIRouter

from daohang.domain import Domain

BOOKING_DOMAIN = Domain(APIRouter())
