"""`flask students …`"""

from pathlib import Path
from typing import BinaryIO, cast
from uuid import UUID

import click
from apiflask import APIBlueprint
from sqlalchemy import select

from hessa.database import commit_transaction, db, for_no_key_update
from hessa.errors import InvalidFieldsError
from hessa.limits import MAX_ROSTER_BYTES
from hessa.students.roster import service
from hessa.students.roster.xlsx_writer import write_xlsx
from hessa.teachers.models import Teacher

blueprint = APIBlueprint("student_commands", __name__, cli_group="students", enable_openapi=False)


def create_output_file(path: Path, content: bytes) -> None:
    try:
        with path.open("xb") as file:
            file.write(content)
    except OSError as error:
        raise click.ClickException(
            f"Nothing was imported. --output {path}: {error.strerror}"
        ) from None


@blueprint.cli.command("import")
@click.argument("teacher_id", type=click.UUID)
@click.argument("file", type=click.File("rb"))
@click.option("--dry-run", is_flag=True, help="Validate and report, but store nothing.")
@click.option(
    "--allow-identity-changes",
    is_flag=True,
    help="Let a row change the name or the phone of the student who has its code.",
)
@click.option("--sheet", help="The sheet to read, when several hold a roster.")
@click.option(
    "--output",
    type=click.Path(dir_okay=False, path_type=Path),
    help="Write the students and their codes to this new XLSX file instead of printing JSON.",
)
def import_roster(
    teacher_id: UUID,
    file: BinaryIO,
    dry_run: bool,
    allow_identity_changes: bool,
    sheet: str | None,
    output: Path | None,
) -> None:
    """Create or update a teacher's students from a CSV or XLSX file: every row, or none."""
    teacher = db.session.scalar(for_no_key_update(select(Teacher).filter_by(id=teacher_id)))
    if teacher is None:
        raise click.ClickException(f"Teacher {teacher_id} was not found.")
    content = file.read(MAX_ROSTER_BYTES + 1)
    try:
        result = service.import_roster(
            teacher,
            content,
            sheet_name=sheet,
            is_dry_run=dry_run,
            allow_identity_changes=allow_identity_changes,
        )
    except InvalidFieldsError as error:
        causes_by_path = cast(dict[str, str], error.details["fields"])
        lines = [f"{path}: {cause}" for path, cause in causes_by_path.items()]
        raise click.ClickException("\n".join(["Nothing was imported.", *lines])) from None
    if output:
        create_output_file(output, write_xlsx(result.students))
    commit_transaction()
    click.echo(result.model_dump_json(indent=2, exclude={"students"} if output else None))
