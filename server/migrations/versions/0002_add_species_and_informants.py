"""Add species and informants."""

import sqlalchemy as sa
from alembic import op

from vereda.species.names import create_name_key

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "species",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "project_id",
            sa.Uuid(),
            sa.ForeignKey("projects.id", ondelete="CASCADE"),
            nullable=False,
        ),
        sa.Column("scientific_name", sa.Text(), nullable=False),
        sa.Column("name_key", sa.Text(), nullable=False),
        sa.Column("author", sa.Text(), nullable=False),
        sa.Column("family", sa.Text(), nullable=False),
        sa.UniqueConstraint("project_id", "name_key"),
    )
    op.create_table(
        "informant_assignments",
        sa.Column(
            "interview_id",
            sa.Uuid(),
            sa.ForeignKey("interviews.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("informant_code", sa.Text(), nullable=False),
        sa.Column("is_split", sa.Boolean(), nullable=False),
        sa.Column("is_reviewed", sa.Boolean(), nullable=False),
    )
    op.add_column(
        "use_categories",
        sa.Column("is_archived", sa.Boolean(), server_default="false", nullable=False),
    )
    op.add_column(
        "interviews", sa.Column("is_practice", sa.Boolean(), server_default="false", nullable=False)
    )
    op.add_column(
        "plant_records", sa.Column("name_key", sa.Text(), server_default="", nullable=False)
    )
    op.add_column(
        "plant_records",
        sa.Column("species_id", sa.Uuid(), sa.ForeignKey("species.id", ondelete="SET NULL")),
    )
    op.add_column("plant_records", sa.Column("link_change_id", sa.Uuid()))
    fill_name_keys()
    op.create_index("ix_plant_records_species_id", "plant_records", ["species_id"])
    op.create_index(
        "ix_plant_records_name_groups", "plant_records", ["project_id", "name_key", "species_id"]
    )


def fill_name_keys() -> None:
    connection = op.get_bind()
    statement = sa.text("UPDATE plant_records SET name_key = :name_key WHERE id = :id")
    for row in connection.execute(sa.text("SELECT id, local_name FROM plant_records")).all():
        connection.execute(statement, {"id": row.id, "name_key": create_name_key(row.local_name)})


def downgrade() -> None:
    op.drop_column("plant_records", "link_change_id")
    op.drop_column("plant_records", "species_id")
    op.drop_column("plant_records", "name_key")
    op.drop_column("interviews", "is_practice")
    op.drop_column("use_categories", "is_archived")
    op.drop_table("informant_assignments")
    op.drop_table("species")
