import { fold } from '@/contract/fold';
import type { Position } from '@/contract/shapes';

/** A name as it is searched: "St. Étienne" and "saint-etienne" have the same key. */
export function keyOf(name: string): string {
  return fold(name)
    .replace(/'s\b/g, 's')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim()
    .replace(/\b(?:st(e?)(?= \D)|sankt\b)/g, 'saint$1');
}

/** A key from each of its words on: "rua do sol", "do sol" and "sol". */
export function phrasesOf(key: string): string[] {
  const words = key.split(' ').filter(Boolean);
  return words.map((_, from) => words.slice(from).join(' '));
}

const CELLS_A_DEGREE = 4;
const COLUMNS = 360 * CELLS_A_DEGREE;

function cellAt({ lat, lng }: Position, rowsNorth: number, columnsEast: number): number {
  const row = Math.floor((lat + 90) * CELLS_A_DEGREE) + rowsNorth;
  const column = Math.floor((lng + 180) * CELLS_A_DEGREE) + columnsEast;
  return row * COLUMNS + ((column + COLUMNS) % COLUMNS);
}

/** The square of the map, some 25 km across, that holds a position. */
export function cellOf(position: Position): number {
  return cellAt(position, 0, 0);
}

export function cellsAround(position: Position): number[] {
  const steps = [-1, 0, 1];
  return steps.flatMap((north) => steps.map((east) => cellAt(position, north, east)));
}
