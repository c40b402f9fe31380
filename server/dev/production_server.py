"""Runs the production entry on loopback, for the integration tests and the benchmark."""

import os
import secrets
import socket
import subprocess
import sys
import time
from collections.abc import Iterator, Mapping
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from typing import BinaryIO

import boto3
import httpx

SERVER_DIRECTORY = Path(__file__).parent.parent
START_TIMEOUT_SECONDS = 60
PRODUCTION_APP = "kiem.main:create_production_app"
# The options of the Dockerfile's command.
UVICORN_OPTIONS = (
    "--lifespan=on",
    "--log-level=warning",
    "--no-access-log",
    "--no-server-header",
    "--timeout-worker-healthcheck=15",
    "--timeout-graceful-shutdown=20",
    "--ws-max-size=4096",
    "--ws-per-message-deflate=false",
)


@dataclass(frozen=True)
class RunningServer:
    url: str
    process: subprocess.Popen[bytes]


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port: int = listener.getsockname()[1]
        return port


def create_production_environment(database_url: str, bucket: str) -> dict[str, str]:
    """Redis and S3 come from REDIS_URL, S3_ENDPOINT_URL and the two S3 credentials."""
    return {
        **os.environ,
        "DATABASE_URL": database_url,
        "SECRET_KEY": secrets.token_urlsafe(48),
        "PUBLIC_URL": "https://kiem.example",
        "S3_PUBLIC_URL": "https://media.kiem.example",
        "S3_BUCKET": bucket,
        "SUPPORT_EMAIL": "support@kiem.example",
        "MAIL_FROM": "kiem@kiem.example",
        "SMS_ADDRESS_TEMPLATE": "{digits}@sms.kiem.example",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_SECURITY": "none",
    }


@contextmanager
def create_temporary_bucket() -> Iterator[str]:
    session = boto3.Session(os.environ["S3_ACCESS_KEY_ID"], os.environ["S3_SECRET_ACCESS_KEY"])
    s3 = session.resource("s3", "us-east-1", endpoint_url=os.environ["S3_ENDPOINT_URL"])
    bucket = s3.create_bucket(Bucket=f"kiem-test-{secrets.token_hex(6)}")
    try:
        yield bucket.name
    finally:
        bucket.objects.delete()
        bucket.delete()


@contextmanager
def run_server(
    environment: Mapping[str, str],
    *,
    app: str = PRODUCTION_APP,
    worker_count: int = 1,
    log_file: BinaryIO | None = None,
) -> Iterator[RunningServer]:
    """Start Uvicorn and wait until it is ready. Without `log_file`, only stderr is shown."""
    port = find_free_port()
    command = [sys.executable, "-m", "uvicorn", "--factory", app, *UVICORN_OPTIONS]
    command += [f"--port={port}", f"--workers={worker_count}"]
    with subprocess.Popen(  # noqa: S603 - the arguments are constants and numbers
        command,
        cwd=SERVER_DIRECTORY,
        env=environment,
        stdout=log_file or subprocess.DEVNULL,
        stderr=log_file,
    ) as process:
        try:
            url = f"http://127.0.0.1:{port}"
            wait_until_ready(url)
            yield RunningServer(url, process)
        finally:
            process.terminate()


def wait_until_ready(url: str) -> None:
    deadline = time.monotonic() + START_TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        with suppress(httpx.TransportError):
            if httpx.get(f"{url}/health/ready").is_success:
                return
        time.sleep(0.2)
    raise TimeoutError(f"{url} was not ready within {START_TIMEOUT_SECONDS} seconds")
