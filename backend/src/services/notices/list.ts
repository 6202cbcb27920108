import type { List } from '@bowls/domain/common';
import type { Notice } from '@bowls/domain/notices';
import type { Caller, Context } from '../../context';
import { type NoticeRow, noticesFor } from '../../database/notices/notices';
import { hearingOf } from '../../database/notices/subscriptions';

const PAGE = 30;

export const noticeOf = ({ id, topic, title, body, link, createdAt }: NoticeRow, read: boolean): Notice => ({
  id: String(id),
  topic,
  title,
  body,
  link,
  createdAt,
  read,
});

export async function listNotices({ db }: Context, caller: Caller, from?: string): Promise<List<Notice>> {
  const range = { upTo: from ? Number(from) : undefined, order: 'desc', limit: PAGE + 1 } as const;
  const rows = await noticesFor(db, caller.id, await hearingOf(db, caller.id), range);
  return { items: rows.slice(0, PAGE).map((row) => noticeOf(row, false)), next: rows[PAGE]?.id.toString() };
}
