/** Sorts a copy by descending score. Equal scores keep their order. */
export function sortByScore<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item[] {
  return items
    .map((item, index) => ({ item, index, score: getScore(item) }))
    .sort((first, second) => second.score - first.score || first.index - second.index)
    .map(({ item }) => item);
}

/** Replaces the element that has the same `key` as `item`, or appends `item`. */
export function upsertItem<Item>(items: readonly Item[], item: Item, key: keyof Item): Item[] {
  return items.some((existing) => existing[key] === item[key])
    ? items.map((existing) => (existing[key] === item[key] ? item : existing))
    : [...items, item];
}

export function insertItem<Item>(items: readonly Item[], item: Item, index: number): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** Looks up bundled content, where a missing key is a programming error. */
export function createLookup<Item, Key extends keyof Item>(
  items: readonly Item[],
  key: Key,
  parameterName: string,
): (value: Item[Key]) => Item {
  const itemsByKey = new Map(items.map((item) => [item[key], item]));
  return (value) => {
    const item = itemsByKey.get(value);
    if (!item) throw new Error(`Unknown ${parameterName} "${String(value)}"`);
    return item;
  };
}
