"""The members of a project. Callers commit."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import contains_eager

from vereda.accounts.models import User
from vereda.database import db
from vereda.projects.invitations import expire_invitations
from vereda.projects.models import Membership, Project, Role


class LastAdminError(Exception):
    """The change would leave the project without an administrator."""


def list_user_memberships(user: User) -> Sequence[Membership]:
    query = select(Membership).filter_by(user_id=user.id).join(Membership.project)
    query = query.options(contains_eager(Membership.project)).order_by(Project.name)
    return db.session.scalars(query).all()


def list_members(project: Project) -> Sequence[Membership]:
    query = select(Membership).filter_by(project_id=project.id).join(Membership.user)
    query = query.options(contains_eager(Membership.user))
    return db.session.scalars(query.order_by(Membership.role, User.display_name)).all()


def can_create_projects(user: User) -> bool:
    roles = {membership.role for membership in list_user_memberships(user)}
    return user.is_server_admin or "admin" in roles


def require_other_admin(membership: Membership) -> None:
    # The lock serialises two administrators who remove each other at the same time.
    db.session.refresh(membership.project, with_for_update={"key_share": True})
    other_admins = select(Membership).where(
        Membership.project_id == membership.project_id,
        Membership.role == "admin",
        Membership.user_id != membership.user_id,
    )
    if not db.session.scalar(select(other_admins.exists())):
        raise LastAdminError


def revoke_admin_rights(membership: Membership) -> None:
    require_other_admin(membership)
    if membership.role == "admin":
        expire_invitations(membership.project)


def set_member_role(membership: Membership, role: Role) -> None:
    if role != "admin":
        revoke_admin_rights(membership)
    membership.role = role


def delete_membership(membership: Membership) -> None:
    revoke_admin_rights(membership)
    db.session.delete(membership)
