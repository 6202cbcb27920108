import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { List } from '@bowls/domain/common';
import { useAction } from '@/hooks/useAction';
import { api } from '@/services/api';

const queryKey = ['me', 'listening'];

export function useIsListening(eventId: string) {
  const { data } = useQuery({
    queryKey,
    queryFn: () => api.get<List<{ id: string }>>('/me/listening'),
    staleTime: 60_000,
  });
  return data?.items.some(({ id }) => id === eventId) ?? false;
}

export function useSetListening(eventId: string) {
  const client = useQueryClient();
  return useAction(async (listening: boolean) => {
    await (listening ? api.put : api.delete)(`/live-events/${eventId}/listen`);
    await client.invalidateQueries({ queryKey });
  });
}
