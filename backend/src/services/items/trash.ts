import { ITEM_KINDS, type ItemKind } from '@bowls/domain/items';
import type { Caller, Context } from '../../context';
import { deletedItemsOf } from '../../database/items/items';
import { requireAdmin } from '../../policies/clubs';
import { writeItem } from './writeItem';

/** Deleting only hides an item, so restoring brings back everything in it. */
export async function setDeleted(
  context: Context,
  caller: Caller,
  kind: ItemKind,
  id: string,
  deleted: boolean,
) {
  const done = deleted ? 'deleted' : 'restored';
  await writeItem(context, caller, { kind, id, evenIfDeleted: true }, async ({ item, now }) => ({
    answer: undefined,
    history:
      (item.deletedAt !== null) === deleted ? [] : [{ summary: `The ${ITEM_KINDS[kind].noun} was ${done}` }],
    item: { deletedAt: deleted ? now : null },
    notice: { body: `This ${ITEM_KINDS[kind].noun} has been ${done}`, ...(deleted && { link: '/' }) },
  }));
}

export async function listDeleted({ db }: Context, caller: Caller, clubId: string) {
  await requireAdmin(db, caller, clubId);
  return { items: await deletedItemsOf(db, clubId) };
}
