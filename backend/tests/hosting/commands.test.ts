import { existsSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { version } from '../../../package.json';
import { runCommand } from '../../../tools/serverProcess';
import { SETTING_NAMES, readConfig } from '../../src/config';
import { SQLITE, scratchFolder, scratchSite } from './support/site';

test('--help lists the commands, and each has help of its own', async () => {
  const { code, stdout } = await runCommand(['--help']);
  expect(code).toBe(0);
  expect(stdout).toMatch(/serve.*backup <file>.*restore \[options\] <file>/s);
  expect((await runCommand(['restore', '--help'])).stdout).toContain('--replace');
  expect((await runCommand(['--version'])).stdout.trim()).toBe(version);
});

test('a mistyped command is refused, and does not start the server', async () => {
  const site = await scratchSite(SQLITE);
  expect((await site.run('bakup', 'club.sqlite')).code).toBe(1);
  expect(existsSync(site.env.DATA_DIR)).toBe(false);
});

test.each([
  ['reset-password', 'ann@example.org'],
  ['appoint-admin', 'Willow Bank BC', 'ann@example.org'],
  ['backup', 'nightly/club.sqlite'],
])('%s, run in the wrong folder, says so and makes nothing there', async (...args) => {
  const folder = scratchFolder();
  const { code, stderr } = await runCommand(args, {}, folder);
  expect([code, stderr]).toEqual([1, expect.stringMatching(/no database at .* the server's folder/)]);
  expect(readdirSync(folder)).toEqual([]);
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://bowls:secret@localhost/bowls'],
  ['DATABASE_TIMEOUT', '0'],
  ['DAILY_BACKUPS', '-1'],
  ['TRUST_PROXY', 'true'],
  ['CORS_ORIGINS', '*'],
  ['CORS_ORIGINS', 'http://localhost:8081, localhost'],
  ['RATE_LIMITS', 'no'],
])('%s=%s is refused by name, without repeating the value', (name, value) => {
  expect(() => readConfig({ [name]: value })).toThrow(new RegExp(`^${name}: (?!.*secret)`));
});

test('start-up stops with one line that names the setting at fault', async () => {
  const site = await scratchSite(SQLITE);
  const { port } = new URL((await site.serve()).url);
  writeFileSync(site.file('plain'), '');
  const faults = [
    [{ PORT: 'eighty' }, /^PORT: Use a whole number/],
    [{ PORT: port }, /^HOST and PORT: .*already in use/],
    [{ DATA_DIR: site.file('plain/data') }, /^DATA_DIR: .*not a directory/],
    [{ DATA_DIR: site.env.DATA_DIR }, /^DATA_DIR: Another server is using this folder/],
    // Our own web server: something answers, but not as PostgreSQL would.
    [{ DATABASE_URL: `postgres://bowls:secret@127.0.0.1:${port}/bowls` }, /^DATABASE_URL: (?!.*secret)/],
  ];
  for (const [settings, message] of faults) {
    const env = { PORT: '0', DATA_DIR: site.file('other'), DATABASE_TIMEOUT: '1', ...settings };
    const { code, stderr } = await runCommand([], env);
    expect([code, stderr.trim().split('\n')]).toEqual([1, [expect.stringMatching(message)]]);
  }
});

test('settings are read from .env, and the environment outranks it', async () => {
  const folder = scratchFolder();
  writeFileSync(join(folder, '.env'), 'PORT=eighty\nRATE_LIMITS=maybe\n');
  const { stderr } = await runCommand([], { RATE_LIMITS: 'on' }, folder);
  expect(stderr.trim()).toBe('PORT: Use a whole number from 0 to 65535');
});

test('.env.example changes nothing as it stands, and it and the hosting page name every setting', () => {
  const example = readFileSync('.env.example', 'utf8');
  expect(readConfig(parseEnv(example))).toEqual(readConfig({}));
  const page = readFileSync('docs/hosting.md', 'utf8');
  expect(SETTING_NAMES.filter((name) => !example.includes(`${name}=`) || !page.includes(name))).toEqual([]);
});
