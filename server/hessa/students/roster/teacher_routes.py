from io import BytesIO
from typing import Any

from flask import Response, send_file

from hessa.auth.guards import create_teacher_blueprint, get_current_teacher
from hessa.limits import MAX_ROSTER_BYTES
from hessa.students.roster import service
from hessa.students.roster.schemas import RosterImportQuery, RosterImportResponse
from hessa.students.roster.xlsx_writer import XLSX_MEDIA_TYPE, write_xlsx
from hessa.uploads import FileUploadRequest, limit_upload_size

blueprint = create_teacher_blueprint("roster")

XLSX_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {XLSX_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}}
}


@blueprint.post("/students/import")
@limit_upload_size(MAX_ROSTER_BYTES)
@blueprint.input(RosterImportQuery, location="query")
@blueprint.input(FileUploadRequest, location="files")
@blueprint.output(RosterImportResponse)
@blueprint.doc(responses=XLSX_RESPONSES)
def import_roster(
    query_data: RosterImportQuery, files_data: FileUploadRequest
) -> RosterImportResponse | Response:
    """Create or update students from a CSV or XLSX file: every row, or none."""
    result = service.import_roster(
        get_current_teacher(),
        files_data.file.read(),
        sheet_name=query_data.sheet,
        is_dry_run=query_data.dry_run,
        allow_identity_changes=query_data.allow_identity_changes,
    )
    if query_data.format == "json":
        return result
    workbook = BytesIO(write_xlsx(result.students))
    response = send_file(
        workbook, XLSX_MEDIA_TYPE, as_attachment=True, download_name="students.xlsx"
    )
    # The workbook holds login codes.
    response.headers["Cache-Control"] = "no-store"
    return response
