"""No App API response, event or notification holds a question or a key too early."""

import re
from datetime import timedelta

import pytest

from tests.exams.factories import (
    ALL_ANSWERS,
    CORRECT_CHOICES,
    QUESTIONS,
    UNTIL_KEY_RELEASE,
    create_exam,
    format_time,
    get_attempt,
    post_start,
    post_submission,
    put_answers,
    save_answers,
    submit_attempt,
)
from tests.fakes import record_events
from tests.notifications.factories import announce_exams

QUESTION_TEXTS = [
    text for question in QUESTIONS for text in (question["prompt"], *question.get("options", []))
]


def read_every_route(app, clients, **path_values):
    """Return each response of the App API's GET routes whose parameters are in path_values."""
    adapter = app.url_map.bind("localhost")
    paths = [
        adapter.build(rule.endpoint, {name: path_values[name] for name in rule.arguments})
        for rule in app.url_map.iter_rules()
        if "GET" in rule.methods
        and not rule.rule.startswith("/teacher")
        and rule.arguments <= path_values.keys()
    ]
    return [client.get(path) for client in clients for path in paths]


def find_question_texts(text):
    return [question_text for question_text in QUESTION_TEXTS if question_text in text]


def find_correct_options(responses):
    return re.findall(r'"correct_?options":\s*(\[.*?\])', join_bodies(responses), re.IGNORECASE)


def join_bodies(responses):
    return "\n".join(response.text for response in responses)


@pytest.mark.parametrize("minutes_later", [0, 30, 120], ids=["upcoming", "open", "missed"])
@pytest.mark.usefixtures("enable_answer_keys")
def test_nothing_holds_a_question_before_the_start(
    app, teacher_client, student_client, parent_client, student, clock, monkeypatch, minutes_later
):
    events = record_events(monkeypatch)
    exam = create_exam(teacher_client, student, opensAt=format_time(minutes=10))
    clock.shift(timedelta(minutes=minutes_later))
    announce_exams(app)

    responses = read_every_route(
        app, [student_client, parent_client], student_id=student.id, exam_id=exam.id
    )

    assert exam.title in join_bodies(responses)
    assert find_question_texts(join_bodies(responses) + str(events)) == []


@pytest.mark.parametrize("minutes_later", [0, 120], ids=["upcoming", "closed"])
def test_refused_start_holds_no_question(
    teacher_client, student_client, student, clock, minutes_later
):
    exam = create_exam(teacher_client, student, opensAt=format_time(minutes=10))
    clock.shift(timedelta(minutes=minutes_later))

    response = post_start(student_client, exam)

    assert (response.status_code, find_question_texts(response.text)) == (409, [])


def test_parent_sees_no_question_or_answer_of_an_attempt_in_progress(
    app, parent_client, student_client, student, attempt
):
    save_answers(student_client, attempt, ALL_ANSWERS)

    responses = read_every_route(app, [parent_client], student_id=student.id, attempt_id=attempt.id)

    assert find_question_texts(join_bodies(responses)) == []
    assert get_attempt(parent_client, attempt)["answers"] == {}


@pytest.mark.usefixtures("enable_answer_keys")
def test_no_response_holds_a_correct_option_before_its_release(
    app, student_client, parent_client, student, exam, attempt, clock
):
    clients = [student_client, parent_client]
    path_values = {"student_id": student.id, "attempt_id": attempt.id}

    responses = [post_start(student_client, exam), put_answers(student_client, attempt, {})]
    responses += read_every_route(app, clients, **path_values)
    clock.shift(UNTIL_KEY_RELEASE - timedelta(seconds=1))
    responses.append(post_submission(student_client, attempt, {}))
    responses += read_every_route(app, clients, **path_values)
    responses.append(post_submission(student_client, attempt, {}, attempt.deadline))
    responses += read_every_route(app, clients, **path_values)
    clock.shift(timedelta(seconds=1))
    released_responses = read_every_route(app, [student_client], **path_values)

    assert find_correct_options(responses) == []
    assert find_correct_options(released_responses) == ["[1]", "[0,2]"]


def test_keys_and_review_stay_hidden_by_default(app, student_client, student, attempt, clock):
    submit_attempt(student_client, attempt, CORRECT_CHOICES)
    clock.shift(UNTIL_KEY_RELEASE)

    responses = read_every_route(
        app, [student_client], student_id=student.id, attempt_id=attempt.id
    )

    assert find_correct_options(responses) == []
    assert get_attempt(student_client, attempt)["review"] is None
