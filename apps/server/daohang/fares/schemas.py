from pydantic import Field

from daohang.schemas import Schema


class Fare(Schema):
    """An adult single fare. An unknown fare is null, never 0."""

    amount: int = Field(description="New Taiwan dollars.")
    is_approximate: bool
    is_included: bool = Field(description="An earlier leg's fare covers this one; `amount` is 0.")
