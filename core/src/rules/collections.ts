export function splitIntoChunks<Item>(items: Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_unused, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** `Map.groupBy`, which Node 20 lacks. Keys and items keep the order of `items`. */
export function groupBy<Item, Key>(
  items: Item[],
  getKey: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Removes `values` from `selection` if it contains all of them; otherwise appends them. */
export function toggleValues<Value>(selection: Value[], values: Value[]): Value[] {
  const selectedValues = new Set(selection);
  const areAllSelected = values.every((value) => selectedValues.has(value));
  for (const value of values) selectedValues.delete(value);
  return areAllSelected ? [...selectedValues] : [...selectedValues, ...values];
}
