import { type UnreadNotices, alertsFor } from '@bowls/domain/notices';
import { notifications } from '@/lib/notifications';
import { restoreSession, useSession } from '@/store/session';
import { api } from '../api';
import { claimUntold, readTold } from './toldMark';

/** Tells of what came while the app was closed. What it may not show is left for the app to tell on opening. */
export async function collectMissed() {
  if (!useSession.getState().session) await restoreSession();
  const { session } = useSession.getState();
  const after = session && (await readTold(session.userId));
  if (!session || !after || (await notifications.permission()) !== 'granted') return;

  const { count, newest, upTo, pushOptIn } = await api.get<UnreadNotices>('/notifications/unread', { after });
  const untold = await claimUntold(session.userId, upTo, newest);
  if (!pushOptIn) return;
  for (const alert of alertsFor(untold, untold.length < newest.length ? untold.length : count))
    await notifications.show(alert);
}
