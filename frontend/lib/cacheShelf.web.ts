import { del, get, keys, set } from 'idb-keyval';

// IndexedDB, so that the cache takes none of the little room that localStorage has for scorecards.
export const cacheShelf: typeof import('./cacheShelf').cacheShelf = {
  capacity: 8_000_000,
  keys,
  read: get,
  write: set,
  remove: del,
};
