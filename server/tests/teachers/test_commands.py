from uuid import uuid4

from tests.clients import create_authenticated_client

CREATE_ARGUMENTS = ["teachers", "create", "--name", "أ. منى", "--subject", "Physics"]


def run_command(app, *arguments):
    return app.test_cli_runner().invoke(args=arguments)


def get_profile(app, command_result):
    api_key = command_result.output.split()[-1]
    return create_authenticated_client(app, api_key).get("/teacher/profile").json


def test_created_teacher_has_safe_defaults(app):
    result = run_command(app, *CREATE_ARGUMENTS)

    profile = get_profile(app, result)

    assert (profile["currency"], profile["timeZone"], profile["showAnswerKeys"]) == (
        "EGP",
        "Africa/Cairo",
        False,
    )


def test_invalid_option_is_named(app):
    result = run_command(app, *CREATE_ARGUMENTS, "--time-zone", "Cairo")

    assert result.exit_code == 2
    assert "--time-zone" in result.output


def test_rotated_key_opens_the_same_teacher(app, teacher_client):
    teacher_id = teacher_client.get("/teacher/profile").json["id"]

    result = run_command(app, "teachers", "rotate-key", teacher_id)

    assert get_profile(app, result)["id"] == teacher_id


def test_rotation_revokes_the_old_key(app, teacher_client):
    teacher_id = teacher_client.get("/teacher/profile").json["id"]

    run_command(app, "teachers", "rotate-key", teacher_id)

    assert teacher_client.get("/teacher/profile").status_code == 401


def test_rotation_of_an_unknown_teacher_fails(app):
    result = run_command(app, "teachers", "rotate-key", str(uuid4()))

    assert "was not found" in result.output


def test_list_prints_each_teachers_id(app, teacher_client):
    result = run_command(app, "teachers", "list")

    assert teacher_client.get("/teacher/profile").json["id"] in result.output
