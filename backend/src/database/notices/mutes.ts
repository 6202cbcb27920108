import type { Db } from '../tables';

export const insertMute = (db: Db, userId: string, targetId: string) =>
  db
    .insertInto('mutes')
    .values({ userId, targetId, liftedAfter: null })
    .onConflict((clash) => clash.columns(['userId', 'targetId']).doUpdateSet({ liftedAfter: null }))
    .execute();

export const liftMute = (db: Db, userId: string, targetId: string) =>
  db
    .updateTable('mutes')
    .set({ liftedAfter: db.selectFrom('noticeCounter').select('last') })
    .where((where) => where.and({ userId, targetId }))
    .where('liftedAfter', 'is', null)
    .execute();

export const mutesOf = (db: Db, userId: string) =>
  db.selectFrom('mutes').select(['targetId', 'liftedAfter']).where('userId', '=', userId).execute();

const inForce = (db: Db, userId: string) =>
  db.selectFrom('mutes').where('userId', '=', userId).where('liftedAfter', 'is', null);

export const mutedClubsOf = (db: Db, userId: string) =>
  inForce(db, userId).innerJoin('clubs', 'clubs.id', 'targetId').select('clubs.id').execute();

export const mutedItemsOf = (db: Db, userId: string) =>
  inForce(db, userId)
    .innerJoin('items', 'items.id', 'targetId')
    .innerJoin('clubs', 'clubs.id', 'items.clubId')
    .select(['items.id', 'items.name', 'clubs.name as clubName'])
    .where('items.deletedAt', 'is', null)
    .where('clubs.deletedAt', 'is', null)
    .where('items.draft', '=', 0)
    .orderBy('items.name')
    .execute();

/** A club, or an item that has been published. */
export async function canBeMuted(db: Db, id: string) {
  const items = db.selectFrom('items').select('id').where('id', '=', id).where('draft', '=', 0);
  const found = await db.selectFrom('clubs').select('id').where('id', '=', id).unionAll(items).execute();
  return found.length > 0;
}
