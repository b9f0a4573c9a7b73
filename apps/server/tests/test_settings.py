import pytest

from daohang.settings import Settings, load_settings


def test_missing_setting_is_named(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql:///daohang")
    monkeypatch.setenv("TDX_CLIENT_ID", "id")
    monkeypatch.delenv("TDX_CLIENT_SECRET", raising=False)

    with pytest.raises(SystemExit, match="TDX_CLIENT_SECRET: Field required"):
        load_settings(Settings)


def test_invalid_database_url_is_not_echoed(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "mysql://user:hunter2@localhost/daohang")

    with pytest.raises(SystemExit, match="DATABASE_URL") as exit_info:
        load_settings(Settings)

    assert "hunter2" not in str(exit_info.value)
