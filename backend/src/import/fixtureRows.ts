import { Refusal, brokenRule, field } from '@bowls/domain/common';
import type { FixtureEdit, ImportPreview, Meeting, TeamFinder } from '@bowls/domain/league';
import { type Column, type Columns, findColumns } from './columns';
import { type Cells, isBlank, looksLikeScore, readResult } from './result';
import type { Sheet } from './sheets';
import { type TypedDate, dayFirstNote, parseDate, readTime, seasonYears, settleDate } from './when';

/** One line of a sheet: the fixture that it describes, or what is wrong with it. */
export type Reading = { line: number; edit: Meeting & FixtureEdit; isDateAbove: boolean } | Problem;

type Problem = ImportPreview['problems'][number];

const VERSUS = /\s(?:v|vs|versus)\.?\s/i;
const NO_OPPONENT = /^(bye|rest|free|free week|no game|blank)$/i;
const DITTO = /^(["”]|ditto)$/i;
const WEEK_NUMBER = /^(week|wk|round) ?\d+\W*/i;
const MOST_NAMED = 12;

export function orProblem<Value>(line: number, read: () => Value): Value | Problem {
  try {
    return read();
  } catch (error) {
    if (error instanceof Refusal) return { line, message: error.message };
    throw error;
  }
}

/** A season has few distinct dates and times, and parsing one is most of a row's cost. */
function remembering<Value>(work: (text: string) => Value) {
  const known = new Map<string, Value>();
  return (text: string) => (known.has(text) ? known : known.set(text, work(text))).get(text) as Value;
}

function cellsOf({ at, headings }: Columns, cells: string[]): Cells {
  const under = (column: Column) => cells[at[column] ?? -1] ?? '';
  const [home = '', away = ''] = under('pairing')
    .split(VERSUS)
    .map((name) => name.trim());
  // Many lists put the score between the teams, under no heading, where "v" stands until it is played.
  const shots = cells.find((cell, index) => !headings[index] && looksLikeScore(cell)) ?? '';
  const elsewhere: Partial<Record<Column, string>> = { home, away, shots };
  return (column) => under(column) || (elsewhere[column] ?? '');
}

interface GameRow {
  line: number;
  cell: Cells;
  /** Its own, or the one above it. */
  date?: TypedDate;
  /** Its date is another game's, which is less sure than one standing over a block of games. */
  isDateAbove: boolean;
}

/** Tells the rows that are games from headings, dates over a block of games, rests and remarks. */
function sortRows({ rows }: Sheet, teams: TeamFinder) {
  const dateIn = remembering(parseDate);
  const games: GameRow[] = [];
  const remarks: number[] = [];
  const unread = new Set<string>();
  let columns: Columns | undefined;
  let date: TypedDate | undefined;
  let gameDatedOn: number | undefined;

  for (const { line, cells } of rows) {
    const isListed = columns && teams.find(cellsOf(columns, cells)('home'));
    const headings = isListed ? undefined : findColumns(cells);
    columns = headings ?? columns;
    if (!columns || headings) continue;

    const cell = cellsOf(columns, cells);
    const sides = [cell('home'), cell('away')];
    const [first = '', second] = cells.filter(Boolean);
    const isRemark = second === undefined || (sides.every(isBlank) && !looksLikeScore(cell('shots')));
    // A game in the wrong columns must be reported, not passed over.
    const isGame = !isRemark || cells.some(teams.find) || teams.mentionedIn(cells.join()) > 1;
    const dateCell = isGame ? cell('date') : cell('date') || first;
    if (dateCell && !DITTO.test(dateCell)) {
      date = dateIn(dateCell.replace(WEEK_NUMBER, ''));
      gameDatedOn = isGame ? line : undefined;
    }

    if (!isGame && !date) remarks.push(line);
    if (!isGame || sides.some((name) => NO_OPPONENT.test(name) && !teams.find(name))) continue;
    games.push({ line, cell, date, isDateAbove: (gameDatedOn ?? line) < line });
    for (const index of columns.spare)
      if (!isBlank(cells[index] ?? '')) unread.add(columns.headings[index] ?? '');
  }
  return columns && { games, remarks, unread: [...unread] };
}

const listed = (some: (string | number)[]) =>
  `${some.slice(0, MOST_NAMED).join(', ')}${some.length > MOST_NAMED ? ' and more' : ''}`;

/** Reads every row from the first headings down. Undefined if the sheet has no headings. */
export function readFixtureRows(sheet: Sheet, teams: TeamFinder, season: number | undefined) {
  const timeIn = remembering(readTime);
  const sorted = sortRows(sheet, teams);
  if (!sorted) return undefined;
  const { games, remarks, unread } = sorted;
  const dates = games.flatMap(({ date }) => date ?? []);
  const { yearOf, note } = seasonYears(dates, season);

  function read({ line, cell, date, isDateAbove }: GameRow): Reading {
    const [home, away] = [teamIn(cell, 'home', teams), teamIn(cell, 'away', teams)];
    if (!date) {
      const fault = cell('date') ? `“${cell('date')}” is not a date.` : 'There is no date.';
      throw brokenRule('invalid', `${fault} Write it day first, like 3/5/2027 or 3 May.`);
    }
    const time = isBlank(cell('time')) ? date.clock : cell('time');
    const venue = field.shortText.safeParse(cell('venue').replaceAll('\n', ' '));
    if (venue.error)
      throw brokenRule('invalid', `The venue can't be used. ${venue.error.issues[0]?.message}.`);
    const edit = {
      date: settleDate(date, yearOf(date), cell('weekday')),
      time: time && timeIn(time),
      venue: venue.data || undefined,
      home,
      away,
      ...readResult(cell),
    };
    return { line, edit, isDateAbove };
  }

  const readings = games.map((game) => orProblem(game.line, () => read(game)));
  const notes = [
    note,
    dayFirstNote(dates),
    readings.some((one) => 'edit' in one && one.isDateAbove) &&
      'Lines with no date take the date above them.',
    unread.length > 0 && `Columns that were not read: ${listed(unread)}.`,
    remarks.length > 0 && `Lines passed over as titles or remarks: ${listed(remarks)}.`,
  ];
  return { readings, notes: notes.filter((text) => typeof text === 'string') };
}

function teamIn(cell: Cells, side: 'home' | 'away', teams: TeamFinder) {
  if (!cell(side)) throw brokenRule('invalid', `There is no ${side} team.`);
  return teams.require(cell(side), side).name;
}
