import socket

import pytest

from dev.prepare import prepare_database


def test_unreachable_database_gives_one_line_without_the_password(monkeypatch):
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        address = f"127.0.0.1:{closed_socket.getsockname()[1]}"
        monkeypatch.setenv("DATABASE_URL", f"postgresql://kiem:secret@{address}/kiem")

        with pytest.raises(SystemExit) as raised:
            prepare_database()

    [line] = str(raised.value).splitlines()
    assert line.startswith(f"Cannot use PostgreSQL at postgresql://kiem:***@{address}/kiem")


def test_malformed_database_url_gives_the_expected_form(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "localhost")

    with pytest.raises(SystemExit, match="must have the form postgresql://"):
        prepare_database()
