export function tally<Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key,
  weightOf: (item: Item) => number = () => 1,
): Map<Key, number> {
  const counts = new Map<Key, number>();
  for (const item of items) {
    const key = keyOf(item);
    counts.set(key, (counts.get(key) ?? 0) + weightOf(item));
  }
  return counts;
}

export function commonest<Key>(counts: Map<Key, number>): Key | undefined {
  let best: [Key, number] | undefined;
  for (const entry of counts) if (!best || entry[1] > best[1]) best = entry;
  return best?.[0];
}

export const shareOf = <Item>(items: Item[], holds: (item: Item) => unknown): number =>
  items.length === 0 ? 0 : items.filter(holds).length / items.length;

export const median = (values: number[]): number => Float64Array.from(values).sort()[values.length >> 1] ?? 0;

export const rounded = (value: number, step: number): number => Math.round(value / step) * step;
