import type { List } from '@bowls/domain/common';
import type { Notice } from '@bowls/domain/notices';
import type { Setting } from '../tools/client';

const LEFT_NEW = 4;

/** The season so far has filled the bowler's list. Like a real member, they have read most of it. */
export async function readOlderNotices({ bowler }: Setting) {
  const { items } = await bowler.get<List<Notice>>('/notifications');
  await bowler.put('/notifications/read', { upTo: items[LEFT_NEW]?.id ?? '0' });
}
