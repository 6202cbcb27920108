import type { List } from '@bowls/domain/common';
import type { HistoryLine, ItemKind } from '@bowls/domain/items';
import type { Caller, Context } from '../../context';
import { historyOf } from '../../database/items/history';
import { requireAdmin } from '../../policies/clubs';
import { requireReadable } from '../../policies/items';

const SAVES_A_PAGE = 50;

/** For admins alone, since it tells of the item's time as a draft too. */
export async function listHistory(
  { db }: Context,
  caller: Caller,
  kind: ItemKind,
  id: string,
  from?: number,
): Promise<List<HistoryLine>> {
  const item = await requireReadable(db, caller, kind, id);
  await requireAdmin(db, caller, item.clubId);
  const upTo = from ?? item.revision;
  const after = upTo - SAVES_A_PAGE;
  const rows = await historyOf(db, id, after, upTo);
  return {
    items: rows.map(({ revision, line, displayName, ...rest }) => ({
      ...rest,
      id: `${revision}.${line}`,
      by: displayName ?? 'A former member',
    })),
    next: after > 0 ? String(after) : undefined,
  };
}
