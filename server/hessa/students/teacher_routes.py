from uuid import UUID

from hessa.auth.guards import create_teacher_blueprint, get_current_teacher
from hessa.limits import MAX_PHOTO_BYTES
from hessa.students import photos, service
from hessa.students.models import Student
from hessa.students.schemas import StudentPage, StudentRequest, StudentResponse
from hessa.teachers.ownership import get_owned, list_owned
from hessa.teachers.schemas import GroupRecordPageQuery
from hessa.uploads import FileUploadRequest, limit_upload_size

blueprint = create_teacher_blueprint("students")


@blueprint.get("/students")
@blueprint.input(GroupRecordPageQuery, location="query")
@blueprint.output(StudentPage)
def list_students(query_data: GroupRecordPageQuery) -> dict[str, object]:
    return list_owned(Student, get_current_teacher(), query_data)


@blueprint.get("/students/<uuid:student_id>")
@blueprint.output(StudentResponse)
def get_student(student_id: UUID) -> Student:
    return get_owned(Student, get_current_teacher(), student_id)


@blueprint.put("/students/<uuid:student_id>")
@blueprint.input(StudentRequest)
@blueprint.output(StudentResponse)
def save_student(student_id: UUID, json_data: StudentRequest) -> Student:
    return service.save_student(get_current_teacher(), student_id, json_data)


@blueprint.delete("/students/<uuid:student_id>")
@blueprint.output({}, status_code=204)
def deactivate_student(student_id: UUID) -> None:
    """Deactivate a student's code. The records stay, and PUT with isActive restores access."""
    service.deactivate_student(get_current_teacher(), student_id)


@blueprint.post("/students/<uuid:student_id>/rotate-code")
@blueprint.output(StudentResponse)
def rotate_login_code(student_id: UUID) -> Student:
    """Give a student a new random code. Sessions that used the old one lose access."""
    return service.rotate_login_code(get_current_teacher(), student_id)


@blueprint.put("/students/<uuid:student_id>/photo")
@limit_upload_size(MAX_PHOTO_BYTES)
@blueprint.input(FileUploadRequest, location="files")
@blueprint.output({}, status_code=204)
def save_photo(student_id: UUID, files_data: FileUploadRequest) -> None:
    student = get_owned(Student, get_current_teacher(), student_id)
    photos.save_photo(student, files_data.file.stream)


@blueprint.delete("/students/<uuid:student_id>/photo")
@blueprint.output({}, status_code=204)
def delete_photo(student_id: UUID) -> None:
    photos.delete_photo(get_owned(Student, get_current_teacher(), student_id))
