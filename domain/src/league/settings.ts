import { brokenRule, counted, required } from '../common';
import type { Adjustment, LeagueEdit, LeagueSettings, Team } from './schemas';
import { reviseRoster, teamFinder } from './teams';
import { sayAdjustment, sayScheme } from './words';

export const USUAL_SCHEME = { pointsWin: 2, pointsDraw: 1, scoring: 'shots' } as const;

/** A league's own fields after an edit. `before` is null for a new league. */
export function reviseSettings(
  before: LeagueSettings | null,
  edit: LeagueEdit,
  newId: () => string,
): LeagueSettings {
  const name = required(edit.name ?? before?.name, 'name', "Enter the league's name");
  const roster = reviseRoster(before?.roster ?? [], edit.teams ?? before?.roster ?? [], newId);
  const { pointsWin, pointsDraw, scoring } = { ...USUAL_SCHEME, ...before, ...edit };
  if (pointsDraw > pointsWin)
    throw brokenRule('invalid', "A draw can't be worth more than a win", 'pointsDraw');

  const teams = teamFinder(roster);
  const adjustments = (edit.adjustments ?? carriedOver(before, roster)).map((row, index) => ({
    ...row,
    team: teams.require(row.team, `adjustments.${index}.team`).name,
  }));
  return { name, roster, pointsWin, pointsDraw, scoring, adjustments };
}

/** Deductions follow a renamed team and leave with a removed one. */
function carriedOver(before: LeagueSettings | null, roster: Team[]): Adjustment[] {
  const { find } = teamFinder(before?.roster ?? []);
  return (before?.adjustments ?? []).flatMap((row) => {
    const team = roster.find(({ id }) => id === find(row.team)?.id);
    return team ? [{ ...row, team: team.name }] : [];
  });
}

export const teamsMissingFrom = (roster: Team[], others: Team[]) =>
  others.filter((team) => !roster.some(({ id }) => id === team.id));

function adjustmentsMissingFrom(rows: Adjustment[], others: Adjustment[]) {
  const unmatched = rows.map(sayAdjustment);
  return others.map(sayAdjustment).filter((line) => {
    const index = unmatched.indexOf(line);
    if (index >= 0) unmatched.splice(index, 1);
    return index < 0;
  });
}

/** A line of history for each difference, and none if there is none. */
export function settingsHistory(before: LeagueSettings | null, after: LeagueSettings) {
  if (!before) return [{ summary: `New league of ${counted(after.roster.length, 'team')}` }];

  const lines: { summary: string; was?: string }[] = [];
  if (before.name !== after.name)
    lines.push({ summary: `The league is now ${after.name}`, was: before.name });
  for (const { id, name } of after.roster) {
    const old = before.roster.find((team) => team.id === id);
    if (old?.name !== name) lines.push({ summary: old ? `${old.name} is now ${name}` : `${name} joined` });
  }
  for (const { name } of teamsMissingFrom(after.roster, before.roster)) {
    lines.push({ summary: `${name} left the league` });
  }
  if ((['scoring', 'pointsWin', 'pointsDraw'] as const).some((key) => before[key] !== after[key])) {
    lines.push({ summary: sayScheme(after), was: sayScheme(before) });
  }

  const kept = carriedOver(before, after.roster);
  for (const summary of adjustmentsMissingFrom(kept, after.adjustments)) lines.push({ summary });
  for (const line of adjustmentsMissingFrom(after.adjustments, kept))
    lines.push({ summary: `Cancelled: ${line}` });

  const isReordered = after.roster.some(({ id }, index) => before.roster[index]?.id !== id);
  return lines.length === 0 && isReordered ? [{ summary: 'The list of teams was reordered' }] : lines;
}

/** "Triples 2027" becomes "Triples 2028", and "Indoor 2026/27" becomes "Indoor 2027/28". */
export const nextSeasonName = (name: string) =>
  name.replace(/\b(?:19|20)\d\d(?:[/–-]\d\d)?\b/g, (years) =>
    years.replace(/\d+/g, (year) => `${Number(year) + 1}`.padStart(2, '0').slice(-year.length)),
  );
