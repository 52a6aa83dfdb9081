"""Socket.IO handlers. The server picks each socket's rooms, from its session's access."""

from typing import Any, cast
from uuid import UUID

import gevent
from flask import current_app, request
from flask import session as socket_state
from flask_socketio import join_room, leave_room, rooms
from socketio.exceptions import ConnectionRefusedError

from hessa.auth.access import CurrentSession, load_session
from hessa.auth.tokens import decode_token
from hessa.dates import get_current_time
from hessa.error_handlers import DATABASE_OUTAGE_ERRORS
from hessa.errors import SessionExpiredError
from hessa.extensions import socketio
from hessa.notifications.schemas import JoinResponse
from hessa.students.events import get_room_name


def get_socket_id() -> str:
    # Flask-SocketIO adds this attribute, which Flask's Request type does not declare.
    return str(cast(Any, request).sid)


def update_rooms(session_id: UUID) -> CurrentSession:
    """Put the socket in exactly the rooms that the session may see."""
    # A room renamed between the read and the join would announce it to nobody, so read again.
    while True:
        session = load_session(session_id)
        expected_rooms = {
            get_room_name(enrolment.id, enrolment.access_version)
            for enrolment in session.enrolments.values()
        }
        joined_rooms = set(rooms()) - {get_socket_id()}
        if joined_rooms == expected_rooms:
            return session
        for room in joined_rooms - expected_rooms:
            leave_room(room)
        for room in expected_rooms - joined_rooms:
            join_room(room)


def handle_connect(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        session = update_rooms(UUID(decode_token("session", str(token))["sub"]))
    except SessionExpiredError:
        raise ConnectionRefusedError("session_expired") from None
    except DATABASE_OUTAGE_ERRORS:
        raise ConnectionRefusedError("unavailable") from None
    socket_state["session_id"] = session.id
    socket_state["expiry_timer"] = gevent.spawn_later(
        (session.expires_at - get_current_time()).total_seconds(),
        current_app.extensions["socketio"].server.disconnect,
        get_socket_id(),
    )


def handle_join(*_arguments: object) -> dict[str, Any]:
    try:
        session = update_rooms(socket_state["session_id"])
        response = JoinResponse(
            student_ids=list(session.enrolments), inactive_ids=session.inactive_ids
        )
    except SessionExpiredError:
        response = JoinResponse(student_ids=[], inactive_ids=[], error_code="session_expired")
    except DATABASE_OUTAGE_ERRORS:
        response = JoinResponse(student_ids=[], inactive_ids=[], error_code="unavailable")
    return response.model_dump(mode="json")


def handle_disconnect(_reason: str) -> None:
    expiry_timer = socket_state.get("expiry_timer")
    if expiry_timer is not None and expiry_timer is not gevent.getcurrent():
        expiry_timer.kill(block=False)


def register_socket_handlers() -> None:
    socketio.on_event("connect", handle_connect)
    socketio.on_event("join", handle_join)
    socketio.on_event("disconnect", handle_disconnect)
