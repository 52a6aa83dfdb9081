from datetime import date, timedelta

import pytest

from tests.clients import create_teacher_client, log_in_parent
from tests.factories import (
    cancel_class,
    create_charge,
    create_grade,
    create_payment,
    create_slot,
    create_student,
    create_term,
    record_attendance,
)

LAST_WEDNESDAY = date(2027, 1, 13)


def create_history(teacher_client, student, week_count):
    slot = create_slot(teacher_client, student)
    for week_index in range(week_count):
        day = (LAST_WEDNESDAY - timedelta(weeks=week_index)).isoformat()
        record_attendance(teacher_client, student, day)
        create_grade(teacher_client, student, date=day)
        create_charge(teacher_client, student, "100.00", period=day[:7])
        create_payment(teacher_client, student, "90.00", period=day[:7])
        cancel_class(teacher_client, slot, day)


@pytest.mark.parametrize(
    ("path", "max_count"),
    [
        ("/students", 4),
        ("/students/{student_id}/attendance", 4),
        ("/students/{student_id}/grades", 4),
        ("/students/{student_id}/fees", 4),
        ("/students/{student_id}/fees?termId={term_id}", 4),
        ("/students/{student_id}/schedule", 4),
        ("/students/{student_id}/exams", 4),
        ("/notifications", 4),
        ("/students/{student_id}/summary", 8),
    ],
)
def test_read_stays_within_its_statement_count(
    teacher_client, parent_client, student, record_statements, path, max_count
):
    create_history(teacher_client, student, week_count=8)
    term = create_term(teacher_client)

    with record_statements() as statements:
        response = parent_client.get(path.format(student_id=student.id, term_id=term.id))

    assert response.status_code == 200
    assert len(statements) <= max_count


@pytest.mark.parametrize("path", ["/family/overview", "/students"])
def test_statement_count_does_not_grow_with_enrolments(app, parent_client, record_statements, path):
    teacher_clients = [create_teacher_client(app) for _ in range(12)]
    students = [create_student(client) for client in teacher_clients]
    for client, student in zip(teacher_clients, students, strict=True):
        create_history(client, student, week_count=1)
    large_family_client = log_in_parent(app, *students)

    with record_statements() as one_enrolment_statements:
        parent_client.get(path)
    with record_statements() as twelve_enrolment_statements:
        large_family_client.get(path)

    assert len(twelve_enrolment_statements) == len(one_enrolment_statements)
