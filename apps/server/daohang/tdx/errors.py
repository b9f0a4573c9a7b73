class UpstreamError(Exception):
    """A request to a data source failed. The message never holds a credential or a body."""

    def __init__(self, message: str, status_code: int | None = None) -> None:
        super().__init__(message)
        self.status_code = status_code


class TransientUpstreamError(UpstreamError):
    """A failure that an immediate retry can clear."""


class RateLimitedError(UpstreamError):
    """TDX refused a request for its rate or quota, or the client is backing off from that."""


class InvalidPayloadError(UpstreamError):
    """A 200 response whose body is not the expected JSON."""
