from typing import Annotated

from fastapi import APIRouter, Path

from daohang.context import Context
from daohang.errors import NotFoundError
from daohang.freeway.feeds import DETECTOR_FEED, TRAFFIC_FEED
from daohang.freeway.index import build_freeway_index, build_speed_camera_list
from daohang.freeway.schemas import (
    FreewayNetwork,
    FreewaySegmentDetail,
    FreewaySegmentList,
    SpeedCameraList,
)
from daohang.freeway.segments import build_segment_detail, build_segment_list
from daohang.schemas import MAX_ID_LENGTH

router = APIRouter(prefix="/freeway")


@router.get("/segments")
async def get_freeway_segments(context: Context) -> FreewaySegmentList:
    index = context.dataset.get_index(build_freeway_index)
    return build_segment_list(index, await context.feeds.get_snapshot(TRAFFIC_FEED))


@router.get("/segments/{id}")
async def get_freeway_segment(
    context: Context, segment_id: Annotated[str, Path(alias="id", max_length=MAX_ID_LENGTH)]
) -> FreewaySegmentDetail:
    segment = context.dataset.get_index(build_freeway_index).segments.get(segment_id)
    if segment is None:
        raise NotFoundError(f"id={segment_id} is not a known freeway segment", "id")
    return build_segment_detail(segment, await context.feeds.get_snapshot(DETECTOR_FEED))


@router.get("/network")
async def get_freeway_network(context: Context) -> FreewayNetwork:
    return context.dataset.get_index(build_freeway_index).network


@router.get("/speed-cameras")
async def get_speed_cameras(context: Context) -> SpeedCameraList:
    return context.dataset.get_index(build_speed_camera_list)
