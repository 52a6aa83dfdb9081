from contextlib import closing
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import jwt
import pytest

from hessa.notifications.apns import ApnsSender, build_payload
from hessa.notifications.push import PushMessage
from hessa.notifications.schemas import NotificationTarget
from tests.apns_server import run_apns_server
from tests.clients import create_teacher_client, log_in_parent
from tests.factories import cancel_class, create_slot, create_student
from tests.notifications.factories import register_device, send_pushes
from tests.processes import find_free_port

MESSAGE = PushMessage(
    device_token="ab" * 32,
    title="تم تسجيل غياب عمر",
    body="رياضيات",
    badge_count=3,
    expires_at=datetime(2027, 1, 12, 10, 0, tzinfo=UTC),
    target=NotificationTarget(
        id=uuid4(),
        student_id=uuid4(),
        type="attendance",
        target_id=uuid4(),
        date="2027-01-11",
        grade_kind=None,
        created_at="2027-01-11T10:00:00Z",
    ),
)


def create_sender(base_url, key_path):
    return ApnsSender(
        base_url=base_url,
        signing_key=key_path.read_text(),
        key_id="KEY1234567",
        team_id="TEAM123456",
        topic="app.hessa.test",
    )


@pytest.fixture
def apns_server(tmp_path):
    with run_apns_server(tmp_path) as server:
        yield server


@pytest.fixture
def sender(apns_server):
    with closing(create_sender(apns_server.url, apns_server.key_path)) as sender:
        yield sender


def list_provider_tokens(apns_server):
    return [request.headers["authorization"].split()[1] for request in apns_server.requests]


def test_push_is_an_http2_request_with_the_apns_headers(sender, apns_server):
    results = sender.send_messages([MESSAGE])

    [request] = apns_server.requests
    assert results == ["sent"]
    assert (request.http_version, request.path) == ("2", f"/3/device/{MESSAGE.device_token}")
    assert {name: value for name, value in request.headers.items() if "apns" in name} == {
        "apns-topic": "app.hessa.test",
        "apns-push-type": "alert",
        "apns-priority": "10",
        "apns-collapse-id": str(MESSAGE.target.id),
        "apns-expiration": "1799748000",
    }


def test_payload_holds_the_alert_and_the_target(sender, apns_server):
    sender.send_messages([MESSAGE])

    payload = apns_server.requests[0].payload
    assert payload["aps"]["alert"] == {"title": MESSAGE.title, "body": MESSAGE.body}
    assert payload["aps"]["badge"] == 3
    assert payload["body"]["studentId"] == str(MESSAGE.target.student_id)


def test_provider_token_is_signed_with_the_key(sender, apns_server):
    sender.send_messages([MESSAGE])

    [token] = list_provider_tokens(apns_server)
    claims = jwt.decode(token, jwt.Key.load(apns_server.public_key, "ES256"), ["ES256"])
    assert claims == {"iss": "TEAM123456", "iat": 1799661600}
    assert jwt.get_unverified_header(token)["kid"] == "KEY1234567"


def test_batches_share_one_connection(sender, apns_server):
    results = sender.send_messages([MESSAGE] * 100) + sender.send_messages([MESSAGE])

    assert results == ["sent"] * 101
    assert len({request.client_address for request in apns_server.requests}) == 1


@pytest.mark.parametrize(("age_minutes", "expected_token_count"), [(20, 1), (59, 2)])
def test_provider_token_is_renewed_between_20_and_60_minutes(
    sender, apns_server, clock, age_minutes, expected_token_count
):
    sender.send_messages([MESSAGE])
    clock.shift(timedelta(minutes=age_minutes))

    sender.send_messages([MESSAGE])

    assert len(set(list_provider_tokens(apns_server))) == expected_token_count


def test_expired_provider_token_is_replaced_at_once(sender, apns_server):
    apns_server.errors = [(403, "ExpiredProviderToken")]

    results = sender.send_messages([MESSAGE])

    assert results == ["sent"]
    assert len(set(list_provider_tokens(apns_server))) == 2


@pytest.mark.parametrize(
    ("status", "reason", "expected_result"),
    [
        (410, "Unregistered", "invalid_token"),
        (400, "BadDeviceToken", "invalid_token"),
        (429, "TooManyRequests", "retry"),
        (500, "InternalServerError", "retry"),
        (503, "ServiceUnavailable", "retry"),
        (502, None, "retry"),
        (403, "InvalidProviderToken", "retry"),
        (413, "PayloadTooLarge", "rejected"),
    ],
)
def test_error_decides_the_result(sender, apns_server, status, reason, expected_result):
    apns_server.errors = [(status, reason)]

    assert sender.send_messages([MESSAGE]) == [expected_result]


def test_refused_connection_is_retried(apns_server):
    unused_url = f"http://127.0.0.1:{find_free_port()}"

    with closing(create_sender(unused_url, apns_server.key_path)) as sender:
        results = sender.send_messages([MESSAGE])

    assert results == ["retry"]


def test_longest_texts_fit_in_a_payload(app, push_sender):
    teacher_client = create_teacher_client(app, subject="📐" * 200)
    student = create_student(teacher_client, fullName="📐" * 200)
    register_device(log_in_parent(app, student), language="ar")
    cancel_class(teacher_client, create_slot(teacher_client, student), reason="📐" * 2000)

    send_pushes(app)

    assert len(build_payload(push_sender.messages[0])) <= 4096
