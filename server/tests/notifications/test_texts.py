from datetime import timedelta
from pathlib import Path

import pytest
from babel.messages.extract import extract_from_dir
from babel.messages.pofile import read_po

from hessa.notifications.localization import TRANSLATIONS_DIRECTORY
from tests.clients import create_teacher_client, log_in_parent
from tests.factories import (
    cancel_class,
    create_grade,
    create_slot,
    create_student,
    record_attendance,
    update_student,
)
from tests.notifications.factories import (
    announce_exams,
    create_exam,
    list_notifications,
    list_titles,
)
from tests.processes import SERVER_DIRECTORY


@pytest.fixture
def teacher_client(app):
    return create_teacher_client(app, subject="رياضيات")


@pytest.fixture
def student(teacher_client):
    return create_student(teacher_client, fullName="ليلى حسن")


def isolate_text(text):
    return f"\u2068{text}\u2069"


def get_text(client, language):
    [item] = list_notifications(client, language)
    return item["title"], item["body"]


def test_arabic_catalog_has_exactly_the_messages_of_the_source():
    with Path(TRANSLATIONS_DIRECTORY, "ar.po").open("rb") as catalog_file:
        catalog = read_po(catalog_file)

    source_ids = {entry[2] for entry in extract_from_dir(SERVER_DIRECTORY / "hessa")}

    assert {message.id for message in catalog if message.id and message.string} == source_ids


def test_arabic_absence_names_the_child_the_subject_and_the_day(
    teacher_client, student, parent_client
):
    record_attendance(teacher_client, student, status="absent")

    text = get_text(parent_client, "ar-EG")

    assert text == ("تم تسجيل غياب ليلى", "رياضيات · الاثنين 11 يناير")


@pytest.mark.parametrize(
    ("minutes_late", "expected_duration"),
    [(1, "دقيقة واحدة"), (2, "دقيقتين"), (10, "10 دقائق"), (25, "25 دقيقة"), (100, "100 دقيقة")],
)
def test_arabic_lateness_uses_the_plural_form_of_the_minutes(
    teacher_client, student, parent_client, minutes_late, expected_duration
):
    record_attendance(teacher_client, student, status="late", minutesLate=minutes_late)

    assert list_titles(parent_client, "ar") == [f"تم تسجيل تأخر ليلى {expected_duration}"]


@pytest.mark.parametrize(
    ("minutes_late", "expected_title"),
    [(None, "Omar was late"), (1, "Omar was 1 minute late"), (10, "Omar was 10 minutes late")],
)
def test_english_lateness_states_the_minutes(
    teacher_client, student, parent_client, minutes_late, expected_title
):
    update_student(teacher_client, student, fullName="Omar Hassan")

    record_attendance(teacher_client, student, status="late", minutesLate=minutes_late)

    assert list_titles(parent_client) == [expected_title]


def test_arabic_grade_has_western_digits(teacher_client, student, parent_client):
    create_grade(teacher_client, student, title="اختبار الجبر", score=39.5, maxScore=50)

    text = get_text(parent_client, "ar")

    assert text == ("درجة ليلى: 39.5 من 50", "رياضيات · اختبار الجبر")


def test_overall_grade_is_a_rating(teacher_client, student, parent_client):
    create_grade(teacher_client, student, kind="overall", score=4, maxScore=5)

    assert list_titles(parent_client, "ar") == ["تقييم ليلى: 4 من 5"]


def test_arabic_cancellation_states_the_time_and_the_reason(teacher_client, student, parent_client):
    cancel_class(teacher_client, create_slot(teacher_client, student), reason="المدرس مسافر")

    text = get_text(parent_client, "ar")

    assert text == ("أُلغيت حصة الأربعاء", "ليلى · رياضيات · 13 يناير، 5:00 م · المدرس مسافر")


def test_exam_times_are_in_the_time_zone_of_the_teacher(
    app, teacher_client, student, parent_client, clock
):
    create_exam(teacher_client, student, opensAt="2027-01-11T22:30:00Z")
    clock.shift(timedelta(hours=13))

    announce_exams(app)

    [item] = list_notifications(parent_client)
    assert (item["date"], item["detail"]) == ("2027-01-12", "Until Tue 12 Jan")
    assert item["body"].endswith("Open until Tue 12 Jan, 6:00 PM")


@pytest.mark.parametrize(
    ("reason", "expected_detail"), [("Travelling", "Travelling"), (None, "13 Jan, 5:00 PM")]
)
def test_cancellation_detail_is_the_reason_or_else_the_start(
    teacher_client, student, parent_client, reason, expected_detail
):
    cancel_class(teacher_client, create_slot(teacher_client, student), reason=reason)

    assert list_notifications(parent_client)[0]["detail"] == expected_detail


def test_arabic_name_is_isolated_in_an_english_sentence(teacher_client, student, parent_client):
    create_grade(teacher_client, student)

    assert list_titles(parent_client) == [f"{isolate_text('ليلى')} got 18 / 20"]


def test_english_title_is_isolated_in_an_arabic_sentence(teacher_client, student, parent_client):
    create_grade(teacher_client, student, title="Quiz 4")

    _, body = get_text(parent_client, "ar")

    assert body == f"رياضيات · {isolate_text('Quiz 4')}"


@pytest.mark.parametrize(
    ("title", "expected_detail"),
    [
        ("Quiz\n\n4", "Quiz 4"),
        ("\u202eQuiz 4", "Quiz 4"),
        ("100% %(name)s {0}", "100% %(name)s {0}"),
        ("a" * 200, "a" * 119 + "…"),
    ],
)
def test_teacher_text_is_one_short_plain_line(
    teacher_client, student, parent_client, title, expected_detail
):
    create_grade(teacher_client, student, title=title)

    assert list_notifications(parent_client)[0]["detail"] == expected_detail


def test_compound_first_name_stays_whole(app, teacher_client):
    student = create_student(teacher_client, fullName="عبد الله حسن")

    record_attendance(teacher_client, student)

    assert list_titles(log_in_parent(app, student), "ar") == ["تم تسجيل حضور عبد الله"]


def test_unsupported_language_gets_english(teacher_client, student, parent_client):
    cancel_class(teacher_client, create_slot(teacher_client, student))

    assert list_titles(parent_client, "fr") == ["Wednesday's class is cancelled"]
