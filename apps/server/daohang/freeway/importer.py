"""Imports freeway segments with their main-line detectors and live cameras."""

import asyncio
from collections import defaultdict
from collections.abc import Iterable

import shapely

from daohang.freeway.models import CctvRow, DetectorRow, SegmentRow
from daohang.freeway.payloads import (
    CctvPayload,
    DetectorPayload,
    SectionLinkPayload,
    SectionPayload,
    SectionShapePayload,
)
from daohang.geometry import Polyline, is_in_taiwan
from daohang.importing.models import ImportedRow
from daohang.importing.source import EmptySourceError, ImportContext, Source, SourceData
from daohang.tdx.payloads import RowT
from daohang.web_url import parse_web_url

MAIN_LINE_DETECTION_TYPE = 1
DIRECTIONS = {"N": "northbound", "S": "southbound", "E": "eastbound", "W": "westbound"}


async def load_freeways(context: ImportContext) -> SourceData:
    async def download_rows(name: str, row_type: type[RowT]) -> list[RowT]:
        rows = await context.download_rows(f"/v2/Road/Traffic/{name}/Freeway", row_type, f"{name}s")
        if not rows:
            raise EmptySourceError(f"the freeway {name} list is empty")
        return rows

    rows = await asyncio.to_thread(
        build_freeway_rows,
        await download_rows("Section", SectionPayload),
        await download_rows("SectionShape", SectionShapePayload),
        await download_rows("SectionLink", SectionLinkPayload),
        await download_rows("VD", DetectorPayload),
        await download_rows("CCTV", CctvPayload),
    )
    return SourceData(rows)


def build_freeway_rows(
    sections: list[SectionPayload],
    shapes: list[SectionShapePayload],
    section_links: list[SectionLinkPayload],
    detectors: list[DetectorPayload],
    cctvs: list[CctvPayload],
) -> list[ImportedRow]:
    wkt_by_id = {shape.section_id: shape.geometry for shape in shapes}
    segments = {
        section.section_id: build_segment_row(section, wkt_by_id.get(section.section_id))
        for section in sections
    }
    segments_by_link: defaultdict[str, list[SegmentRow]] = defaultdict(list)
    for row in section_links:
        if row.section_id in segments:
            for link in row.links:
                segments_by_link[link.link_id].append(segments[row.section_id])

    def find_segment(link_ids: Iterable[str], km: float) -> SegmentRow | None:
        # Neighbouring segments share the links at their interchange.
        candidates = [segment for link_id in link_ids for segment in segments_by_link[link_id]]
        return min(candidates, key=lambda segment: segment.measure_gap_km(km), default=None)

    detector_rows = {}
    for detector in detectors:
        km = parse_kilometre_marker(detector.location_mile)
        segment = find_segment((link.link_id for link in detector.detection_links), km)
        if segment and detector.detection_type == MAIN_LINE_DETECTION_TYPE:
            detector_rows[detector.detector_id] = DetectorRow(
                id=detector.detector_id, segment_id=segment.id, km=km
            )
    cctv_rows = {}
    for cctv in cctvs:
        km = parse_kilometre_marker(cctv.location_mile)
        segment = find_segment([cctv.link_id], km)
        if segment and (url := parse_web_url(cctv.stream_url)):
            cctv_rows[cctv.cctv_id] = CctvRow(
                id=cctv.cctv_id, segment_id=segment.id, km=km, url=url
            )
    return [*segments.values(), *detector_rows.values(), *cctv_rows.values()]


def build_segment_row(section: SectionPayload, wkt: str | None) -> SegmentRow:
    return SegmentRow(
        id=section.section_id,
        road_id=section.road_id,
        road_name=section.road_name.strip(),
        direction=DIRECTIONS[section.road_direction],
        level="elevated" if "高架" in section.road_name else "surface",
        start_name=section.road_section.start.strip().removesuffix("交流道"),
        end_name=section.road_section.end.strip().removesuffix("交流道"),
        start_km=parse_kilometre_marker(section.section_mile.start_km),
        end_km=parse_kilometre_marker(section.section_mile.end_km),
        limit_kmh=section.speed_limit if (section.speed_limit or 0) > 0 else None,
        shape=parse_shape(wkt),
    )


def parse_kilometre_marker(marker: str) -> float:
    kilometres, metres = marker.split("K+")
    return (int(kilometres) * 1000 + int(metres)) / 1000


def parse_shape(wkt: str | None) -> Polyline | None:
    coordinates = shapely.get_coordinates(shapely.from_wkt(wkt, on_invalid="ignore"))
    coordinates = coordinates[[is_in_taiwan(lat, lon) for lon, lat in coordinates]]
    return Polyline(coordinates) if len(coordinates) >= 2 else None


FREEWAY_SOURCE = Source("FREEWAY", load_freeways)
