import { type Verdict, verdictFor } from './results';
import type { FixtureDetails, League, TableRow } from './schemas';

type Season = Pick<League, 'teams' | 'pointsWin' | 'pointsDraw' | 'scoring' | 'adjustments'> & {
  fixtures: FixtureDetails[];
};

const alphabet = new Intl.Collator('en', { numeric: true });

const byMerit = (a: TableRow, b: TableRow) =>
  b.points - a.points || b.shotDifference - a.shotDifference || b.shotsFor - a.shotsFor;

const blankRow = (team: string): TableRow => ({
  position: 0,
  team,
  played: 0,
  won: 0,
  drawn: 0,
  lost: 0,
  shotsFor: 0,
  shotsAgainst: 0,
  shotDifference: 0,
  points: 0,
});

/** The table, in order, from one pass over the fixtures. */
export function leagueTable(season: Season): TableRow[] {
  const rows = new Map(season.teams.map((team) => [team, blankRow(team)]));
  const usualPoints = { won: season.pointsWin, drawn: season.pointsDraw, lost: 0 };

  function credit(
    team: string,
    verdict: Verdict | null,
    scored: number,
    against: number,
    entered: number | null,
  ) {
    const row = verdict && rows.get(team);
    if (!row) return;
    row.played++;
    row[verdict]++;
    row.shotsFor += scored;
    row.shotsAgainst += against;
    row.shotDifference += scored - against;
    row.points += season.scoring === 'entered' && entered !== null ? entered : usualPoints[verdict];
  }

  for (const fixture of season.fixtures) {
    const homeShots = fixture.homeShots ?? 0;
    const awayShots = fixture.awayShots ?? 0;
    credit(fixture.home, verdictFor(fixture, 'home'), homeShots, awayShots, fixture.homePoints);
    credit(fixture.away, verdictFor(fixture, 'away'), awayShots, homeShots, fixture.awayPoints);
  }
  for (const { team, points } of season.adjustments) {
    const row = rows.get(team);
    if (row) row.points += points;
  }

  const table = [...rows.values()].sort((a, b) => byMerit(a, b) || alphabet.compare(a.team, b.team));
  table.forEach((row, index) => {
    const above = table[index - 1];
    row.position = above && byMerit(above, row) === 0 ? above.position : index + 1;
  });
  return table;
}
