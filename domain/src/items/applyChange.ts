import type { Change } from './schemas';

type Row = { id: string };

/** The copy brought up to date, or null if a change was missed. Untouched rows keep their identity. */
export function applyChange<Item extends { revision: number }>(item: Item, change: Change): Item | null {
  if (change.revision <= item.revision) return item;
  if (!change.patch || change.revision !== item.revision + 1) return null;

  const { fields, rows = {}, removed = {} } = change.patch;
  const next: Record<string, unknown> = { ...item, ...fields, revision: change.revision };
  for (const name of new Set([...Object.keys(rows), ...Object.keys(removed)])) {
    const byId = new Map((next[name] as Row[]).map((row) => [row.id, row]));
    for (const row of rows[name] ?? []) byId.set(row.id, row);
    for (const id of removed[name] ?? []) byId.delete(id);
    next[name] = [...byId.values()];
  }
  return next as Item;
}
