"""From a query to labelled plans."""

from dataclasses import replace
from datetime import date

from daohang.clock import ONE_DAY
from daohang.geometry import measure_distance_m
from daohang.planner.access import find_access, list_station_links
from daohang.planner.journeys import Journey, delay_journey
from daohang.planner.layers import get_day_start, get_operating_day
from daohang.planner.legs import build_plan
from daohang.planner.network import PlannerNetwork
from daohang.planner.options import MAX_OPTION_COUNT, label_options, select_options
from daohang.planner.query import PlanQuery
from daohang.planner.schemas import EmptyReason, PlanResults
from daohang.planner.search import Search, collect_journeys
from daohang.planner.streets import StreetLink, add_detour_m, measure_walk_sec
from daohang.timetable.entities import Stop
from daohang.timetable.overlay import TIMETABLE_ONLY, Overlay

WALK_ONLY_M = 500
MAX_DIRECT_WALK_M = 2000
# The night's last runs arrive within this time after the operating day ends.
LAST_ARRIVAL_MARGIN_SEC = 8 * 3600


def describe_options(
    query: PlanQuery, overlay: Overlay, options: list[Journey], empty_reason: EmptyReason | None
) -> PlanResults:
    options = sorted(options, key=lambda option: (option.depart_at, option.arrive_at))
    # The last trips are a sequence, not rivals.
    rivals = [] if query.time_mode == "lastTrip" and not empty_reason else options
    labels = label_options(rivals, is_backward=query.time_mode == "arriveBy")
    return PlanResults(
        **dict(overlay.describe_source()),
        plans=[build_plan(query, overlay, option, labels.get(option, [])) for option in options],
        empty_reason=empty_reason,
    )


def find_options(
    network: PlannerNetwork, overlay: Overlay, query: PlanQuery
) -> tuple[list[Journey], EmptyReason | None]:
    walk = build_direct_walk(network, query)
    if walk and walk.walk_m <= WALK_ONLY_M:
        return [walk], None
    journeys, empty_reason = find_journeys(network, overlay, query)
    if walk and empty_reason:
        return [walk], None
    if walk:
        journeys = [journey for journey in journeys if is_better_than_walk(journey, walk)]
    is_backward = query.time_mode != "departAt" and not empty_reason
    required = [journey for journey in journeys if journey.id == query.plan_id]
    if query.plan_id and not required:
        required = find_scheduled_plan(network, overlay, query)
    if walk and (query.time_mode != "lastTrip" or not journeys):
        required.append(walk)
    options = dict.fromkeys([*required, *select_options(journeys, is_backward)])
    return list(options)[:MAX_OPTION_COUNT], empty_reason


def find_scheduled_plan(
    network: PlannerNetwork, overlay: Overlay, query: PlanQuery
) -> list[Journey]:
    """Return the plan `query.plan_id` if it can be ridden, though delays let others overtake it."""
    for journey in find_journeys(network, TIMETABLE_ONLY, query)[0]:
        if journey.id == query.plan_id and not journey.is_cancelled(overlay):
            delays_sec = [overlay.get_delay_sec(item.board.run) for item in journey.segments]
            if delayed_journey := delay_journey(journey, delays_sec):
                return [delayed_journey]
    return []


def find_journeys(
    network: PlannerNetwork, overlay: Overlay, query: PlanQuery
) -> tuple[list[Journey], EmptyReason | None]:
    """Search from the usual walking radius, then from the extended one."""
    for is_extended in (False, True):
        origin, destination = (
            find_access(network.graph, query, endpoint, street_mode, is_extended)
            for endpoint, street_mode in (
                (query.origin, query.first_mile_mode),
                (query.destination, query.last_mile_mode),
            )
        )
        if len(origin.nodes) and len(destination.nodes):
            search = Search(
                network=network,
                layers=[],
                origin=origin,
                destination=destination,
                modes=query.modes,
                walking_speed=query.walking_speed,
                instant=query.instant,
                is_backward=query.time_mode == "arriveBy",
            )
            journeys, has_ended = search_days(search, overlay, query)
            if journeys:
                return journeys, "serviceEnded" if has_ended else None
    if not len(origin.nodes):
        return [], "noStopNearOrigin"
    return [], "noService" if len(destination.nodes) else "noStopNearDestination"


def search_days(search: Search, overlay: Overlay, query: PlanQuery) -> tuple[list[Journey], bool]:
    """Search the query's operating day, then the adjoining one too.

    Return the journeys, and whether they all leave after the query's operating day.
    """
    day = get_operating_day(query.instant)
    day_end = get_day_start(day + ONE_DAY)

    def collect(days: list[date], base: Search = search) -> list[Journey]:
        layers = search.network.list_layers(days, overlay)
        return collect_journeys(replace(base, layers=layers), query.plan_id is not None)

    if query.time_mode == "lastTrip":
        last_search = replace(search, instant=day_end + LAST_ARRIVAL_MARGIN_SEC, is_backward=True)
        journeys = [item for item in collect([day], last_search) if item.depart_at >= query.instant]
    else:
        journeys = collect([day])
    if journeys := drop_overnight_waits(journeys):
        return journeys, False
    if search.is_backward:
        journeys = collect([day - ONE_DAY, day])
        return drop_overnight_waits(journeys) or journeys, False
    journeys = collect([day, day + ONE_DAY])
    if tonight := [item for item in drop_overnight_waits(journeys) if item.depart_at < day_end]:
        return tonight, False
    if tomorrow := collect([day + ONE_DAY], replace(search, instant=day_end)):
        return tomorrow, True
    # The trip cannot be made within one day.
    return journeys, all(journey.depart_at >= day_end for journey in journeys)


def drop_overnight_waits(journeys: list[Journey]) -> list[Journey]:
    return [journey for journey in journeys if not journey.has_overnight_wait]


def build_direct_walk(network: PlannerNetwork, query: PlanQuery) -> Journey | None:
    distance_m = int(add_detour_m(measure_distance_m(query.origin, query.destination)))
    if distance_m > MAX_DIRECT_WALK_M:
        return None
    link = StreetLink("walk", distance_m, int(measure_walk_sec(distance_m, query.walking_speed)))
    if isinstance(query.origin, Stop) and isinstance(query.destination, Stop):
        links = list_station_links(network.graph, query, query.origin)
        station_link = links.get(network.graph.nodes[query.destination])
        link = station_link if station_link and station_link.duration_sec else link
    depart_at = query.instant - (link.duration_sec if query.time_mode == "arriveBy" else 0)
    return Journey(network.price_rides, depart_at, depart_at + link.duration_sec, [], [link])


def is_better_than_walk(journey: Journey, walk: Journey) -> bool:
    """Test whether riding saves time and steps, and is worth waiting for."""
    wait_sec = max(journey.depart_at - walk.depart_at, walk.arrive_at - journey.arrive_at)
    is_shorter = journey.duration_sec < walk.duration_sec and journey.walk_m < walk.walk_m
    return is_shorter and wait_sec < 2 * walk.duration_sec
