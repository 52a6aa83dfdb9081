from uuid import UUID

from pydantic import TypeAdapter, ValidationError

from hessa.attendance import service
from hessa.attendance.models import AttendanceRecord
from hessa.attendance.schemas import AttendanceBatchRequest, AttendanceRecordPage
from hessa.auth.guards import create_teacher_blueprint, get_current_teacher
from hessa.errors import InvalidFieldsError
from hessa.schemas import DateInput
from hessa.students.models import Student
from hessa.teachers.ownership import get_owned, list_owned
from hessa.teachers.schemas import StudentRecordPageQuery

blueprint = create_teacher_blueprint("attendance")

DATE_ADAPTER: TypeAdapter[DateInput] = TypeAdapter(DateInput)


def parse_date(text: str) -> DateInput:
    try:
        return DATE_ADAPTER.validate_python(text)
    except ValidationError:
        raise InvalidFieldsError(
            {"date": "Expected a date from 2000 to 2099 as YYYY-MM-DD"}
        ) from None


@blueprint.get("/attendance/<date>")
@blueprint.input(StudentRecordPageQuery, location="query")
@blueprint.output(AttendanceRecordPage)
def list_attendance(date: str, query_data: StudentRecordPageQuery) -> dict[str, object]:
    return list_owned(AttendanceRecord, get_current_teacher(), query_data, date=parse_date(date))


@blueprint.put("/attendance/<date>")
@blueprint.input(AttendanceBatchRequest)
@blueprint.output({}, status_code=204)
def save_attendance(date: str, json_data: AttendanceBatchRequest) -> None:
    """Record or correct the attendance of many students in one transaction."""
    service.save_attendance(get_current_teacher(), parse_date(date), json_data)


@blueprint.delete("/attendance/<date>/<uuid:student_id>")
@blueprint.output({}, status_code=204)
def delete_attendance(date: str, student_id: UUID) -> None:
    student = get_owned(Student, get_current_teacher(), student_id)
    service.delete_record(student, parse_date(date))
