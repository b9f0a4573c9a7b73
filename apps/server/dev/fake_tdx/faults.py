"""The ways in which TDX is known to fail."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import cast

from fastapi import Response
from fastapi.responses import HTMLResponse, JSONResponse, PlainTextResponse, StreamingResponse

from daohang.tdx.client import TIMEOUT_SEC
from dev.fake_tdx.state import Fault

DELAY_SEC = 3


async def respond_with_fault(fault: Fault, respond: Callable[[], Awaitable[Response]]) -> Response:
    match fault:
        case "serverError":
            return PlainTextResponse("Internal Server Error", 500)
        case "rateLimit":
            return JSONResponse({"message": "API rate limit exceeded"}, 429)
        case "unauthorized":
            return JSONResponse({"message": "invalid token"}, 401)
        case "emptyBody":
            return JSONResponse([])
        case "htmlBody":
            return HTMLResponse("<html><body>Under maintenance</body></html>")
        case "truncatedBody":
            body = await read_body(await respond())
            return Response(body[: len(body) // 2])
        case "malformedRow":
            body = await read_body(await respond())
            return Response(body.replace(b"[{", b'[null,7,{"Unexpected":[]},{', 1))
        case "delay":
            await asyncio.sleep(DELAY_SEC)
        case "timeout":
            await asyncio.sleep(TIMEOUT_SEC + DELAY_SEC)
    return await respond()


async def read_body(response: Response) -> bytes:
    # Middleware receives every response as a stream of bytes.
    chunks = cast(StreamingResponse, response).body_iterator
    return b"".join([cast(bytes, chunk) async for chunk in chunks])
