"""Train types, which are the routes of the railways."""

from daohang.timetable.enums import Operator, TransitMode, qualify_id
from daohang.timetable.models import RouteRow

TRA_COLOR = "#1B4F9C"
FAST_LOCAL_COLOR = "#1C7140"
EXPRESS_COLOR = "#B3362B"
THSR_COLOR = "#C8500A"
AFR_COLOR = "#8C3B2E"

OTHER_TRAIN_TYPE = "other"
# By `TrainTypeCode`, because the timetable's own type names carry rolling-stock notes.
TRA_TRAIN_TYPES = {
    "1": ("太魯閣", "Taroko", EXPRESS_COLOR),
    "2": ("普悠瑪", "Puyuma", EXPRESS_COLOR),
    "3": ("自強", "Tze-Chiang", EXPRESS_COLOR),
    "4": ("莒光", "Chu-Kuang", EXPRESS_COLOR),
    "5": ("復興", "Fu-Hsing", TRA_COLOR),
    "6": ("區間", "Local", TRA_COLOR),
    "7": ("普快", "Ordinary", TRA_COLOR),
    "10": ("區間快", "Fast Local", FAST_LOCAL_COLOR),
    "11": ("新自強", "EMU3000", EXPRESS_COLOR),
    OTHER_TRAIN_TYPE: ("台鐵", "TRA", TRA_COLOR),
}
THSR_ROUTE_ID = qualify_id(Operator.THSR, "train")
AFR_ROUTE_ID = qualify_id(Operator.AFR, "train")


def get_tra_route_id(train_type_code: str) -> str:
    is_known = train_type_code in TRA_TRAIN_TYPES
    return qualify_id(Operator.TRA, train_type_code if is_known else OTHER_TRAIN_TYPE)


def build_route_row(
    route_id: str, operator: Operator, name_zh: str, name_en: str, color_hex: str
) -> RouteRow:
    return RouteRow(
        id=route_id,
        operator=operator,
        mode=TransitMode[operator.name],
        name_zh=name_zh,
        name_en=name_en,
        short_name_zh=name_zh,
        short_name_en=name_en,
        color_hex=color_hex,
    )


def build_tra_routes() -> list[RouteRow]:
    return [
        build_route_row(get_tra_route_id(code), Operator.TRA, *train_type)
        for code, train_type in TRA_TRAIN_TYPES.items()
    ]


def build_thsr_routes() -> list[RouteRow]:
    return [build_route_row(THSR_ROUTE_ID, Operator.THSR, "高鐵", "THSR", THSR_COLOR)]


def build_afr_routes() -> list[RouteRow]:
    return [build_route_row(AFR_ROUTE_ID, Operator.AFR, "林鐵", "Forest Railway", AFR_COLOR)]
