/** For a query that the archive answers: it runs with no signal, and needs no second copy in the cache. */
export const FROM_DEVICE = {
  networkMode: 'always',
  refetchOnReconnect: true,
  retry: false,
  gcTime: 0,
  meta: { keep: false },
} as const;

export const ARCHIVE_KEY = ['archive'];
