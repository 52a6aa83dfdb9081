from uuid import UUID

from hessa.attendance import reports
from hessa.attendance.schemas import AttendanceQuery, MonthlyAttendanceResponse
from hessa.auth.guards import create_app_blueprint, get_enrolment
from hessa.dates import format_month

blueprint = create_app_blueprint("attendance")


@blueprint.get("/students/<uuid:student_id>/attendance")
@blueprint.input(AttendanceQuery, location="query")
@blueprint.output(MonthlyAttendanceResponse)
def get_attendance(student_id: UUID, query_data: AttendanceQuery) -> MonthlyAttendanceResponse:
    enrolment = get_enrolment(student_id)
    month = query_data.month or format_month(enrolment.get_today())
    return reports.get_monthly_attendance(enrolment.id, month)
