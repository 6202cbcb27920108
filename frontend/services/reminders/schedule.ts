import { soonestAlerts } from '@bowls/domain/reminders';
import { alarms } from '@/lib/alarms';
import { currentReminders } from '@/store/reminders';
import { useSession } from '@/store/session';
import { toast } from '@/store/toasts';

let lastRun = Promise.resolve();

/** Makes the device's pending alerts the soonest of the signed-in account's. One run at a time. */
export function scheduleAlerts() {
  lastRun = lastRun
    .then(() => {
      const games = useSession.getState().session ? currentReminders() : [];
      return alarms.set(soonestAlerts(games, new Date(), alarms.capacity));
    })
    .catch(() =>
      toast.error(
        "Your reminders' alerts could not be set. They will be tried again when you next open the app.",
      ),
    );
  return lastRun;
}

// Not on unmounting: Android unmounts the app when it is closed, and the alerts must outlive that.
useSession.subscribe(({ session }) => session || scheduleAlerts());
