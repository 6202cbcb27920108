import type { FastifyBaseLogger } from 'fastify';
import type { Config } from './config';
import type { Db } from './database/tables';
import type { SignalBus } from './push/signals';

/** What every service is given. */
export interface Context {
  config: Config;
  db: Db;
  bus: SignalBus;
  log: FastifyBaseLogger;
  now: () => Date;
}

/** The signed-in member behind a request. */
export interface Caller {
  id: string;
  displayName: string;
  tokenHash: string;
}
