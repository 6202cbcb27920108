import { randomUUID } from 'node:crypto';
import pg from 'pg';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function run(statement) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty PostgreSQL database of its own, or no `url` when the tests are on SQLite. */
export async function scratchDatabase() {
  if (!POSTGRES_URL) return { url: undefined, drop: async () => {} };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await run(`create database ${name}`);
  return { url: new URL(name, POSTGRES_URL).href, drop: () => run(`drop database ${name} with (force)`) };
}
