import type { Db, Tables } from '../tables';

export const insertInvitation = (db: Db, invitation: Tables['invitations']) =>
  db.insertInto('invitations').values(invitation).execute();

export const invitationsOf = (db: Db, clubId: string, now: string) =>
  db
    .selectFrom('invitations')
    .innerJoin('users', 'users.id', 'invitations.invitedBy')
    .select(['invitations.id', 'users.displayName as invitedBy', 'expiresAt'])
    .where('clubId', '=', clubId)
    .where('expiresAt', '>', now)
    .orderBy('expiresAt')
    .execute();

export const findInvitation = (db: Db, codeHash: string, now: string) =>
  db
    .selectFrom('invitations')
    .select(['id', 'clubId'])
    .where('codeHash', '=', codeHash)
    .where('expiresAt', '>', now)
    .executeTakeFirst();

/** Gives whether there were any. */
export async function deleteInvitations(
  db: Db,
  match: { clubId: string } & ({ id: string } | { invitedBy: string }),
) {
  const { numDeletedRows } = await db
    .deleteFrom('invitations')
    .where((where) => where.and(match))
    .executeTakeFirst();
  return numDeletedRows > 0;
}
