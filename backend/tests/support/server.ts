import { afterAll } from 'vitest';
import { buildApp } from '../../src/app';
import { IN_MEMORY, readConfig } from '../../src/config';
import { scratchDatabase } from './database';

export * from '../../../tools/client';
export * from '../../../tools/listen';

/** The real server on a loopback port, with a database of its own. */
export async function startServer(settings = {}, options = {}) {
  const database = await scratchDatabase();
  const config = readConfig({
    DATA_DIR: IN_MEMORY,
    DATABASE_URL: database.url,
    RATE_LIMITS: 'off',
    ...settings,
  });
  const { app, context } = await buildApp(config, options);
  const url = await app.listen({ port: 0, host: '127.0.0.1' });
  async function close() {
    const closing = app.close();
    app.server.closeAllConnections();
    await closing;
    await database.drop();
  }
  return { url, app, context, close };
}

/** Await it at the top of a test file: one server for all the file's tests. */
export async function serverForFile(settings = {}, options = {}) {
  const server = await startServer(settings, options);
  afterAll(server.close);
  return server;
}
