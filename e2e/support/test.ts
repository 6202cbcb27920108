import { test as base, expect } from '@playwright/test';
import { signIn } from '../../tools/browser';
import { newClub } from '../../tools/client';
import { serverProcess } from '../../tools/serverProcess';

export { expect };

export const test = base.extend({
  /** Settings for the server; change them for a file with `test.use`. */
  settings: [{}, { option: true, scope: 'worker' }],

  server: [
    async ({ settings }, provide) => {
      const server = await serverProcess(settings);
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  /** A new club: `{ admin, bowler, club }`. */
  setting: async ({ server }, provide) => provide(await newClub(server.url)),

  /**
   * `open(member, path, options)` signs a member in on a browser of their own.
   * A script error fails the test, and so does reaching for another host, which the page's policy reports.
   */
  open: async ({ browser }, provide) => {
    const contexts = [];
    const errors = [];
    await provide(async (member, path = '/', options = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => errors.push(error.message));
      page.on('console', (line) => /Content Security Policy/.test(line.text()) && errors.push(line.text()));
      await signIn(page, member, path);
      return page;
    });
    for (const context of contexts) await context.close();
    expect(errors).toEqual([]);
  },
});
