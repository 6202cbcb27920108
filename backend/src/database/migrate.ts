import { Migrator, sql } from 'kysely';
import { migrations } from './migrations';
import type { Db } from './tables';

export async function migrate(db: Db) {
  // Kysely wraps PostgreSQL's migrations in a transaction, but not those on SQLite's one connection.
  const wrap = !db.getExecutor().adapter.supportsTransactionalDdl;
  if (wrap) await sql`begin`.execute(db);
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
  }).migrateToLatest();
  if (wrap) await sql.raw(error ? 'rollback' : 'commit').execute(db);
  if (error) throw error;
}
