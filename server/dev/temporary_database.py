"""A migrated database that exists for one test run."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from kiem.migration import migrate_database

DEFAULT_DATABASE_URL = "postgresql://kiem:kiem@127.0.0.1:5432/kiem"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def connect_to_server() -> psycopg.Connection:
    """Connect to the maintenance database, since the one in DATABASE_URL may not exist yet."""
    server_url = replace_database_name(get_database_url(), "postgres")
    return psycopg.connect(server_url, autocommit=True, connect_timeout=5)


@contextmanager
def create_temporary_database() -> Iterator[str]:
    name = f"kiem_test_{secrets.token_hex(6)}"
    with connect_to_server() as connection:
        connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    try:
        database_url = replace_database_name(get_database_url(), name)
        migrate_database(database_url)
        yield database_url
    finally:
        with connect_to_server() as connection:
            connection.execute(
                sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(name))
            )
