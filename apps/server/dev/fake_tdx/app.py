"""Authentication and faults in front of each domain's feeds."""

from collections.abc import Awaitable, Callable
from urllib.parse import parse_qsl

from fastapi import FastAPI, Request, Response
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.responses import JSONResponse

from daohang.tdx.token import TOKEN_PATH
from dev.fake_tdx import afr, alerts, bikes, bus, fares, freeway, metro, taipei_metro, thsr, tra
from dev.fake_tdx.faults import respond_with_fault
from dev.fake_tdx.state import FakeState
from dev.fake_tdx.synthetic_city import create_synthetic_router

FEED_MODULES = (tra, thsr, afr, metro, taipei_metro, fares, alerts, bus, bikes, freeway)

CLIENT_ID = "daohang-dev"
CLIENT_SECRET = "daohang-dev-secret"
ACCESS_TOKEN = "daohang-dev-token"


async def issue_token(request: Request) -> JSONResponse:
    form = dict(parse_qsl((await request.body()).decode()))
    if (form.get("client_id"), form.get("client_secret")) != (CLIENT_ID, CLIENT_SECRET):
        return JSONResponse({"error": "unauthorized_client"}, 400)
    return JSONResponse(
        {"access_token": ACCESS_TOKEN, "expires_in": 86_400, "token_type": "Bearer"}
    )


async def guard_request(
    request: Request, call_next: Callable[[Request], Awaitable[Response]]
) -> Response:
    state: FakeState = request.app.state.fake
    path = request.url.path
    state.request_counts[path] += 1
    if path == TOKEN_PATH:
        return await call_next(request)
    if (
        path.startswith("/api/")
        and request.headers.get("Authorization") != f"Bearer {ACCESS_TOKEN}"
    ):
        return JSONResponse({"message": "invalid token"}, 401)
    return await respond_with_fault(state.get_fault(path), lambda: call_next(request))


def create_fake_tdx(state: FakeState, synthetic_stop_count: int = 0) -> FastAPI:
    app = FastAPI(openapi_url=None)
    app.state.fake = state
    app.middleware("http")(guard_request)
    app.add_middleware(GZipMiddleware, compresslevel=1)
    app.post(TOKEN_PATH)(issue_token)
    if synthetic_stop_count:
        app.include_router(create_synthetic_router(synthetic_stop_count))
    for module in FEED_MODULES:
        app.include_router(module.router)
    return app
