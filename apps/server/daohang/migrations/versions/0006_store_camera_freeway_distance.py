"""Store each speed camera's distance from the nearest freeway"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.alter_column(
        "speed_cameras",
        "is_near_freeway",
        new_column_name="freeway_distance_m",
        type_=sa.Integer(),
        postgresql_using="CASE WHEN is_near_freeway THEN 0 ELSE 100 END",
    )


def downgrade() -> None:
    op.alter_column(
        "speed_cameras",
        "freeway_distance_m",
        new_column_name="is_near_freeway",
        type_=sa.Boolean(),
        postgresql_using="freeway_distance_m <= 50",
    )
