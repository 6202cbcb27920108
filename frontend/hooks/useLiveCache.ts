import { useQueryClient } from '@tanstack/react-query';
import { acceptChange, clubListKey } from '@/services/items';
import { fetchAfresh } from '@/services/queryClient';
import { usePushMessages } from './usePush';

/** Keeps the query cache true to what the server pushes. */
export function useLiveCache() {
  const client = useQueryClient();
  usePushMessages(({ event, data }) => {
    if (event === 'change') acceptChange(client, data);
    if (event === 'list') void fetchAfresh(client, clubListKey(data.clubId, data.list));
    // The network may claim to be up. If these fail too, each screen says how old its copy is.
    if (event === 'lost') void client.refetchQueries({ type: 'active' }, { cancelRefetch: false });
    // Lists too, since they hold drafts only for admins.
    if (event === 'account') for (const key of ['me', 'list']) void fetchAfresh(client, [key]);
    if (event === 'ready') {
      // Back in touch. Open items are told their revisions; anything else may have moved on unheard.
      void client.invalidateQueries(
        { predicate: ({ queryKey, state }) => queryKey[0] !== 'item' || state.status === 'error' },
        { cancelRefetch: false },
      );
    }
  });
}
