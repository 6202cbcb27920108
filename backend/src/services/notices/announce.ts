import { type NoticeRow, insertNotice } from '../../database/notices/notices';
import type { Write } from '../transact';

// Keeps a notice readable on a lock screen, and within what PostgreSQL's NOTIFY can carry.
const MAX_TITLE = 200;
const MAX_BODY = 600;

function clipped(text: string, max: number) {
  const characters = [...text];
  return characters.length > max ? `${characters.slice(0, max - 1).join('')}…` : text;
}

/** Stores one notice for everyone on its topic. Call it last: it holds a lock that all notices share. */
export async function announce(write: Write, notice: Omit<NoticeRow, 'id' | 'createdAt'>) {
  const stored = await insertNotice(write.db, {
    ...notice,
    title: clipped(notice.title, MAX_TITLE),
    body: clipped(notice.body, MAX_BODY),
    createdAt: write.now,
  });
  write.signal({ type: 'notice', notice: stored });
}
