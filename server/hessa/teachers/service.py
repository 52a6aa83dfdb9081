import hashlib
import secrets
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from hessa.database import db, for_no_key_update
from hessa.errors import ConflictError, InvalidApiKeyError
from hessa.teachers.models import Group, Teacher
from hessa.teachers.ownership import delete_owned, save_owned
from hessa.teachers.schemas import GroupRequest, ProfileRequest


def generate_api_key() -> str:
    return f"hessa_{secrets.token_urlsafe(32)}"


def hash_api_key(api_key: str) -> str:
    # The key has 256 random bits, so a fast hash is enough.
    return hashlib.sha256(api_key.encode()).hexdigest()


def create_teacher(profile: ProfileRequest, api_key: str) -> Teacher:
    teacher = Teacher(api_key_hash=hash_api_key(api_key), **profile.model_dump())
    db.session.add(teacher)
    db.session.flush()
    return teacher


def authenticate_teacher(api_key: str, *, for_write: bool) -> Teacher:
    """With for_write, lock the teacher's row until the transaction ends.

    One teacher's writes therefore run one at a time, and a service can read before it writes.
    """
    statement = select(Teacher).where(Teacher.api_key_hash == hash_api_key(api_key))
    if for_write:
        statement = for_no_key_update(statement)
    teacher = db.session.scalar(statement)
    if teacher is None:
        raise InvalidApiKeyError
    return teacher


def update_profile(teacher: Teacher, profile: ProfileRequest) -> None:
    for name, value in profile.model_dump(exclude_unset=True).items():
        setattr(teacher, name, value)


def save_group(teacher: Teacher, group_id: UUID, request: GroupRequest) -> tuple[Group, bool]:
    same_name_id = db.session.scalar(
        select(Group.id).where(Group.teacher_id == teacher.id, Group.name == request.name)
    )
    if same_name_id not in (None, group_id):
        raise ConflictError(
            f"Group {same_name_id} already has this name.", fields={"name": "Already in use"}
        )
    return save_owned(Group, teacher, group_id, request.model_dump())


def delete_group(teacher: Teacher, group_id: UUID) -> None:
    try:
        delete_owned(Group, teacher, group_id)
    except IntegrityError:
        raise ConflictError(f"Group {group_id} still has students, classes or exams.") from None
