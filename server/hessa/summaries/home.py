"""Everything on one student's Home screen."""

from datetime import date

from hessa.attendance.reports import count_attendance, list_records
from hessa.dates import format_month, get_current_time, get_local_date, get_month_range
from hessa.exams.listing import list_available_exams
from hessa.fees.reports import compute_balances
from hessa.grades.reports import find_latest_grades
from hessa.schedule.timetable import load_timetable
from hessa.students.enrolment import Enrolment
from hessa.summaries.schemas import SummaryResponse


def get_summary(enrolment: Enrolment) -> SummaryResponse:
    now = get_current_time()
    today = get_local_date(enrolment.time_zone, now)
    month = format_month(today)
    records = list_records([enrolment.id], *get_month_range(month))
    timetable = load_timetable(enrolment.group_id, enrolment.time_zone, today, date.max)
    available_exams = list_available_exams(enrolment)
    return SummaryResponse(
        today=today,
        month=month,
        attendance=count_attendance(records),
        latest_attendance=next((record for record in records if record.date <= today), None),
        latest_grade=find_latest_grades([enrolment.id]).get(enrolment.id),
        balance=compute_balances({enrolment.id: month})[enrolment.id],
        next_class=timetable.find_next_class(now),
        available_exam_count=len(available_exams),
        next_closing_exam=available_exams[0] if available_exams else None,
    )
