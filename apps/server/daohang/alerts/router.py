from fastapi import APIRouter

from daohang.alerts.alert_list import build_alert_list
from daohang.alerts.schemas import AlertList
from daohang.context import Context

router = APIRouter()


@router.get("/alerts")
async def get_alerts(context: Context) -> AlertList:
    return await build_alert_list(context)
