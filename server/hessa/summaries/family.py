"""One view of all of a parent's enrolments, in a fixed number of statements.

Teachers can be in different time zones, so each enrolment has its own today.
"""

from collections import defaultdict
from datetime import date
from decimal import Decimal
from itertools import permutations
from uuid import UUID

from hessa.attendance.reports import count_attendance, list_records
from hessa.attendance.schemas import AttendanceRecordResponse
from hessa.dates import format_month, get_month_range, get_week_start
from hessa.fees.reports import compute_balances
from hessa.fees.schemas import Balance
from hessa.grades.reports import find_latest_grades
from hessa.schedule.timetable import load_timetables
from hessa.students.enrolment import Enrolment
from hessa.students.service import get_child_id
from hessa.summaries.schemas import (
    CurrencyBalance,
    EnrolmentOverview,
    FamilyClass,
    FamilyOverviewResponse,
)

Records = list[AttendanceRecordResponse]


def list_recent_records(today_by_student: dict[UUID, date]) -> Records:
    """Return at least each student's attendance of this week and this month."""
    days = today_by_student.values()
    first_date = min(get_week_start(min(days)), min(days).replace(day=1))
    _, last_date = get_month_range(format_month(max(days)))
    return list_records(list(today_by_student), first_date, last_date)


def count_week_absences(records: Records, today_by_student: dict[UUID, date]) -> int:
    return sum(
        record.status == "absent"
        and get_week_start(record.date) == get_week_start(today_by_student[record.student_id])
        for record in records
    )


def compute_month_percentage(records: Records, student_id: UUID, month: str) -> int | None:
    return count_attendance(
        record
        for record in records
        if record.student_id == student_id and format_month(record.date) == month
    ).percentage


def list_today_classes(
    enrolments: list[Enrolment], today_by_student: dict[UUID, date], records: Records
) -> list[FamilyClass]:
    timetables = load_timetables(
        {enrolment.group_id: enrolment.time_zone for enrolment in enrolments},
        min(today_by_student.values()),
        max(today_by_student.values()),
    )
    statuses = {(record.student_id, record.date): record.status for record in records}
    classes = [
        FamilyClass(
            **dict(dated_class),
            student_id=enrolment.id,
            attendance_status=statuses.get((enrolment.id, dated_class.date)),
        )
        for enrolment in enrolments
        for dated_class in timetables[enrolment.group_id].list_classes_on(
            today_by_student[enrolment.id]
        )
    ]
    return sorted(classes, key=lambda family_class: family_class.starts_at)


def mark_overlaps(held_classes: list[FamilyClass], enrolments: list[Enrolment]) -> None:
    child_ids = {enrolment.id: get_child_id(enrolment.full_name) for enrolment in enrolments}
    for first, second in permutations(held_classes, 2):
        is_same_child = child_ids[first.student_id] == child_ids[second.student_id]
        if is_same_child and first.starts_at < second.ends_at and second.starts_at < first.ends_at:
            first.overlapping_student_ids.append(second.student_id)


def sum_remaining_by_currency(
    enrolments: list[Enrolment], balances: dict[UUID, Balance]
) -> list[CurrencyBalance]:
    totals: dict[str, Decimal] = defaultdict(Decimal)
    for enrolment in enrolments:
        totals[enrolment.currency] += balances[enrolment.id].remaining
    return [CurrencyBalance(currency=name, remaining=total) for name, total in totals.items()]


def get_family_overview(enrolments: list[Enrolment]) -> FamilyOverviewResponse:
    """enrolments must not be empty."""
    today_by_student = {enrolment.id: enrolment.get_today() for enrolment in enrolments}
    months = {student_id: format_month(today) for student_id, today in today_by_student.items()}
    records = list_recent_records(today_by_student)
    balances = compute_balances(months)
    latest_grades = find_latest_grades(list(months))
    classes = list_today_classes(enrolments, today_by_student, records)
    held_classes = [item for item in classes if item.status != "cancelled"]
    mark_overlaps(held_classes, enrolments)
    return FamilyOverviewResponse(
        today=today_by_student[enrolments[0].id],
        class_count=len(held_classes),
        week_absence_count=count_week_absences(records, today_by_student),
        balances=sum_remaining_by_currency(enrolments, balances),
        classes=classes,
        enrolments=[
            EnrolmentOverview(
                student_id=student_id,
                attendance_percentage=compute_month_percentage(records, student_id, month),
                latest_grade=latest_grades.get(student_id),
                balance=balances[student_id],
            )
            for student_id, month in months.items()
        ],
    )
