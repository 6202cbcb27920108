import { addMinutes } from 'date-fns/addMinutes';
import { Refusal, counted } from '@bowls/domain/common';
import type { Context } from '../context';
import {
  deleteAttempts,
  deleteExpiredAttempts,
  findAttempts,
  giveBackAttempt,
  takeAttempt,
} from '../database/accounts/attempts';
import { hashOf } from './accounts/secrets';

// Counts are kept in the database, so that they hold across processes and restarts.
// Call these outside any transaction: a rollback would undo the count.

export interface Limit {
  /** Unique, and fit to follow "Too many": "wrong passwords". */
  what: string;
  most: number;
  minutes: number;
}

const keyOf = ({ what }: Limit, who: string) => hashOf(`${what} ${who}`);

/** Counts one attempt by `who`, such as a member's id or a network, and refuses it past the limit. */
export async function limitAttempts({ config, db, now }: Context, limit: Limit, who: string) {
  if (config.RATE_LIMITS === 'off') return;
  const key = keyOf(limit, who);
  const at = now();
  await deleteExpiredAttempts(db, at.toISOString());
  if (await takeAttempt(db, key, limit.most, addMinutes(at, limit.minutes).toISOString())) return;

  const until = (await findAttempts(db, key))?.expiresAt ?? at;
  const minutes = Math.max(1, Math.ceil((new Date(until).getTime() - at.getTime()) / 60_000));
  const message = `Too many ${limit.what}. Try again in ${counted(minutes, 'minute')}.`;
  throw new Refusal('tooFast', 'too_fast', message, { retryAfterSeconds: minutes * 60 });
}

/** Counts only guesses that throw. Each is counted before it is tried, and given back if it proves right. */
export async function limitFailures<Result>(
  context: Context,
  limit: Limit,
  who: string,
  guess: () => Promise<Result>,
) {
  if (context.config.RATE_LIMITS === 'off') return guess();
  await limitAttempts(context, limit, who);
  const giveBack = () => giveBackAttempt(context.db, keyOf(limit, who));
  try {
    const result = await guess();
    await giveBack();
    return result;
  } catch (error) {
    // Stopped by a limit within, so never tried: one locked account must not use up its network's share.
    if (error instanceof Refusal && error.kind === 'tooFast') await giveBack();
    throw error;
  }
}

export const forgetAttempts = ({ db }: Context, limit: Limit, who: string) =>
  deleteAttempts(db, keyOf(limit, who));
