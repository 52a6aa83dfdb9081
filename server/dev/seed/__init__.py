"""Development data: the logins of dev/logins.json, with the records of courses/*.toml."""

from datetime import time
from functools import partial

import time_machine
from flask import Flask

from dev.seed.client import open_session
from dev.seed.course import load_course
from dev.seed.enrolments import add_history, create_student, create_teacher, create_terms
from dev.seed.exams import add_exam
from dev.seed.logins import Logins, StudentLogin, TeacherLogin, load_logins
from dev.seed.schedule import add_schedule
from dev.seed.timeline import Timeline
from hessa.dates import get_current_time


def add_course(app: Flask, timeline: Timeline, logins: Logins, login: TeacherLogin) -> None:
    course = load_course(login.alias)
    teacher = create_teacher(app, login, course)
    create_terms(timeline, teacher, course)
    group_id = teacher.create_record("groups", {"name": course.group})
    classes_by_month = add_schedule(timeline, teacher, group_id, course)
    for student in course.students:
        # A student sees only the exams that closed after they joined the group.
        with time_machine.travel(timeline.get_instant(-365, time.min)):
            student_id = create_student(teacher, group_id, student, logins.students[student.alias])
        add_history(timeline, teacher, student_id, student, classes_by_month, course.locale)
    for exam in course.exams:
        add_exam(app, timeline, logins, teacher, group_id, exam)


def read_notifications(app: Flask, login: StudentLogin) -> None:
    for role in ("parent", "student"):
        with open_session(app, role, login) as client:
            body = {"through": get_current_time().isoformat()}
            client.send_request("POST", "/notifications/read-all", json=body)


def seed_database(app: Flask) -> None:
    """Fill an empty, migrated database."""
    logins = load_logins()
    timeline = Timeline(get_current_time())
    for teacher_login in logins.teachers:
        add_course(app, timeline, logins, teacher_login)
    # Every family last opened its inbox yesterday evening, so later notifications are unread.
    last_read_at = timeline.get_instant(-1, time(19, 45))
    for student_login in logins.students.values():
        timeline.add_action(last_read_at, partial(read_notifications, app, student_login))
    timeline.run_actions()
