"""Random orders of start, save, submit, expiry, marking and key correction, against a model."""

from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from tests.clients import log_in_student
from tests.exams.factories import (
    MULTI_ID,
    SINGLE_ID,
    TEXT_ID,
    UNTIL_DEADLINE,
    UNTIL_GRACE_END,
    build_questions_with_key,
    create_exam,
    expire_attempts,
    format_time,
    get_attempt,
    list_grade_scores,
    put_answers,
    put_scores,
    start_attempt,
    submit_attempt,
    update_exam,
)
from tests.factories import create_student

DEADLINE_SECONDS = UNTIL_DEADLINE.total_seconds()
GRACE_END_SECONDS = UNTIL_GRACE_END.total_seconds()

answer_maps = st.fixed_dictionaries(
    {},
    optional={
        SINGLE_ID: st.sampled_from([["0"], ["1"]]),
        MULTI_ID: st.sampled_from([["0"], ["0", "2"]]),
        TEXT_ID: st.sampled_from([["First"], ["Second"]]),
    },
)


class AttemptMachine(RuleBasedStateMachine):
    def __init__(self, app, teacher_client, clock):
        super().__init__()
        self.app = app
        self.teacher_client = teacher_client
        self.clock = clock
        self.student = create_student(teacher_client)
        self.client = log_in_student(app, self.student)
        self.exam = create_exam(teacher_client, self.student)
        self.attempt = start_attempt(self.client, self.exam)

        self.elapsed_seconds = 0
        self.single_key = 1
        self.answers = {}
        self.revision = 0
        self.text_score = None
        self.is_submitted = False
        self.has_ended = False

    @property
    def is_within_grace(self):
        return self.elapsed_seconds < GRACE_END_SECONDS

    def get_expected_score(self):
        if not self.has_ended or (TEXT_ID in self.answers and self.text_score is None):
            return None
        single_score = 2 if self.answers.get(SINGLE_ID) == [str(self.single_key)] else 0
        multi_score = 3 if self.answers.get(MULTI_ID) == ["0", "2"] else 0
        return single_score + multi_score + (self.text_score or 0)

    def get_expected_state(self):
        if self.is_submitted:
            return "submitted" if self.get_expected_score() is None else "graded"
        return "expired" if self.has_ended else "in_progress"

    @rule(seconds=st.sampled_from([1, GRACE_END_SECONDS - 1, GRACE_END_SECONDS]))
    def advance_clock(self, seconds):
        self.clock.shift(seconds)
        self.elapsed_seconds += seconds

    @rule()
    def start_again(self):
        assert start_attempt(self.client, self.exam).id == self.attempt.id

    @rule(answers=answer_maps, revision=st.integers(1, 5))
    def save_revision(self, answers, revision):
        response = put_answers(self.client, self.attempt, answers, revision)

        is_accepted = self.is_within_grace and not self.has_ended
        assert response.status_code == (200 if is_accepted else 409)
        if is_accepted and revision > self.revision:
            self.answers, self.revision = answers, revision

    @rule(answers=answer_maps, seconds=st.sampled_from([GRACE_END_SECONDS, DEADLINE_SECONDS, -1]))
    def submit_answers(self, answers, seconds):
        client_timestamp = format_time(seconds=seconds - self.elapsed_seconds)
        submit_attempt(self.client, self.attempt, answers, client_timestamp)

        self.has_ended = True
        if not self.is_submitted and (self.is_within_grace or seconds == DEADLINE_SECONDS):
            if answers.get(TEXT_ID) != self.answers.get(TEXT_ID):
                self.text_score = None
            self.answers, self.is_submitted = answers, True

    @rule()
    def run_expiry(self):
        expire_attempts(self.app)

        self.has_ended = self.has_ended or not self.is_within_grace

    @precondition(lambda self: TEXT_ID in self.answers)
    @rule(score=st.integers(0, 5))
    def mark_answer(self, score):
        response = put_scores(self.teacher_client, self.attempt, {TEXT_ID: score})

        assert response.status_code == (200 if self.has_ended else 409)
        if self.has_ended:
            self.text_score = score

    @rule(option=st.integers(0, 1))
    def correct_key(self, option):
        update_exam(self.teacher_client, self.exam, questions=build_questions_with_key(option))

        self.single_key = option

    @invariant()
    def check_accepted_answers_are_kept(self):
        result = get_attempt(self.client, self.attempt)

        assert (result["state"], result["answers"], result["score"]) == (
            self.get_expected_state(),
            self.answers,
            self.get_expected_score(),
        )

    @invariant()
    def check_only_a_scored_attempt_has_one_grade(self):
        score = self.get_expected_score()

        assert list_grade_scores(self.client, self.student) == ([] if score is None else [score])


def test_attempt_keeps_its_submission_and_at_most_one_grade(app, teacher_client, clock):
    run_state_machine_as_test(
        lambda: AttemptMachine(app, teacher_client, clock),
        settings=settings(
            max_examples=50, stateful_step_count=15, deadline=None, derandomize=True, database=None
        ),
    )
