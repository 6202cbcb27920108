import { type Fixture, type Team, teamFinder } from '@bowls/domain/league';
import { inBatches } from '../batches';
import type { Db } from '../tables';
import type { FixtureRow } from './tables';

// Rows hold team ids, so a rename touches no fixture. Everything above this file deals in names.
function named(rows: FixtureRow[], roster: Team[]): Fixture[] {
  const names = new Map(roster.map(({ id, name }) => [id, name]));
  return rows.map(({ homeId, awayId, ...row }) =>
    Object.assign(row, { home: names.get(homeId) ?? '', away: names.get(awayId) ?? '' }),
  );
}

const allFixtures = (db: Db) => db.selectFrom('leagueFixtures').selectAll();

export const fixturesOf = async (db: Db, leagueId: string, roster: Team[]) =>
  named(await allFixtures(db).where('leagueId', '=', leagueId).execute(), roster);

/** From any league, so that the caller can tell an id that is taken from one that is new. */
export async function fixturesWithIds(db: Db, ids: string[], roster: Team[]) {
  const rows: FixtureRow[] = [];
  await inBatches(ids, async (batch) =>
    rows.push(...(await allFixtures(db).where('id', 'in', batch).execute())),
  );
  return named(rows, roster);
}

export const leagueIdOfFixture = async (db: Db, id: string) =>
  (await db.selectFrom('leagueFixtures').select('leagueId').where('id', '=', id).executeTakeFirst())
    ?.leagueId;

export async function countFixtures(db: Db, leagueId: string) {
  const { count } = await db
    .selectFrom('leagueFixtures')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('leagueId', '=', leagueId)
    .executeTakeFirstOrThrow();
  return count;
}

export function insertFixtures(db: Db, fixtures: Fixture[], roster: Team[]) {
  const teams = teamFinder(roster);
  const rows = fixtures.map(({ home, away, ...row }) =>
    Object.assign(row, { homeId: teams.require(home, 'home').id, awayId: teams.require(away, 'away').id }),
  );
  return inBatches(rows, (batch) => db.insertInto('leagueFixtures').values(batch).execute());
}

export const deleteFixtures = (db: Db, fixtures: Fixture[]) =>
  inBatches(
    fixtures.map(({ id }) => id),
    (ids) => db.deleteFrom('leagueFixtures').where('id', 'in', ids).execute(),
  );
