import { Platform } from 'react-native';
import type { Permission } from '@/lib/notifications';

/** Why no alert will show, if none will. A browser needs no permission to show them in the page. */
export function silenceOf(permission: Permission | undefined) {
  if (Platform.OS === 'web' || !permission || permission === 'granted') return undefined;
  return 'Your reminders are kept, but will not alert you until notifications are allowed for this app.';
}
