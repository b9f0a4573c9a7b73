from datetime import datetime

from pydantic import Field

from daohang.alerts.feeds import Severity
from daohang.schemas import LiveResponse, Schema
from daohang.timetable.enums import Operator


class Alert(Schema):
    id: str
    operator: Operator
    title: str
    body: str
    severity: Severity
    start: datetime | None
    end: datetime | None
    url: str | None
    stop_ids: list[str] | None = Field(description="Null when the whole system is affected.")


class AlertSource(LiveResponse):
    """One operator's feed. Only a `live` source without alerts means normal service."""

    operator: Operator
    updated_at: datetime | None = Field(description="The last successful request to the feed.")


class AlertList(Schema):
    alerts: list[Alert] = Field(description="Suspensions first. Ended alerts are left out.")
    sources: list[AlertSource]
