from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from kiem.models.base import Base


def list_schema_differences(connection):
    return compare_metadata(MigrationContext.configure(connection), Base.metadata)


async def test_models_and_migrations_agree(database):
    async with database.engine.connect() as connection:
        differences = await connection.run_sync(list_schema_differences)

    assert differences == []
