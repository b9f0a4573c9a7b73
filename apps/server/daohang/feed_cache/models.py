from sqlalchemy.orm import Mapped, mapped_column

from daohang.database import Base


class FeedPayloadRow(Base):
    """A feed's last good payload, shared between replicas. Times are Unix seconds."""

    __tablename__ = "feed_payloads"
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    key: Mapped[str] = mapped_column(primary_key=True)
    body: Mapped[bytes | None] = mapped_column(default=None, deferred=True)
    last_modified: Mapped[str | None] = mapped_column(default=None)
    # The last download that changed `body`, the last successful request, and the last request.
    downloaded_at: Mapped[float] = mapped_column(default=0)
    confirmed_at: Mapped[float] = mapped_column(default=0)
    attempted_at: Mapped[float] = mapped_column(default=0)
