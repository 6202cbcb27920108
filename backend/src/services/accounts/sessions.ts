import { hash, randomBytes } from 'node:crypto';
import type { SignedIn } from '@bowls/domain/accounts';
import { Refusal } from '@bowls/domain/common';
import type { Caller, Context } from '../../context';
import { deleteSession, findSession, insertSession, touchSession } from '../../database/accounts/sessions';
import { transact } from '../transact';
import { profileOf } from './profile';

const DAY_MS = 86_400_000;
const IDLE_LIMIT_MS = 180 * DAY_MS;

// A token is 256 random bits, so a quick hash is enough to make a stolen table useless.
const hashOf = (token: string) => hash('sha256', token, 'base64url');

export async function startSession(context: Context, userId: string): Promise<SignedIn> {
  const token = randomBytes(32).toString('base64url');
  await insertSession(context.db, {
    tokenHash: hashOf(token),
    userId,
    lastUsedAt: context.now().toISOString(),
  });
  return { token, user: await profileOf(context, userId) };
}

export async function identify(context: Context, token: string): Promise<Caller> {
  const tokenHash = hashOf(token);
  const session = await findSession(context.db, tokenHash);
  const now = context.now();
  const idle = session ? now.getTime() - Date.parse(session.lastUsedAt) : Infinity;
  if (!session || idle > IDLE_LIMIT_MS) throw new Refusal('signedOut', 'signed_out', 'Please sign in again.');
  // Once a day is exact enough, and spares nearly every read a write.
  if (idle > DAY_MS) await touchSession(context.db, tokenHash, now.toISOString());
  return { id: session.id, displayName: session.displayName, tokenHash };
}

export const signOut = (context: Context, caller: Caller) =>
  transact(context, async ({ db, signal }) => {
    await deleteSession(db, caller.tokenHash);
    signal({ type: 'account', userId: caller.id });
  });
