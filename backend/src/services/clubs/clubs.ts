import { randomUUID } from 'node:crypto';
import type { Club, NewClub } from '@bowls/domain/clubs';
import { missing, searchKey } from '@bowls/domain/common';
import type { Caller, Context } from '../../context';
import { findClubs, insertAdmin, insertClub } from '../../database/clubs/clubs';
import { subscriptionsOf } from '../../database/notices/subscriptions';
import { standingIn } from '../../policies/clubs';
import { setSubscribed } from '../notices/subscribe';
import { transact } from '../transact';

export const createClub = (context: Context, caller: Caller, details: NewClub) =>
  transact(context, async (write): Promise<Club> => {
    const club = { ...details, id: randomUUID(), parentAssociationId: null };
    await insertClub(write.db, { ...club, searchKey: searchKey(club.name), joinedSince: 0, deletedAt: null });
    await insertAdmin(write.db, club.id, caller.id);
    await setSubscribed(write, { userId: caller.id, kind: 'club', targetId: club.id }, true);
    return { ...club, adminUserIds: [caller.id] };
  });

export async function getClub({ db }: Context, id: string) {
  const [club] = await findClubs(db, [id]);
  if (!club) throw missing('club');
  return club;
}

/** The clubs that a member follows, and those clubs' associations. */
export async function clubsOf({ db }: Context, caller: Caller) {
  const follows = (await subscriptionsOf(db, caller.id)).filter(({ kind }) => kind === 'club');
  const ids = follows.flatMap(({ targetId, parentAssociationId }) => [
    targetId,
    parentAssociationId ?? targetId,
  ]);
  return { items: await findClubs(db, ids) };
}

export const setFollowing = (context: Context, caller: Caller, clubId: string, following: boolean) =>
  transact(context, async (write) => {
    await standingIn(write.db, caller, clubId);
    await setSubscribed(write, { userId: caller.id, kind: 'club', targetId: clubId }, following);
  });
