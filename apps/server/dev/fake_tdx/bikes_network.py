"""Bike stations in every city that TDX covers."""

from dataclasses import dataclass

from dev.fake_tdx.wire import FakeStation

# city | ID | Chinese name | English name | lat | lon | trait
TABLE = """
Taipei|TPE01|捷運臺北車站(M8出口)|MRT Taipei Main Sta. (Exit M8)|25.0459|121.5176|electric
Taipei|TPE02|臺北轉運站|Taipei Bus Station|25.0490|121.5186|
Taipei|TPE03|捷運善導寺站(1號出口)|MRT Shandao Temple Sta. (Exit 1)|25.0450|121.5222|electric
Taipei|TPE04|二二八和平公園|228 Peace Memorial Park|25.0427|121.5152|suspended
Taipei|TPE05|捷運北門站(3號出口)|MRT Beimen Sta. (Exit 3)|25.0500|121.5106|noDockCount
Taipei|TPE06|捷運中山站(2號出口)|MRT Zhongshan Sta. (Exit 2)|25.0523|121.5208|empty
Taipei|TPE07|捷運西門站(3號出口)|MRT Ximen Sta. (Exit 3)|25.0418|121.5087|full
Taipei|TPE08|華山文創園區|Huashan 1914 Creative Park|25.0437|121.5285|electric
Taipei|TPE09|臺大醫院兒童醫療大樓|National Taiwan University Children's Hospital|25.0441|121.5192|
Taipei|TPE10|捷運中正紀念堂站|MRT Chiang Kai-Shek Memorial Hall Sta.|25.0329|121.5183|
Taipei|TPE11|捷運市政府站(3號出口)|MRT Taipei City Hall Sta. (Exit 3)|25.0409|121.5679|electric
Taipei|TPE12|捷運公館站(2號出口)|MRT Gongguan Sta. (Exit 2)|25.0148|121.5345|
NewTaipei|NWT01|板橋車站|Banqiao Station|25.0136|121.4630|electric
NewTaipei|NWT02|捷運頂溪站(1號出口)|MRT Dingxi Sta. (Exit 1)|25.0132|121.5153|
NewTaipei|NWT03|捷運三重站|MRT Sanchong Sta.|25.0557|121.4843|moovo
NewTaipei|NWT04|捷運菜寮站|MRT Cailiao Sta.|25.0600|121.4918|moovo
NewTaipei|NWT05|捷運淡水站|MRT Tamsui Sta.|25.1680|121.4450|
Taoyuan|TAO01|桃園火車站(前站)|Taoyuan Railway Station (Front)|24.9897|121.3132|electric
Taoyuan|TAO02|中壢火車站(前站)|Zhongli Railway Station (Front)|24.9540|121.2250|
Hsinchu|HSZ01|新竹火車站(前站)|Hsinchu Railway Station (Front)|24.8022|120.9712|
HsinchuCounty|HSQ01|高鐵新竹站|THSR Hsinchu Station|24.8077|121.0397|electric
MiaoliCounty|MIA01|苗栗火車站(西站)|Miaoli Railway Station (West)|24.5700|120.8218|
Taichung|TXG01|臺中火車站(建國路)|Taichung Railway Station (Jianguo Rd.)|24.1380|120.6858|electric
Taichung|TXG02|臺中公園|Taichung Park|24.1436|120.6838|
Taichung|TXG03|國立自然科學博物館|National Museum of Natural Science|24.1560|120.6655|
ChanghuaCounty|CHA01|彰化火車站|Changhua Railway Station|24.0813|120.5390|moovo
ChanghuaCounty|CHA02|八卦山大佛|Baguashan Great Buddha|24.0790|120.5490|moovo
YunlinCounty|YUN01|斗六火車站|Douliu Railway Station|23.7114|120.5414|moovo
Chiayi|CYI01|嘉義火車站|Chiayi Railway Station|23.4790|120.4417|electric
ChiayiCounty|CYQ01|高鐵嘉義站|THSR Chiayi Station|23.4590|120.3237|
Tainan|TNN01|臺南火車站(前站)|Tainan Railway Station (Front)|22.9973|120.2120|electric
Tainan|TNN02|赤崁樓|Chihkan Tower|22.9972|120.2028|
Kaohsiung|KHH01|高雄火車站|Kaohsiung Main Station|22.6390|120.3020|electric
Kaohsiung|KHH02|捷運美麗島站(1號出口)|KRT Formosa Boulevard Sta. (Exit 1)|22.6316|120.3015|
Kaohsiung|KHH03|駁二藝術特區|The Pier-2 Art Center|22.6200|120.2816|
PingtungCounty|PIF01|屏東火車站|Pingtung Railway Station|22.6693|120.4862|
TaitungCounty|TTT01|臺東火車站|Taitung Railway Station|22.7933|121.1232|
"""


@dataclass(frozen=True)
class FakeBikeStation(FakeStation):
    city: str
    trait: str


def parse_station(line: str) -> FakeBikeStation:
    city, station_id, name_zh, name_en, lat, lon, trait = line.split("|")
    return FakeBikeStation(station_id, name_zh, name_en, float(lat), float(lon), city, trait)


STATIONS = [parse_station(line) for line in TABLE.strip().splitlines()]
