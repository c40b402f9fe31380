"""Lists select the columns of their response schema, which is faster than loading entities."""

from typing import Any

from sqlalchemy.orm import InstrumentedAttribute

from kiem.models.base import Base
from kiem.schemas.base import ApiModel


def get_schema_columns(
    schema: type[ApiModel], model: type[Base]
) -> list[InstrumentedAttribute[Any]]:
    """Return the columns of `model` that `schema` has a field for."""
    return [getattr(model, name) for name in schema.model_fields if name in model.__table__.columns]
