import { existsSync } from 'node:fs';
import { copyFile, mkdir, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import type { Config } from '../config';
import { copyRows, readSqliteTable, tablesInOrder } from '../database/copyRows';
import { formatOf, migrate } from '../database/migrate';
import { databaseFile, openDatabase, using } from '../database/open';
import { copySqlite, isBusy, openSqlite } from '../database/sqlite';
import type { Db } from '../database/tables';
import { countListeners } from '../push/postgresBus';
import { pathBefore } from './shelf';
import { withPartFile, writeBackup } from './write';

const STILL_RUNNING = 'The server is running. Stop it, then restore.';
const WOULD_REPLACE = 'There is already data here. Add --replace to replace it; a copy of it will be kept.';

/** Puts a backup of any earlier release into either database. Resolves to where the replaced data was kept, if any. */
export async function restoreBackup(config: Config, backup: string, replace: boolean) {
  const keepAt = pathBefore(config, `restore-${new Date().toISOString().replaceAll(':', '')}`);
  await withPartFile(databaseFile(config), async (part) => {
    await prepare(backup, part).catch((error: Error) => {
      throw new Error(`${backup} cannot be restored: ${error.message}`);
    });
    await (config.DATABASE_URL ? intoPostgres : intoSqlite)(config, part, replace, keepAt);
  });
  return existsSync(keepAt) ? keepAt : undefined;
}

/** A checked copy in today's format, so that a bad backup is found out before anything is touched. */
async function prepare(backup: string, part: string) {
  await copySqlite(backup, part);
  await using(openSqlite(part, 'delete'), async (db) => {
    if ((await formatOf(db)).applied.length === 0) throw new Error('It is not a backup of this program');
    await migrate(db);
  });
}

/** Swaps files and reads nothing from the old one, which may be damaged. */
async function intoSqlite(config: Config, part: string, replace: boolean, keepAt: string) {
  const file = databaseFile(config);
  const log = `${file}-wal`;
  if (existsSync(file)) {
    if (isOpenElsewhere(file)) throw new Error(STILL_RUNNING);
    if (!replace) throw new Error(WOULD_REPLACE);
    await mkdir(dirname(keepAt), { recursive: true, mode: 0o700 });
    await copyFile(file, keepAt);
    if (existsSync(log)) await copyFile(log, `${keepAt}-wal`);
  }
  // SQLite would replay the old database's log into the restored one.
  for (const leftover of [log, `${file}-shm`]) await rm(leftover, { force: true });
  await rename(part, file);
}

/** A database can leave WAL mode only when nothing else has it open. */
function isOpenElsewhere(path: string) {
  const file = new Database(path, { timeout: 0 });
  try {
    file.pragma('journal_mode = delete');
    return false;
  } catch (error) {
    return isBusy(error);
  } finally {
    file.close();
  }
}

const intoPostgres = async (config: Config, part: string, replace: boolean, keepAt: string) =>
  using(await openDatabase(config), async (postgres) => {
    if ((await countListeners(postgres)) > 0) throw new Error(STILL_RUNNING);
    if (await holdsData(postgres)) {
      if (!replace) throw new Error(WOULD_REPLACE);
      await writeBackup(config, keepAt);
    }
    await migrate(postgres);
    await using(openSqlite(part, 'delete'), async (backup) =>
      copyRows(backup, readSqliteTable, postgres, await tablesInOrder(backup)),
    );
    // Until it has statistics, PostgreSQL plans as if the tables were still empty.
    await sql`analyze`.execute(postgres);
  });

async function holdsData(db: Db) {
  if ((await formatOf(db)).applied.length === 0) return false;
  const anyRow = db.selectFrom('users').select('id').unionAll(db.selectFrom('clubs').select('id')).limit(1);
  return (await anyRow.executeTakeFirst()) !== undefined;
}
