"""Index the use categories of plant records"""

from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_index(
        "ix_plant_records_use_category_ids",
        "plant_records",
        ["use_category_ids"],
        postgresql_using="gin",
    )


def downgrade() -> None:
    op.drop_index("ix_plant_records_use_category_ids", table_name="plant_records")
