import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { List } from '@bowls/domain/common';
import { clubTopic } from '@bowls/domain/notices';
import { api } from '@/services/api';
import { clubListKey } from '@/services/items';
import { useTopic } from './usePush';

/** GET /clubs/:id/`list`, kept up to date while its screen is in front, and fetched afresh on coming back to it. */
export function useClubList<Summary>(clubId: string, list: string) {
  const inFront = useIsFocused();
  useTopic(inFront ? clubTopic(clubId) : undefined);
  return useQuery({
    queryKey: clubListKey(clubId, list),
    queryFn: () => api.get<List<Summary>>(`/clubs/${clubId}/${list}`),
    enabled: inFront,
  });
}
