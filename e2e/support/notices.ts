import { serverProcess } from '../../tools/serverProcess';
import { test as base } from './test';

export { expect } from './test';

export const test = base.extend({
  /** A server that this test alone uses, and so may stop. */
  ownServer: async ({}, provide) => {
    const server = await serverProcess();
    await provide(server);
    await server.close();
  },
});

export const NAMES = 'Ann Bob Cy Di Ed Flo Gus Hal Ivy Jo Kit Len Mo Ned Oz Pat'.split(' ');

export const toasts = (page) => page.getByRole('log', { name: 'Messages' });

export const tieCard = (page, number) => page.getByRole('button', { name: new RegExp(`^Tie ${number}\\b`) });

export const score = (admin, tie, scoreB = 18) => admin.put(`/ties/${tie.id}`, { scoreA: 21, scoreB });

/** The stream is open, so whatever is saved from now on will be told. */
export const connected = (page, member) =>
  page.waitForFunction((id) => localStorage.getItem(`${location.origin}|${id}|told`), member.user.id);

/** Every screen is on the device. */
export const installed = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

/** Chromium under test always counts a page as visible. */
export const setVisible = (page, isVisible) =>
  page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    },
    isVisible ? 'visible' : 'hidden',
  );
