"""Services that belong to this test run, so that a test can stop them."""

import os
import pwd
import signal
import socket
import subprocess
from contextlib import contextmanager
from pathlib import Path

from dev.production_server import SERVER_DIRECTORY, find_free_port
from tests.integration.waiting import wait_until

CREATE_DATABASE_SCRIPT = SERVER_DIRECTORY.parent / "deploy" / "create-database.sql"
DATABASE_PASSWORD = "test-only"


class Service:
    """Subclasses implement `start` and `stop`."""

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *_):
        self.stop()

    @contextmanager
    def cause_outage(self):
        self.stop()
        try:
            yield
        finally:
            self.start()


class ProcessGroup(Service):
    """A command and its children. Stopping is SIGKILL, as in a crash."""

    def __init__(self, command, log_file, environment=None):
        self._command = command
        self._options = {"env": environment, "stdout": log_file, "stderr": log_file}

    def start(self):
        self._process = subprocess.Popen(
            self._command, cwd=SERVER_DIRECTORY, start_new_session=True, **self._options
        )

    def stop(self):
        os.killpg(self._process.pid, signal.SIGKILL)
        self._process.wait()


class RedisServer(ProcessGroup):
    """Keeps nothing across a restart."""

    def __init__(self):
        self._port = port = find_free_port()
        self.url = f"redis://127.0.0.1:{port}/0"
        command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
        super().__init__(command, subprocess.DEVNULL)

    def start(self):
        super().start()
        wait_until(self._is_listening)

    def _is_listening(self):
        with socket.socket() as connection:
            return connection.connect_ex(("127.0.0.1", self._port)) == 0


class PostgresCluster(Service):
    """A new cluster in `directory`. Stopping skips the checkpoint, as in a crash."""

    def __init__(self, directory):
        self._directory = directory
        self._port = find_free_port()
        self._program_directory = Path(
            subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        )
        # PostgreSQL refuses to run as root.
        self._user_id = os.geteuid() or pwd.getpwnam("nobody").pw_uid
        os.chown(directory, self._user_id, -1)
        self._run("initdb", "-D", directory, "--username=postgres", "--auth=trust", "--no-sync")

    def get_url(self, role, database="kiem"):
        return f"postgresql://{role}:{DATABASE_PASSWORD}@127.0.0.1:{self._port}/{database}"

    def create_database(self):
        variables = [f"{role}_password={DATABASE_PASSWORD}" for role in ("owner", "app")]
        self._run(
            "psql",
            *(f"--set={variable}" for variable in ["ON_ERROR_STOP=1", *variables]),
            self.get_url("postgres", "postgres"),
            input=CREATE_DATABASE_SCRIPT.read_bytes(),
        )

    def start(self):
        options = f"-h 127.0.0.1 -p {self._port} -k {self._directory}"
        self._run("pg_ctl", "-D", self._directory, "-o", options, "-l", "server.log", "start")

    def stop(self):
        self._run("pg_ctl", "-D", self._directory, "--mode=immediate", "stop")

    def _run(self, program, *arguments, **options):
        subprocess.run(
            [self._program_directory / program, *arguments],
            user=self._user_id,
            cwd=self._directory,
            stdout=subprocess.DEVNULL,
            check=True,
            **options,
        )
