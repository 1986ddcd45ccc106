"""Builds an export from one snapshot of the database, straight into object storage."""

import logging
from contextlib import suppress
from io import BufferedWriter
from typing import IO
from uuid import UUID

from flask_babel import force_locale
from sqlalchemy import func
from sqlalchemy.exc import OperationalError

from vereda.console.i18n import LOCALES
from vereda.database import db
from vereda.exports.attempt import Attempt, AttemptCancelledError
from vereda.exports.kinds import EXPORT_KINDS
from vereda.exports.locks import lock_project_exports, try_build_lock
from vereda.exports.models import EXPORT_LIFETIME, Export
from vereda.exports.multipart_writer import MultipartWriter
from vereda.exports.scope import Scope, Source
from vereda.exports.service import discard_file
from vereda.storage.base import MultipartUploadLostError, StorageUnavailableError, get_storage

logger = logging.getLogger(__name__)

MAX_ATTEMPT_COUNT = 5
TRANSIENT_ERRORS = (MultipartUploadLostError, OperationalError, StorageUnavailableError)


def build_export(export_id: UUID) -> None:
    """Do nothing if the export is finished or being built, so that a repeated task is harmless."""
    with try_build_lock(export_id) as is_acquired, suppress(AttemptCancelledError):
        if is_acquired and (attempt := start_attempt(export_id)):
            run_attempt(attempt)


def start_attempt(export_id: UUID) -> Attempt | None:
    export = db.session.get(Export, export_id)
    if export is None:
        return None
    lock_project_exports(export.project_id)
    export = db.session.get(Export, export_id, with_for_update=True, populate_existing=True)
    attempt = None
    if export and export.is_unfinished:
        discard_file(export)
        if export.attempt_count < MAX_ATTEMPT_COUNT:
            export.attempt_count += 1
            export.state, export.progress = "running", 0
            attempt = Attempt(export)
        else:
            export.state = "failed"
    db.session.commit()
    return attempt


def run_attempt(attempt: Attempt) -> None:
    try:
        size = store_file(attempt)
    except AttemptCancelledError:
        raise
    except TRANSIENT_ERRORS as error:
        attempt.update_export(state="queued")
        logger.warning("Export %s is left to the periodic task: %r", attempt.export_id, error)
    except Exception:
        attempt.update_export(state="failed")
        raise
    else:
        now = func.now()
        attempt.update_export(
            state="ready", size=size, finished_at=now, expires_at=now + EXPORT_LIFETIME
        )
    finally:
        db.session.rollback()


def store_file(attempt: Attempt) -> int:
    """Return the size of the stored file."""
    storage = get_storage()
    multipart_id = storage.create_multipart_upload(attempt.key)
    try:
        # From here on, whoever discards the export aborts this upload, so it cannot complete.
        attempt.update_export(multipart_id=multipart_id)
        writer = MultipartWriter(attempt.key, multipart_id)
        with BufferedWriter(writer) as output:
            write_content(attempt, output)
        writer.complete_upload()
    except Exception:
        storage.abort_multipart_upload(attempt.key, multipart_id)
        raise
    return writer.size


def write_content(attempt: Attempt, output: IO[bytes]) -> None:
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    export = db.session.get(Export, attempt.export_id)
    if export is None:
        raise AttemptCancelledError(f"export {attempt.export_id} was deleted")
    kind = EXPORT_KINDS[export.kind]
    scope = Scope(export.project_id, export.author_id, export.form_id)
    attempt.total_work = kind.estimate_work(scope)
    with force_locale(LOCALES[export.language]):
        kind.write_file(output, Source(export, scope, attempt.advance_progress))
