"""Road numbers and names. TDX and the police spell them differently, and neither in English."""

import re

FREEWAY_PATTERN = re.compile(r"國道?\s*(\d+|[一二三四五六七八九十])\s*號?(甲?)")
EXPRESSWAY_PATTERN = re.compile(r"快速公路(\d+)號")
CHINESE_NUMBERS = {
    character: str(value) for value, character in enumerate("一二三四五六七八九十", 1)
}
# TDX's name for the viaduct above Freeway 1 omits the number.
VIADUCT_NUMBERS = {"汐五高架": "1"}


def parse_freeway_number(name: str) -> str | None:
    """Return `1` for 國道一號 or 國道1號, `3甲` for 國3甲, and None for any other road."""
    match = FREEWAY_PATTERN.match(name)
    if match is None:
        return VIADUCT_NUMBERS.get(name)
    return CHINESE_NUMBERS.get(match[1], match[1]) + match[2]


def format_road_names(source_name: str, is_elevated: bool) -> tuple[str, str]:
    """Return the Chinese and English names of the road that TDX calls `source_name`."""
    if number := parse_freeway_number(source_name):
        if number.endswith("甲"):
            return f"國道 {number[:-1]} 甲", f"Freeway {number[:-1]}A"
        if is_elevated:
            return f"國道 {number} 號高架", f"Freeway {number} Viaduct"
        return f"國道 {number} 號", f"Freeway {number}"
    if match := EXPRESSWAY_PATTERN.match(source_name):
        return f"台 {match[1]} 線", f"Expressway {match[1]}"
    return source_name, source_name
