import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** The date and time on a club's own clock at an instant. */
export function clubClock(at: Date | string, timeZone: string) {
  const local = new TZDate(new Date(at), timeZone);
  return { date: format(local, 'yyyy-MM-dd'), time: format(local, 'HH:mm') };
}

/** The instant at which a club's clock shows a date and time. */
export function clubInstant(date: string, time: string, timeZone: string): Date {
  const [year = 0, month = 1, day = 1] = date.split('-').map(Number);
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return new Date(new TZDate(year, month - 1, day, hours, minutes, timeZone).getTime());
}

/** "Sat 8 May" */
export const sayDate = (date: string) => format(parseISO(date), 'EEE d MMM');

/** "Sat 8 May 2027" */
export const sayFullDate = (date: string) => format(parseISO(date), 'EEE d MMM yyyy');

/** "2.30pm", "6pm" */
export function sayTime(time: string) {
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return `${hours % 12 || 12}${minutes ? `.${time.slice(3)}` : ''}${hours < 12 ? 'am' : 'pm'}`;
}

/** "Sat 8 May, 2.30pm", or the date alone while the time is to be agreed. */
export const sayWhen = (date: string, time?: string | null) =>
  time ? `${sayDate(date)}, ${sayTime(time)}` : sayDate(date);

export function sayInstant(at: Date | string, timeZone: string) {
  const { date, time } = clubClock(at, timeZone);
  return sayWhen(date, time);
}
