"""The processes of deploy/compose.yaml, without the proxy, and the services that they use."""

import os
import subprocess
import sys
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from urllib.parse import urlsplit

from anyio.from_thread import start_blocking_portal

from dev.production_server import (
    RunningServer,
    create_production_environment,
    create_temporary_bucket,
    run_server,
)
from tests.integration.mail_server import MailServer
from tests.integration.processes import PostgresCluster, ProcessGroup, RedisServer
from tests.integration.tcp_relay import TcpRelay

API_WORKER_COUNT = 2
PROGRAM_DIRECTORY = Path(sys.executable).parent
CELERY_COMMAND = [PROGRAM_DIRECTORY / "celery", "--quiet", "--app", "kiem.tasks.production"]


@dataclass
class Deployment:
    environment: dict[str, str]
    log_path: Path
    postgres: PostgresCluster
    redis: RedisServer
    mail: MailServer
    storage: TcpRelay
    worker: ProcessGroup
    api: RunningServer


def run_command(environment, *arguments):
    subprocess.run([PROGRAM_DIRECTORY / "kiem", *arguments], env=environment, check=True)


@contextmanager
def run_deployment(log_path):
    with ExitStack() as stack:
        start = stack.enter_context
        # Not under pytest's directory, which only the current user may enter.
        postgres = start(PostgresCluster(start(TemporaryDirectory())))
        postgres.create_database()
        redis = start(RedisServer())
        mail = start(MailServer())
        bucket = start(create_temporary_bucket())
        s3_url = urlsplit(os.environ["S3_ENDPOINT_URL"])
        storage = start(TcpRelay(start(start_blocking_portal()), s3_url.hostname, s3_url.port))
        environment = create_production_environment(postgres.get_url("kiem_app"), bucket) | {
            "REDIS_URL": redis.url,
            "SMTP_PORT": str(mail.port),
            "S3_ENDPOINT_URL": f"http://127.0.0.1:{storage.port}",
        }
        run_command(environment | {"DATABASE_URL": postgres.get_url("kiem_owner")}, "migrate")

        log_file = start(log_path.open("ab"))
        worker_command = [*CELERY_COMMAND, "worker", "--concurrency", "2"]
        worker = start(ProcessGroup(worker_command, log_file, environment))
        start(ProcessGroup([*CELERY_COMMAND, "beat"], log_file, environment))
        api = start(run_server(environment, worker_count=API_WORKER_COUNT, log_file=log_file))
        yield Deployment(environment, log_path, postgres, redis, mail, storage, worker, api)
