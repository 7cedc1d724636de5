/** Values that are compared in turn: numbers by size, and strings by UTF-16 code unit. */
export type SortKey = readonly (string | number)[];

function compareKeys(first: SortKey, second: SortKey): number {
  for (let index = 0; index < first.length; index++) {
    const firstValue = first[index] ?? 0;
    const secondValue = second[index] ?? 0;
    if (firstValue !== secondValue) return firstValue < secondValue ? -1 : 1;
  }
  return 0;
}

/**
 * Sorts a copy of `items`; items with equal keys keep their order. Each key is computed once,
 * and no comparison uses `Intl.Collator`, which is a native call on Hermes.
 */
export function sortByKey<Item>(items: readonly Item[], getKey: (item: Item) => SortKey): Item[] {
  return items
    .map((item, index) => ({ item, index, key: getKey(item) }))
    .sort((first, second) => compareKeys(first.key, second.key) || first.index - second.index)
    .map(({ item }) => item);
}
