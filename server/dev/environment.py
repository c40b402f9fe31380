"""Settings and gateways of the development servers."""

import os
from pathlib import Path

from pydantic import SecretStr
from sqlalchemy import make_url

from dev.gateways import InboxMailGateway, InboxPushGateway, InboxSmsGateway
from dev.inbox import FileInbox, Inbox
from dev.storage import DirectoryStorage
from dev.temporary_database import get_database_url
from kiem.context import Resources
from kiem.database import Database
from kiem.gateways import Gateways
from kiem.gateways.rate_limits import MemoryRateLimiter, RateLimiter
from kiem.gateways.task_queue import CeleryTaskQueue, TaskQueue
from kiem.settings import Settings

ROOT_DIRECTORY = Path(__file__).parent.parent.parent
DATA_DIRECTORY = ROOT_DIRECTORY / ".dev-data"
DEFAULT_PUBLIC_URL = "http://127.0.0.1:8000"
CONSOLE_URL = "http://localhost:5173/console/"


class DevelopmentSettings(Settings):
    """An environment variable overrides each default, such as SECOND_FACTOR_ENABLED=true."""

    secret_key: SecretStr = SecretStr("development-only-secret-key-0123456789")
    support_email: str = "support@kiem.example"
    second_factor_enabled: bool = False
    ios_store_url: str | None = "https://store.example/ios/kiem"
    android_store_url: str | None = "https://store.example/android/kiem"


def create_settings(database_url: str, public_url: str) -> Settings:
    return DevelopmentSettings(
        database_url=SecretStr(database_url), public_url=public_url, s3_public_url=public_url
    )


def create_gateways(
    inbox: Inbox, storage: DirectoryStorage, task_queue: TaskQueue, rate_limiter: RateLimiter
) -> Gateways:
    return Gateways(
        mail=InboxMailGateway(inbox),
        sms=InboxSmsGateway(inbox),
        push=InboxPushGateway(inbox),
        task_queue=task_queue,
        storage=storage,
        rate_limiter=rate_limiter,
    )


class DevelopmentEnvironment:
    """What the processes of `npm run dev` share, through the database and DATA_DIRECTORY."""

    def __init__(self) -> None:
        database_url = get_database_url()
        self.settings = create_settings(
            database_url, os.environ.get("PUBLIC_URL") or DEFAULT_PUBLIC_URL
        )
        self.broker_url = f"sqla+postgresql+psycopg://{database_url.partition('://')[2]}"
        # Per database, since the clean-up deletes every file that its database does not name.
        directory = DATA_DIRECTORY / str(make_url(database_url).database)
        self.inbox = FileInbox(directory / "inbox.jsonl")
        self.storage = DirectoryStorage(directory / "storage", self.settings.public_url)
        task_queue = CeleryTaskQueue(self.broker_url, timeouts={})
        self.gateways = create_gateways(self.inbox, self.storage, task_queue, MemoryRateLimiter())

    def create_resources(self) -> Resources:
        return Resources(self.settings, self.gateways, Database(self.settings))
