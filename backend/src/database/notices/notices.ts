import type { Db, Tables } from '../tables';
import type { Hearing } from './subscriptions';

export type NoticeRow = Tables['notices'];

/** The counter's row stays locked until commit, so ids commit in order and a cursor never skips one. */
export async function insertNotice(db: Db, notice: Omit<NoticeRow, 'id'>): Promise<NoticeRow> {
  const { last } = await db
    .updateTable('noticeCounter')
    .set((row) => ({ last: row('last', '+', 1) }))
    .returning('last')
    .executeTakeFirstOrThrow();
  const row = { ...notice, id: last };
  await db.insertInto('notices').values(row).execute();
  return row;
}

export const lastNoticeId = async (db: Db) =>
  (await db.selectFrom('noticeCounter').select('last').executeTakeFirstOrThrow()).last;

interface Range {
  after?: number;
  upTo?: number;
  order: 'asc' | 'desc';
  limit: number;
}

export function noticesFor(
  db: Db,
  userId: string,
  hearing: Hearing,
  { after = 0, upTo, order, limit }: Range,
) {
  return db
    .selectFrom('notices')
    .selectAll()
    .where((where) =>
      where.or(
        [...hearing].map(([topic, since]) =>
          where('topic', '=', topic).and('id', '>', Math.max(since, after)),
        ),
      ),
    )
    .$if(upTo !== undefined, (query) => query.where('id', '<=', upTo ?? 0))
    .where('authorId', '!=', userId)
    .orderBy('id', order)
    .limit(limit)
    .execute();
}
