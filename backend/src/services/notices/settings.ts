import { Refusal, brokenRule, missing } from '@bowls/domain/common';
import type { NoticeChoices, NoticeSettings } from '@bowls/domain/notices';
import type { Caller, Context } from '../../context';
import { getUser } from '../../database/accounts/users';
import { canBeMuted, insertMute, liftMute, mutedClubsOf, mutedItemsOf } from '../../database/notices/mutes';
import { lastNoticeId } from '../../database/notices/notices';
import {
  findSettings,
  saveSettings,
  setAddressConfirmed,
  setPushOptIn,
  stopEmails,
} from '../../database/notices/settings';
import { redeemCode, requireMail, sendCode } from '../../mail/codes';
import { canMail } from '../../mail/sendMail';
import { newSecret } from '../accounts/secrets';
import { type Write, transact } from '../transact';

export async function settingsOf({ db, config }: Context, caller: Caller): Promise<NoticeSettings> {
  const settings = await findSettings(db, caller.id);
  const emailConfirmed = settings?.emailConfirmed === 1;
  return {
    pushOptIn: settings?.pushOptIn === 1,
    emailOptIn: canMail(config) && emailConfirmed && settings.emailOptIn === 1,
    emailOffered: canMail(config),
    emailConfirmed,
    mutedClubIds: (await mutedClubsOf(db, caller.id)).map(({ id }) => id),
    mutedItems: await mutedItemsOf(db, caller.id),
  };
}

async function changeSettings(context: Context, caller: Caller, change: (write: Write) => Promise<unknown>) {
  await transact(context, async (write) => {
    await change(write);
    write.signal({ type: 'account', userId: caller.id });
  });
  return settingsOf(context, caller);
}

export const choose = (context: Context, caller: Caller, { pushOptIn, emailOptIn }: NoticeChoices) =>
  changeSettings(context, caller, async (write) => {
    if (pushOptIn !== undefined) await setPushOptIn(write.db, caller.id, pushOptIn ? 1 : 0);
    if (emailOptIn === false) await saveSettings(write.db, caller.id, { emailOptIn: 0 });
    if (emailOptIn) {
      requireMail(context);
      await startEmails(write, caller);
    }
  });

async function startEmails({ db }: Write, caller: Caller) {
  const settings = await findSettings(db, caller.id);
  if (!settings?.emailConfirmed) throw brokenRule('unconfirmed', 'Confirm your email address first.');
  if (settings.emailOptIn) return;
  await saveSettings(db, caller.id, {
    emailOptIn: 1,
    shownUpTo: await lastNoticeId(db),
    // The link in an old mail must still work.
    unsubscribeToken: settings.unsubscribeToken ?? newSecret(),
  });
}

export const setMuted = (context: Context, caller: Caller, targetId: string, muted: boolean) =>
  changeSettings(context, caller, async ({ db }) => {
    if (muted && !(await canBeMuted(db, targetId))) throw missing('club or item');
    await (muted ? insertMute : liftMute)(db, caller.id, targetId);
  });

export const sendAddressCode = async (context: Context, caller: Caller) =>
  sendCode(context, await getUser(context.db, caller.id), 'confirmAddress');

export async function confirmAddress(context: Context, caller: Caller, code: string) {
  const user = await redeemCode(context, await getUser(context.db, caller.id), 'confirmAddress', code);
  return changeSettings(context, caller, ({ db }) => setAddressConfirmed(db, user));
}

export const unsubscribe = (context: Context, token: string) =>
  transact(context, async ({ db, signal }) => {
    const stopped = await stopEmails(db, token);
    if (!stopped)
      throw new Refusal(
        'missing',
        'not_found',
        "That link doesn't work. You can turn emails off in the app's Settings.",
      );
    signal({ type: 'account', userId: stopped.userId });
  });
