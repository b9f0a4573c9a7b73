from pydantic import Field

from daohang.schemas import Schema


class BookingLink(Schema):
    url: str | None = Field(description="Expires within minutes. Null if TDX issues none.")
