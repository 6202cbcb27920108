import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import type { Credentials, Registration } from '@bowls/domain/accounts';
import { Refusal, conflict } from '@bowls/domain/common';
import type { Context } from '../../context';
import { findUserByEmail, insertUser } from '../../database/accounts/users';
import { startSession } from './sessions';

// The library's defaults are argon2id with OWASP's costs. Keyboards differ in how they compose accents.
const hashPassword = (password: string) => hash(password.normalize('NFKC'));

export async function register(context: Context, { email, password, displayName }: Registration) {
  const id = randomUUID();
  const passwordHash = await hashPassword(password);
  const createdAt = context.now().toISOString();
  if (
    !(await insertUser(context.db, {
      id,
      email,
      emailConfirmed: 0,
      displayName,
      passwordHash,
      pushOptIn: 1,
      createdAt,
    }))
  ) {
    const message = 'That email address already has an account. Sign in instead.';
    throw conflict('email_taken', message, { fields: { email: message } });
  }
  return startSession(context, id);
}

export async function signInWithPassword(context: Context, { email, password }: Credentials) {
  const user = await findUserByEmail(context.db, email);
  if (!user?.passwordHash) {
    // An unknown address takes as long to refuse as a wrong password.
    await hashPassword(password);
  } else if (await verify(user.passwordHash, password.normalize('NFKC'))) {
    return startSession(context, user.id);
  }
  throw new Refusal(
    'signedOut',
    'wrong_credentials',
    'That email address and password do not match. Check both.',
  );
}
