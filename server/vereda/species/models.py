from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from vereda.database import Model, UuidKey


class Species(Model):
    __tablename__ = "species"
    __table_args__ = (UniqueConstraint("project_id", "name_key"),)

    id: Mapped[UuidKey]
    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id", ondelete="CASCADE"))
    scientific_name: Mapped[str]
    # Output of `create_name_key` for `scientific_name`.
    name_key: Mapped[str]
    author: Mapped[str] = mapped_column(default="")
    family: Mapped[str] = mapped_column(default="")
