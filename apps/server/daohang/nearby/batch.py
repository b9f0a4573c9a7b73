"""Answers the requests of Home's favourite cards in one round trip."""

import asyncio
from typing import Annotated

import httpx2
from fastapi import APIRouter, Query, Request
from pydantic import Field

from daohang.errors import InvalidParameterError
from daohang.schemas import Schema

MAX_PATH_COUNT = 30
PATH_PREFIXES = ("/boards/", "/bus/routes/", "/bus/stops/", "/bikes/stations/")

EncodedPath = Annotated[str, Field(max_length=256, pattern=r"^[!-~]+$")]

router = APIRouter()


class BatchItem(Schema):
    status: int
    body: str = Field(description="The JSON text that the path answers with on its own.")


class Batch(Schema):
    responses: list[BatchItem] = Field(description="In the order of `path`.")


@router.get("/batch")
async def get_batch(
    request: Request,
    paths: Annotated[list[EncodedPath], Query(alias="path", max_length=MAX_PATH_COUNT)],
) -> Batch:
    """Each `path` is that of a board, a bus route, a bus stop or a bike station."""
    if not all(path.startswith(PATH_PREFIXES) and "/." not in path for path in paths):
        raise InvalidParameterError(f"path must start with one of {PATH_PREFIXES}", "path")
    # Going through the app shares its response cache and counts against the client's limit.
    transport = httpx2.ASGITransport(
        request.app, raise_app_exceptions=False, client=request.client or ("unknown", 0)
    )
    async with httpx2.AsyncClient(
        transport=transport, base_url="http://localhost", headers={"Accept-Encoding": "identity"}
    ) as client:
        responses = await asyncio.gather(*map(client.get, paths))
    return Batch(
        responses=[BatchItem(status=item.status_code, body=item.text) for item in responses]
    )
