from uuid import uuid4

from tests.factories import build_grade, create_grade, create_student


def list_grades(teacher_client, student):
    return teacher_client.get(f"/teacher/grades?studentId={student.id}").json["items"]


def test_score_above_the_maximum_is_rejected_by_name(teacher_client, student):
    body = build_grade(student, score=21, maxScore=20)

    response = teacher_client.put(f"/teacher/grades/{uuid4()}", json=body)

    assert (response.status_code, list(response.json["details"]["fields"])) == (422, ["score"])


def test_batch_with_one_invalid_grade_stores_nothing(teacher_client, student):
    records = [build_grade(student, id=str(uuid4()), score=score) for score in (18, 21)]

    teacher_client.put("/teacher/grades", json={"records": records})

    assert list_grades(teacher_client, student) == []


def test_second_put_corrects_the_grade(teacher_client, student):
    grade = create_grade(teacher_client, student, score=18)

    response = teacher_client.put(
        f"/teacher/grades/{grade.id}", json=build_grade(student, score=9.5)
    )

    assert (response.json["score"], response.json["percentage"]) == (9.5, 48)


def test_grade_moves_to_the_corrected_student(teacher_client, student):
    classmate = create_student(teacher_client)
    grade = create_grade(teacher_client, student)

    teacher_client.put(f"/teacher/grades/{grade.id}", json=build_grade(classmate))

    assert teacher_client.get(f"/teacher/grades/{grade.id}").json["studentId"] == classmate.id


def test_moved_grade_leaves_the_first_students_inbox(teacher_client, parent_client, student):
    classmate = create_student(teacher_client)
    grade = create_grade(teacher_client, student)

    teacher_client.put(f"/teacher/grades/{grade.id}", json=build_grade(classmate))

    assert parent_client.get("/notifications").json["items"] == []


def test_deleted_grade_is_not_listed(teacher_client, student):
    grade = create_grade(teacher_client, student)

    teacher_client.delete(f"/teacher/grades/{grade.id}")

    assert list_grades(teacher_client, student) == []


def test_title_is_stored_as_text(teacher_client, student):
    title = "100% '); DROP TABLE grades; --"

    create_grade(teacher_client, student, title=title)

    assert list_grades(teacher_client, student)[0]["title"] == title


def test_zero_score_with_an_extreme_exponent_is_stored_as_zero(teacher_client, student):
    grade = create_grade(teacher_client, student, score="0e-20000")

    assert grade.score == 0
