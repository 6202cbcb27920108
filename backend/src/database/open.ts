import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type Sqlite from 'better-sqlite3';
import { type Dialect, Kysely, PostgresDialect, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';
import { type Config, IN_MEMORY } from '../config';
import type { Db } from './tables';

export async function openDatabase(config: Config): Promise<Db> {
  const dialect = await (config.DATABASE_URL ? postgres(config.DATABASE_URL) : sqlite(config.DATA_DIR));
  return new Kysely({ dialect });
}

async function sqlite(folder: string): Promise<Dialect> {
  const { default: Database } = await import('better-sqlite3');
  if (folder !== IN_MEMORY) mkdirSync(folder, { recursive: true, mode: 0o700 });
  const file = new Database(folder === IN_MEMORY ? IN_MEMORY : join(folder, 'bowls.sqlite'));
  file.pragma('journal_mode = WAL');
  // WAL's default may lose an acknowledged result in a power cut.
  file.pragma('synchronous = FULL');
  file.pragma('foreign_keys = ON');

  // Preparing a statement costs more than running most of ours.
  const statements = new LRUCache<string, Sqlite.Statement>({
    maxSize: 200_000,
    sizeCalculation: (_, text) => text.length,
    memoMethod: (text) => file.prepare(text),
  });
  return new SqliteDialect({
    database: { prepare: (text) => statements.memo(text), close: () => file.close() },
  });
}

async function postgres(connectionString: string): Promise<Dialect> {
  const { default: pg } = await import('pg');
  // Counts and sums arrive as text otherwise.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000 });
  // A lost connection fails its own query; unheard, the event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool });
}
