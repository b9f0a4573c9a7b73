import asyncio

import httpx2
import pytest

from daohang.tdx.client import TdxClient, create_http_client, create_limiter
from daohang.tdx.errors import RateLimitedError, UpstreamError
from daohang.tdx.token import TOKEN_PATH
from dev.fake_tdx.app import CLIENT_SECRET
from dev.settings import create_fake_settings

pytestmark = pytest.mark.anyio


class ScriptedTdx:
    """Answers data requests with `outcomes` in order, and fails on one request too many."""

    def __init__(self, clock, *outcomes, token_status_code=200):
        self.outcomes = list(outcomes)
        self.token_status_code = token_status_code
        self.token_count = 0
        self.requests = []
        settings = create_fake_settings("postgresql:///unused", "http://127.0.0.1")
        self.client = TdxClient(
            settings, create_http_client(httpx2.MockTransport(self.respond)), clock
        )

    def respond(self, request):
        if request.url.path == TOKEN_PATH:
            self.token_count += 1
            token = {"access_token": f"token-{self.token_count}", "expires_in": 1000}
            return httpx2.Response(self.token_status_code, json=token)
        self.requests.append(request)
        outcome = self.outcomes.pop(0)
        if isinstance(outcome, Exception):
            raise outcome
        return httpx2.Response(outcome, content=b"[]", headers={"Last-Modified": "noon"})

    async def download(self, last_modified=None):
        return await self.client.download_if_modified("/v2/Feed", None, last_modified)


async def test_concurrent_requests_share_one_token(clock):
    tdx = ScriptedTdx(clock, *[200] * 50)

    await asyncio.gather(*(tdx.download() for _ in range(50)))

    assert tdx.token_count == 1


async def test_request_asks_for_every_row_as_json(clock):
    tdx = ScriptedTdx(clock, 200)

    await tdx.download()

    assert tdx.requests[0].url == "http://127.0.0.1/api/basic/v2/Feed?%24format=JSON"


async def test_request_accepts_gzip(clock):
    tdx = ScriptedTdx(clock, 200)

    await tdx.download()

    assert tdx.requests[0].headers["Accept-Encoding"] == "gzip"


async def test_token_is_renewed_before_expiry(clock):
    tdx = ScriptedTdx(clock, 200, 200)
    await tdx.download()

    clock.now += 950
    await tdx.download()

    assert tdx.requests[1].headers["Authorization"] == "Bearer token-2"


async def test_rejected_token_is_replaced(clock):
    tdx = ScriptedTdx(clock, 401, 200)

    await tdx.download()

    assert tdx.requests[1].headers["Authorization"] == "Bearer token-2"


async def test_unmodified_feed_returns_none(clock):
    tdx = ScriptedTdx(clock, 304)

    download = await tdx.download(last_modified="noon")

    assert (download, tdx.requests[0].headers["If-Modified-Since"]) == (None, "noon")


@pytest.mark.parametrize("failure", [500, httpx2.ReadTimeout("timeout")])
async def test_transient_failure_is_retried(clock, failure):
    download = await ScriptedTdx(clock, failure, 200).download()

    assert download.body == b"[]"


async def test_retries_stop_after_three_attempts(clock):
    with pytest.raises(UpstreamError, match="returned 503"):
        await ScriptedTdx(clock, 500, 502, 503).download()


async def test_client_error_is_not_retried(clock):
    with pytest.raises(UpstreamError, match="returned 400"):
        await ScriptedTdx(clock, 400).download()


async def test_client_backs_off_after_429(clock):
    tdx = ScriptedTdx(clock, 429)
    with pytest.raises(RateLimitedError):
        await tdx.download()

    with pytest.raises(RateLimitedError, match="backing off"):
        await tdx.download()


async def test_client_resumes_after_backoff(clock):
    tdx = ScriptedTdx(clock, 429, 200)
    with pytest.raises(RateLimitedError):
        await tdx.download()

    clock.now += 2

    assert (await tdx.download()).body == b"[]"


async def test_refused_credentials_are_not_retried(clock):
    tdx = ScriptedTdx(clock, token_status_code=400)

    await asyncio.gather(tdx.download(), tdx.download(), return_exceptions=True)

    assert tdx.token_count == 1


async def test_credential_error_omits_the_secret(clock):
    with pytest.raises(UpstreamError, match="TDX_CLIENT_SECRET") as error_info:
        await ScriptedTdx(clock, token_status_code=401).download()

    assert CLIENT_SECRET not in repr(error_info.value)


@pytest.mark.parametrize(("requests_per_second", "expected"), [(5, (5, 1000)), (0.08, (1, 12_500))])
def test_limiter_window_matches_rate(requests_per_second, expected):
    rate = create_limiter(requests_per_second).buckets()[0].rates[0]

    assert (rate.limit, rate.interval) == expected
