import { refuseIfLastAdmin } from '@bowls/domain/clubs';
import { brokenRule, searchKey } from '@bowls/domain/common';
import type { Caller, Context } from '../../context';
import { findUserByEmail } from '../../database/accounts/users';
import { adminsOf, deleteAdmin } from '../../database/clubs/admins';
import { clubsByIdOrName } from '../../database/clubs/clubs';
import { deleteInvitations } from '../../database/clubs/invitations';
import { requireAdmin } from '../../policies/clubs';
import { transact } from '../transact';
import { administer, appoint, tellAdmins } from './clubs';

export async function listAdmins({ db }: Context, caller: Caller, clubId: string) {
  await requireAdmin(db, caller, clubId);
  return { items: await adminsOf(db, clubId) };
}

export const removeAdmin = (context: Context, caller: Caller, clubId: string, userId: string) =>
  administer(context, caller, clubId, async (write, club) => {
    refuseIfLastAdmin([club], userId);
    await tellAdmins(write, clubId);
    await deleteAdmin(write.db, clubId, userId);
    // Or they could let themselves back in.
    await deleteInvitations(write.db, { clubId, invitedBy: userId });
  });

/** For the operator, when a club has lost its admins. A deleted club counts, so that it can be restored. */
export const appointByOperator = (context: Context, idOrName: string, email: string) =>
  transact(context, async (write) => {
    const clubs = await clubsByIdOrName(write.db, idOrName, searchKey(idOrName));
    const [club] = clubs;
    if (!club)
      throw brokenRule('no_such_club', `No club is called "${idOrName}". Give its whole name, or its id.`);
    if (clubs.length > 1) {
      const lines = clubs.map(({ id, name, town }) => `  ${id}  ${name}  ${town}`);
      throw brokenRule(
        'namesakes',
        ['Several clubs have that name. Give the id of one:', ...lines].join('\n'),
      );
    }
    const user = await findUserByEmail(write.db, email);
    if (!user)
      throw brokenRule('no_such_member', 'That address has no account. Ask them to create one first.');
    await appoint(write, club.id, user.id);
    return { club: club.name, member: user.displayName };
  });
