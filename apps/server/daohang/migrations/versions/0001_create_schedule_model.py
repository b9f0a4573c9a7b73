"""Create the schedule model and the feed cache"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "feed_payloads",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("body", sa.LargeBinary(), nullable=True),
        sa.Column("last_modified", sa.Text(), nullable=True),
        sa.Column("downloaded_at", sa.Double(), nullable=False),
        sa.Column("confirmed_at", sa.Double(), nullable=False),
        sa.Column("attempted_at", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_feed_payloads")),
        prefixes=["UNLOGGED"],
    )
    op.create_table(
        "sources",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("revision", sa.Text(), nullable=False),
        sa.Column("upstream_version", sa.Text(), nullable=True),
        sa.Column("first_date", sa.Date(), nullable=False),
        sa.Column("last_date", sa.Date(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sources")),
    )
    op.create_table(
        "headways",
        sa.Column("source_id", sa.Text(), nullable=False),
        sa.Column("pattern_id", sa.Text(), nullable=False),
        sa.Column("service_id", sa.Text(), nullable=False),
        sa.Column("start_time", sa.Integer(), nullable=False),
        sa.Column("end_time", sa.Integer(), nullable=False),
        sa.Column("min_headway_sec", sa.Integer(), nullable=False),
        sa.Column("max_headway_sec", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["source_id"], ["sources.id"], name=op.f("fk_headways_source_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint(
            "source_id", "pattern_id", "service_id", "start_time", name=op.f("pk_headways")
        ),
    )
    op.create_table(
        "holidays",
        sa.Column("source_id", sa.Text(), nullable=False),
        sa.Column("calendar_date", sa.Date(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("is_workday", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["source_id"], ["sources.id"], name=op.f("fk_holidays_source_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("source_id", "calendar_date", name=op.f("pk_holidays")),
    )
    op.create_table(
        "lines",
        sa.Column("source_id", sa.Text(), nullable=False),
        sa.Column("color_hex", sa.Text(), nullable=False),
        sa.Column("stop_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("shape", sa.LargeBinary(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("operator", sa.Text(), nullable=True),
        sa.Column("name_zh", sa.Text(), nullable=False),
        sa.Column("name_en", sa.Text(), nullable=False),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["source_id"], ["sources.id"], name=op.f("fk_lines_source_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("source_id", "id", name=op.f("pk_lines")),
    )
    op.create_table(
        "patterns",
        sa.Column("source_id", sa.Text(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("route_id", sa.Text(), nullable=False),
        sa.Column("direction", sa.Integer(), nullable=False),
        sa.Column("stop_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("can_board", postgresql.ARRAY(sa.Boolean()), nullable=False),
        sa.Column("can_alight", postgresql.ARRAY(sa.Boolean()), nullable=False),
        sa.Column("shape", sa.LargeBinary(), nullable=False),
        sa.Column("distances_m", postgresql.ARRAY(sa.Float()), nullable=False),
        sa.Column("run_times_sec", postgresql.ARRAY(sa.Integer(), dimensions=1), nullable=True),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["source_id"], ["sources.id"], name=op.f("fk_patterns_source_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("source_id", "id", name=op.f("pk_patterns")),
    )
    op.create_table(
        "routes",
        sa.Column("source_id", sa.Text(), nullable=False),
        sa.Column("mode", sa.Text(), nullable=False),
        sa.Column("short_name_zh", sa.Text(), nullable=False),
        sa.Column("short_name_en", sa.Text(), nullable=False),
        sa.Column("color_hex", sa.Text(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("operator", sa.Text(), nullable=True),
        sa.Column("name_zh", sa.Text(), nullable=False),
        sa.Column("name_en", sa.Text(), nullable=False),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["source_id"], ["sources.id"], name=op.f("fk_routes_source_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("source_id", "id", name=op.f("pk_routes")),
    )
    op.create_table(
        "services",
        sa.Column("source_id", sa.Text(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("weekdays", postgresql.ARRAY(sa.Integer(), dimensions=1), nullable=False),
        sa.Column("runs_on_holidays", sa.Boolean(), nullable=True),
        sa.Column("added_dates", postgresql.ARRAY(sa.Date()), nullable=False),
        sa.Column("removed_dates", postgresql.ARRAY(sa.Date()), nullable=False),
        sa.ForeignKeyConstraint(
            ["source_id"], ["sources.id"], name=op.f("fk_services_source_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("source_id", "id", name=op.f("pk_services")),
    )
    op.create_table(
        "stops",
        sa.Column("source_id", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("operator", sa.Text(), nullable=True),
        sa.Column("name_zh", sa.Text(), nullable=False),
        sa.Column("name_en", sa.Text(), nullable=False),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["source_id"], ["sources.id"], name=op.f("fk_stops_source_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("source_id", "id", name=op.f("pk_stops")),
    )
    op.create_table(
        "trips",
        sa.Column("source_id", sa.Text(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("pattern_id", sa.Text(), nullable=False),
        sa.Column("service_id", sa.Text(), nullable=False),
        sa.Column("arrival_times", postgresql.ARRAY(sa.Integer(), dimensions=1), nullable=False),
        sa.Column("departure_times", postgresql.ARRAY(sa.Integer(), dimensions=1), nullable=False),
        sa.Column(
            "timed_stop_indexes", postgresql.ARRAY(sa.Integer(), dimensions=1), nullable=True
        ),
        sa.Column("train_no", sa.Text(), nullable=True),
        sa.Column("is_cancelled", sa.Boolean(), nullable=False),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["source_id"], ["sources.id"], name=op.f("fk_trips_source_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("source_id", "id", name=op.f("pk_trips")),
    )


def downgrade() -> None:
    op.drop_table("trips")
    op.drop_table("stops")
    op.drop_table("services")
    op.drop_table("routes")
    op.drop_table("patterns")
    op.drop_table("lines")
    op.drop_table("holidays")
    op.drop_table("headways")
    op.drop_table("sources")
    op.drop_table("feed_payloads")
