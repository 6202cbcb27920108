import { keepPreviousData, queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Affiliate, Club } from '@bowls/domain/clubs';
import type { List } from '@bowls/domain/common';
import { useAction } from '@/hooks/useAction';
import { api } from '@/services/api';

export const clubSearch = (typed: string, type?: Club['type']) =>
  queryOptions({
    queryKey: ['me', 'clubSearch', typed.trim(), type],
    queryFn: () => api.get<List<Club>>('/clubs', { q: typed.trim(), type }),
    placeholderData: keepPreviousData,
    meta: { keep: false },
  });

/** A list for a club's admins. Its key starts with "me", so the server's word that rights have changed refreshes it. */
export const useAdminList = <Row>(clubId: string, list: 'admins' | 'invitations' | 'affiliates') =>
  useQuery({ queryKey: ['me', list, clubId], queryFn: () => api.get<List<Row>>(`/clubs/${clubId}/${list}`) });

export const useAffiliates = (clubId: string) => useAdminList<Affiliate>(clubId, 'affiliates');

export function useRefreshMe() {
  const client = useQueryClient();
  return () => client.invalidateQueries({ queryKey: ['me'] });
}

/** An action that changes the member's clubs or rights. It is busy until the screen shows the change. */
export function useClubAction<Input = void>(action: (input: Input) => Promise<unknown>) {
  const refresh = useRefreshMe();
  return useAction((input: Input) => action(input).then(refresh));
}
