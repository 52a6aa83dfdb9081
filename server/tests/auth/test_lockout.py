from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from redis import ConnectionError as RedisConnectionError

from hessa.extensions import limiter
from tests.clients import post_login
from tests.factories import PARENT_PHONE


def fail_logins(app, count, **login_fields):
    return [post_login(app, code="WRONG1", **login_fields).status_code for _ in range(count)]


def test_fifth_failure_answers_429(app):
    status_codes = fail_logins(app, 5, device_id="device")

    assert status_codes == [401, 401, 401, 401, 429]


def test_locked_device_is_refused_with_the_right_code(app, student):
    fail_logins(app, 5, device_id="device")

    response = post_login(app, code=student.code, device_id="device")

    assert response.json["code"] == "locked_out"


def test_locked_device_does_not_lock_another_device(app, student):
    fail_logins(app, 5, device_id="device")

    response = post_login(app, code=student.code, device_id="other device")

    assert response.status_code == 200


def test_phone_is_locked_across_devices_and_spellings(app, student):
    fail_logins(app, 5, phone="011 1234 5678")

    response = post_login(app, code=student.code, phone=PARENT_PHONE)

    assert response.status_code == 429


@pytest.mark.parametrize(("seconds", "expected_status"), [(899, 429), (901, 200)])
def test_lock_lasts_15_minutes_from_the_fifth_failure(
    app, student, clock, seconds, expected_status
):
    fail_logins(app, 4, device_id="device")
    clock.shift(timedelta(minutes=14))
    fail_logins(app, 1, device_id="device")
    clock.shift(timedelta(seconds=seconds))

    response = post_login(app, code=student.code, device_id="device")

    assert response.status_code == expected_status


def test_failures_older_than_15_minutes_do_not_count(app, clock):
    fail_logins(app, 4, device_id="device")
    clock.shift(timedelta(minutes=16))

    status_codes = fail_logins(app, 1, device_id="device")

    assert status_codes == [401]


def test_client_without_a_device_id_is_counted_by_address(app):
    body = {"role": "student", "code": "WRONG1"}

    responses = [app.test_client().post("/auth/login", json=body) for _ in range(5)]

    assert responses[-1].status_code == 429


def test_address_is_locked_after_100_failures_from_changing_devices(app):
    status_codes = fail_logins(app, 100)

    assert status_codes == [401] * 99 + [429]


def test_add_child_failures_count_toward_the_lockout(app, parent_client, student):
    for _ in range(5):
        parent_client.post("/auth/children", json={"code": "WRONG1"})

    response = post_login(app, code=student.code, phone=PARENT_PHONE)

    assert response.status_code == 429


def test_existing_session_works_during_a_lockout(app, parent_client):
    fail_logins(app, 5, phone=PARENT_PHONE)

    response = parent_client.get("/students")

    assert response.status_code == 200


def test_only_5_of_50_concurrent_guesses_are_evaluated(app, record_statements):
    with record_statements() as statements, ThreadPoolExecutor(50) as executor:
        list(executor.map(lambda _: fail_logins(app, 1, device_id="device"), range(50)))

    assert sum("FROM students" in statement for statement in statements) == 5


def test_login_answers_503_while_redis_is_down(app, student, monkeypatch):
    def raise_connection_error(*_arguments):
        raise RedisConnectionError

    monkeypatch.setattr(limiter.storage, "get_moving_window", raise_connection_error)

    response = post_login(app, code=student.code)

    assert (response.status_code, response.json["code"]) == (503, "unavailable")
