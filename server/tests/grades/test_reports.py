from uuid import uuid4

import pytest

from tests.factories import build_grade, create_grade


def get_grades(client, student, **query):
    return client.get(f"/students/{student.id}/grades", query_string=query).json


def test_trend_follows_grade_dates_not_posting_order(teacher_client, parent_client, student):
    create_grade(teacher_client, student, date="2027-01-09", score=8, maxScore=10)
    create_grade(teacher_client, student, date="2027-01-03", score=10, maxScore=20)

    grades = get_grades(parent_client, student)

    assert [point["percentage"] for point in grades["trend"]] == [50, 80]


@pytest.mark.parametrize(
    ("scores", "expected"),
    [([10, 16], "improving"), ([16, 10], "declining"), ([16, 16], "steady"), ([16], None)],
)
def test_trend_direction_compares_later_with_earlier_grades(
    teacher_client, parent_client, student, scores, expected
):
    for day, score in enumerate(scores, start=1):
        create_grade(teacher_client, student, date=f"2027-01-0{day}", score=score)

    grades = get_grades(parent_client, student)

    assert grades["trendDirection"] == expected


def test_average_compares_percentages_and_leaves_overall_out(
    teacher_client, parent_client, student
):
    create_grade(teacher_client, student, score=5, maxScore=10)
    create_grade(teacher_client, student, score=75, maxScore=100)
    create_grade(teacher_client, student, kind="overall", score=5, maxScore=5)

    grades = get_grades(parent_client, student)

    assert (grades["gradeCount"], grades["averagePercentage"]) == (2, 63)


def test_kind_filter_selects_one_kind(teacher_client, parent_client, student):
    create_grade(teacher_client, student, kind="test")
    recitation = create_grade(teacher_client, student, kind="recitation")

    grades = get_grades(parent_client, student, kind="recitation")

    assert [grade["id"] for grade in grades["items"]] == [recitation.id]


def test_month_filter_includes_the_last_day(teacher_client, parent_client, student):
    december_grade = create_grade(teacher_client, student, date="2026-12-31")
    create_grade(teacher_client, student, date="2027-01-01")

    grades = get_grades(parent_client, student, month="2026-12")

    assert [grade["id"] for grade in grades["items"]] == [december_grade.id]


def test_pages_hold_each_grade_once(teacher_client, parent_client, student):
    records = [build_grade(student, id=str(uuid4())) for _ in range(70)]
    teacher_client.put("/teacher/grades", json={"records": records})

    first_page = get_grades(parent_client, student)
    second_page = get_grades(parent_client, student, cursor=first_page["nextCursor"])

    listed_ids = [grade["id"] for grade in first_page["items"] + second_page["items"]]
    assert sorted(listed_ids) == sorted(record["id"] for record in records)


def test_malformed_cursor_is_rejected_by_name(parent_client, student):
    error = get_grades(parent_client, student, cursor="page-2")

    assert list(error["details"]["fields"]) == ["cursor"]


def test_average_of_repeating_decimals_rounds_half_up(teacher_client, parent_client, student):
    for score, max_score in [(1, 3)] * 6 + [(0, 5), (1, 5)]:
        create_grade(teacher_client, student, score=score, maxScore=max_score)

    grades = get_grades(parent_client, student)

    assert grades["averagePercentage"] == 28
