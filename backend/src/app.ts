import Fastify, { type FastifyInstance } from 'fastify';
import { LIMITS } from '@bowls/domain/common';
import type { Config } from './config';
import type { Context } from './context';
import { migrate } from './database/migrate';
import { openDatabase } from './database/open';
import { api } from './http/api';
import { answerError } from './http/errors';
import { protect } from './http/protect';
import { serveWebApp } from './http/webApp';
import { localBus } from './push/localBus';

interface Options {
  /** The folder of the built web app. */
  webRoot?: string;
  now?: () => Date;
  /** Runs before any route is added, for plugins that must see them all. */
  prepare?: (app: FastifyInstance) => Promise<unknown>;
}

/** The whole server, not yet listening. */
export async function buildApp(config: Config, { webRoot, now = () => new Date(), prepare }: Options = {}) {
  const app = Fastify({
    logger: { level: config.LOG_LEVEL },
    bodyLimit: LIMITS.uploadBytes,
    trustProxy: config.TRUST_PROXY,
  });
  const db = await openDatabase(config);
  const bus = config.DATABASE_URL
    ? (await import('./push/postgresBus')).postgresBus(config.DATABASE_URL)
    : localBus();
  const context: Context = { config, db, bus, now, log: app.log };
  app.addHook('onClose', async () => {
    await bus.close();
    await db.destroy();
  });

  await migrate(db);
  await prepare?.(app);
  app.setErrorHandler(answerError);
  await protect(app, config);
  await app.register(api, { prefix: '/api', context });
  if (webRoot) await serveWebApp(app, webRoot);
  return { app, context };
}
