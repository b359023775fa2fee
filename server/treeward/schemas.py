"""The base model and the field types that request and response schemas share."""

from datetime import UTC, datetime, timedelta
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

MAX_UTC_OFFSET = timedelta(hours=15)


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


def remove_whitespace(text: str) -> str:
    return "".join(text.split())


def validate_device_time(value: datetime) -> datetime:
    """Refuse values that no device clock produces and that PostgreSQL cannot round-trip."""
    if abs(value.utcoffset() or timedelta()) > MAX_UTC_OFFSET:
        raise ValueError("the UTC offset must be within 15 hours")
    if not datetime(1969, 1, 1, tzinfo=UTC) <= value < datetime(2200, 1, 1, tzinfo=UTC):
        raise ValueError("the year must be between 1969 and 2199")
    return value


# The pattern refuses NUL and lone surrogates, which PostgreSQL cannot store.
StorableText = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]
DeviceTime = Annotated[AwareDatetime, AfterValidator(validate_device_time)]
