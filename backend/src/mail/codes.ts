import { randomInt } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { Refusal, brokenRule } from '@bowls/domain/common';
import { CODE_DIGITS } from '@bowls/domain/notices';
import type { Context } from '../context';
import { deleteCode, replaceCode, takeTry } from '../database/notices/emailCodes';
import { hashOf } from '../services/accounts/secrets';
import { limitAttempts } from '../services/attempts';
import { canMail, sendMail } from './sendMail';

const PURPOSES = { confirmAddress: 'confirm your email address', resetPassword: 'choose a new password' };
type Purpose = keyof typeof PURPOSES;

interface Addressee {
  id: string;
  email: string;
}

const CODE_MINUTES = 30;
const TRIES = 5;
export const SENDING = { what: 'codes asked for', most: 5, minutes: 12 * 60 };

// With the address in it, a code proves only the address that it was sent to.
const codeHashOf = ({ email }: Addressee, code: string) => hashOf(`${email} ${code}`);

export function requireMail({ config }: Context) {
  if (!canMail(config)) throw brokenRule('no_mail', "This server isn't set up to send email.");
}

/** Emails a one-time code, which replaces any earlier one for the same purpose. */
export async function sendCode(context: Context, user: Addressee, purpose: Purpose) {
  requireMail(context);
  await limitAttempts(context, SENDING, `${purpose} ${user.id}`);
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  await replaceCode(context.db, {
    userId: user.id,
    purpose,
    codeHash: codeHashOf(user, code),
    triesLeft: TRIES,
    expiresAt: addMinutes(context.now(), CODE_MINUTES).toISOString(),
  });
  const text = [
    `Type this code into the Bowls Club app to ${PURPOSES[purpose]}:`,
    code,
    `It works once, within ${CODE_MINUTES} minutes. If you did not ask for it, there is nothing to do.`,
  ].join('\n\n');
  try {
    await sendMail(context.config, { to: user.email, subject: `Your code to ${PURPOSES[purpose]}`, text });
  } catch (error) {
    context.log.warn(error, 'A code could not be emailed');
    throw new Refusal(
      'unavailable',
      'mail_failed',
      "The email couldn't be sent. Try again in a few minutes.",
    );
  }
}

/**
 * Uses up a right code, and refuses any other. No user is refused in the same words.
 * Call it outside any transaction: a rollback would give the try back.
 */
export async function redeemCode<User extends Addressee>(
  { db, now }: Context,
  user: User | undefined,
  purpose: Purpose,
  code: string,
): Promise<User> {
  const key = { userId: user?.id ?? '', purpose };
  const mayTry = await takeTry(db, key, now().toISOString());
  if (user && mayTry && (await deleteCode(db, key, codeHashOf(user, code)))) return user;
  throw brokenRule(
    'wrong_code',
    'That code is wrong or has run out. Check it, or ask for a new one.',
    'code',
  );
}
