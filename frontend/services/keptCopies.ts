import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';
import { cacheShelf } from '@/lib/cacheShelf';
import { accountKey } from '@/lib/server';
import { refusedAs } from './failure';

interface Copy {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

const WRITE_DELAY_MS = 300;
const prefixOf = (userId: string) => accountKey(userId, 'copy|');

// Copies can always be fetched again, so a shelf that fails must not stop the app.
const ignore = () => {};

/**
 * Fills an account's query cache from the device and keeps each answer there, a key apiece.
 * When the shelf is full, what was fetched longest ago goes. A query opts out with `meta: { keep: false }`.
 * Resolves to a function that stops it.
 */
export async function keepCopies(client: QueryClient, userId: string) {
  const prefix = prefixOf(userId);
  const sizes = await restore(client, prefix).catch(() => new Map<string, number>());
  const waiting = new Map<string, ReturnType<typeof setTimeout>>();

  function drop(key: string) {
    sizes.delete(key);
    cacheShelf.remove([key]).catch(ignore);
  }

  function store(key: string, { queryKey, state }: Query) {
    waiting.delete(key);
    if (state.data === undefined || refusedAs(state.error, 'not_found')) return drop(key);
    const json = JSON.stringify({
      queryKey,
      data: state.data,
      updatedAt: state.dataUpdatedAt,
    } satisfies Copy);
    if (json.length > cacheShelf.capacity * 0.75) return drop(key);
    sizes.delete(key);
    let total = [...sizes.values()].reduce((sum, size) => sum + size, json.length);
    for (const [oldest, size] of sizes) {
      if (total <= cacheShelf.capacity) break;
      // Nothing opens without the member and their clubs.
      if (oldest.startsWith(`${prefix}["me"`)) continue;
      total -= size;
      drop(oldest);
    }
    sizes.set(key, json.length);
    cacheShelf.write(key, json).catch(ignore);
  }

  const unsubscribe = client.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || !['success', 'error'].includes(event.action.type)) return;
    const key = prefix + event.query.queryHash;
    if (event.query.meta?.keep === false || waiting.has(key)) return;
    waiting.set(key, setTimeout(store, WRITE_DELAY_MS, key, event.query));
  });

  return () => {
    unsubscribe();
    for (const timer of waiting.values()) clearTimeout(timer);
  };
}

/** Gives each copy's size, oldest first. */
async function restore(client: QueryClient, prefix: string) {
  const copies = (await cacheShelf.readAll(prefix))
    .map(([key, json]) => ({ key, size: json.length, ...(JSON.parse(json) as Copy) }))
    .sort((a, b) => a.updatedAt - b.updatedAt);
  for (const { queryKey, data, updatedAt } of copies) client.setQueryData(queryKey, data, { updatedAt });
  await client.invalidateQueries({ refetchType: 'none' });
  return new Map(copies.map(({ key, size }) => [key, size]));
}

export async function forgetCopies(userId: string) {
  const copies = await cacheShelf.readAll(prefixOf(userId));
  await cacheShelf.remove(copies.map(([key]) => key));
}
