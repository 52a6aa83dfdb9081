"""A course's teacher, terms and students."""

from flask import Flask

from dev.seed import records
from dev.seed.client import ApiClient
from dev.seed.course import Course, Student
from dev.seed.logins import StudentLogin, TeacherLogin
from dev.seed.portraits import draw_portrait
from dev.seed.schedule import DatedClass
from dev.seed.timeline import TIME_ZONE, Timeline
from hessa.database import commit_transaction
from hessa.dates import format_month
from hessa.teachers import service
from hessa.teachers.schemas import ProfileRequest


def create_teacher(app: Flask, login: TeacherLogin, course: Course) -> ApiClient:
    profile = {"name": login.name, "subject": login.subject, "timeZone": TIME_ZONE}
    with app.app_context():
        service.create_teacher(
            ProfileRequest.model_validate(profile | course.profile), login.api_key
        )
        commit_transaction()
    return ApiClient(app, login.api_key)


def create_terms(timeline: Timeline, teacher: ApiClient, course: Course) -> None:
    for term in course.terms:
        body = {
            "name": term.name,
            "startMonth": format_month(timeline.get_month_start(term.start_month)),
            "endMonth": format_month(timeline.get_month_start(term.end_month)),
        }
        teacher.create_record("terms", body)


def create_student(teacher: ApiClient, group_id: str, student: Student, login: StudentLogin) -> str:
    if student.group:
        group_id = teacher.create_record("groups", {"name": student.group})
    body = {"groupId": group_id, **login.model_dump(by_alias=True)}
    student_id = teacher.create_record("students", body)
    if student.portrait:
        form = {"file": (draw_portrait(student.portrait), "portrait.png")}
        teacher.send_request("PUT", f"/teacher/students/{student_id}/photo", data=form)
    return student_id


def add_history(
    timeline: Timeline,
    teacher: ApiClient,
    student_id: str,
    student: Student,
    classes_by_month: list[list[DatedClass]],
    locale: str,
) -> None:
    for classes, pattern in zip(classes_by_month, student.attendance, strict=False):
        records.add_attendance(timeline, teacher, student_id, classes, pattern)
    all_classes = [dated_class for classes in classes_by_month for dated_class in classes]
    records.add_grades(timeline, teacher, student_id, all_classes, student.grades)
    for charge in student.charges:
        records.create_charges(timeline, teacher, student_id, charge, locale)
    for payment in student.payments:
        records.create_payment(timeline, teacher, student_id, payment)
