import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { INVITATION_DAYS, type NewInvitation } from '@bowls/domain/clubs';
import { brokenRule, conflict } from '@bowls/domain/common';
import type { Caller, Context } from '../../context';
import { findClubs, lockClubs } from '../../database/clubs/clubs';
import {
  deleteInvitations,
  findInvitation,
  insertInvitation,
  invitationsOf,
} from '../../database/clubs/invitations';
import { requireAdmin } from '../../policies/clubs';
import { hashOf, newCode } from '../accounts/secrets';
import { limitGuesses } from '../accounts/guesses';
import { transact } from '../transact';
import { administer, appoint, getClub, tellAdmins } from './clubs';

const MOST_OPEN = 20;
// No vowels, so no words; and no digits, so no switching keyboards.
const LETTERS = 'BCDFGHJKLMNPQRSTVWXZ';

const unusable = () =>
  brokenRule(
    'bad_invitation',
    'That code is wrong, used or out of date. Check it, or ask for a new invitation.',
    'code',
  );

export async function listInvitations({ db, now }: Context, caller: Caller, clubId: string) {
  await requireAdmin(db, caller, clubId);
  return { items: await invitationsOf(db, clubId, now().toISOString()) };
}

export const invite = (context: Context, caller: Caller, clubId: string) =>
  administer(context, caller, clubId, async (write): Promise<NewInvitation> => {
    if ((await invitationsOf(write.db, clubId, write.now)).length >= MOST_OPEN) {
      throw conflict(
        'too_many_invitations',
        `A club can have ${MOST_OPEN} invitations open. Cancel one first.`,
      );
    }
    const { code, readable } = newCode(LETTERS);
    const invitation = { id: randomUUID(), expiresAt: addDays(write.now, INVITATION_DAYS).toISOString() };
    await insertInvitation(write.db, { ...invitation, clubId, codeHash: hashOf(code), invitedBy: caller.id });
    await tellAdmins(write, clubId);
    return { ...invitation, code: readable, invitedBy: caller.displayName };
  });

export const cancelInvitation = (context: Context, caller: Caller, clubId: string, id: string) =>
  administer(context, caller, clubId, async (write) => {
    await deleteInvitations(write.db, { clubId, id });
    await tellAdmins(write, clubId);
  });

/** The invitation that a code stands for, and its club. Nothing is used up. */
export const lookUpInvitation = (context: Context, caller: Caller, network: string, code: string) =>
  limitGuesses(context, 'wrong invitation codes', { account: caller.id, network }, async () => {
    const invitation = await findInvitation(context.db, hashOf(code), context.now().toISOString());
    const [club] = await findClubs(context.db, invitation ? [invitation.clubId] : []);
    if (!invitation || !club) throw unusable();
    return { id: invitation.id, club };
  });

export async function acceptInvitation(context: Context, caller: Caller, network: string, code: string) {
  const { id, club } = await lookUpInvitation(context, caller, network, code);
  // An admin who tries the link before passing it on must not use it up.
  if (club.adminUserIds.includes(caller.id)) return club;
  return transact(context, async (write) => {
    await lockClubs(write.db, [club.id]);
    if (!(await deleteInvitations(write.db, { clubId: club.id, id }))) throw unusable();
    await appoint(write, club.id, caller.id);
    return getClub(write, club.id);
  });
}
