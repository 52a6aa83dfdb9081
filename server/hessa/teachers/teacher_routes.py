from uuid import UUID

from hessa.auth.guards import create_teacher_blueprint, get_current_teacher
from hessa.students.events import emit_group_changed, emit_teacher_changed
from hessa.teachers import service
from hessa.teachers.models import Group, Teacher, Term
from hessa.teachers.ownership import delete_owned, get_owned, list_owned, save_owned
from hessa.teachers.schemas import (
    GroupPage,
    GroupRequest,
    GroupResponse,
    ProfileRequest,
    ProfileResponse,
    TeacherPageQuery,
    TermPage,
    TermRequest,
    TermResponse,
)

blueprint = create_teacher_blueprint("profile")


@blueprint.get("/profile")
@blueprint.output(ProfileResponse)
def get_profile() -> Teacher:
    return get_current_teacher()


@blueprint.patch("/profile")
@blueprint.input(ProfileRequest)
@blueprint.output(ProfileResponse)
def update_profile(json_data: ProfileRequest) -> Teacher:
    teacher = get_current_teacher()
    service.update_profile(teacher, json_data)
    emit_teacher_changed(teacher.id)
    return teacher


@blueprint.get("/groups")
@blueprint.input(TeacherPageQuery, location="query")
@blueprint.output(GroupPage)
def list_groups(query_data: TeacherPageQuery) -> dict[str, object]:
    return list_owned(Group, get_current_teacher(), query_data)


@blueprint.get("/groups/<uuid:group_id>")
@blueprint.output(GroupResponse)
def get_group(group_id: UUID) -> Group:
    return get_owned(Group, get_current_teacher(), group_id)


@blueprint.put("/groups/<uuid:group_id>")
@blueprint.input(GroupRequest)
@blueprint.output(GroupResponse)
def save_group(group_id: UUID, json_data: GroupRequest) -> Group:
    group, is_changed = service.save_group(get_current_teacher(), group_id, json_data)
    if is_changed:
        emit_group_changed([group_id], "student")
    return group


@blueprint.delete("/groups/<uuid:group_id>")
@blueprint.output({}, status_code=204)
def delete_group(group_id: UUID) -> None:
    """Delete a group that has no students, classes or exams."""
    service.delete_group(get_current_teacher(), group_id)


@blueprint.get("/terms")
@blueprint.input(TeacherPageQuery, location="query")
@blueprint.output(TermPage)
def list_terms(query_data: TeacherPageQuery) -> dict[str, object]:
    return list_owned(Term, get_current_teacher(), query_data)


@blueprint.get("/terms/<uuid:term_id>")
@blueprint.output(TermResponse)
def get_term(term_id: UUID) -> Term:
    return get_owned(Term, get_current_teacher(), term_id)


@blueprint.put("/terms/<uuid:term_id>")
@blueprint.input(TermRequest)
@blueprint.output(TermResponse)
def save_term(term_id: UUID, json_data: TermRequest) -> Term:
    term, is_changed = save_owned(Term, get_current_teacher(), term_id, json_data.model_dump())
    if is_changed:
        emit_teacher_changed(term.teacher_id)
    return term


@blueprint.delete("/terms/<uuid:term_id>")
@blueprint.output({}, status_code=204)
def delete_term(term_id: UUID) -> None:
    term = delete_owned(Term, get_current_teacher(), term_id)
    emit_teacher_changed(term.teacher_id)
