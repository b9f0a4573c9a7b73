"""The police's speed camera file, and an animated drawing in place of each live camera."""

import csv
import io

from fastapi import APIRouter, Response

from dev.fake_tdx.freeway_network import FREEWAY_1, FREEWAY_5, VIADUCT, locate_marker
from dev.fake_tdx.wire import pick_number

router = APIRouter()

HEADER_ROWS = (
    ("CityName", "Address", "Longitude", "Latitude", "direct", "limit"),
    ("設置縣市", "設置地址", "經度", "緯度", "拍攝方向", "速限"),
)
FREEWAY_CAMERAS = (
    # A surface camera and an elevated one 100 m apart, for the simulated drives.
    ("國道一號", FREEWAY_1, "S", 17.9),
    ("國道一號", VIADUCT, "S", 18),
    ("國道一號", VIADUCT, "N", 17.8),
    ("國道一號", FREEWAY_1, "N", 37),
    ("國道一號", FREEWAY_1, "S", 86.5),
    ("國道五號", FREEWAY_5, "S", 21.1),
    ("國道五號", FREEWAY_5, "N", 21.1),
)
OTHER_ROWS = (
    # Its coordinates are far from its kilometre marker.
    ("國道一號", "國道一號南向68公里", 120.9, 24.8, "往南", 100),
    ("臺北市", "建國高架道路仁愛路上方", 121.5377, 25.038, "南北雙向", 70),
    ("臺北市", "建國南路一段仁愛路口", 121.5379, 25.0385, "北向南", 50),
    ("桃園市", "介壽路二段", 121.295, 24.945, "往大溪方向", 50),
)
CAR_COLORS = ("#E8E8E4", "#B8BEC4", "#C9483C", "#2C4F7C", "#E2B93B")
# Each lane's x coordinate at the bottom edge. The three on the left carry oncoming traffic.
LANE_POSITIONS = (-10, 120, 250, 390, 520, 650)
SCENERY = """
<rect width="640" height="360" fill="#C4D4DE"/>
<path d="M0 110 90 62 190 96 300 70 420 100 540 58 640 92V360H0Z" fill="#8AA293"/>
<rect y="112" width="640" height="248" fill="#647F5C"/>
<path d="M296 112H344L740 360H-100Z" fill="#585C61"/>
<path d="M319 112H321L330 360H310Z" fill="#C9C7BF"/>
<path d="M304 112 55 360M312 112 185 360M328 112 455 360M336 112 585 360"
  stroke="#EEE" stroke-width="2" stroke-dasharray="12 16"/>
"""


@router.get("/open-data/speed-cameras.csv")
async def get_speed_camera_file() -> Response:
    text = io.StringIO()
    writer = csv.writer(text)
    writer.writerows(HEADER_ROWS)
    for area, road, direction, km in FREEWAY_CAMERAS:
        word = "南" if direction == "S" else "北"
        address = f"{area}{road.name if road is VIADUCT else ''}{word}向{km}公里"
        position = locate_marker(road, direction, km)
        writer.writerow((area, address, *position, f"往{word}", road.limit_kmh))
    writer.writerows(OTHER_ROWS)
    return Response(text.getvalue().encode("utf-8-sig"), media_type="text/csv")


@router.get("/cctv/{cctv_id}")
async def get_cctv_stream(cctv_id: str) -> Response:
    cars = "".join(draw_car(cctv_id, index) for index in range(2 * len(LANE_POSITIONS)))
    root = 'xmlns="http://www.w3.org/2000/svg" width="640" height="360" viewBox="0 0 640 360"'
    return Response(f"<svg {root}>{SCENERY}{cars}</svg>", media_type="image/svg+xml")


def draw_car(cctv_id: str, index: int) -> str:
    lap, lane = divmod(index, len(LANE_POSITIONS))
    step = 1 if lane < len(LANE_POSITIONS) / 2 else -1
    positions = ";".join([f"{300 + lane * 8} 112", f"{LANE_POSITIONS[lane]} 360"][::step])
    scales = ";".join(["0.1", "1.6"][::step])
    offset_sec = lap * 3 + pick_number(20, cctv_id, index) / 10
    timing = f'attributeName="transform" dur="6s" begin="-{offset_sec}s" repeatCount="indefinite"'
    color = CAR_COLORS[pick_number(len(CAR_COLORS), cctv_id, index)]
    return (
        f'<g><rect x="-20" y="-30" width="40" height="32" rx="7" fill="{color}"/>'
        '<rect x="-15" y="-25" width="30" height="11" rx="3" fill="#27313A"/>'
        f'<animateTransform {timing} type="translate" values="{positions}"/>'
        f'<animateTransform {timing} type="scale" values="{scales}" additive="sum"/></g>'
    )
