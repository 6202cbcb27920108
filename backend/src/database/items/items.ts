import type { ItemKind } from '@bowls/domain/items';
import { precompiled } from '../precompiled';
import type { Db, Tables } from '../tables';

export type ItemRow = Tables['items'];

export const insertItemIfNew = (db: Db, item: ItemRow) =>
  db
    .insertInto('items')
    .values(item)
    .onConflict((clash) => clash.doNothing())
    .execute();

/** Takes the item's write lock on both databases, since SQLite has no FOR UPDATE. */
export const raiseRevision = (db: Db, kind: ItemKind, id: string, updatedAt: string) =>
  db
    .updateTable('items')
    .set((row) => ({ revision: row('revision', '+', 1), updatedAt }))
    .where('id', '=', id)
    .where('kind', '=', kind)
    .returningAll()
    .executeTakeFirst();

export const updateItem = (
  db: Db,
  id: string,
  fields: Partial<Pick<ItemRow, 'name' | 'draft' | 'version' | 'deletedAt'>>,
) => db.updateTable('items').set(fields).where('id', '=', id).execute();

/** Items that have not been deleted, with the columns of an `ItemHead`. */
export const itemHeads = (db: Db, kind: ItemKind) =>
  db
    .selectFrom('items')
    .innerJoin('clubs', 'clubs.id', 'items.clubId')
    .select([
      'items.id',
      'items.clubId',
      'items.name',
      'clubs.timeZone',
      'items.revision',
      'items.version',
      'items.createdBy',
      'items.updatedAt',
    ])
    .where('items.kind', '=', kind)
    .where('items.deletedAt', 'is', null)
    .where('clubs.deletedAt', 'is', null);

export const findItem = precompiled((db: Db, kind: ItemKind, id: string) =>
  itemHeads(db, kind).select('items.draft').where('items.id', '=', id),
);

export const revisionsOf = async (db: Db, ids: string[]) =>
  ids.length === 0 ? [] : db.selectFrom('items').select(['id', 'revision']).where('id', 'in', ids).execute();

export const deletedItemsOf = (db: Db, clubId: string) =>
  db
    .selectFrom('items')
    .select(['id', 'kind', 'name', 'deletedAt'])
    .where('clubId', '=', clubId)
    .where('deletedAt', 'is not', null)
    .$narrowType<{ deletedAt: string }>()
    .orderBy('deletedAt', 'desc')
    .execute();
