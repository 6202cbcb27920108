import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';
import { cacheShelf } from '@/lib/cacheShelf';
import { accountKey } from '@/lib/server';
import { isRefusal, refusedAs } from './failure';

interface Copy {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

/** Raise it when a release can no longer draw the answers that an earlier one kept. */
const FORMAT = 1;
const BETWEEN_WRITES_MS = 300;
const prefixOf = (userId: string) => accountKey(userId, `copy|${FORMAT}|`);

// Copies can always be fetched again, so a shelf that fails must not stop the app.
const ignore = () => undefined;

/**
 * Fills an account's query cache from the device and keeps each answer there, a key apiece.
 * When the shelf is full, what was used longest ago goes. A query opts out with `meta: { keep: false }`.
 * Resolves to a function that stops it.
 */
export async function keepCopies(client: QueryClient, userId: string) {
  const prefix = prefixOf(userId);
  /** Least recently used first. */
  const sizes = await restore(client, prefix);
  /** Copies just written, each with whether it has changed since. */
  const resting = new Map<string, boolean>();
  let stopped = false;

  function drop(key: string) {
    if (sizes.delete(key)) cacheShelf.remove(key).catch(ignore);
  }

  function touch(key: string, size = sizes.get(key)) {
    sizes.delete(key);
    if (size) sizes.set(key, size);
  }

  function makeRoom() {
    let total = [...sizes.values()].reduce((sum, size) => sum + size, 0);
    for (const [oldest, size] of sizes) {
      if (total <= cacheShelf.capacity) break;
      // Nothing opens without the member and their clubs.
      if (oldest.startsWith(`${prefix}["me"`)) continue;
      total -= size;
      drop(oldest);
    }
  }

  function store(key: string, { queryKey, state: { data, dataUpdatedAt, error } }: Query) {
    const isWithdrawn = isRefusal(error) && !refusedAs(error, 'signed_out');
    if (data === undefined || isWithdrawn) return drop(key);
    const json = JSON.stringify({ queryKey, data, updatedAt: dataUpdatedAt } satisfies Copy);
    if (json.length > cacheShelf.capacity * 0.75) return drop(key);
    touch(key, json.length);
    makeRoom();
    if (sizes.has(key)) cacheShelf.write(key, json).catch(ignore);
  }

  // At once, since the app may be closed at any moment, but not for every one of a run of changes.
  function storeSoon(key: string, query: Query) {
    if (resting.has(key)) return void resting.set(key, true);
    resting.set(key, false);
    setTimeout(() => stopped || store(key, query));
    setTimeout(() => {
      const hasChanged = resting.get(key);
      resting.delete(key);
      if (hasChanged && !stopped) storeSoon(key, query);
    }, BETWEEN_WRITES_MS);
  }

  const unsubscribe = client.getQueryCache().subscribe((event) => {
    const key = prefix + event.query.queryHash;
    if (event.type === 'observerAdded') touch(key);
    if (event.type === 'removed') drop(key);
    const isAnswer = event.type === 'updated' && ['success', 'error'].includes(event.action.type);
    if (isAnswer && event.query.meta?.keep !== false) storeSoon(key, event.query);
  });

  return () => {
    stopped = true;
    unsubscribe();
  };
}

/** The shelf holds one account's copies at a time, so that its capacity is the device's whole cache. */
async function restore(client: QueryClient, prefix: string) {
  async function readOrDiscard(key: string) {
    const copy = key.startsWith(prefix) ? await read(key).catch(ignore) : undefined;
    if (!copy) await cacheShelf.remove(key).catch(ignore);
    return copy ?? [];
  }
  const copies = (await Promise.all((await copyKeys()).map(readOrDiscard))).flat();
  copies.sort((a, b) => a.updatedAt - b.updatedAt);
  for (const { queryKey, data, updatedAt } of copies) client.setQueryData(queryKey, data, { updatedAt });
  await client.invalidateQueries({ refetchType: 'none' });
  return new Map(copies.map(({ key, size }) => [key, size]));
}

async function read(key: string) {
  const json = (await cacheShelf.read(key)) ?? '';
  return { ...(JSON.parse(json) as Copy), key, size: json.length };
}

const copyKeys = async () =>
  ((await cacheShelf.keys().catch(ignore)) ?? []).filter((key) => key.includes('|copy|'));

export async function forgetCopies(userId: string) {
  const keys = (await copyKeys()).filter((key) => key.startsWith(prefixOf(userId)));
  await Promise.all(keys.map((key) => cacheShelf.remove(key).catch(ignore)));
}
