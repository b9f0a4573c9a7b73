/** A metro system as a diagram, in made-up positions that TransitMap can pan and zoom. */
import type { Schemas } from '../../api/client';
import { createProjection, getPositionAt, type Point } from '../../geo/camera';
import type { Position } from '../../services/location';
import type { MapLine } from '../../services/map';
import { layOutSchematic, routeEdge, type Edge } from './schematic';

type Station = Schemas['Station'];

/** At this camera, neighbouring stations are `STATION_SPACING` points apart. */
const DIAGRAM_CAMERA = { lat: 24, lon: 121, zoom: 13 };
const STATION_SPACING = 56;
const LINE_WIDTH = 5;
const WALK_WIDTH = 3;

/** From this zoom level on, there is room for every station's code. */
export const CODE_MIN_ZOOM = DIAGRAM_CAMERA.zoom - 0.5;

export interface DiagramStation extends Position {
  /** One for each line that calls here. */
  stops: [Station, ...Station[]];
  colorHex: string | undefined;
}

/** Stops are one station if they have an interchange and the same name. */
function groupStops(stops: Station[]): DiagramStation['stops'][] {
  const groups: DiagramStation['stops'][] = [];
  for (const stop of stops) {
    const group = groups.find(([first]) =>
      first.interchanges.some(
        ({ stopId }) => stopId === stop.stopId && stop.nameZh === first.nameZh,
      ),
    );
    if (group) group.push(stop);
    else groups.push([stop]);
  }
  return groups;
}

function listEdges(nodeIndexes: number[]): Edge[] {
  return nodeIndexes.slice(1).map((nodeIndex, index) => [nodeIndexes[index]!, nodeIndex]);
}

function removeDuplicateEdges(edges: Edge[]): Edge[] {
  const entries = edges.map((edge) => [`${Math.min(...edge)}/${Math.max(...edge)}`, edge] as const);
  return [...new Map(entries).values()].filter(([start, end]) => start !== end);
}

function toDiagramPosition({ x, y }: Point): Position {
  return getPositionAt(DIAGRAM_CAMERA, { x: x * STATION_SPACING, y: y * STATION_SPACING });
}

export function buildMetroDiagram(
  network: Schemas['Network'],
  operators: Schemas['Operator'][],
  walkColorHex: string,
): { stations: DiagramStation[]; lines: MapLine[] } {
  const lines = network.lines.filter(({ operator }) => operators.includes(operator));
  const groups = groupStops(
    network.stations.filter(({ operator }) => operators.includes(operator)),
  );
  const indexByStopId = new Map(
    groups.flatMap((stops, index) => stops.map(({ stopId }) => [stopId, index] as const)),
  );
  const findIndexes = (stopIds: string[]): number[] =>
    stopIds.flatMap((stopId) => indexByStopId.get(stopId) ?? []);
  const lineEdges = lines.map(({ operator, stationIds }) =>
    listEdges(findIndexes(stationIds.map((stationId) => `${operator}:${stationId}`))),
  );
  const walkEdges = removeDuplicateEdges(
    groups.flatMap(([stop], index) =>
      findIndexes(stop.interchanges.map(({ stopId }) => stopId)).map((other): Edge => [
        index,
        other,
      ]),
    ),
  );

  const [origin = DIAGRAM_CAMERA] = groups[0] ?? [];
  const project = createProjection({ lat: origin.lat, lon: origin.lon, zoom: DIAGRAM_CAMERA.zoom });
  const truePoints = groups
    .map(([stop]) => project(stop))
    .map(({ x, y }) => ({ x: x / STATION_SPACING, y: y / STATION_SPACING }));
  const points = layOutSchematic(
    truePoints,
    removeDuplicateEdges([...lineEdges.flat(), ...walkEdges]),
  );
  const traceEdges = (edges: Edge[]): number[][] =>
    edges
      .flatMap(([start, end]) => [points[start]!, ...routeEdge(points[start]!, points[end]!)])
      .map(toDiagramPosition)
      .map(({ lon, lat }) => [lon, lat]);

  return {
    stations: groups.map((stops, index) => ({
      ...toDiagramPosition(points[index]!),
      stops,
      colorHex: lines.find(({ id }) => stops[0].lineIds.includes(id))?.colorHex,
    })),
    lines: [
      ...walkEdges.map((edge) => ({
        id: `walk/${edge.join('/')}`,
        coordinates: traceEdges([edge]),
        colorHex: walkColorHex,
        width: WALK_WIDTH,
        isDashed: true,
      })),
      ...lines.map(({ id, colorHex }, index) => ({
        id,
        coordinates: traceEdges(lineEdges[index]!),
        colorHex,
        width: LINE_WIDTH,
      })),
    ],
  };
}
