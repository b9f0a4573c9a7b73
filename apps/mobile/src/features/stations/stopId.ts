/** Splits `TRA:1000`. A malformed ID gives parts that the server rejects. */
export function parseStopId(stopId: string): { operator: string; stationId: string } {
  const [operator = '', stationId = stopId] = stopId.split(':');
  return { operator, stationId };
}
