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
  home: 'home(team|side|club)?|hosts?',
  away: 'away(team|side|club)?|visitors?|visitingteam',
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
  /** Columns whose headings mean nothing to us. */
  spare: number[];
}

const PATTERNS = Object.entries(HEADINGS).map(
  ([column, pattern]) => [column as Column, new RegExp(`^(${pattern})$`)] as const,
);

function columnFor(heading: string) {
  const letters = heading.toLowerCase().replace(/\(.{0,30}\)(?<!\((home|away|h|a)\))|[^a-z]/g, '');
  return letters ? PATTERNS.find(([, pattern]) => pattern.test(letters))?.[0] : undefined;
}

/** Where each column is, if this row is a row of headings. */
export function findColumns(headings: string[]): Columns | undefined {
  const found = headings.map(columnFor);
  const at: Columns['at'] = {};
  found.forEach((column, index) => column && (at[column] ??= index));
  const withSpares = () => {
    const used = Object.values(at);
    return {
      at,
      headings,
      spare: headings.flatMap((heading, index) => (heading && !used.includes(index) ? index : [])),
    };
  };
  const { home, away } = at;
  if (home === undefined || away === undefined) {
    return at.date !== undefined && at.pairing !== undefined ? withSpares() : undefined;
  }
  delete at.pairing;

  // In "Home, Shots, Away, Shots" the two like headings come in the same order as the teams.
  for (const [both, ofHome, ofAway] of [
    ['shots', 'homeShots', 'awayShots'],
    ['points', 'homePoints', 'awayPoints'],
  ] as const) {
    const [first, second] = [found.indexOf(both), found.lastIndexOf(both)];
    const isPair = first !== second && headings[first] === headings[second];
    if (isPair) [at[ofHome], at[ofAway]] = home < away ? [first, second] : [second, first];
    if (at[ofHome] !== undefined && at[ofAway] !== undefined) at[both] = undefined;
  }
  return withSpares();
}
