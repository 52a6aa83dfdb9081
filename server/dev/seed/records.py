"""One student's attendance, grades and fees."""

from datetime import datetime, time, timedelta
from functools import partial
from itertools import cycle
from uuid import uuid4

from babel.dates import format_date

from dev.seed.client import ApiClient
from dev.seed.course import Charge, Grade, Payment
from dev.seed.schedule import DatedClass
from dev.seed.timeline import TIME_ZONE, Timeline
from hessa.dates import build_instant, format_month

STATUSES_BY_LETTER = {"P": "present", "L": "late", "A": "absent"}
# Older records are stored as history, which keeps the inbox short.
NOTIFICATION_WINDOW = timedelta(days=7)


def add_batch(
    timeline: Timeline, teacher: ApiClient, instant: datetime, path: str, record: object
) -> None:
    body = {"records": [record], "notify": timeline.now - instant < NOTIFICATION_WINDOW}
    timeline.add_action(instant, partial(teacher.send_request, "PUT", path, json=body))


def add_attendance(
    timeline: Timeline, teacher: ApiClient, student_id: str, classes: list[DatedClass], pattern: str
) -> None:
    for (day, slot), letter in zip(classes, cycle(pattern)):
        status = STATUSES_BY_LETTER[letter]
        minutes = {"present": -1 - day.day % 7, "late": 6 + day.day % 11, "absent": 20}[status]
        record = {
            "studentId": student_id,
            "status": status,
            "minutesLate": minutes if status == "late" else None,
        }
        instant = build_instant(day, slot.start_time, TIME_ZONE) + timedelta(minutes=minutes)
        add_batch(timeline, teacher, instant, f"/teacher/attendance/{day}", record)


def add_grades(
    timeline: Timeline,
    teacher: ApiClient,
    student_id: str,
    classes: list[DatedClass],
    grades: list[Grade],
) -> None:
    past_classes = [(day, slot) for day, slot in classes if day < timeline.today]
    for grade in grades:
        day, slot = past_classes[-grade.classes_ago]
        record = {
            "id": str(uuid4()),
            "studentId": student_id,
            "kind": grade.kind,
            "title": grade.title,
            "date": day.isoformat(),
            "score": grade.score,
            "maxScore": grade.max_score,
            "note": grade.note,
        }
        instant = build_instant(day, slot.end_time, TIME_ZONE) + timedelta(minutes=42)
        add_batch(timeline, teacher, instant, "/teacher/grades", record)


def create_charges(
    timeline: Timeline, teacher: ApiClient, student_id: str, charge: Charge, locale: str
) -> None:
    for month_offset in charge.months:
        month_start = timeline.get_month_start(month_offset)
        body = {
            "studentId": student_id,
            "period": format_month(month_start),
            "amount": charge.amount,
            "description": charge.description.format(
                month=format_date(month_start, "MMMM", locale)
            ),
        }
        teacher.create_record("charges", body)


def create_payment(
    timeline: Timeline, teacher: ApiClient, student_id: str, payment: Payment
) -> None:
    day = timeline.get_month_start(payment.month).replace(day=payment.day)
    body = {
        "studentId": student_id,
        "period": format_month(day),
        "amount": payment.amount,
        "method": payment.method,
        "receiptNo": payment.receipt_no,
        # In the first days of a month, the payment's day has not come yet.
        "paidAt": min(build_instant(day, time(18, 35), TIME_ZONE), timeline.now).isoformat(),
    }
    payment_id = teacher.create_record("payments", body)
    if payment.is_void:
        teacher.send_request("DELETE", f"/teacher/payments/{payment_id}")
