import gzip
import json

import msgspec

from daohang.fares.importer import decode_tra_attachment
from daohang.fares.tra_tariff import estimate_fare_tables
from daohang.rail.payloads import StationOfLinePayload


def build_pair_fare(price, **ticket):
    return {
        "OriginStationID": "1000",
        "DestinationStationID": "1210",
        "TrainType": 3,
        "Fares": [{"TicketType": 1, "FareClass": 1, "Price": price, **ticket}],
    }


def decode_amounts(*rows):
    [table] = decode_tra_attachment(gzip.compress(json.dumps({"ODFares": rows}).encode()))
    return table.amounts


def estimate_amount(table_id, *lines):
    """Return the fare between the first two station IDs. Each line maps IDs to kilometres."""
    orders = [
        {
            "LineID": "L",
            "Stations": [
                {"Sequence": 0, "StationID": station_id, "CumulativeDistance": distance_km}
                for station_id, distance_km in line.items()
            ],
        }
        for line in lines
    ]
    tables = estimate_fare_tables(msgspec.convert(orders, list[StationOfLinePayload]))
    return next(table for table in tables if table.id == table_id).amounts[1]


def test_published_fare_is_that_of_the_short_way_round_the_island():
    assert decode_amounts(build_pair_fare(1932), build_pair_fare(253)) == [0, 253, 253, 0]


def test_concession_fare_is_ignored():
    assert decode_amounts(build_pair_fare(253), build_pair_fare(127, FareClass=3))[1] == 253


def test_estimated_fare_is_that_of_the_short_way_round_the_island():
    west, east = {"1000": 0, "1210": 78.1}, {"1210": 0, "7000": 603.5, "1000": 797.8}

    assert estimate_amount("TRA:tze-chiang", west, east) == 253


def test_rate_falls_with_distance():
    assert estimate_amount("TRA:tze-chiang", {"1000": 0, "4400": 371.4}) == 994


def test_short_ride_is_charged_as_ten_kilometres():
    assert estimate_amount("TRA:local", {"1000": 0, "1020": 7.2}) == 22


def test_unconnected_stations_have_no_fare():
    assert estimate_amount("TRA:local", {"1000": 0, "3000": 5}, {"2000": 0, "4000": 5}) == 0
