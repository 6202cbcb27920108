import { focusManager } from '@tanstack/react-query';
import { type Alert, type Notice, type PushMessage, alertsFor } from '@bowls/domain/notices';
import { giveWayToTabInFront } from '@/lib/connectivity';
import { notifications } from '@/lib/notifications';
import { claimUntold } from './toldMark';

/**
 * Tells a member of notices: by `showInApp` while they are looking, and otherwise through the system.
 * What neither can show waits for the next `tell`.
 */
export function noticeTeller(userId: string, showInApp: (alerts: Alert[], upTo: string) => void) {
  const waiting: Notice[] = [];
  let upTo: string | undefined;

  async function tell() {
    if (!focusManager.isFocused()) await giveWayToTabInFront();
    // Waiting here also gathers the notices that arrive together.
    const isAllowed = (await notifications.permission()) === 'granted';
    const isLooking = focusManager.isFocused();
    const last = upTo;
    if (!last || !(isLooking || isAllowed)) return;
    upTo = undefined;
    const alerts = alertsFor(await claimUntold(userId, last, waiting.splice(0).reverse()));
    if (alerts.length > 0 && isLooking) return showInApp(alerts, last);
    for (const alert of alerts) await notifications.show(alert);
  }

  function hear({ event, data }: PushMessage) {
    if (event === 'notice' && !data.read) waiting.push(data);
    if (event !== 'notice' && event !== 'listed' && event !== 'ready') return;
    const isFirst = upTo === undefined;
    upTo = event === 'ready' ? data.upTo : data.id;
    if (isFirst) void tell();
  }

  return { hear, tell };
}
