"""Tells open pages, through Socket.IO, that data arrived.

Events carry no data. A page that gets one fetches itself again, through its access check.
"""

from uuid import UUID

from flask import Flask, current_app
from flask_socketio import SocketIO, join_room
from socketio import Manager, RedisManager

from vereda.console.access import get_user
from vereda.database import db
from vereda.projects.models import Membership
from vereda.signals import item_received

NAMESPACE = "/"
# The subscriber waits for events indefinitely, so it cannot have a read timeout.
SUBSCRIBER_OPTIONS = {"socket_connect_timeout": 0.5, "socket_keepalive": True}
# A phone's request publishes the event, so a Redis that does not answer must not block it.
PUBLISHER_OPTIONS = {**SUBSCRIBER_OPTIONS, "socket_timeout": 0.5}


def get_publisher() -> Manager:
    publisher: Manager = current_app.extensions["live_publisher"]
    return publisher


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
    get_publisher().emit("arrival", (), NAMESPACE, to=rooms)


def reset_admin_room(project_id: UUID) -> None:
    """Empty the room after a change of roles. Pages reconnect, which checks their access again."""
    get_publisher().emit("access_changed", (), NAMESPACE, to=get_admin_room(project_id))
    get_publisher().close_room(get_admin_room(project_id), NAMESPACE)


def init_live_updates(app: Flask) -> None:
    subscriber: Manager
    publisher: Manager
    if redis_url := app.config["REDIS_URL"]:
        subscriber = RedisManager(redis_url, redis_options=SUBSCRIBER_OPTIONS)
        publisher = RedisManager(redis_url, write_only=True, redis_options=PUBLISHER_OPTIONS)
    else:
        subscriber = publisher = Manager()
    app.extensions["live_publisher"] = publisher
    socketio = SocketIO(app, async_mode="threading", client_manager=subscriber)
    socketio.on_event("connect", join_project_room)
    item_received.connect(announce_arrival, app)
