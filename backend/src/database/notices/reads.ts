import type { Db } from '../tables';

export const insertRead = (db: Db, userId: string, noticeId: number) =>
  db
    .insertInto('noticeReads')
    .values({ userId, noticeId })
    .onConflict((clash) => clash.doNothing())
    .execute();

export const deleteReadsUpTo = (db: Db, userId: string, upTo: number) =>
  db.deleteFrom('noticeReads').where('userId', '=', userId).where('noticeId', '<=', upTo).execute();

export async function readsAmong(db: Db, userId: string, ids: number[]) {
  if (ids.length === 0) return new Set<number>();
  const reads = await db
    .selectFrom('noticeReads')
    .select('noticeId')
    .where('userId', '=', userId)
    .where('noticeId', '>=', Math.min(...ids))
    .where('noticeId', '<=', Math.max(...ids))
    .execute();
  return new Set(reads.map(({ noticeId }) => noticeId));
}
