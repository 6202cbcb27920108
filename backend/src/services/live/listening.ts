import type { Caller, Context } from '../../context';
import { eventsHeardBy } from '../../database/live/listeners';
import { deleteSubscription } from '../../database/notices/subscriptions';
import { requireReadable } from '../../policies/items';
import { setSubscribed } from '../notices/subscribe';
import { transact } from '../transact';

// An ended event keeps its listeners, so that its notices stay in their lists. Each topic lengthens
// the query for a member's notices, so the oldest make way.
const MOST_EVENTS_HEARD = 50;

const listener = (caller: Caller, targetId: string) =>
  ({ userId: caller.id, kind: 'live', targetId }) as const;

export const startListening = (context: Context, caller: Caller, id: string) =>
  transact(context, async (write) => {
    await requireReadable(write.db, caller, 'liveEvent', id);
    const others = (await eventsHeardBy(write.db, caller.id)).filter((event) => event.id !== id);
    for (const old of others.slice(MOST_EVENTS_HEARD - 1))
      await deleteSubscription(write.db, listener(caller, old.id));
    await setSubscribed(write, listener(caller, id), true);
  });

export const stopListening = (context: Context, caller: Caller, id: string) =>
  transact(context, (write) => setSubscribed(write, listener(caller, id), false));
