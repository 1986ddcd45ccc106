"""The rows that an export may read."""

from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass
from typing import TypeVarTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, and_, func, select

from vereda.database import db
from vereda.exports.models import Export
from vereda.forms.models import Form
from vereda.interviews.models import Interview
from vereda.media.models import MediaFile
from vereda.plants.models import PlantRecord

Columns = TypeVarTuple("Columns")
ReceivedModel = type[Interview | PlantRecord | MediaFile]

BATCH_SIZE = 200


@dataclass(frozen=True)
class Scope:
    project_id: UUID
    author_id: UUID | None
    form_id: UUID | None = None

    def build_condition(self, model: ReceivedModel) -> ColumnElement[bool]:
        conditions = [model.project_id == self.project_id]
        if self.author_id:
            conditions.append(model.author_id == self.author_id)
        if self.form_id and model is Interview:
            conditions.append(Interview.form_id == self.form_id)
        return and_(*conditions)

    def count_rows(self, model: ReceivedModel) -> int:
        query = select(func.count()).where(self.build_condition(model))
        return db.session.execute(query).scalar_one()

    def sum_media_bytes(self) -> int:
        query = select(func.sum(MediaFile.size)).where(self.build_condition(MediaFile))
        return db.session.scalar(query) or 0

    def list_forms(self) -> Sequence[Form]:
        """Return the chosen form, or else every form with an interview, oldest first."""
        has_interview = (
            select(Interview.id)
            .where(Interview.form_id == Form.id, self.build_condition(Interview))
            .exists()
        )
        query = select(Form).where(Form.id == self.form_id if self.form_id else has_interview)
        return db.session.scalars(query.order_by(Form.created_at, Form.id)).all()


@dataclass(frozen=True)
class Source:
    """What the writers of one build read from, and report their progress to."""

    export: Export
    scope: Scope
    # Takes an amount of work, where one interview or plant record is 1.
    advance_progress: Callable[[float], None]

    def stream_rows(self, query: Select[*Columns], work: float = 0) -> Iterator[Row[*Columns]]:
        """Yield from a server-side cursor, counting `work` for each row."""
        with db.session.execute(query.execution_options(yield_per=BATCH_SIZE)) as result:
            for row in result:
                yield row
                self.advance_progress(work)
