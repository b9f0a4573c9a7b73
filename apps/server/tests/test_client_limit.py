from fastapi import FastAPI
from fastapi.testclient import TestClient

from daohang.client_limit import ClientLimitMiddleware


def create_exhausted_app(clock):
    """Return an app on which the client `first` has used its ten requests."""
    app = FastAPI()
    app.get("/")(lambda: "ok")
    app.add_middleware(ClientLimitMiddleware, clock, 1)
    assert [request_as(app, "first") for _ in range(10)] == [200] * 10
    return app


def request_as(app, host):
    return TestClient(app, client=(host, 1)).get("/").status_code


def test_request_over_the_limit_is_refused(clock):
    assert request_as(create_exhausted_app(clock), "first") == 429


def test_limit_is_per_client(clock):
    assert request_as(create_exhausted_app(clock), "second") == 200


def test_limit_resets_with_the_window(clock):
    app = create_exhausted_app(clock)

    clock.now += 10

    assert request_as(app, "first") == 200
