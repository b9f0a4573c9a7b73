from enum import StrEnum


class Operator(StrEnum):
    TRA = "TRA"
    THSR = "THSR"
    TRTC = "TRTC"
    TYMC = "TYMC"
    TMRT = "TMRT"
    KRTC = "KRTC"
    NTMC = "NTMC"
    LRT_DANHAI = "LRT_DANHAI"
    LRT_KAOHSIUNG = "LRT_KAOHSIUNG"
    LRT_ANKENG = "LRT_ANKENG"
    AFR = "AFR"


class TransitMode(StrEnum):
    TRA = "tra"
    THSR = "thsr"
    METRO = "metro"
    AFR = "afr"
    BUS = "bus"
    COACH = "coach"


def qualify_id(namespace: str, local_id: str) -> str:
    """Return an ID that is unique across operators, such as `TRA:1000`."""
    return f"{namespace}:{local_id}"


def get_local_id(qualified_id: str) -> str:
    return qualified_id.partition(":")[2]
