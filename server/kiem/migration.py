from pathlib import Path

from alembic import command
from alembic.config import Config

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def migrate_database(database_url: str) -> None:
    """Apply all migrations. Runs its own event loop, so call it outside one."""
    command.upgrade(Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url}), "head")
