import { soonestAlerts } from '@bowls/domain/reminders';
import { alarms } from '@/lib/alarms';
import { takingTurns } from '@/lib/inTurn';
import { currentReminders } from '@/store/reminders';
import { useSession } from '@/store/session';
import { toast } from '@/store/toasts';

const inTurn = takingTurns();

/** Makes the device's pending alerts the soonest of the signed-in account's. */
export const scheduleAlerts = () =>
  inTurn(() => {
    const games = useSession.getState().session ? currentReminders() : [];
    return alarms.set(soonestAlerts(games, new Date(), alarms.capacity));
  }).catch(() => toast.error("Your reminders' alerts could not be set. Open the app again to retry."));

// Not on unmounting: Android unmounts the app when it is closed, and the alerts must outlive that.
useSession.subscribe(({ session }) => session || scheduleAlerts());
