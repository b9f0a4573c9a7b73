from alembic import context
from sqlalchemy import NullPool, create_engine, func, select

import daohang.registry  # noqa: F401  Registers every table on `Base.metadata`.
from daohang.database import Base, to_driver_url
from daohang.settings import DatabaseSettings, load_settings

database_url = (
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)
with create_engine(to_driver_url(database_url), poolclass=NullPool).begin() as connection:
    # Replicas that start together migrate one after the other.
    connection.execute(select(func.pg_advisory_xact_lock(func.hashtext("migrate"))))
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()
