import { randomUUID } from 'node:crypto';
import type { FixtureEdit, LeagueEdit, LeagueWithTable } from '@bowls/domain/league';
import type { Setting } from './client';

export const numberedTeams = (count: number) =>
  Array.from({ length: count }, (_, index) => `Team ${`${index + 1}`.padStart(2, '0')}`);

/** A league of Ash, Elm, Oak and Yew unless `details` say otherwise. Fixtures are on 3 May 2027 unless dated. */
export async function newLeague(
  { admin, club }: Setting,
  details: LeagueEdit = {},
  fixtures: FixtureEdit[] = [],
) {
  const id = randomUUID();
  const path = `/leagues/${id}`;
  await admin.put(path, {
    clubId: club.id,
    name: 'Monday Triples',
    teams: ['Ash', 'Elm', 'Oak', 'Yew'],
    ...details,
  });
  const rows = fixtures.map((fixture) => ({ id: randomUUID(), date: '2027-05-03', ...fixture }));
  await admin.post(`${path}/fixtures`, { fixtures: rows });
  return { id, path, fixtureIds: rows.map((row) => row.id), read: () => admin.get<LeagueWithTable>(path) };
}
