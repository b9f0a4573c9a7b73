from pydantic import HttpUrl, ValidationError


def parse_web_url(text: str | None) -> str | None:
    """Return `text` as an http(s) URL, or None if it is anything else."""
    try:
        return str(HttpUrl(text or ""))
    except ValidationError:
        return None
