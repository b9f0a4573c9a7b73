"""TDX's bus sources: 22 cities and counties, and the intercity coaches."""

from dataclasses import dataclass

INTERCITY = "InterCity"


@dataclass(frozen=True, eq=False)
class City:
    code: str
    name_zh: str
    name_en: str
    has_dated_timetable: bool = True
    has_run_times: bool = True
    has_fares: bool = True
    # Stop pages show one row for a route and all of its branches.
    merges_branches: bool = False

    @property
    def is_intercity(self) -> bool:
        return self.code == INTERCITY

    @property
    def source_id(self) -> str:
        return f"bus-{self.code}"

    def get_path(self, resource: str) -> str:
        return f"/v2/Bus/{resource}/{'' if self.is_intercity else 'City/'}{self.code}"


CITIES = {
    city.code: city
    for city in (
        City("Taipei", "臺北市", "Taipei", has_dated_timetable=False, merges_branches=True),
        City(
            "NewTaipei",
            "新北市",
            "New Taipei",
            has_dated_timetable=False,
            has_run_times=False,
            merges_branches=True,
        ),
        City("Taoyuan", "桃園市", "Taoyuan"),
        City("Taichung", "臺中市", "Taichung"),
        City(
            "Tainan",
            "臺南市",
            "Tainan",
            has_dated_timetable=False,
            has_run_times=False,
            has_fares=False,
        ),
        City("Kaohsiung", "高雄市", "Kaohsiung", has_run_times=False),
        City("Keelung", "基隆市", "Keelung", has_fares=False),
        City("Hsinchu", "新竹市", "Hsinchu City"),
        City("HsinchuCounty", "新竹縣", "Hsinchu County"),
        City("MiaoliCounty", "苗栗縣", "Miaoli"),
        City("ChanghuaCounty", "彰化縣", "Changhua"),
        City("NantouCounty", "南投縣", "Nantou"),
        City("YunlinCounty", "雲林縣", "Yunlin"),
        City("Chiayi", "嘉義市", "Chiayi City"),
        City("ChiayiCounty", "嘉義縣", "Chiayi County"),
        City("PingtungCounty", "屏東縣", "Pingtung"),
        City("YilanCounty", "宜蘭縣", "Yilan"),
        City("HualienCounty", "花蓮縣", "Hualien"),
        City("TaitungCounty", "臺東縣", "Taitung"),
        City("PenghuCounty", "澎湖縣", "Penghu"),
        City("KinmenCounty", "金門縣", "Kinmen", has_dated_timetable=False, has_run_times=False),
        City(
            "LienchiangCounty",
            "連江縣",
            "Lienchiang",
            has_dated_timetable=False,
            has_run_times=False,
            has_fares=False,
        ),
        City(INTERCITY, "公路客運", "Intercity"),
    )
}
