"""Lists select the columns of their response schema, which is faster than loading entities."""

from typing import Any

from sqlalchemy import JSON, ColumnElement, SQLColumnExpression, func, literal_column
from sqlalchemy.orm import InstrumentedAttribute

from kiem.models.base import Base
from kiem.schemas.base import ApiModel


def get_schema_columns(
    schema: type[ApiModel], model: type[Base]
) -> list[InstrumentedAttribute[Any]]:
    """Return the columns of `model` that `schema` has a field for."""
    return [getattr(model, name) for name in schema.model_fields if name in model.__table__.columns]


def build_json_object(
    schema: type[ApiModel], model: type[Base], **expressions: SQLColumnExpression[Any]
) -> ColumnElement[Any]:
    """Render `schema` in SQL. A field comes from `expressions`, else from its `model` column."""
    arguments: list[SQLColumnExpression[Any]] = []
    for name, field in schema.model_fields.items():
        arguments.append(literal_column(f"'{field.alias}'"))
        arguments.append(expressions[name] if name in expressions else getattr(model, name))
    return func.json_build_object(*arguments, type_=JSON)


def build_json_array(element: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    """Aggregate `element`; no rows give an empty array."""
    return func.coalesce(func.json_agg(element), literal_column("'[]'"))
