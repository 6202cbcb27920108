import { QueryClient } from '@tanstack/react-query';
import { restoreRemembered } from '@/store/remembered';
import { restoreSession, useSession } from '@/store/session';
import { scheduleAlerts } from './schedule';
import { syncReminders } from './sync';

/** For a closed app: moves the alerts of games that have moved, and tops up the rest. */
export async function refreshReminders() {
  if (!useSession.getState().session) await restoreSession();
  const { session } = useSession.getState();
  if (!session) return;
  await restoreRemembered(session.userId);
  // The app's own client would wait for a signal, and the system allows only seconds.
  await syncReminders(
    new QueryClient({ defaultOptions: { queries: { networkMode: 'always', gcTime: Infinity } } }),
  );
  await scheduleAlerts();
}
