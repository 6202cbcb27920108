import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';

// A new release is fetched whole and then waits, so an open page never mixes two releases' scripts.
// It takes over when the member chooses Update, or when the app is next opened.

export const useHasUpdate = create(() => false);

let started = false;

/** Keeps every screen on the device, by the worker that scripts/serviceWorker.ts builds. It needs HTTPS. */
export function useServiceWorker() {
  useEffect(() => {
    if (started || __DEV__ || !('serviceWorker' in navigator)) return;
    started = true;
    // With no signal or no room the app carries on as it is, and tries again when next opened.
    register().catch(() => {});
  }, []);
}

async function register() {
  const workers = navigator.serviceWorker;
  if ((await workers.getRegistration())?.waiting) return applyUpdate();

  const registration = await workers.register('/service-worker.js');
  function watchInstalling() {
    const { installing, active } = registration;
    installing?.addEventListener('statechange', () => {
      if (active && installing.state === 'installed') useHasUpdate.setState(true);
    });
  }
  watchInstalling();
  registration.addEventListener('updatefound', watchInstalling);
  // An app on the home screen may stay open for weeks.
  focusManager.subscribe((focused) => focused && registration.update().catch(() => {}));
}

export async function applyUpdate() {
  const waiting = (await navigator.serviceWorker.getRegistration())?.waiting;
  // Another tab has let it in already.
  if (!waiting) return window.location.reload();
  waiting.addEventListener('statechange', () => waiting.state === 'activated' && window.location.reload());
  waiting.postMessage({ type: 'SKIP_WAITING' });
}
