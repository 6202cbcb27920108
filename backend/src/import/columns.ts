const SHOTS = '(shots?|scores?|results?|total|agg(regate)?)';
const POINTS = '(points?|pts?)';
const ofSide = (side: string, figure: string) => `(${side})(team)?s?${figure}|${figure}(for)?(${side})`;

// Matched against a heading's letters alone, in lower case.
const HEADINGS = {
  date: '(match|fixture|game)?dates?(played|ofmatch)?|dayanddate|daydate|date(and)?time|when',
  weekday: '(week)?day',
  time: '(start|match)?time|starts?',
  venue: 'venue|green|ground|location|where',
  status: 'status',
  home: 'home(team|side|club)?|hosts?|teama',
  away: 'away(team|side|club)?|visitors?|visitingteam|teamb',
  team: 'team',
  pairing: 'fixture|match|teams|game',
  homeShots: `${ofSide('home|h', SHOTS)}|(shots)?for`,
  awayShots: `${ofSide('away|a', SHOTS)}|(shots)?(against|agst)`,
  homePoints: ofSide('home|h', POINTS),
  awayPoints: ofSide('away|a', POINTS),
  shots: `(final)?${SHOTS}`,
  points: POINTS,
};

export type Column = keyof typeof HEADINGS;

export interface Columns {
  at: Partial<Record<Column, number>>;
  headings: string[];
}

const PATTERNS = Object.entries(HEADINGS).map(
  ([column, pattern]) => [column as Column, new RegExp(`^(${pattern})$`)] as const,
);

const lettersOf = (heading = '') =>
  heading.toLowerCase().replace(/\(.{0,30}\)(?<!\((home|away|h|a)\))|[^a-z]/g, '');

function columnFor(heading: string) {
  const letters = lettersOf(heading);
  return letters ? PATTERNS.find(([, pattern]) => pattern.test(letters))?.[0] : undefined;
}

/** Where each column is, if this row is a row of headings. */
export function findColumns(headings: string[]): Columns | undefined {
  const found = headings.map(columnFor);
  const at: Columns['at'] = {};
  found.forEach((column, index) => column && (at[column] ??= index));

  // In "Team 1, Shots, Team 2, Shots" each two like headings come in the same order as the teams.
  for (const [both, ofHome, ofAway] of [
    ['team', 'home', 'away'],
    ['shots', 'homeShots', 'awayShots'],
    ['points', 'homePoints', 'awayPoints'],
  ] as const) {
    const [first, second] = [found.indexOf(both), found.lastIndexOf(both)];
    if (first !== second && lettersOf(headings[first]) === lettersOf(headings[second])) {
      const [home, away] = inTeamOrder(at, [first, second]);
      at[ofHome] ??= home;
      at[ofAway] ??= away;
    }
    if (at[ofHome] !== undefined && at[ofAway] !== undefined) at[both] = undefined;
  }

  if (at.home !== undefined && at.away !== undefined) delete at.pairing;
  else if (at.date === undefined || at.pairing === undefined) return undefined;
  return { at, headings };
}

/** Two things as they stand from left to right, with the home side's put first. */
export const inTeamOrder = <Thing>({ home = 0, away = 0 }: Columns['at'], pair: Thing[]) =>
  home <= away ? pair : pair.toReversed();

/** A merged heading is kept in the first of its columns, and leaves the others blank. */
export const headingOver = (headings: string[], index: number) =>
  headings.findLastIndex((heading, at) => at <= index && heading !== '');

/** Headings may take two rows, as when "Shots" stands over "Home" and "Away". */
export function findColumnsUnder(upper: string[], lower: string[], inUse: Columns | undefined) {
  const alone = findColumns(lower);
  const ofUpper = inUse?.headings === upper ? inUse : undefined;
  if (!alone && !ofUpper) return undefined;

  const stacked = findColumns(
    Array.from({ length: Math.max(upper.length, lower.length) }, (_, index) =>
      lower[index]
        ? `${upper[headingOver(upper, index)] ?? ''} ${lower[index]}`.trim()
        : (upper[index] ?? ''),
    ),
  );
  const size = (columns?: Columns) => Object.values(columns?.at ?? {}).filter(Number.isInteger).length;
  return stacked && size(stacked) > Math.max(size(alone), size(ofUpper)) ? stacked : alone;
}
