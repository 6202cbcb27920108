import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';

// A new release is fetched whole and then waits, so an open page never mixes two releases' scripts.
// It takes over when the member chooses Update, or when the app is next opened.

export const useHasUpdate = create(() => false);

let started = false;

// With no signal or no room the app carries on as it is, and tries again later.
const ignore = () => {};

/** Keeps every screen on the device, by the worker that scripts/serviceWorker.ts builds. It needs HTTPS. */
export function useServiceWorker() {
  useEffect(() => {
    if (started || __DEV__ || !('serviceWorker' in navigator)) return;
    started = true;
    start().catch(ignore);
  }, []);
}

async function start() {
  if ((await navigator.serviceWorker.getRegistration())?.waiting) return applyUpdate();
  // An app on the home screen may stay open for weeks.
  for (const manager of [focusManager, onlineManager])
    manager.subscribe((isBack) => isBack && fetchRelease().catch(ignore));
  await fetchRelease();
}

/** Registers each time, since a browser forgets a worker whose first download was cut short. */
async function fetchRelease() {
  const registration = await navigator.serviceWorker.register('/service-worker.js');
  function watchInstalling() {
    const { installing, active } = registration;
    installing?.addEventListener('statechange', () => {
      if (active && installing.state === 'installed') useHasUpdate.setState(true);
    });
  }
  watchInstalling();
  registration.onupdatefound = watchInstalling;
  if (registration.active) await registration.update();
}

export async function applyUpdate() {
  const waiting = (await navigator.serviceWorker.getRegistration())?.waiting;
  // Another tab has let it in already.
  if (!waiting) return window.location.reload();
  waiting.addEventListener('statechange', () => waiting.state === 'activated' && window.location.reload());
  waiting.postMessage({ type: 'SKIP_WAITING' });
}
