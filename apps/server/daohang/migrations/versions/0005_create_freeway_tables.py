"""Create the freeway tables"""

from typing import Any

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def create_imported_table(name: str, *columns: sa.Column[Any]) -> None:
    op.create_table(
        name,
        sa.Column("source_id", sa.Text(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        *columns,
        sa.ForeignKeyConstraint(
            ["source_id"], ["sources.id"], name=op.f(f"fk_{name}_source_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("source_id", "id", name=op.f(f"pk_{name}")),
    )


def upgrade() -> None:
    create_imported_table(
        "freeway_segments",
        sa.Column("road_id", sa.Text(), nullable=False),
        sa.Column("road_name", sa.Text(), nullable=False),
        sa.Column("direction", sa.Text(), nullable=False),
        sa.Column("level", sa.Text(), nullable=False),
        sa.Column("start_name", sa.Text(), nullable=False),
        sa.Column("end_name", sa.Text(), nullable=False),
        sa.Column("start_km", sa.Double(), nullable=False),
        sa.Column("end_km", sa.Double(), nullable=False),
        sa.Column("limit_kmh", sa.Integer(), nullable=True),
        sa.Column("shape", sa.LargeBinary(), nullable=True),
    )
    create_imported_table(
        "freeway_detectors",
        sa.Column("segment_id", sa.Text(), nullable=False),
        sa.Column("km", sa.Double(), nullable=False),
    )
    create_imported_table(
        "freeway_cctvs",
        sa.Column("segment_id", sa.Text(), nullable=False),
        sa.Column("km", sa.Double(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
    )
    create_imported_table(
        "speed_cameras",
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("limit_kmh", sa.Integer(), nullable=False),
        sa.Column("level", sa.Text(), nullable=False),
        sa.Column("heading", sa.Integer(), nullable=True),
        sa.Column("is_near_freeway", sa.Boolean(), nullable=False),
    )


def downgrade() -> None:
    for name in ("speed_cameras", "freeway_cctvs", "freeway_detectors", "freeway_segments"):
        op.drop_table(name)
