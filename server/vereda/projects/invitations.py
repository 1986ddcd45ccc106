"""Invitations to a project. Callers commit."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID

from flask import current_app
from flask_babel import gettext
from itsdangerous import BadData, URLSafeSerializer
from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert

from vereda.accounts.models import User
from vereda.accounts.service import normalize_email
from vereda.console.urls import build_public_url
from vereda.database import db
from vereda.mail import send_mail
from vereda.projects.models import Invitation, Membership, Project, Role
from vereda.task_queue import enqueue_task

INVITATION_LIFETIME = timedelta(days=14)


def save_invitation(project: Project, email: str, role: Role, inviter: User) -> Invitation:
    """Create the invitation for `email`, or renew the one that exists."""
    columns = {
        "role": role,
        "invited_by_id": inviter.id,
        "expires_at": datetime.now(UTC) + INVITATION_LIFETIME,
    }
    upsert = (
        insert(Invitation)
        .values(project_id=project.id, email=normalize_email(email), **columns)
        .on_conflict_do_update(index_elements=["project_id", "email"], set_=columns)
    )
    return db.session.scalars(upsert.returning(Invitation)).one()


def list_invitations(project: Project) -> Sequence[Invitation]:
    query = select(Invitation).filter_by(project_id=project.id)
    return db.session.scalars(query.order_by(Invitation.created_at.desc())).all()


def expire_invitations(project: Project) -> None:
    """Invalidate every link, since a former administrator may have copied any of them."""
    query = update(Invitation).filter_by(project_id=project.id)
    db.session.execute(query.values(id=func.gen_random_uuid(), expires_at=func.now()))


def create_serializer() -> URLSafeSerializer:
    return URLSafeSerializer(current_app.config["SECRET_KEY"], salt="invitation")


def build_invitation_url(invitation: Invitation) -> str:
    token = create_serializer().dumps(invitation.id.hex)
    return build_public_url("invitation.accept_invitation", token=token)


def lock_valid_invitation(token: str) -> Invitation | None:
    try:
        invitation_id = UUID(create_serializer().loads(token))
    except BadData:
        return None
    invitation = db.session.get(Invitation, invitation_id, with_for_update=True)
    return None if invitation is None or invitation.is_expired else invitation


def send_invitation_mail(invitation: Invitation) -> bool:
    """Queue the mail, and return False if the queue is unreachable."""
    subject = gettext(
        "%(inviter)s invites you to %(project)s on Vereda",
        inviter=invitation.invited_by.display_name,
        project=invitation.project.name,
    )
    paragraphs = [
        f"{subject}.",
        gettext("Open this link within %(days)d days to accept:", days=INVITATION_LIFETIME.days),
        build_invitation_url(invitation),
    ]
    return enqueue_task(send_mail, invitation.email, subject, "\n\n".join(paragraphs))


def redeem_invitation(invitation: Invitation, user: User) -> None:
    columns = {"project_id": invitation.project_id, "user_id": user.id, "role": invitation.role}
    db.session.execute(insert(Membership).values(**columns).on_conflict_do_nothing())
    db.session.delete(invitation)
