import { DEFAULT_MIGRATION_TABLE, type Migration, Migrator, sql } from 'kysely';
import { migrations } from './migrations';
import type { Db } from './tables';

/** The migrations that a database has had, and those that it lacks. One from a later release is refused. */
export async function formatOf(db: Db) {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  const { rows } = tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)
    ? await sql<{ name: string }>`select name from ${sql.table(DEFAULT_MIGRATION_TABLE)}`.execute(db)
    : { rows: [] };
  const applied = rows.map(({ name }) => name).sort();
  const unknown = applied.filter((name) => !(name in migrations));
  if (unknown.length > 0) {
    throw new Error(
      `This data is from a newer release (it has had ${unknown.join(', ')}). Upgrade the program to open it.`,
    );
  }
  return { applied, pending: Object.keys(migrations).filter((name) => !applied.includes(name)) };
}

/** All of them or none. Processes that start together take turns, under Kysely's lock. */
export async function migrate(db: Db, wanted: Record<string, Migration> = migrations) {
  // Kysely wraps PostgreSQL's migrations in a transaction, but not those on SQLite's one connection.
  const wrap = !db.getExecutor().adapter.supportsTransactionalDdl;
  if (wrap) await sql`begin immediate`.execute(db);
  const provider = { getMigrations: async () => wanted };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    // After a full disk SQLite has rolled back already, and saying so would hide the cause.
    if (wrap) await sql`rollback`.execute(db).catch(() => {});
    throw error;
  }
  if (wrap) await sql`commit`.execute(db);
}
