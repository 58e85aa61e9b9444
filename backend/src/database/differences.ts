import { isDeepStrictEqual } from 'node:util';

/** What it takes to turn the rows `before` into the rows `after`. */
export function differences<Row extends { id: string }>(
  before: Row[],
  after: Row[],
): { added: Row[]; changed: Row[]; removedIds: string[] } {
  const left = new Map(before.map((row) => [row.id, row]));
  const added = after.filter(({ id }) => !left.has(id));
  const changed = after.filter((row) => left.has(row.id) && !isDeepStrictEqual(row, left.get(row.id)));
  for (const { id } of after) left.delete(id);
  return { added, changed, removedIds: [...left.keys()] };
}
