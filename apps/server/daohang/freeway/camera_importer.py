import asyncio

import httpx2
from sqlalchemy import select
from sqlalchemy.orm import Session

from daohang.freeway.camera_file import read_camera_file
from daohang.freeway.camera_placement import build_camera_rows
from daohang.freeway.models import SegmentRow
from daohang.importing.source import EmptySourceError, ImportContext, Source, SourceData
from daohang.tdx.errors import UpstreamError


async def load_speed_cameras(context: ImportContext) -> SourceData:
    url = context.upstream.settings.speed_camera_url
    if url is None:
        raise EmptySourceError("SPEED_CAMERA_URL is not set")
    try:
        response = await context.upstream.http.get(str(url), follow_redirects=True)
    except httpx2.HTTPError as error:
        raise UpstreamError(f"SPEED_CAMERA_URL failed with {type(error).__name__}") from None
    if not response.is_success:
        raise UpstreamError(f"SPEED_CAMERA_URL returned {response.status_code}")
    return await asyncio.to_thread(build_source_data, response.content, context)


def build_source_data(body: bytes, context: ImportContext) -> SourceData:
    records, skipped_count = read_camera_file(body)
    context.remarks["malformed records skipped"] += skipped_count
    with Session(context.engine) as session:
        segments = session.scalars(select(SegmentRow)).all()
    return SourceData(build_camera_rows(records, segments, context.remarks))


SPEED_CAMERA_SOURCE = Source("SPEED_CAMERAS", load_speed_cameras)
