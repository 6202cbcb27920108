import { onlineManager } from '@tanstack/react-query';

/** react-query hears the browser's own events, but assumes a network at launch. */
export function watchConnectivity() {
  onlineManager.setOnline(navigator.onLine);
}
