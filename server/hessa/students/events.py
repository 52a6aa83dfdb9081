"""Socket.IO events to students' rooms. Every event leaves after the commit."""

from collections.abc import Collection
from typing import Any, Literal, cast
from uuid import UUID

from sqlalchemy import Executable, select, update

from hessa.database import db, fetch_rows, for_no_key_update, matches_any, run_after_commit
from hessa.extensions import socketio
from hessa.schemas import ResponseModel
from hessa.students.models import Student

Resource = Literal["student", "attendance", "grades", "fees", "schedule", "exams", "notifications"]

SELECT_ROOMS = select(Student.id, Student.access_version).where(Student.is_active)
SELECT_STUDENT_ROOMS = SELECT_ROOMS.where(matches_any(Student.id, "ids"))
SELECT_GROUP_ROOMS = SELECT_ROOMS.where(matches_any(Student.group_id, "ids"))
SELECT_TEACHER_ROOMS = SELECT_ROOMS.where(matches_any(Student.teacher_id, "ids"))


class RecordChangedEvent(ResponseModel):
    """`record.changed`: the client refetches this resource."""

    student_id: UUID
    resource: Resource


class AccessChangedEvent(ResponseModel):
    """`access.changed`: the student's room has a new name, so the client joins again."""

    student_id: UUID


def get_room_name(student_id: UUID, access_version: int) -> str:
    return f"student:{student_id}:{access_version}"


def find_rooms(statement: Executable, ids: Collection[UUID]) -> dict[UUID, str]:
    """Call this after the commit, so that access lost before the commit is honoured."""
    return {row.id: get_room_name(*row) for row in fetch_rows(statement, ids=list(ids))}


def send_event(name: str, payload: ResponseModel, rooms: list[str]) -> None:
    # An empty room list would broadcast to every socket.
    if rooms:
        # The type stubs omit that `to` also takes a list.
        socketio.emit(name, payload.model_dump(mode="json"), to=cast(Any, rooms))


def emit_student_events(name: str, events: Collection[tuple[UUID, ResponseModel]]) -> None:
    """Send each (student_id, payload) pair to that student's room."""

    def send_events() -> None:
        rooms = find_rooms(SELECT_STUDENT_ROOMS, {student_id for student_id, _ in events})
        for student_id, payload in events:
            if student_id in rooms:
                send_event(name, payload, [rooms[student_id]])

    if events:
        run_after_commit(send_events)


def emit_group_event(name: str, group_id: UUID, payload: ResponseModel) -> None:
    run_after_commit(
        lambda: send_event(name, payload, list(find_rooms(SELECT_GROUP_ROOMS, [group_id]).values()))
    )


def emit_changed(statement: Executable, ids: Collection[UUID], resource: Resource) -> None:
    def send_events() -> None:
        for student_id, room in find_rooms(statement, ids).items():
            payload = RecordChangedEvent(student_id=student_id, resource=resource)
            send_event("record.changed", payload, [room])

    if ids:
        run_after_commit(send_events)


def emit_record_changed(student_ids: Collection[UUID], resource: Resource) -> None:
    emit_changed(SELECT_STUDENT_ROOMS, student_ids, resource)


def emit_group_changed(group_ids: Collection[UUID], resource: Resource) -> None:
    emit_changed(SELECT_GROUP_ROOMS, group_ids, resource)


def emit_teacher_changed(teacher_id: UUID) -> None:
    emit_changed(SELECT_TEACHER_ROOMS, [teacher_id], "student")


def rotate_rooms(student_ids: Collection[UUID]) -> None:
    """Rename the rooms of students that some session has just lost.

    Later events go to the new room, so a socket that misses `access.changed` receives nothing.
    """
    if not student_ids:
        return
    # The roster import also locks students in id order, so the two cannot deadlock.
    ordered_ids = select(Student.id).where(Student.id.in_(student_ids)).order_by(Student.id)
    new_versions = db.session.execute(
        update(Student)
        .where(Student.id.in_(for_no_key_update(ordered_ids).correlate(None)))
        .values(access_version=Student.access_version + 1)
        .returning(Student.id, Student.access_version)
    ).all()

    def send_events() -> None:
        for student_id, access_version in new_versions:
            old_room = get_room_name(student_id, access_version - 1)
            send_event("access.changed", AccessChangedEvent(student_id=student_id), [old_room])

    run_after_commit(send_events)
