/** Binary search for the first index from which `holds` is true of every item. */
export function firstIndex<Item>(sorted: readonly Item[], holds: (item: Item) => boolean): number {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (holds(sorted[middle] as Item)) high = middle;
    else low = middle + 1;
  }
  return low;
}

export function sortedByDay<Item>(items: readonly Item[], dayOf: (item: Item) => string): Item[] {
  return items.toSorted((a, b) => Number(dayOf(a) > dayOf(b)) - Number(dayOf(a) < dayOf(b)));
}
