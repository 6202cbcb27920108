import type { Db } from '../tables';

export type ItemsOf = { clubId: string } | { writtenBy: string };

export const raiseRevisions = (db: Db, of: ItemsOf) =>
  db
    .updateTable('items')
    .set((row) => ({ revision: row('revision', '+', 1) }))
    .where((where) =>
      'clubId' in of
        ? where('clubId', '=', of.clubId)
        : where('id', 'in', db.selectFrom('history').select('itemId').where('userId', '=', of.writtenBy)),
    )
    .returning(['id', 'revision'])
    .execute();
