"""Reads the schedule for the app and for the calendar feed."""

from datetime import date, time, timedelta

from hessa.dates import build_instant, get_local_date
from hessa.exams.listing import list_group_exams
from hessa.schedule.schemas import ScheduledExam, ScheduleResponse
from hessa.schedule.timetable import load_timetable
from hessa.students.enrolment import Enrolment


def list_scheduled_exams(
    enrolment: Enrolment, first_date: date, end_date: date
) -> list[ScheduledExam]:
    """Return the exams that open on first_date or later, and before end_date."""
    exams = list_group_exams(
        enrolment.group_id,
        build_instant(first_date, time.min, enrolment.time_zone),
        build_instant(end_date, time.min, enrolment.time_zone),
    )
    return [
        ScheduledExam(
            id=exam.id,
            title=exam.title,
            date=get_local_date(enrolment.time_zone, exam.opens_at),
            opens_at=exam.opens_at,
            closes_at=exam.closes_at,
            duration_min=exam.duration_min,
        )
        for exam in exams
    ]


def get_schedule(enrolment: Enrolment, week_start: date, week_count: int = 1) -> ScheduleResponse:
    day_count = 7 * week_count
    last_date = week_start + timedelta(days=day_count - 1)
    timetable = load_timetable(enrolment.group_id, enrolment.time_zone, week_start, last_date)
    return ScheduleResponse(
        week_start=week_start,
        today=enrolment.get_today(),
        classes=timetable.list_classes(week_start, day_count),
        exceptions=timetable.exceptions,
        exams=list_scheduled_exams(enrolment, week_start, last_date + timedelta(days=1)),
    )
