/** Throws on an unknown `id`: references within bundled content always resolve. */
export function findById<Item extends { id: string | number }>(
  items: readonly Item[],
  id: Item['id']
): Item {
  const item = items.find(candidate => candidate.id === id);
  if (!item) throw new Error(`No bundled content has id ${id}`);
  return item;
}
