import { type QueryClient, queryOptions } from '@tanstack/react-query';
import { type Change, type ItemHead, type ItemKind, applyChange, itemPath } from '@bowls/domain/items';
import { api } from './api';

const itemKey = (id: string) => ['item', id];

export const clubListKey = (clubId: string, list: string) => ['list', clubId, list];

// The newest revision heard of for each item, to spot a change that overtook a fetch.
const heard = new Map<string, number>();

export const itemQuery = <Item extends ItemHead>(kind: ItemKind, id: string) =>
  queryOptions({
    queryKey: itemKey(id),
    // The stream says when an open item is behind, so its other screens need not fetch it again.
    staleTime: 5 * 60_000,
    async queryFn() {
      for (;;) {
        heard.delete(id);
        const item = await api.get<Item>(itemPath(kind, id));
        if (item.revision >= (heard.get(id) ?? 0)) return item;
      }
    },
  });

/** Patches the cached item, or fetches it again if a change was missed. */
export function acceptChange(client: QueryClient, change: Change) {
  const queryKey = itemKey(change.id);
  heard.set(change.id, Math.max(change.revision, heard.get(change.id) ?? 0));
  const cached = client.getQueryData<ItemHead>(queryKey);
  // A server that reports an older revision has been restored from a backup, so the copy is of a lost history.
  const isAhead = cached && !change.patch && change.revision < cached.revision;
  const next = cached && !isAhead && applyChange(cached, change);
  if (!next) void client.invalidateQueries({ queryKey }, { cancelRefetch: false });
  else if (next !== cached) client.setQueryData(queryKey, next);
}

/** For a write that answers with the whole item. */
export function acceptItem(client: QueryClient, item: ItemHead) {
  client.setQueryData<ItemHead>(itemKey(item.id), (cached) =>
    cached && cached.revision > item.revision ? cached : item,
  );
}
