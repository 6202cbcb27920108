import { inBatches } from '../batches';
import type { Db, Tables } from '../tables';

export const insertHistory = (db: Db, lines: Tables['history'][]) =>
  inBatches(lines, (batch) => db.insertInto('history').values(batch).execute());

/** Newest save first, over a span of revisions. */
export const historyOf = (db: Db, itemId: string, after: number, upTo: number) =>
  db
    .selectFrom('history')
    .leftJoin('users', 'users.id', 'history.userId')
    .select(['revision', 'line', 'at', 'summary', 'was', 'users.displayName'])
    .where('itemId', '=', itemId)
    .where('revision', '>', after)
    .where('revision', '<=', upTo)
    .orderBy('revision', 'desc')
    .orderBy('line')
    .execute();
