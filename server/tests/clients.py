"""HTTP clients for the two APIs. Tests read and write through them, as real callers do."""

from uuid import uuid4

from hessa.database import commit_transaction
from hessa.teachers.schemas import ProfileRequest
from hessa.teachers.service import create_teacher, generate_api_key


def create_authenticated_client(app, token):
    client = app.test_client()
    client.token = token
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
    return client


def create_teacher_client(app, **profile):
    api_key = generate_api_key()
    with app.app_context():
        values = {"name": "Mr Samir", "subject": "Maths", **profile}
        create_teacher(ProfileRequest.model_validate(values), api_key)
        commit_transaction()
    return create_authenticated_client(app, api_key)


def post_login(app, *, code, phone=None, device_id=None, address="127.0.0.1"):
    return app.test_client().post(
        "/auth/login",
        json={"role": "parent" if phone else "student", "phone": phone, "code": code},
        headers={"X-Device-Id": device_id or str(uuid4())},
        environ_base={"REMOTE_ADDR": address},
    )


def log_in_parent(app, first_student, *other_students):
    response = post_login(app, code=first_student.code, phone=first_student.parentPhone)
    client = create_authenticated_client(app, response.json["token"])
    for student in other_students:
        require_success(client.post("/auth/children", json={"code": student.code}))
    return client


def log_in_student(app, student):
    return create_authenticated_client(app, post_login(app, code=student.code).json["token"])


def require_success(response):
    assert response.status_code < 300, response.text
    return response


def list_routes(app):
    return [
        (method, rule.rule)
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    ]
