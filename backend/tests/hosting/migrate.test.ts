import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { formatOf, migrate } from '../../src/database/migrate';
import { migrations } from '../../src/database/migrations';
import { openSqlite } from '../../src/database/sqlite';
import { using } from '../../src/database/open';
import { SQLITE, scratchSite } from './support/site';

const names = Object.keys(migrations);
const allButLast = Object.fromEntries(Object.entries(migrations).slice(0, -1));
const addTable = { up: (db) => db.schema.createTable('trophies').addColumn('name', 'text').execute() };

test('migrations are listed in the order in which they run', () => {
  expect(names).toEqual(names.toSorted());
});

test('when one migration fails, those before it are undone too', async () => {
  const site = await scratchSite();
  await site.query((db) => migrate(db));
  const before = await site.contents();
  const failing = { up: (db) => db.schema.dropTable('noSuchTable').execute() };
  const later = { ...migrations, '998-trophies': addTable, '999-fails': failing };
  await expect(site.query((db) => migrate(db, later))).rejects.toThrow(/noSuchTable/);
  expect(await site.contents()).toEqual(before);
  expect(await site.query(formatOf)).toEqual({ applied: names, pending: [] });
});

test('data from a newer release is neither served nor restored', async () => {
  const site = await scratchSite();
  const later = (db) => migrate(db, { ...migrations, '999-trophies': addTable });
  await site.query(later);
  const refusal = { code: 1, stderr: expect.stringMatching(/newer release.*999-trophies.*Upgrade/) };
  expect(await site.run('serve')).toMatchObject(refusal);

  await using(openSqlite(site.file('newer.sqlite')), later);
  expect(await (await scratchSite()).run('restore', site.file('newer.sqlite'))).toMatchObject(refusal);
});

test('SQLite is copied in its old format before it is migrated, and not otherwise', async () => {
  const site = await scratchSite(SQLITE);
  await site.query((db) => migrate(db, allButLast));
  const server = await site.serve({ DAILY_BACKUPS: '0' });
  await server.stop();
  await server.start();
  const folder = join(site.env.DATA_DIR, 'backups');
  const copy = `before-${names.at(-1)}.sqlite`;
  expect(readdirSync(folder)).toEqual([copy]);
  expect((await using(openSqlite(join(folder, copy)), formatOf)).pending).toEqual(names.slice(-1));
  expect((await site.query(formatOf)).pending).toEqual([]);
});

test('backup leaves an older format as it is, and restore brings it up to date', async () => {
  const [site, other] = [await scratchSite(), await scratchSite()];
  await site.query((db) => migrate(db, allButLast));
  await site.run('backup', site.file('old.sqlite'));
  await other.run('restore', site.file('old.sqlite'));
  expect((await site.query(formatOf)).pending).toEqual(names.slice(-1));
  expect((await other.query(formatOf)).applied).toEqual(names);
});
