"""Create the bus fare and run time tables, and mark dated services"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"

INTEGERS = postgresql.ARRAY(sa.Integer(), dimensions=1)


def create_pattern_table(name: str, *columns: sa.Column[list[int]]) -> None:
    op.create_table(
        name,
        sa.Column("source_id", sa.Text(), nullable=False),
        sa.Column("pattern_id", sa.Text(), nullable=False),
        *columns,
        sa.ForeignKeyConstraint(
            ["source_id"], ["sources.id"], name=op.f(f"fk_{name}_source_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("source_id", "pattern_id", name=op.f(f"pk_{name}")),
    )


def upgrade() -> None:
    create_pattern_table("run_times", sa.Column("run_times_sec", INTEGERS, nullable=True))
    create_pattern_table(
        "bus_fares",
        sa.Column("boarding_zones", INTEGERS, nullable=False),
        sa.Column("alighting_zones", INTEGERS, nullable=False),
        sa.Column("amounts", INTEGERS, nullable=False),
    )
    op.add_column(
        "services",
        sa.Column("is_exclusive", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
    op.alter_column("services", "is_exclusive", server_default=None)


def downgrade() -> None:
    op.drop_column("services", "is_exclusive")
    op.drop_table("bus_fares")
    op.drop_table("run_times")
