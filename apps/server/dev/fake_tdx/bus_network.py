"""The fake's bus routes. Each one shows a rule; the comment above it says which."""

from dev.fake_tdx.bus_patterns import WEEKDAYS, WEEKEND, Branch, FakeRoute, Period
from dev.fake_tdx.bus_stops import GRID_KEYS

TAIPEI_BUS = ("臺北客運", "Taipei Bus")
CAPITAL_BUS = ("首都客運", "Capital Bus")
METROPOLITAN_BUS = ("大都會客運", "Metropolitan Transport")
TAICHUNG_BUS = ("台中客運", "Taichung Bus")
UBUS = ("統聯客運", "Ubus")
KAMALAN_BUS = ("葛瑪蘭客運", "Kamalan Bus")
HARBOR_BUS = ("港都客運", "Great City Life Bus")

WEST_307 = "banqiao banqiao-bus puqian guangfu-bridge"
EAST_307 = (
    "xiaonanmen ximen zhonghua taipei yuan zhongshan linsen jilin songjiang fuxing arena sanmin "
    "fuyuan"
)
ZHONGXIAO = "taipei shandao huashan taipei-tech dinghao memorial city-hall"
TAIWAN_BOULEVARD = "taichung second-market science taichung-hall chaoma"

TAIPEI_ROUTES = (
    # Two patterns, a closed stop, and two fare sections.
    FakeRoute(
        "TPE16111",
        ("307", "307"),
        "headway",
        (TAIPEI_BUS, CAPITAL_BUS),
        (
            Branch(
                f"{WEST_307} wanhua juguang {EAST_307}",
                (Period("05:00", "23:00", 18),),
                ("307經莒光路", "307 via Juguang Rd."),
            ),
            Branch(
                f"{WEST_307} xizang zhongzheng-2 {EAST_307}",
                (Period("05:09", "22:51", 18),),
                ("307經西藏路", "307 via Xizang Rd."),
            ),
        ),
        closed_stop_key="zhonghua",
        buffer_zone_keys=("ximen", "yuan"),
    ),
    # Headways that change through the day.
    FakeRoute(
        "TPE10417",
        ("忠孝幹線", "Zhongxiao Main Line"),
        "headway",
        (METROPOLITAN_BUS,),
        (
            Branch(
                f"ximen {ZHONGXIAO} songshan",
                (Period("05:30", "09:00", 7), Period("09:00", "23:00", 12)),
            ),
        ),
    ),
    # Timed at the first stop only, with a different holiday schedule.
    FakeRoute(
        "TPE10850",
        ("紅30", "R30"),
        "firstStop",
        (CAPITAL_BUS,),
        (
            Branch(
                "jiantan shilin soochow palace",
                (Period("06:20", "23:00", 40, WEEKDAYS), Period("07:00", "23:00", 30, WEEKEND)),
            ),
        ),
    ),
    # Runs past midnight, and has not departed by day.
    FakeRoute(
        "TPE10390",
        ("39夜", "39 Night"),
        "firstStop",
        (METROPOLITAN_BUS,),
        (Branch(f"{ZHONGXIAO} songshan neihu", (Period("23:10", "25:10", 30),)),),
    ),
    # The last bus has gone by 08:00.
    FakeRoute(
        "TPE15582",
        ("內科快線2", "Neihu Technology Park Express 2"),
        "firstStop",
        (CAPITAL_BUS,),
        (Branch("taipei songjiang neihu", (Period("06:00", "06:40", 20),)),),
    ),
    # No service on weekdays.
    FakeRoute(
        "TPE10109",
        ("109", "109"),
        "firstStop",
        (METROPOLITAN_BUS,),
        (Branch("taipei jiantan shilin yangmingshan", (Period("07:00", "17:00", 60, WEEKEND),)),),
    ),
    # A loop with long names.
    FakeRoute(
        "TPE17001",
        ("臺北市雙層觀光巴士紅線", "Taipei Sightseeing Double-Decker Bus Red Line"),
        "firstStop",
        (TAIPEI_BUS,),
        (
            Branch(
                "qingdao hospital cks yongkang daan-park taipei-101 memorial huashan qingdao",
                (Period("07:10", "21:50", 20),),
            ),
        ),
    ),
    # 100 stops.
    FakeRoute(
        "TPE10100",
        ("棕100", "BR100"),
        "headway",
        (TAIPEI_BUS,),
        (Branch(GRID_KEYS, (Period("05:00", "21:00", 30),)),),
    ),
)

ROUTES_BY_CITY = {
    "Taipei": TAIPEI_ROUTES,
    # Calls at Taipei's stops under New Taipei's IDs.
    "NewTaipei": (
        FakeRoute(
            "NWT10265",
            ("265", "265"),
            "headway",
            (TAIPEI_BUS,),
            (Branch(f"{WEST_307} wanhua ximen taipei yuan", (Period("05:30", "23:00", 12),)),),
        ),
    ),
    # Estimates that name their pattern and plate; each branch has its own row at a stop.
    "Taichung": (
        FakeRoute(
            "TXG300",
            ("300", "300"),
            "everyStop",
            (TAICHUNG_BUS,),
            (
                Branch(f"{TAIWAN_BOULEVARD} tunghai providence", (Period("05:40", "23:00", 20),)),
                Branch(TAIWAN_BOULEVARD, (Period("06:10", "21:10", 60),), ("300區", "300 Shuttle")),
            ),
        ),
    ),
    "Kaohsiung": (
        FakeRoute(
            "KHH60",
            ("60覺民幹線", "60 Juemin Main Line"),
            "datedOnly",
            (HARBOR_BUS,),
            (Branch("kaohsiung formosa love-river pier-2", (Period("06:00", "22:00", 20),)),),
        ),
    ),
    "InterCity": (
        FakeRoute(
            "THB1619",
            ("1619", "1619"),
            "firstStop",
            (UBUS,),
            (
                Branch(
                    "taipei-bus sanchong chaoma science taichung", (Period("06:00", "24:30", 30),)
                ),
                Branch(
                    "taipei-bus sanchong linkou chaoma science taichung",
                    (Period("06:45", "20:45", 120),),
                    ("1619A", "1619A"),
                ),
            ),
        ),
        # Jointly run: each operator lists the same trips under its own stop IDs.
        FakeRoute(
            "THB1915",
            ("1915", "1915"),
            "everyStop",
            (KAMALAN_BUS, CAPITAL_BUS),
            (
                Branch(
                    "banqiao-bus taipei-bus jiaoxi yilan luodong", (Period("06:10", "22:10", 60),)
                ),
            ),
        ),
    ),
}
