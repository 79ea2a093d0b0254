type KeyOf<T> = (item: T) => string | number;

/** A sorted copy. ISO times and days sort as text, so nothing is parsed. */
export function ascending<T>(items: readonly T[], keyOf: KeyOf<T>): T[] {
  return items
    .map((item) => ({ item, key: keyOf(item) }))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
    .map(({ item }) => item);
}

export function descending<T>(items: readonly T[], keyOf: KeyOf<T>): T[] {
  return ascending(items, keyOf).reverse();
}

/** `Map.groupBy`, which Node 20 lacks. */
export function groupBy<T, Key>(
  items: readonly T[],
  keyOf: (item: T) => Key,
): Map<Key, [T, ...T[]]> {
  const groups = new Map<Key, [T, ...T[]]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
