import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import type { Config } from '../config';
import { copyRows, readPostgresTable, tablesInOrder } from '../database/copyRows';
import { formatOf, migrate } from '../database/migrate';
import { migrations } from '../database/migrations';
import { databaseFile, openDatabase, requireDatabase, using } from '../database/open';
import { copySqlite, openSqlite } from '../database/sqlite';

/** Lends an empty file beside `path` that only its owner can read, and removes whatever is left of it. */
export async function withPartFile(path: string, work: (part: string) => Promise<void>) {
  await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  const part = `${path}.${randomUUID().slice(0, 8)}.part`;
  try {
    await writeFile(part, '', { mode: 0o600 });
    await work(part);
  } finally {
    await rm(part, { force: true });
  }
}

/** A backup is one SQLite file, whichever database it is taken from. It gets its name only once it is whole. */
export async function writeBackup(config: Config, path: string) {
  requireDatabase(config);
  await withPartFile(path, async (part) => {
    await (config.DATABASE_URL ? fromPostgres(config, part) : copySqlite(databaseFile(config), part));
    await rename(part, path);
  });
}

const fromPostgres = async (config: Config, path: string) =>
  using(await openDatabase(config), async (postgres) => {
    const { applied } = await formatOf(postgres);
    if (applied.length === 0) throw new Error('DATABASE_URL: That database is empty');
    await using(openSqlite(path, 'delete'), async (backup) => {
      await migrate(backup, Object.fromEntries(Object.entries(migrations).slice(0, applied.length)));
      await copyRows(postgres, readPostgresTable, backup, await tablesInOrder(backup));
    });
  });
