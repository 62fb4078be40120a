"""Base types of request and response bodies."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, StringConstraints, with_config
from pydantic.alias_generators import to_camel
from typing_extensions import TypedDict

# PostgreSQL cannot store the NUL character in a text column.
UserText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]


class ApiModel(BaseModel):
    """A JSON body with camelCase keys and finite numbers."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


@with_config(ApiModel.model_config)
class ApiDict(TypedDict):
    """An `ApiModel` without validation on construction, for bodies with hundreds of objects."""


class ErrorResponse(ApiModel):
    code: str
    message: str
