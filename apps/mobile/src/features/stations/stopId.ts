/** Splits `TRA:1000`. A malformed ID gives parts that the server rejects. */
export function parseStopId(stopId: string): { operator: string; stationId: string } {
  const [operator = '', stationId = stopId] = stopId.split(':');
  return { operator, stationId };
}

const RAILWAY_OPERATORS = ['TRA', 'THSR', 'AFR'];

/** Light rail counts as metro, and so does an operator that a newer server adds. */
export function isMetroStop(stopId: string): boolean {
  return !RAILWAY_OPERATORS.includes(parseStopId(stopId).operator);
}
