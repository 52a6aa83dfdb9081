from typing import Literal
from uuid import UUID

from pydantic import Field

from hessa.schemas import QueryModel, ResponseModel, ShortText

ImportAction = Literal["created", "updated", "unchanged"]


class RosterImportQuery(QueryModel):
    dry_run: bool = Field(False, description="Validate and report, but store nothing")
    format: Literal["json", "xlsx"] = Field("json", description="The format of the response")
    allow_identity_changes: bool = Field(
        False, description="Let a row change the name or the phone of the student who has its code"
    )
    sheet: ShortText | None = Field(None, description="Needed when several sheets hold a roster")


class ImportedStudent(ResponseModel):
    row_number: int
    action: ImportAction
    id: UUID | None = Field(description="null for a new student in a dry run")
    full_name: str
    parent_phone: str
    group_name: str
    code: str | None = Field(description="null in a dry run when the code is yet to be generated")
    is_active: bool = Field(description="An import never reactivates a student")


class RosterImportResponse(ResponseModel):
    is_dry_run: bool
    created_count: int
    updated_count: int
    unchanged_count: int
    created_groups: list[str]
    ignored_columns: list[str] = Field(description="Headings that name none of the four fields")
    students: list[ImportedStudent]
