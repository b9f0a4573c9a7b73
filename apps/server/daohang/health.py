from datetime import date

from fastapi import APIRouter

from daohang.context import Context
from daohang.schemas import Schema

router = APIRouter()


class Health(Schema):
    first_date: date
    last_date: date


@router.get("/health")
async def get_health(context: Context) -> Health:
    """Answer 200 once a timetable is loaded, and 503 before that."""
    return Health(first_date=context.timetable.first_date, last_date=context.timetable.last_date)
