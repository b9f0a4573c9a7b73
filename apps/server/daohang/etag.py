import hashlib

from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send


class EtagMiddleware:
    """Tag each 200 response with its body's hash, and answer a matching request with 304."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        start: Message = {}

        async def send_with_etag(message: Message) -> None:
            if message["type"] == "http.response.start":
                start.update(message)
                return
            if start:
                if start["status"] == 200 and not message.get("more_body"):
                    add_etag(Headers(scope=scope), start, message)
                await send(dict(start))
                start.clear()
            await send(message)

        await self.app(scope, receive, send_with_etag)


def add_etag(request_headers: Headers, start: Message, body: Message) -> None:
    etag = f'W/"{hashlib.sha256(body["body"]).hexdigest()[:32]}"'
    headers = MutableHeaders(scope=start)
    headers["ETag"] = etag
    headers["Cache-Control"] = "no-cache"
    if etag in request_headers.get("If-None-Match", ""):
        start["status"] = 304
        body["body"] = b""
        del headers["Content-Length"]
