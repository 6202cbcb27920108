import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { sayDate, sayFullDate } from '../common';
import type { Notice } from './schemas';

function sayDay(at: Date, now: Date) {
  const say = at.getFullYear() === now.getFullYear() ? sayDate : sayFullDate;
  return ['Today', 'Yesterday'][differenceInCalendarDays(now, at)] ?? say(format(at, 'yyyy-MM-dd'));
}

/** Notices under the name of their day. One list holds several clubs', so it goes by the reader's own clock. */
export function byDay(notices: Notice[], now: Date) {
  const days = new Map<string, Notice[]>();
  for (const notice of notices) {
    const day = sayDay(new Date(notice.createdAt), now);
    days.set(day, [...(days.get(day) ?? []), notice]);
  }
  return [...days];
}
