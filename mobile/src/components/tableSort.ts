export type SortValue = string | number | null;

/** Sorts a copy of `items`. Null sorts last in both directions. */
export function sortByValue<Item>(
  items: Item[],
  getValue: (item: Item) => SortValue,
  isDescending: boolean,
): Item[] {
  const direction = isDescending ? -1 : 1;
  return [...items].sort((firstItem, secondItem) => {
    const first = getValue(firstItem);
    const second = getValue(secondItem);
    if (first === null || second === null) return Number(first === null) - Number(second === null);
    if (typeof first === 'number' && typeof second === 'number')
      return direction * (first - second);
    return direction * String(first).localeCompare(String(second));
  });
}
