import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { client } from '../tools/client';
import { keptFile } from '../tools/firstFormat/kept';
import { runCommand, serverProcess } from '../tools/serverProcess';
import { button } from './support/find';
import { test as base, expect } from './support/test';

const { members, screens } = JSON.parse(readFileSync(keptFile('site.json'), 'utf8'));

const test = base.extend({
  /** The secretary, on today's server with the first release's data. */
  admin: async ({}, provide) => {
    const DATA_DIR = mkdtempSync(join(tmpdir(), 'bowls-first-'));
    await runCommand(['restore', keptFile('site.sqlite')], { DATA_DIR });
    const server = await serverProcess({ DATA_DIR });
    const { email, password } = members.admin;
    await provide(
      client(server.url, (await client(server.url).post('/auth/email', { email, password })).token),
    );
    await server.close();
    rmSync(DATA_DIR, { recursive: true });
  },

  storageState: ({ admin }, provide) =>
    provide(
      JSON.parse(
        readFileSync(keptFile('browser.json'), 'utf8')
          .replaceAll('{server}', admin.url)
          .replace('{token}', admin.token),
      ),
    ),
});

test('a browser last used with the first release still has everything that it kept', async ({
  page,
  admin,
}) => {
  const visit = (path) => page.goto(admin.url + path);
  const shown = (text) => page.getByText(text).filter({ visible: true }).first();

  await visit('/scorecards');
  const { clubId } = await admin.get(screens.card);
  const newest = async () => (await admin.get(`/clubs/${clubId}/scorecards`)).items[0];
  await expect.poll(newest).toMatchObject({ sideA: 'Quentin Queue' });
  const sent = await admin.get(`/scorecards/${(await newest()).key}`);
  expect(sent).toMatchObject({ totalA: 3, signatureA: expect.any(String) });
  await page.getByRole('button', { name: /Ian Play/ }).click();
  await expect(page.getByRole('cell', { name: 'Ian Play 3, total 3' })).toBeVisible();

  await admin.delete(screens.card);
  await visit(screens.card);
  await expect(page.getByRole('img', { name: /^Signature for/ })).toHaveCount(2);
  await visit('/reminders');
  await expect(shown(/Farfield/)).toBeVisible();
  await visit(screens.draw);
  await expect(button(page, 'Not me')).toBeVisible();
  await visit(screens.team);
  await expect(button(page, 'This is my team')).toBeVisible();
  await visit('/competitions/new');
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Half-typed Pairs');
  await visit('/settings');
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
});
