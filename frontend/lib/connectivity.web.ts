import { onlineManager } from '@tanstack/react-query';

/** react-query hears the browser's own events, but assumes a network at launch. */
export function watchConnectivity() {
  onlineManager.setOnline(navigator.onLine);
}

/** One tab at a time. Over HTTP/1.1 a browser has six connections to a server, and six streams would block it. */
export function awaitTurnToListen(onTurn: () => void) {
  const leaving = new AbortController();
  const left = new Promise((done) => leaving.signal.addEventListener('abort', done));
  const hold = () => {
    onTurn();
    return left;
  };
  // Plain HTTP has no locks, but no notifications either, so there a hidden tab has no need to listen.
  navigator.locks?.request('event-stream', { signal: leaving.signal }, hold).catch(() => {});
  return () => leaving.abort();
}

// Long enough for that tab's mark to reach this one's storage.
export const giveWayToTabInFront = () => new Promise<void>((done) => setTimeout(done, 1000));
