import { delMany, getMany, keys, set } from 'idb-keyval';

// IndexedDB, so that the cache takes none of the little room that localStorage has for scorecards.
export const cacheShelf: typeof import('./cacheShelf').cacheShelf = {
  capacity: 8_000_000,
  async readAll(prefix) {
    const ours = (await keys<string>()).filter((key) => key.startsWith(prefix));
    const values = await getMany<string>(ours);
    return ours.map((key, index) => [key, values[index] ?? ''] as const);
  },
  write: set,
  remove: delMany,
};
