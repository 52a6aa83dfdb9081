import pytest

from tests.clients import require_success
from tests.exams.factories import create_exam, start_attempt


@pytest.fixture
def exam(teacher_client, student):
    return create_exam(teacher_client, student)


@pytest.fixture
def attempt(student_client, exam):
    return start_attempt(student_client, exam)


@pytest.fixture
def enable_answer_keys(teacher_client):
    require_success(teacher_client.patch("/teacher/profile", json={"showAnswerKeys": True}))
