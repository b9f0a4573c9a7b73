"""Creates and drops databases for development and tests."""

from sqlalchemy import Engine, NullPool, create_engine, text

from daohang.database import to_driver_url


def create_maintenance_engine(database_url: str) -> Engine:
    url = to_driver_url(database_url).set(database="postgres")
    return create_engine(
        url, isolation_level="AUTOCOMMIT", poolclass=NullPool, connect_args={"connect_timeout": 3}
    )


def create_database_if_missing(database_url: str) -> None:
    name = to_driver_url(database_url).database or ""
    with create_maintenance_engine(database_url).connect() as connection:
        if not connection.scalar(
            text("SELECT 1 FROM pg_database WHERE datname = :name"), {"name": name}
        ):
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.exec_driver_sql(
                f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0"
            )


def drop_database(database_url: str) -> None:
    name = to_driver_url(database_url).database or ""
    with create_maintenance_engine(database_url).connect() as connection:
        quoted_name = connection.dialect.identifier_preparer.quote(name)
        connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)")


def add_database_suffix(database_url: str, suffix: str) -> str:
    """Return the URL of a sibling database, such as `daohang_test`."""
    url = to_driver_url(database_url)
    sibling_url = url.set(drivername="postgresql", database=f"{url.database}_{suffix}")
    return sibling_url.render_as_string(hide_password=False)
