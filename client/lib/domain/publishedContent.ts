/** Returns the items of every page once, without those that expired after they were loaded. */
export function listCurrentItems<Item extends { id: string; expiresAt: string | null }>(
  pages: { items: Item[] }[],
  now: Date,
): Item[] {
  const itemsById = new Map(pages.flatMap(({ items }) => items).map((item) => [item.id, item]));
  return [...itemsById.values()].filter(({ expiresAt }) => !expiresAt || new Date(expiresAt) > now);
}
