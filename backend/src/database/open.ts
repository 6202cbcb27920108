import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { type Config, IN_MEMORY, blame } from '../config';
import type { Db } from './tables';

export const databaseFile = ({ DATA_DIR }: Config) => join(DATA_DIR, 'bowls.sqlite');

/** The database as it stands, without migrating it. `timeoutMs` bounds each use of a PostgreSQL connection. */
export async function openDatabase(config: Config, timeoutMs?: number): Promise<Db> {
  const { DATABASE_URL, DATA_DIR } = config;
  if (DATABASE_URL) {
    const { openPostgres } = await import('./postgres');
    return blame('DATABASE_URL', () => openPostgres(DATABASE_URL, timeoutMs));
  }
  const { openSqlite } = await import('./sqlite');
  if (DATA_DIR === IN_MEMORY) return openSqlite(IN_MEMORY);
  return inDataFolder(config, () => openSqlite(databaseFile(config)));
}

/** Two servers on one SQLite file would not hear of each other's saves. Resolves to the claim's release. */
export async function claimDataFolder(config: Config) {
  const { takeLock } = await import('./sqlite');
  const release = await inDataFolder(config, () => takeLock(join(config.DATA_DIR, 'server.lock')));
  if (!release) throw new Error('DATA_DIR: Another server is using this folder. Several need PostgreSQL.');
  return release;
}

const inDataFolder = <Result>({ DATA_DIR }: Config, work: () => Result) =>
  blame('DATA_DIR', async () => {
    mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
    return work();
  });

export async function using<Result>(db: Db, work: (db: Db) => Promise<Result>) {
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}
