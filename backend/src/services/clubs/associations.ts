import { type Affiliate, type Club, refuseIfCannotJoin } from '@bowls/domain/clubs';
import { type List, conflict } from '@bowls/domain/common';
import { clubTopic } from '@bowls/domain/notices';
import type { Caller, Context } from '../../context';
import { clubsInAssociation, findClubs, lockClubs, updateClub } from '../../database/clubs/clubs';
import { deleteJoinRequest, joinRequestsOf, putJoinRequest } from '../../database/clubs/joinRequests';
import { lastNoticeId } from '../../database/notices/notices';
import type { Db } from '../../database/tables';
import { requireAdmin } from '../../policies/clubs';
import { type Write, transact } from '../transact';
import { getClub, tellAdmins } from './clubs';

interface Pair {
  clubId: string;
  associationId: string;
}

/** Empty if the club has none, or its association has been deleted. */
const associationOf = (db: Db, { parentAssociationId }: Club) =>
  findClubs(db, parentAssociationId ? [parentAssociationId] : []);

export async function listAffiliates({ db }: Context, caller: Caller, id: string): Promise<List<Affiliate>> {
  await requireAdmin(db, caller, id);
  const club = await getClub({ db }, id);
  const isClub = club.type === 'club';
  const requests = await joinRequestsOf(db, id);
  const asked = await findClubs(
    db,
    requests.map(({ clubId, associationId }) => (isClub ? associationId : clubId)),
  );
  const joined = await (isClub ? associationOf(db, club) : clubsInAssociation(db, id));
  return {
    items: [
      ...asked.map((other) => ({ ...other, status: 'asked' as const })),
      ...joined.map((other) => ({ ...other, status: 'joined' as const })),
    ],
  };
}

/** A change between a club and an association, made by an admin of the `side` named. */
const between = (
  context: Context,
  caller: Caller,
  pair: Pair,
  side: keyof Pair,
  work: (write: Write, club: Club) => Promise<void>,
) =>
  transact(context, async (write) => {
    const both = [pair.clubId, pair.associationId];
    await lockClubs(write.db, both);
    await requireAdmin(write.db, caller, pair[side]);
    await work(write, await getClub(write, pair.clubId));
    for (const id of both) await tellAdmins(write, id);
  });

async function setAssociation(write: Write, clubId: string, parentAssociationId: string | null) {
  await updateClub(write.db, clubId, { parentAssociationId, joinedSince: await lastNoticeId(write.db) });
  write.signal({ type: 'audience', topic: clubTopic(clubId) });
}

export const askToJoin = (context: Context, caller: Caller, pair: Pair) =>
  between(context, caller, pair, 'clubId', async (write, club) => {
    const [present] = await associationOf(write.db, club);
    refuseIfCannotJoin(club, await getClub(write, pair.associationId), present);
    await putJoinRequest(write.db, pair);
    // A deleted association must not take the club back if it is restored.
    if (club.parentAssociationId) await setAssociation(write, club.id, null);
  });

export const acceptClub = (context: Context, caller: Caller, pair: Pair) =>
  between(context, caller, pair, 'associationId', async (write, club) => {
    if (club.parentAssociationId === pair.associationId) return;
    if (!(await deleteJoinRequest(write.db, pair)))
      throw conflict('not_asked', `${club.name} is not asking to join.`);
    await setAssociation(write, club.id, pair.associationId);
  });

/** Either side may end a request or a membership. */
export const part = (context: Context, caller: Caller, pair: Pair, side: keyof Pair) =>
  between(context, caller, pair, side, async (write, club) => {
    await deleteJoinRequest(write.db, pair);
    if (club.parentAssociationId === pair.associationId) await setAssociation(write, club.id, null);
  });
