from io import BytesIO

from openpyxl import Workbook

from tests.clients import require_success

HEADER = ["Name", "Parent phone", "Group", "Code"]
HEADER_LINE = ",".join(HEADER)


def build_csv(*lines):
    return "\n".join([HEADER_LINE, *lines]).encode()


def build_workbook(*rows):
    workbook = Workbook()
    for row in (HEADER, *rows):
        workbook.active.append(row)
    return workbook


def save_workbook(workbook):
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def post_roster(teacher_client, content, **query):
    form = {"file": (BytesIO(content), "roster")}
    return teacher_client.post("/teacher/students/import", data=form, query_string=query)


def import_roster(teacher_client, content, **query):
    return require_success(post_roster(teacher_client, content, **query)).json


def import_values(teacher_client, content, **query):
    """Return each imported student as (name, phone, group, code)."""
    return [
        (student["fullName"], student["parentPhone"], student["groupName"], student["code"])
        for student in import_roster(teacher_client, content, **query)["students"]
    ]


def get_import_errors(teacher_client, content, **query):
    response = post_roster(teacher_client, content, **query)
    assert response.status_code == 422, response.text
    return response.json["details"]["fields"]


def list_students(teacher_client):
    return teacher_client.get("/teacher/students").json["items"]
