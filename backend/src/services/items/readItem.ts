import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import type { ItemHead, ItemKind } from '@bowls/domain/items';
import type { Caller, Context } from '../../context';
import type { Db } from '../../database/tables';
import { requireReadable } from '../../policies/items';
import { snapshot } from '../transact';

/** Builds an item's whole answer. It must be the same for every reader, since it is cached by revision. */
export interface ItemView<Item> {
  kind: ItemKind;
  load(db: Db, head: ItemHead, draft: boolean): Promise<Item>;
}

export interface Serialised {
  etag: string;
  json: Buffer;
  gzipped: Buffer;
}

const CACHE_BYTES = 24 * 1024 * 1024;
const compress = promisify(gzip);

export const loadItem = <Item>(context: Context, caller: Caller, view: ItemView<Item>, id: string) =>
  snapshot(context, async (db) => {
    const { draft, ...head } = await requireReadable(db, caller, view.kind, id);
    return view.load(db, head, draft === 1);
  });

/** Permission and revision come from the database every time; only the bytes are remembered. */
export function itemReader(context: Context) {
  const cache = new LRUCache<string, Serialised, () => Promise<ItemHead>>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ json, gzipped }) => json.length + gzipped.length,
    ignoreFetchAbort: true,
    async fetchMethod(_key, _stale, { context: load }) {
      const item = await load();
      const json = Buffer.from(JSON.stringify(item));
      // The time tells apart two histories of one item, as after a backup is restored.
      return {
        etag: `W/"${item.revision}-${Date.parse(item.updatedAt)}"`,
        json,
        gzipped: await compress(json),
      };
    },
  });

  return async (caller: Caller, view: ItemView<ItemHead>, id: string) => {
    const { revision, updatedAt } = await requireReadable(context.db, caller, view.kind, id);
    const key = `${id} ${revision} ${updatedAt}`;
    return cache.get(key) ?? cache.forceFetch(key, { context: () => loadItem(context, caller, view, id) });
  };
}
