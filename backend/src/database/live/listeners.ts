import type { Db } from '../tables';

/** Most recently begun first. */
export const eventsHeardBy = (db: Db, userId: string) =>
  db
    .selectFrom('subscriptions')
    .select('targetId as id')
    .where('userId', '=', userId)
    .where('kind', '=', 'live')
    .orderBy('since', 'desc')
    .execute();
