import { getEnclosingBounds } from '../../geo/camera';
import type { Position } from '../../services/location';

const CELL_SIZE_DEG = 0.01;
// A degree of longitude is longer than this everywhere in Taiwan, so a margin errs on the wide side.
const MIN_METRES_PER_DEGREE = 99_000;

/** Returns every item within the index's margin of `position`, and some beyond it. */
export type GridIndex<Item> = (position: Position) => readonly Item[];

function toCell(degrees: number): number {
  return Math.floor(degrees / CELL_SIZE_DEG);
}

export function buildGridIndex<Item>(
  items: readonly Item[],
  getPositions: (item: Item) => Position[],
  marginM: number,
): GridIndex<Item> {
  const marginDeg = marginM / MIN_METRES_PER_DEGREE;
  const cells = new Map<string, Item[]>();
  for (const item of items) {
    const { south, west, north, east } = getEnclosingBounds(getPositions(item));
    for (let row = toCell(south - marginDeg); row <= toCell(north + marginDeg); row++) {
      for (let column = toCell(west - marginDeg); column <= toCell(east + marginDeg); column++) {
        const key = `${row},${column}`;
        const cell = cells.get(key) ?? [];
        cell.push(item);
        cells.set(key, cell);
      }
    }
  }
  return ({ lat, lon }) => cells.get(`${toCell(lat)},${toCell(lon)}`) ?? [];
}
