import { addHours } from 'date-fns/addHours';
import type { PasswordReset } from '@bowls/domain/accounts';
import { Refusal } from '@bowls/domain/common';
import type { Context } from '../../context';
import { deleteIdentitiesOf } from '../../database/accounts/identities';
import { findUserByEmail, updateUser } from '../../database/accounts/users';
import { deleteCode, replaceCode, takeTry } from '../../database/notices/emailCodes';
import { SENDING, redeemCode, requireMail, sendCode } from '../../mail/codes';
import { limitAttempts } from '../attempts';
import { transact } from '../transact';
import { forgetGuesses, limitGuesses } from './guesses';
import { hashPassword, setPassword } from './passwords';
import { hashOf, newCode } from './secrets';
import { startSession } from './sessions';

const ASKING = { what: 'codes asked for from this network', most: 100, minutes: 60 };

export const OPERATOR_CODE_HOURS = 24;
const OPERATOR_CODE_TRIES = 100;
const operatorCodeOf = (userId: string) => ({ userId, purpose: 'operatorReset' });

/** Every address gets the same answer, as quickly, and the same limit: the mail is not waited for. */
export async function emailResetCode(context: Context, network: string, email: string) {
  requireMail(context);
  await limitAttempts(context, ASKING, network);
  await limitAttempts(context, SENDING, email);
  findUserByEmail(context.db, email)
    .then((user) => user && sendCode(context, user, 'resetPassword'))
    .catch((error) => error instanceof Refusal || context.log.error(error));
}

/** The member types it into the app, so the operator never learns a password. An unknown address gets a code too. */
export async function operatorResetCode(context: Context, email: string) {
  const { code, readable } = newCode('0123456789');
  const user = await findUserByEmail(context.db, email);
  if (user) {
    await replaceCode(context.db, {
      ...operatorCodeOf(user.id),
      codeHash: hashOf(code),
      triesLeft: OPERATOR_CODE_TRIES,
      expiresAt: addHours(context.now(), OPERATOR_CODE_HOURS).toISOString(),
    });
    await forgetGuesses(context, 'wrong reset codes', email);
  }
  return readable;
}

async function redeemOperatorCode({ db, now }: Context, userId: string, code: string) {
  const key = operatorCodeOf(userId);
  return (await takeTry(db, key, now().toISOString())) && deleteCode(db, key, hashOf(code));
}

export async function resetPassword(
  context: Context,
  network: string,
  { email, code, password }: PasswordReset,
) {
  const { user, byEmail } = await limitGuesses(
    context,
    'wrong reset codes',
    { account: email, network },
    async () => {
      const user = await findUserByEmail(context.db, email);
      if ((await redeemOperatorCode(context, user?.id ?? '', code)) && user) return { user, byEmail: false };
      return { user: await redeemCode(context, user, 'resetPassword', code), byEmail: true };
    },
  );
  await forgetGuesses(context, 'wrong passwords', email);
  const passwordHash = await hashPassword(password);

  return transact(context, async (write) => {
    await setPassword(write, user.id, passwordHash);
    if (byEmail && !user.emailConfirmed) {
      // Whoever made the account never proved the address, and may not be its owner.
      await deleteIdentitiesOf(write.db, user.id);
      await updateUser(write.db, user.id, { emailConfirmed: 1 });
    }
    return startSession(write, user.id);
  });
}
