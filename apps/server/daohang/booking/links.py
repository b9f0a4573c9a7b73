"""TDX's deep-link API. It needs an approval per operator, and answers 403 without one."""

import msgspec
import structlog

from daohang.clock import to_datetime
from daohang.tdx.client import TdxClient
from daohang.tdx.errors import UpstreamError
from daohang.timetable.entities import Run, Stop, StopTime
from daohang.timetable.enums import Operator

PATHS: dict[Operator | None, str] = {
    Operator.TRA: "/api/maas-tra/booking/deeplink/direct/tra",
    Operator.THSR: "/api/maas-thsr/booking/deeplink/direct/hsr",
}

logger = structlog.get_logger()


class LinkPayload(msgspec.Struct):
    deeplink: str | None = None
    url: str | None = None


class LinkReplyPayload(msgspec.Struct):
    data: LinkPayload


def find_boarding(run: Run, origin: Stop, destination: Stop) -> StopTime | None:
    """Return the call at `origin` from which `run` goes on to `destination`."""
    stops = run.trip.pattern.stops
    for stop_time in run.list_stop_times():
        if stop_time.stop is origin and destination in stops[stop_time.stop_index + 1 :]:
            return stop_time
    return None


async def request_link(tdx: TdxClient, boarding: StopTime, destination: Stop) -> str | None:
    """Return an HTTPS link, or None if the request fails. Links expire, so none is cached."""
    departure = to_datetime(boarding.departure_at)
    params = {
        "start_station": boarding.stop.name_zh,
        "end_station": destination.name_zh,
        "train_date": departure.date().isoformat(),
        "train_number": boarding.run.trip.train_no or "",
    }
    if destination.operator == Operator.THSR:
        params["train_time"] = departure.strftime("%H:%M")
    try:
        response = await tdx.get(PATHS[destination.operator], params)
        link = msgspec.json.decode(response.content, type=LinkReplyPayload).data
    except (UpstreamError, msgspec.DecodeError) as error:
        logger.warning("booking link request failed", error=str(error))
        return None
    url = link.deeplink or link.url or ""
    return url if url.startswith("https://") else None
