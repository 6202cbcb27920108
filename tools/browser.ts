import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { Page } from '@playwright/test';
import type { Member } from './client';

export const PHONE = { width: 360, height: 740 };
export const DESKTOP = { width: 1280, height: 800 };

/** A Chromium on the PATH. Without one, Playwright's own is used. */
export const installedBrowser = () =>
  ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap((name) => (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, name)))
    .find((path) => existsSync(path));

export const launchOptions = {
  executablePath: installedBrowser(),
  args: ['--disable-background-networking'],
};

/** Opens a screen by its address and signs in on the way, as someone following a link would. */
export async function signIn(page: Page, member: Pick<Member, 'url' | 'email' | 'password'>, path = '/') {
  await page.goto(member.url + path);
  await page.getByLabel('Email address').fill(member.email);
  await page.getByLabel('Password', { exact: true }).fill(member.password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.waitForURL((url) => url.pathname !== '/sign-in');
}
