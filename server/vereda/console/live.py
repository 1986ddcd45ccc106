"""Tells open pages, through Socket.IO, that data arrived.

Events carry no data. A page that gets one fetches itself again, through its access check.
"""

from uuid import UUID

from flask import Flask, current_app
from flask_socketio import SocketIO, join_room
from socketio import RedisManager

from vereda.console.access import get_user
from vereda.database import db
from vereda.projects.models import Membership
from vereda.signals import item_received

# A phone's request publishes the event, so an unreachable Redis must not hold it up.
REDIS_OPTIONS = {"socket_connect_timeout": 0.5, "socket_keepalive": True}


def get_socketio() -> SocketIO:
    socketio: SocketIO = current_app.extensions["socketio"]
    return socketio


def get_admin_room(project_id: UUID) -> str:
    return f"{project_id}:admins"


def get_author_room(project_id: UUID, author_id: UUID) -> str:
    return f"{project_id}:{author_id}"


def join_project_room(auth: object = None) -> bool:
    """Accept the connection only for a member of the project that `auth` names."""
    user = get_user()
    if not user.is_authenticated or not isinstance(auth, dict):
        return False
    try:
        project_id = UUID(str(auth.get("projectId")))
    except ValueError:
        return False
    membership = db.session.get(Membership, (project_id, user.id))
    if membership is None:
        return False
    is_admin = membership.role == "admin"
    join_room(get_admin_room(project_id) if is_admin else get_author_room(project_id, user.id))
    return True


def announce_arrival(_sender: Flask, *, project_id: UUID, author_id: UUID, **_item: object) -> None:
    rooms = [get_admin_room(project_id), get_author_room(project_id, author_id)]
    get_socketio().emit("arrival", to=rooms)


def reset_admin_room(project_id: UUID) -> None:
    """Empty the room after a change of roles. Pages reconnect, which checks their access again."""
    get_socketio().emit("access_changed", to=get_admin_room(project_id))
    get_socketio().close_room(get_admin_room(project_id))


def init_live_updates(app: Flask) -> None:
    redis_url = app.config["REDIS_URL"]
    manager = RedisManager(redis_url, redis_options=REDIS_OPTIONS) if redis_url else None
    socketio = SocketIO(app, async_mode="threading", client_manager=manager)
    socketio.on_event("connect", join_project_room)
    item_received.connect(announce_arrival, app)
