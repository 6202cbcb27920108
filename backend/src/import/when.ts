import { GB } from 'chrono-node/en';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { brokenRule, field, sayFullDate } from '@bowls/domain/common';

const LONGEST = 60;

// With no "am" or "pm", "2.30" is the afternoon: nobody bowls before nine in the morning. "08:00" is as written.
const LAST_EVENING_HOUR = 8;

// Chrono wants a leap year to hand for "29 Feb". The real year is put in afterwards.
const ANY_LEAP_YEAR = new Date(2028, 6, 1);

const WEEKDAY = /\b(?:mon|tues?|wed(?:nes|s)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?\b\.?,?/i;
const CLOCK = /(?:[\sT,]|\bat\s)\s*(\d\d?:\d\d.*|\d\d?(?:\.\d\d)?\s*[ap]\.?m\.?|\d\d?\.\d\d(?:\s*h\w*)?)$/i;
const SESSION = /^(\d[\d.:]*(?: ?[ap]m)?) ?(?:[-–]|to) ?(\d[\d.:]*) ?([ap]m)?$/;

const twoDigits = (figure: number | null) => `${figure}`.padStart(2, '0');

/** What chrono makes of the text, provided that it accounts for all of it. */
function parseWhole(text: string) {
  const [result] = text.length > LONGEST ? [] : GB.parse(text, ANY_LEAP_YEAR);
  return result?.text.length === text.length && !result.end ? result.start : undefined;
}

/** "9-11pm" starts in the evening and "11-1pm" in the morning. Chrono makes both start at night. */
const sessionStart = (_: string, start: string, end: string, half = '') =>
  /\d$/.test(start) && parseInt(start) % 12 < parseInt(end) % 12 ? start + half : start;

/** "2.30pm", "18.30 hours" or "12 noon" as "HH:mm". A session such as "6.15-8.15pm" gives its start. */
export function readTime(typed: string) {
  const clock = typed
    .slice(0, LONGEST)
    .toLowerCase()
    .replace(/([ap])\.?m\.?$/, '$1m')
    .replace(SESSION, sessionStart)
    .replace(/\s*(hours|hrs?|h|start|(\.000)?z)\.?$/, '')
    .replace(/^(12([.:]00)?)?\s*(noon|midday)$/, '12pm')
    .replace(/^(\d\d)h?(\d\d)$/, '$1:$2')
    // A spreadsheet shortens the number 2.30 to 2.3.
    .replace(/^\d\d?\.\d$/, '$&0');
  const read = parseWhole(`at ${clock}`);
  if (!read?.isCertain('hour') || read.isCertain('day')) {
    throw brokenRule('invalid', `“${typed}” is not a time. Write it like 2.30pm.`);
  }
  const hour = read.get('hour') ?? 0;
  const isEvening = !read.isCertain('meridiem') && !clock.startsWith('0') && hour <= LAST_EVENING_HOUR;
  return `${twoDigits(isEvening ? hour + 12 : hour)}:${twoDigits(read.get('minute'))}`;
}

export interface TypedDate {
  year: number | null;
  month: number;
  day: number;
  weekday?: string;
  /** Written all in figures, with a day that could be a month. */
  isAmbiguous: boolean;
  /** A time that was typed in the same cell. */
  clock?: string;
}

/** The parts of a date written day first, or undefined if the text is anything else. */
export function parseDate(typed: string): TypedDate | undefined {
  if (typed.length > LONGEST) return undefined;
  const dated = typed.replace(WEEKDAY, '').replace('()', '').replace(/\s+/g, ' ').trim();
  const clock = CLOCK.exec(dated);
  const text = dated
    .slice(0, clock?.index)
    .replace(/(?<=\d)\.(?=\d)/g, '/')
    .replace(/(,| at)$/, '');
  const read = /\d/.test(text) ? parseWhole(text) : undefined;
  if (!read?.isCertain('day') || !read.isCertain('month') || /\b(days?|weeks?|ago)\b/i.test(text))
    return undefined;

  const day = read.get('day') ?? 0;
  // Chrono would rescue 5/13 as May, in a file whose 5/6 it had just read as June.
  const isInFigures = /^\d\d?[/-]\d/.test(text);
  if (isInFigures && parseInt(text) !== day) return undefined;
  return {
    year: read.isCertain('year') ? read.get('year') : null,
    month: read.get('month') ?? 0,
    day,
    weekday: WEEKDAY.exec(typed)?.[0],
    isAmbiguous: isInFigures && day <= 12,
    clock: clock && !/^0?0:00/.test(clock[1] ?? '') ? clock[1] : undefined,
  };
}

/** With no day past the 12th, nothing shows that a file was not written month first. */
export function dayFirstNote(dates: TypedDate[]) {
  const example = dates.find(({ day, month }) => day !== month);
  if (!example || !dates.every(({ isAmbiguous, weekday }) => isAmbiguous && !weekday)) return undefined;
  const { day, month } = example;
  return `Dates are read day first, so ${day}/${month} is ${format(new Date(2000, month - 1, day), 'd MMMM')}.`;
}

export interface Season {
  /** The year that it starts in. */
  year?: number;
  /** The dates of the fixtures that the league has already, in order. */
  dates: string[];
}

const runsOverWinter = (months: number[]) =>
  (months[0] ?? 0) >= 8 &&
  months.some((month) => month <= 4) &&
  !months.some((month) => [6, 7].includes(month));

/** Gives a year to dates that have none. In a winter season, January belongs to the year after the start. */
export function seasonYears(typed: TypedDate[], { year: start, dates }: Season) {
  const months = typed.filter(({ year }) => year === null).map(({ month }) => month);
  // A list of January's results alone does not show that the season began in the autumn.
  const known = dates[0]?.startsWith(`${start}`) ? dates.map((date) => Number(date.slice(5, 7))) : [];
  const isWinter = runsOverWinter(months) || runsOverWinter([...known, ...months]);
  const span = isWinter && start ? `${start} to December, and ${start + 1} from January` : start;
  return {
    yearOf: ({ year, month }: TypedDate) => year ?? (start && start + Number(isWinter && month < 7)),
    note: months.length > 0 && start ? `Dates with no year are read as ${span}.` : undefined,
  };
}

/** The date as "YYYY-MM-DD", once it has a year and agrees with any weekday that was typed. */
export function settleDate(typed: TypedDate, year: number | undefined, dayColumn: string) {
  if (!year) throw brokenRule('invalid', "The date has no year. Add one, or give the season's year.");
  const date = `${year}-${twoDigits(typed.month)}-${twoDigits(typed.day)}`;
  if (!field.date.safeParse(date).success) {
    throw brokenRule('invalid', `${typed.day}/${typed.month}/${year} is not a date that can be used.`);
  }
  for (const weekday of [typed.weekday, WEEKDAY.exec(dayColumn)?.[0]]) {
    if (weekday && !weekday.toLowerCase().startsWith(format(parseISO(date), 'EEE').toLowerCase())) {
      const day = weekday.replace(/\W/g, '');
      throw brokenRule(
        'invalid',
        `It says ${day}, but the date is ${sayFullDate(date)}. Correct one of them.`,
      );
    }
  }
  return date;
}
