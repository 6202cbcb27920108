import { type QueryKey, useInfiniteQuery } from '@tanstack/react-query';
import type { List } from '@bowls/domain/common';
import { api } from '@/services/api';

/** A list that the server gives a page at a time: each answer's `next` is the following request's `from`. */
export const usePages = <Item>(queryKey: QueryKey, url: string, from = '') =>
  useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => api.get<List<Item>>(url, { from: pageParam || undefined }),
    initialPageParam: from,
    getNextPageParam: (page) => page.next,
  });
