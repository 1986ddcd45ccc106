from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from vereda.database import Model


class InformantAssignment(Model):
    """An administrator's decision on whose interview this is.

    Informants have no table: they are derived from interviews and these rows, so deleting an
    interview removes everything that was stored about its informant.
    """

    __tablename__ = "informant_assignments"

    interview_id: Mapped[UUID] = mapped_column(
        ForeignKey("interviews.id", ondelete="CASCADE"), primary_key=True
    )
    # A random value that the interviews of one informant share.
    group_id: Mapped[UUID]
    # The interview's code at the time. The assignment is ignored once the code is corrected.
    informant_code: Mapped[str]
    # Interviews that arrive later with the same researcher and code do not join a split one.
    is_split: Mapped[bool]
    # Another researcher's informant with this code is confirmed to be a different person.
    is_reviewed: Mapped[bool]
