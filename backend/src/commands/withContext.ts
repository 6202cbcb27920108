import Fastify from 'fastify';
import { emailAddress } from '@bowls/domain/accounts';
import { readConfig } from '../config';
import type { Context } from '../context';
import { requireDatabase } from '../database/open';
import { openContext } from '../openContext';

/** Runs a command on the server's data, whether or not the server is running. */
export async function withContext<Result>(work: (context: Context) => Promise<Result>) {
  const config = readConfig(process.env);
  requireDatabase(config);
  const { context, close } = await openContext(config, Fastify().log);
  return work(context).finally(close);
}

export function readEmail(argument: string) {
  const { data } = emailAddress.safeParse(argument);
  if (!data) throw new Error(`"${argument}" is not an email address.`);
  return data;
}
