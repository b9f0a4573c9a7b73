import asyncio

import pytest

from daohang.database import Database
from daohang.feed_cache.cache import FeedCache
from daohang.rail.feeds import TRAIN_REPORT_FEED as FEED
from daohang.tdx.token import TOKEN_PATH

pytestmark = pytest.mark.anyio

FEED_PATH = "/api/basic/v3/Rail/TRA/TrainLiveBoard"


def create_replica(services, **options):
    return FeedCache(services.upstream, services.database.async_engine, services.clock, **options)


async def test_concurrent_cold_requests_cause_one_call(services, fake):
    await asyncio.gather(*(services.feeds.get_snapshot(FEED) for _ in range(50)))

    assert fake.request_counts == {TOKEN_PATH: 1, FEED_PATH: 1}


async def test_replicas_share_one_call(services, fake):
    snapshots = await asyncio.gather(
        *(create_replica(services).get_snapshot(FEED) for _ in range(3))
    )

    assert (fake.request_counts[FEED_PATH], all(snapshots)) == (1, True)


async def test_payload_is_reused_within_its_interval(services, fake, clock):
    await services.feeds.get_snapshot(FEED)

    clock.now += 29
    await services.feeds.get_snapshot(FEED)
    await services.feeds.wait_for_refreshes()

    assert fake.request_counts[FEED_PATH] == 1


async def test_payload_one_interval_old_is_served_without_waiting(services, clock):
    first = await services.feeds.get_snapshot(FEED)

    clock.now += 30

    assert await services.feeds.get_snapshot(FEED) is first


async def test_request_waits_for_payload_older_than_two_intervals(services, clock):
    await services.feeds.get_snapshot(FEED)

    clock.now += 61

    assert (await services.feeds.get_snapshot(FEED)).updated_at == clock.now


@pytest.mark.parametrize("fault", ["serverError", "rateLimit", "emptyBody"])
async def test_failure_serves_last_payload_with_its_true_age(services, fake, clock, fault):
    await services.feeds.get_snapshot(FEED)

    fake.fault = fault
    clock.now += 300

    assert (await services.feeds.get_snapshot(FEED)).updated_at == clock.now - 300


async def test_timeout_without_payload_returns_none(services, fake):
    fake.fault = "timeout"
    feeds = create_replica(services, wait_sec=0.05)

    snapshot = await feeds.get_snapshot(FEED)
    await feeds.wait_for_refreshes()

    assert snapshot is None


async def test_restarted_replica_serves_stored_payload_during_outage(services, fake, clock):
    await services.feeds.get_snapshot(FEED)

    fake.fault = "serverError"
    clock.now += 300

    assert (await create_replica(services).get_snapshot(FEED)).updated_at == clock.now - 300


async def test_payload_expires_after_a_long_outage(services, fake, clock):
    await services.feeds.get_snapshot(FEED)

    fake.fault = "serverError"
    clock.now += 2 * 3600

    assert await services.feeds.get_snapshot(FEED) is None


async def test_feed_recovers_after_outage(services, fake, clock):
    fake.fault = "serverError"
    await services.feeds.get_snapshot(FEED)

    fake.fault = "none"
    clock.now += 61

    assert (await services.feeds.get_snapshot(FEED)).updated_at == clock.now


async def test_feed_is_served_while_database_is_unreachable(services, clock, tmp_path):
    database = Database(f"postgresql:///daohang?host={tmp_path}")
    feeds = FeedCache(services.upstream, database.async_engine, clock)

    assert (await feeds.get_snapshot(FEED)).updated_at == clock.now
