/** Hermes has no `Map.groupBy`. Groups and their items keep the order of `items`. */
export function groupItems<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const group = groups.get(getKey(item));
    if (group) group.push(item);
    else groups.set(getKey(item), [item]);
  }
  return groups;
}

/** Replaces the item that has the id of `item`, or appends `item`. */
export function upsertItem<Item extends { id: string }>(
  items: readonly Item[],
  item: Item,
): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map((existingItem) => (existingItem.id === item.id ? item : existingItem))
    : [...items, item];
}

export function removeItem<Item extends { id: string }>(
  items: readonly Item[],
  itemId: string,
): Item[] {
  return items.filter(({ id }) => id !== itemId);
}
