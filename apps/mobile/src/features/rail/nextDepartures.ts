/** A saved station's next trains in one shape for every operator. */
import type { ApiClient, Schemas } from '../../api/client';
import type { ApiQueryOptions } from '../../api/useApiQuery';
import type { LiveResponse } from '../../components/DataStatusBanner';
import type { StationTarget } from '../favorites/store';
import { hasExactTime, matchesFilter } from '../metro/metroServices';
import { getMetroBoardOptions } from '../metro/queries';
import { isMetroStop } from '../stations/stopId';
import type { Call, Departure } from './calls';
import { getRailwayBoardOptions, type RailwayBoardData } from './queries';
import { servesDestination } from './thsr';

type StationSelection = Pick<StationTarget, 'refId' | 'direction' | 'destinationId'>;
type StationBoard = RailwayBoardData | Schemas['MetroBoard'];

export interface NextDeparture extends Call, Pick<Departure, 'route' | 'destination' | 'platform'> {
  /** Null on a metro. */
  trainNo: string | null;
  /** If set, the line has no timetable and the times are rough: show this instead. */
  headway: Schemas['MetroHeadway'] | null;
}

export function getStationBoardOptions(stopId: string): ApiQueryOptions<StationBoard> {
  return isMetroStop(stopId) ? getMetroBoardOptions(stopId) : getRailwayBoardOptions(stopId);
}

/** The running trains of `selection`, soonest first, as of the board's request. */
export function listNextDepartures(
  board: StationBoard,
  selection: StationSelection,
): NextDeparture[] {
  if ('services' in board) return listMetroDepartures(board, selection);
  return board.departures
    .filter((row) => !selection.direction || row.direction === selection.direction)
    .filter((row) => row.status !== 'cancelled' && servesDestination(row, selection.destinationId))
    .map((row) => ({ ...row, headway: null }));
}

function listMetroDepartures(
  board: Schemas['MetroBoard'],
  selection: StationSelection,
): NextDeparture[] {
  return board.departures.flatMap((departure) => {
    const service = board.services.find(({ id }) => id === departure.serviceId);
    if (!service || (selection.destinationId && !matchesFilter(service, selection))) return [];
    return {
      route: service.route,
      // A loop's destination says nothing about its direction.
      destination: service.isLoop ? service.nextStation : service.destination,
      scheduledTime: departure.scheduledTime,
      estimatedTime: departure.estimatedTime,
      // A countdown belongs to no particular scheduled train, so it shows no delay.
      status: 'scheduled',
      delayMin: null,
      trainNo: null,
      platform: null,
      headway: hasExactTime(departure) ? null : service.headway,
    };
  });
}

export async function loadNextDepartures(
  api: ApiClient,
  selection: StationSelection,
): Promise<LiveResponse & { departures: NextDeparture[] }> {
  const board = await getStationBoardOptions(selection.refId).load(api);
  const { liveStatus, updatedAt } = board;
  return { liveStatus, updatedAt, departures: listNextDepartures(board, selection) };
}
