"""The first step of `npm run dev`: creates, migrates and seeds the database of DATABASE_URL."""

import asyncio
import sys

import psycopg
from kombu import Connection
from psycopg import sql
from sqlalchemy import exists, make_url, select
from sqlalchemy.exc import ArgumentError

from dev.environment import CONSOLE_URL, DevelopmentEnvironment
from dev.sample_data import SAMPLE_INVITE_CODES, SAMPLE_LOGINS, SAMPLE_PASSWORD, seed_sample_data
from dev.temporary_database import connect_to_server, get_database_url
from kiem.context import Resources, open_context
from kiem.migration import migrate_database
from kiem.models.practice import Practice


def prepare_database() -> None:
    database_url = get_database_url()
    try:
        _create_missing_database(make_url(database_url).database or "")
    except ArgumentError:
        sys.exit("DATABASE_URL must have the form postgresql://user:password@host:5432/database")
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"Cannot use PostgreSQL at {make_url(database_url)} (DATABASE_URL): {reason}")
    migrate_database(database_url)
    environment = DevelopmentEnvironment()
    _create_broker_tables(environment.broker_url)
    asyncio.run(_seed_empty_database(environment.create_resources()))
    _print_overview(environment.settings.public_url)


def _create_missing_database(name: str) -> None:
    with connect_to_server() as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def _create_broker_tables(broker_url: str) -> None:
    """The transport creates its tables on first use, for which API and worker would race."""
    with Connection(broker_url) as connection, connection.SimpleQueue("celery") as queue:
        queue.clear()


async def _seed_empty_database(resources: Resources) -> None:
    async with open_context(resources) as context:
        if not await context.db.scalar(select(exists(Practice))):
            await seed_sample_data(context)
    await resources.database.close()


def _print_overview(public_url: str) -> None:
    print(f"API       {public_url}")
    print(f"Inbox     {public_url}/dev/inbox")
    print(f"Console   {CONSOLE_URL}")
    print(f"\nTest logins, all with the password {SAMPLE_PASSWORD}")
    for email, description in SAMPLE_LOGINS.items():
        print(f"  {email:<24}{description}")
    print("Invite codes")
    for code, description in SAMPLE_INVITE_CODES.items():
        print(f"  {code:<24}{description}")


if __name__ == "__main__":
    prepare_database()
