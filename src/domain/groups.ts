/** Lists by key, none of which is empty. Hermes has no `Map.groupBy`. */
export type Groups<Key, Item> = Map<Key, [Item, ...Item[]]>;

export function addToGroup<Key, Item>(
  groups: Groups<Key, Item>,
  key: Key,
  item: Item,
): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}
