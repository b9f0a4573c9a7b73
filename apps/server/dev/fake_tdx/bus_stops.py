"""The fake's bus stops, by a short key. Positions are approximate."""

from dev.fake_tdx.wire import FakeStation

NAMED_STOPS = """
banqiao|板橋前站|Banqiao Front Station|25.0128|121.4620
banqiao-bus|板橋公車站|Banqiao Bus Station|25.0141|121.4650
puqian|埔墘|Puqian|25.0165|121.4780
guangfu-bridge|光復橋|Guangfu Bridge|25.0228|121.4880
wanhua|萬華車站|Wanhua Station|25.0331|121.5003
juguang|莒光路口|Juguang Rd. Intersection|25.0312|121.5032
xizang|西藏路口|Xizang Rd. Intersection|25.0288|121.4975
zhongzheng-2|中正國宅|Zhongzheng Public Housing|25.0295|121.5050
xiaonanmen|小南門|Xiaonanmen|25.0366|121.5078
ximen|捷運西門站|MRT Ximen Station|25.0418|121.5085
zhonghua|中華路北站|Zhonghua Rd. North|25.0455|121.5096
taipei|臺北車站(忠孝)|Taipei Main Station (Zhongxiao)|25.0463|121.5165
yuan|行政院|Executive Yuan|25.0470|121.5201
zhongshan|捷運中山站|MRT Zhongshan Station|25.0524|121.5212
linsen|南京林森路口|Nanjing & Linsen Intersection|25.0521|121.5256
jilin|南京吉林路口|Nanjing & Jilin Intersection|25.0520|121.5301
songjiang|捷運松江南京站|MRT Songjiang Nanjing Station|25.0519|121.5334
fuxing|捷運南京復興站|MRT Nanjing Fuxing Station|25.0519|121.5441
arena|臺北小巨蛋|Taipei Arena|25.0516|121.5510
sanmin|南京三民路口|Nanjing & Sanmin Intersection|25.0514|121.5634
fuyuan|撫遠街|Fuyuan St.|25.0602|121.5676
shandao|捷運善導寺站|MRT Shandao Temple Station|25.0446|121.5236
huashan|華山文創園區|Huashan 1914 Creative Park|25.0434|121.5292
taipei-tech|臺北科技大學(忠孝)|National Taipei University of Technology (Zhongxiao)|25.0420|121.5352
dinghao|頂好市場|Dinghao Market|25.0416|121.5470
memorial|捷運國父紀念館站(忠孝)|MRT Sun Yat-sen Memorial Hall Station (Zhongxiao)|25.0413|121.5573
city-hall|捷運市政府站|MRT Taipei City Hall Station|25.0411|121.5656
songshan|松山車站|Songshan Station|25.0497|121.5780
qingdao|臺北車站(青島)|Taipei Main Station (Qingdao)|25.0447|121.5179
hospital|臺大醫院|NTU Hospital|25.0412|121.5191
cks|中正紀念堂|Chiang Kai-shek Memorial Hall|25.0362|121.5186
yongkang|信義永康街口(捷運東門站)|Xinyi & Yongkang Intersection (MRT Dongmen)|25.0337|121.5298
daan-park|大安森林公園|Daan Forest Park|25.0333|121.5360
taipei-101|捷運台北101/世貿站(信義)|MRT Taipei 101/World Trade Center (Xinyi)|25.0331|121.5634
jiantan|捷運劍潭站|MRT Jiantan Station|25.0845|121.5252
shilin|捷運士林站(中正)|MRT Shilin Station (Zhongzheng)|25.0947|121.5262
soochow|東吳大學(錢穆故居)|Soochow University (Ch'ien Mu House)|25.0966|121.5433
palace|故宮博物院|National Palace Museum|25.1005|121.5494
yangmingshan|陽明山|Yangmingshan|25.1551|121.5470
neihu|內湖科技園區(瑞光路)|Neihu Technology Park (Ruiguang Rd.)|25.0790|121.5702
taipei-bus|臺北轉運站|Taipei Bus Station|25.0492|121.5186
sanchong|三重|Sanchong|25.0745|121.4930
linkou|林口長庚醫院|Linkou Chang Gung Memorial Hospital|25.0612|121.3676
jiaoxi|礁溪轉運站|Jiaoxi Transfer Station|24.8303|121.7757
yilan|宜蘭轉運站|Yilan Transfer Station|24.7512|121.7593
luodong|羅東轉運站|Luodong Transfer Station|24.6786|121.7758
taichung|臺中車站(臺灣大道)|Taichung Station (Taiwan Blvd.)|24.1384|120.6846
second-market|第二市場|Second Market|24.1428|120.6790
science|科博館|National Museum of Natural Science|24.1556|120.6637
taichung-hall|市政府|Taichung City Hall|24.1627|120.6495
chaoma|秋紅谷(朝陽橋)|Maple Garden (Chaoyang Bridge)|24.1683|120.6390
tunghai|榮總/東海大學|Veterans General Hospital/Tunghai University|24.1819|120.6039
providence|靜宜大學|Providence University|24.2258|120.5772
kaohsiung|高雄車站(站東)|Kaohsiung Station (East)|22.6388|120.3040
formosa|捷運美麗島站|MRT Formosa Boulevard Station|22.6313|120.3014
love-river|高雄歷史博物館|Kaohsiung Museum of History|22.6268|120.2872
pier-2|駁二藝術特區|Pier-2 Art Center|22.6203|120.2818
"""

EAST_WEST_ROADS = (
    *(("民族", "Minzu", 25.0683), ("民權", "Minquan", 25.0625), ("民生", "Minsheng", 25.0579)),
    *(("長春", "Changchun", 25.0548), ("長安", "Chang'an", 25.0485), ("市民", "Civic", 25.0451)),
    *(("濟南", "Jinan", 25.0404), ("仁愛", "Ren'ai", 25.0379), ("信義", "Xinyi", 25.0334)),
    ("和平", "Heping", 25.0260),
)
NORTH_SOUTH_ROADS = (
    *(
        ("杭州", "Hangzhou", 121.5258),
        ("金山", "Jinshan", 121.5285),
        ("新生", "Xinsheng", 121.5329),
    ),
    *(("建國", "Jianguo", 121.5372), ("龍江", "Longjiang", 121.5405), ("復興", "Fuxing", 121.5439)),
    *(("敦化", "Dunhua", 121.5489), ("安和", "Anhe", 121.5530), ("光復", "Guangfu", 121.5576)),
    ("基隆", "Keelung", 121.5618),
)


def build_stops() -> dict[str, FakeStation]:
    """Return the named stops, then 100 intersections in the order of a winding route."""
    rows = [line.split("|") for line in NAMED_STOPS.strip().splitlines()]
    for index, (road_zh, road_en, lat) in enumerate(EAST_WEST_ROADS):
        for cross_zh, cross_en, lon in NORTH_SOUTH_ROADS[:: -1 if index % 2 else 1]:
            names = [f"{road_zh}{cross_zh}路口", f"{road_en} & {cross_en} Intersection"]
            rows.append([f"grid-{len(rows)}", *names, str(lat), str(lon)])
    return {
        key: FakeStation(str(number), name_zh, name_en, float(lat), float(lon))
        for number, (key, name_zh, name_en, lat, lon) in enumerate(rows, 101)
    }


STOPS = build_stops()
GRID_KEYS = " ".join(key for key in STOPS if key.startswith("grid-"))
