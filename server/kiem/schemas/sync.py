from typing import Annotated, Generic, TypeVar
from uuid import UUID

from pydantic import Field

from kiem.schemas.base import ApiModel

ItemSchema = TypeVar("ItemSchema", bound=ApiModel)

# Microseconds since the epoch. Clients treat it as opaque.
SyncCursor = Annotated[str, Field(pattern=r"^[0-9]{1,17}$")]


class SyncList(ApiModel, Generic[ItemSchema]):
    items: list[ItemSchema] = Field(description="Shared items that changed after `since`.")
    ids: list[UUID] = Field(description="Every item that is shared now.")
    cursor: str = Field(description="The `since` of the next request.")
