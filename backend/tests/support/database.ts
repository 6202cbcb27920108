import { randomUUID } from 'node:crypto';
import pg from 'pg';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function run(server: string, statement: string) {
  const client = new pg.Client(server);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty PostgreSQL database of its own, or no `url` when the tests are on SQLite. */
export async function scratchDatabase(server = POSTGRES_URL) {
  if (!server) return { url: undefined, drop: async () => {} };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await run(server, `create database ${name}`);
  return { url: new URL(name, server).href, drop: () => run(server, `drop database ${name} with (force)`) };
}
