"""The operator's commands. They read the same environment variables as the API."""

import asyncio
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from typing import Annotated, TypeVar
from uuid import UUID

import typer
from pydantic import TypeAdapter, ValidationError

from kiem.context import Context, Resources, open_context
from kiem.database import Database
from kiem.errors import ApiError
from kiem.gateways.production import create_production_gateways
from kiem.migration import migrate_database
from kiem.models.user import Language
from kiem.schemas.fields import Email
from kiem.schemas.practices import PracticeCreate
from kiem.services.accounts import operator
from kiem.settings import ProductionSettings

Result = TypeVar("Result")
RequiredOption = Annotated[str, typer.Option()]
LanguageOption = Annotated[Language, typer.Option(help="Language of the invitation.")]


def _create_production_resources() -> Resources:
    settings = ProductionSettings()
    return Resources(settings, create_production_gateways(settings), Database(settings))


# `obj` is the function that creates the resources; another entry point can pass its own.
app = typer.Typer(
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
    context_settings={"obj": _create_production_resources},
)


@app.command()
def migrate(database_url: Annotated[str, typer.Option(envvar="DATABASE_URL")]) -> None:
    """Apply all database migrations."""
    migrate_database(database_url)
    typer.echo("The database is up to date.")


@app.command()
def create_practice(
    command: typer.Context,
    name: RequiredOption,
    street: RequiredOption,
    postcode: RequiredOption,
    city: RequiredOption,
    phone: RequiredOption,
    email: RequiredOption,
    admin_email: RequiredOption,
    language: LanguageOption = Language.NL,
) -> None:
    """Create a practice and mail its first admin an invitation."""
    with _report_errors():
        details = PracticeCreate(
            name=name,
            street=street,
            postcode=postcode,
            city=city,
            phone=phone,
            email=email,
            admin_email=admin_email,
        )
        practice_id = _run_job(
            command, lambda context: operator.create_practice(context, details, language)
        )
    typer.echo(f"Created practice {practice_id} and invited {details.admin_email}.")


@app.command()
def invite_admin(
    command: typer.Context, practice_id: UUID, email: str, language: LanguageOption = Language.NL
) -> None:
    """Invite an admin to a practice, for example when the first invitation has expired."""
    with _report_errors():
        _run_job(
            command, lambda context: operator.invite_admin(context, practice_id, email, language)
        )
    typer.echo(f"Invited {email}.")


@app.command()
def reset_second_factor(command: typer.Context, email: str) -> None:
    """Remove a staff member's authenticator and recovery codes. Check her identity first."""
    with _report_errors():
        address = TypeAdapter[str](Email).validate_python(email)
        _run_job(command, lambda context: operator.reset_second_factor(context, address))
    typer.echo(f"{address} sets up a new authenticator at the next sign-in.")


def _run_job(command: typer.Context, job: Callable[[Context], Awaitable[Result]]) -> Result:
    resources: Resources = command.obj()

    async def run_transaction() -> Result:
        try:
            async with open_context(resources) as context:
                return await job(context)
        finally:
            await resources.database.close()

    return asyncio.run(run_transaction())


@contextmanager
def _report_errors() -> Iterator[None]:
    """Print an invalid argument, an invalid setting or a refusal as one line, and exit with 1."""
    try:
        yield
    except ValidationError as error:
        for item in error.errors():
            typer.echo(": ".join(["Error", *map(str, item["loc"]), item["msg"]]), err=True)
        raise typer.Exit(1) from error
    except ApiError as error:
        typer.echo(f"Error: {error.detail}", err=True)
        raise typer.Exit(1) from error
