/** Returns a Map, because keys from the network, such as `__proto__`, are unsafe in an object. */
export function groupByKey<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Keeps one item per key, at the index where that key first occurs. */
export function removeDuplicates<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string
): Item[] {
  const itemsByKey = new Map<string, Item>();
  for (const item of items) itemsByKey.set(getKey(item), item);
  return [...itemsByKey.values()];
}

export function splitIntoBatches<Item>(
  items: readonly Item[],
  batchSize: number
): Item[][] {
  const batches: Item[][] = [];
  for (let index = 0; index < items.length; index += batchSize) {
    batches.push(items.slice(index, index + batchSize));
  }
  return batches;
}

/** The first item with the greatest value. Items whose value is null are skipped. */
export function findMaxBy<Item>(
  items: Iterable<Item>,
  getValue: (item: Item) => number | null
): Item | undefined {
  let maxItem: Item | undefined;
  let maxValue = -Infinity;
  for (const item of items) {
    const value = getValue(item);
    if (value !== null && value > maxValue) {
      maxItem = item;
      maxValue = value;
    }
  }
  return maxItem;
}

/** The items that are in exactly one of the two sets. */
export function listSymmetricDifference<Item>(
  first: ReadonlySet<Item>,
  second: ReadonlySet<Item>
): Item[] {
  return [...first, ...second].filter(
    item => first.has(item) !== second.has(item)
  );
}

/** Every unordered pair of `items`, each in their order. */
export function listPairs<Item>(items: readonly Item[]): [Item, Item][] {
  return items.flatMap((first, index) =>
    items.slice(index + 1).map((second): [Item, Item] => [first, second])
  );
}
