"""`flask teachers …`"""

from uuid import UUID

import click
from apiflask import APIBlueprint
from pydantic import ValidationError
from pydantic.alias_generators import to_camel, to_snake
from sqlalchemy import select

from hessa.database import commit_transaction, db
from hessa.teachers import service
from hessa.teachers.models import Teacher
from hessa.teachers.schemas import ProfileRequest

blueprint = APIBlueprint("teacher_commands", __name__, cli_group="teachers", enable_openapi=False)


def print_credentials(teacher: Teacher, api_key: str) -> None:
    click.echo(f"Teacher id: {teacher.id}")
    click.echo(f"API key (shown only once): {api_key}")


@blueprint.cli.command("create")
@click.option("--name", required=True)
@click.option("--subject", required=True)
@click.option("--phone")
@click.option("--whatsapp")
@click.option("--email")
@click.option("--currency", help="ISO 4217 code. Default: EGP.")
@click.option("--time-zone", help="IANA name. Default: Africa/Cairo.")
def create_teacher(**options: str | None) -> None:
    """Create a teacher and print its API key."""
    values = {to_camel(name): value for name, value in options.items() if value is not None}
    try:
        profile = ProfileRequest.model_validate(values)
    except ValidationError as error:
        problem = error.errors()[0]
        option_name = to_snake(str(problem["loc"][0])).replace("_", "-")
        raise click.BadParameter(problem["msg"], param_hint=f"--{option_name}") from None
    api_key = service.generate_api_key()
    teacher = service.create_teacher(profile, api_key)
    commit_transaction()
    print_credentials(teacher, api_key)


@blueprint.cli.command("rotate-key")
@click.argument("teacher_id", type=click.UUID)
def rotate_api_key(teacher_id: UUID) -> None:
    """Replace a teacher's API key. The old key stops working at once."""
    teacher = db.session.get(Teacher, teacher_id)
    if teacher is None:
        raise click.ClickException(f"Teacher {teacher_id} was not found.")
    api_key = service.generate_api_key()
    teacher.api_key_hash = service.hash_api_key(api_key)
    commit_transaction()
    print_credentials(teacher, api_key)


@blueprint.cli.command("list")
def list_teachers() -> None:
    """Print each teacher's id, name and subject."""
    for teacher in db.session.scalars(select(Teacher).order_by(Teacher.name)):
        click.echo(f"{teacher.id}\t{teacher.name}\t{teacher.subject}")
