import * as z from 'zod';
import { LIMITS, Refusal, brokenRule, field, readNameList } from '../common';
import { hasResult } from './results';
import * as schema from './schemas';

/** A figure as people type it: "12", "4.5", "4,5" or "4½". Blank is null, never 0; anything else is NaN. */
export function readFigure(typed: string) {
  const text = typed.trim().replace(/\s?½$/, '.5').replace(',', '.');
  if (text === '') return null;
  return /^(\d+|\d*\.\d+)$/.test(text) ? Number(text) : NaN;
}

/** Forms hold what was typed, and hand it to the API's own rule as a number. */
const typed = <Rule extends z.ZodType<unknown, number | null>>(rule: Rule) =>
  z
    .string()
    .transform(readFigure)
    .pipe(rule as z.ZodType<z.output<Rule>, number | null>);

const asTyped = (figure: number | null) => `${figure ?? ''}`;

const optionalTime = z
  .string()
  .transform((time) => time || null)
  .pipe(field.time.nullable());

export const leagueForm = z.object({
  name: schema.leagueName,
  teams: z.array(z.object({ teamId: field.id, name: schema.teamName })),
  moreTeams: z.string(),
  scoring: schema.scoring,
  pointsWin: typed(schema.pointsForResult),
  pointsDraw: typed(schema.pointsForResult),
});

/** The names in the box for more teams. */
export const typedTeams = z
  .string()
  .transform((text) => readNameList(text).map(({ label }) => label))
  .pipe(z.array(schema.teamName).max(LIMITS.teams, `A league has at most ${LIMITS.teams} teams`));

const resultForm = z.object({
  /** "score" is played or still to play, as the boxes say. A side's name means that it conceded. */
  outcome: z.enum(['score', 'postponed', 'void', 'home', 'away']),
  homeShots: typed(schema.shots.nullable()),
  awayShots: typed(schema.shots.nullable()),
  homePoints: typed(schema.points.nullable()),
  awayPoints: typed(schema.points.nullable()),
});
export type TypedResult = z.input<typeof resultForm>;

export const resultsForm = z.object({ results: z.array(resultForm) });

/** Runs a fixture's rules so that a refused figure is named as a box of the result at `path` in a form. */
export function checkResultAt(path: string, rules: () => unknown) {
  try {
    rules();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const [name = ''] = Object.keys(error.details?.fields ?? {});
    throw name in resultForm.shape ? brokenRule(error.code, error.message, `${path}.${name}`) : error;
  }
}

export const fixtureForm = z.object({
  date: field.date,
  time: optionalTime,
  venue: field.shortText,
  home: field.name('Choose the home team'),
  away: field.name('Choose the away team'),
  result: resultForm,
});

export function typedResult(fixture: schema.FixtureDetails | undefined): TypedResult {
  const { status, concededBy } = fixture ?? {};
  const figures = fixture && (hasResult(fixture) || status === 'void') ? fixture : undefined;
  return {
    outcome: concededBy ?? (status === 'postponed' || status === 'void' ? status : 'score'),
    homeShots: asTyped(figures?.homeShots ?? null),
    awayShots: asTyped(figures?.awayShots ?? null),
    homePoints: asTyped(figures?.homePoints ?? null),
    awayPoints: asTyped(figures?.awayPoints ?? null),
  };
}

/** A form's result as the API takes it. */
export function resultEdit(
  { outcome, ...typedFigures }: z.output<typeof resultForm>,
  { scoring }: Pick<schema.League, 'scoring'>,
): schema.FixtureEdit {
  const figures =
    scoring === 'entered' ? typedFigures : { ...typedFigures, homePoints: null, awayPoints: null };
  if (outcome === 'score') return figures;
  if (outcome === 'postponed' || outcome === 'void') return { status: outcome };
  return { ...figures, status: 'conceded', concededBy: outcome };
}

export const roundRobinForm = schema.roundRobinPlan.extend({
  time: optionalTime,
  // A box may be empty, or hold a year that is still being typed.
  skipDates: z
    .array(z.string())
    .transform((dates) => dates.filter((date) => field.date.safeParse(date).success)),
  daysBetween: typed(schema.roundRobinPlan.shape.daysBetween),
});

export const adjustmentForm = z
  .object({
    team: field.name('Choose the team'),
    kind: z.enum(['deduction', 'bonus']),
    points: typed(schema.points.positive('Enter at least half a point')),
    reason: schema.adjustment.shape.reason,
  })
  .transform(({ kind, points, ...row }) => ({ ...row, points: kind === 'bonus' ? points : -points }));

export const importForm = z.object({ text: z.string(), season: typed(schema.season) });
