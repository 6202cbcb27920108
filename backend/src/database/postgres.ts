import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Db } from './tables';

// Counts and sums arrive as text otherwise.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export async function openPostgres(connectionString: string, timeoutMs?: number): Promise<Db> {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: timeoutMs ?? 10_000,
    // A frozen process must not keep the locks that the others are waiting for.
    idle_in_transaction_session_timeout: timeoutMs,
  });
  // A lost connection fails its own query; unheard, the event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  if (timeoutMs) endOverdueConnections(pool, timeoutMs);

  const { rows } = await pool.query('show server_encoding');
  if (rows[0].server_encoding !== 'UTF8') {
    await pool.end();
    throw new Error('The database must be created with the UTF8 encoding, or some names could not be saved');
  }
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

/** A database that goes silent never fails a query. pg's own timeout would put the stuck connection back in the pool. */
function endOverdueConnections(pool: pg.Pool, timeoutMs: number) {
  const timers = new WeakMap<pg.PoolClient, NodeJS.Timeout>();
  pool.on('acquire', (client) =>
    timers.set(
      client,
      setTimeout(() => void client.end(), timeoutMs),
    ),
  );
  pool.on('release', (_, client) => clearTimeout(timers.get(client)));
}
