"""Create the rail tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "fare_tables",
        sa.Column("source_id", sa.Text(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("stop_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("amounts", postgresql.ARRAY(sa.Integer(), dimensions=1), nullable=False),
        sa.Column("is_approximate", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["source_id"], ["sources.id"], name=op.f("fk_fare_tables_source_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("source_id", "id", name=op.f("pk_fare_tables")),
    )


def downgrade() -> None:
    op.drop_table("fare_tables")
