import type { Schemas } from '../../api/client';
import type { StationSummary } from '../stations/StationRow';

export type SearchResult =
  | { kind: 'station'; id: string; station: StationSummary }
  | { kind: 'busRoute' | 'coachRoute'; id: string; route: Schemas['BusRouteSummary'] }
  | { kind: 'busStop'; id: string; stop: Schemas['BusStopSummary'] }
  | { kind: 'bikeStation'; id: string; station: Schemas['BikeStationSummary'] };

export type ResultKind = SearchResult['kind'];

export function getResultKey({ kind, id }: SearchResult): string {
  return `${kind}/${id}`;
}

export function toStationResult(station: StationSummary): SearchResult {
  return { kind: 'station', id: station.stopId, station };
}

export function listResults(response: Schemas['SearchResults'], kind: ResultKind): SearchResult[] {
  switch (kind) {
    case 'station':
      return response.stations.map(toStationResult);
    case 'busRoute':
      return response.busRoutes.map((route) => ({ kind, id: route.id, route }));
    case 'coachRoute':
      return response.coachRoutes.map((route) => ({ kind, id: route.id, route }));
    case 'busStop':
      return response.busStops.map((stop) => ({ kind, id: stop.stopId, stop }));
    case 'bikeStation':
      return response.bikeStations.map((station) => ({ kind, id: station.id, station }));
  }
}
