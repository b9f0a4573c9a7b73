"""What TDX publishes for each metro system. It answers 400 for a resource that one lacks."""

from dataclasses import dataclass

from daohang.timetable.enums import Operator

API_PATH = "/v2/Rail/Metro"


@dataclass(frozen=True)
class MetroSystem:
    operator: Operator
    tdx_code: str
    # Beyond `Line`, `Station`, `StationOfRoute`, `Shape` and `ODFare`, which every system has.
    optional_resources: tuple[str, ...]

    def get_path(self, resource: str) -> str:
        return f"{API_PATH}/{resource}/{self.tdx_code}"


HEADWAY_RESOURCES = ("S2STravelTime", "Frequency", "FirstLastTimetable")
NETWORK_RESOURCES = (*HEADWAY_RESOURCES, "StationTimeTable", "LineTransfer")

SYSTEMS = {
    system.operator: system
    for system in (
        # Taipei's `LiveBoard` lists only trains that are entering a station, so it is not used.
        MetroSystem(Operator.TRTC, "TRTC", NETWORK_RESOURCES),
        MetroSystem(Operator.NTMC, "NTMC", NETWORK_RESOURCES),
        MetroSystem(
            Operator.TYMC,
            "TYMC",
            ("S2STravelTime", "StationTimeTable", "StoppingPattern", "LiveBoard"),
        ),
        MetroSystem(Operator.TMRT, "TMRT", HEADWAY_RESOURCES),
        MetroSystem(Operator.KRTC, "KRTC", (*NETWORK_RESOURCES, "LiveBoard")),
        MetroSystem(
            Operator.LRT_KAOHSIUNG, "KLRT", ("S2STravelTime", "StationTimeTable", "LiveBoard")
        ),
        MetroSystem(Operator.LRT_DANHAI, "NTDLRT", ("StationTimeTable",)),
        MetroSystem(Operator.LRT_ANKENG, "NTALRT", ("StationTimeTable",)),
    )
}
