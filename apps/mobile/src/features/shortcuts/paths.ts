import type { FavoriteTarget } from '../favorites/store';

function buildPath(
  prefix: string,
  id: string,
  parameters: Record<string, string | number | undefined> = {},
): string {
  const query = Object.entries(parameters)
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
    .join('&');
  return `${prefix}/${encodeURIComponent(id)}${query && `?${query}`}`;
}

export function getStationPath(stopId: string): string {
  return buildPath('stations', stopId);
}

/** The deep link to a favourite's board, with its saved direction. */
export function getFavoritePath(target: FavoriteTarget): string {
  switch (target.type) {
    case 'station': {
      const { direction, destinationId } = target;
      return buildPath('stations', target.refId, { direction, destinationId });
    }
    case 'route': {
      const { direction, stop } = target;
      return buildPath('bus/routes', target.refId, { direction, stopId: stop?.stopId });
    }
    case 'busStop':
      return buildPath('bus/stops', target.refId);
    case 'bike':
      return buildPath('bikes', target.refId);
  }
}
