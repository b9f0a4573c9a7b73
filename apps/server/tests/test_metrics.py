import pytest


@pytest.mark.parametrize(
    "series",
    [
        'daohang_request_seconds_count{route="/boards/tra/{stationId}",status="200"}',
        'daohang_feed_age_seconds{feed="/v3/Rail/TRA/TrainLiveBoard"}',
        'daohang_tdx_calls_total{resource="/api/basic/v3/Rail/TRA/TrainLiveBoard",status="200"}',
        'daohang_tdx_bytes_total{resource="/api/basic/v2/Rail/THSR/DailyTimetable/TrainDate"}',
    ],
)
def test_metrics_hold_series(api, series):
    api.get("/boards/tra/1000")

    assert series in api.get("/metrics").text
