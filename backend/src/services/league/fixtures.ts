import { randomUUID } from 'node:crypto';
import { brokenRule, missing, refuseIfStale, required } from '@bowls/domain/common';
import {
  type Fixture,
  type FixtureEdit,
  type FixtureRules,
  type RoundRobinPlan,
  changeTo,
  isSameFixture,
  planFixtures,
  reviseDetails,
  teamFinder,
} from '@bowls/domain/league';
import type { Caller, Context } from '../../context';
import { fixturesOf, fixturesWithIds, leagueIdOfFixture } from '../../database/league/fixtures';
import { writeFixtures } from './writeFixtures';

type KeyedEdit = FixtureEdit & { id: string };

function changeFor(edit: KeyedEdit, before: Fixture | undefined, leagueId: string, rules: FixtureRules) {
  if (!before && edit.version) throw missing('fixture');
  if ([before?.leagueId, edit.leagueId].some((id) => id && id !== leagueId)) {
    throw brokenRule('cannot_move', "A fixture can't be moved to another league.");
  }
  const details = reviseDetails(before, edit, rules);
  if (before && isSameFixture(before, details)) return { before, after: before };
  if (before) refuseIfStale(edit.version, before.version);
  return changeTo(details, before, { id: edit.id, leagueId });
}

/** Adds or alters several fixtures at once, such as a night's results. */
export async function saveFixtures(context: Context, caller: Caller, leagueId: string, edits: KeyedEdit[]) {
  let fixtures: Fixture[] = [];
  const saved = await writeFixtures(context, caller, leagueId, async ({ db }, { roster, scoring }) => {
    const ids = [...new Set(edits.map(({ id }) => id))];
    if (ids.length < edits.length) throw brokenRule('invalid', 'A fixture is listed twice');
    const stored = new Map((await fixturesWithIds(db, ids, roster)).map((fixture) => [fixture.id, fixture]));
    const rules = { teams: teamFinder(roster), scoring };
    const changes = edits.map((edit) => changeFor(edit, stored.get(edit.id), leagueId, rules));
    fixtures = changes.map(({ after }) => after);
    return { changes: changes.filter(({ before, after }) => before !== after) };
  });
  return { ...saved, fixtures };
}

export async function saveFixture(context: Context, caller: Caller, id: string, edit: FixtureEdit) {
  const known = (await leagueIdOfFixture(context.db, id)) ?? edit.leagueId;
  if (!known && !edit.home) throw missing('fixture');
  const leagueId = required(known, 'leagueId', 'Say which league the fixture is in');
  const { fixtures, change } = await saveFixtures(context, caller, leagueId, [{ ...edit, id }]);
  return { ...(fixtures[0] as Fixture), change };
}

export async function deleteFixture(context: Context, caller: Caller, id: string) {
  const leagueId = await leagueIdOfFixture(context.db, id);
  if (!leagueId) throw missing('fixture');
  return writeFixtures(context, caller, leagueId, async ({ db }, { roster }) => ({
    removed: (await fixturesWithIds(db, [id], roster)).filter((fixture) => fixture.leagueId === leagueId),
  }));
}

export const generateFixtures = (context: Context, caller: Caller, leagueId: string, plan: RoundRobinPlan) =>
  writeFixtures(context, caller, leagueId, async ({ db, item }, { roster, scoring }) => {
    refuseIfStale(plan.version, item.version);
    const fixtures = await fixturesOf(db, leagueId, roster);
    const { rounds, removed } = planFixtures({ teams: roster.map(({ name }) => name), fixtures }, plan);
    const rules = { teams: teamFinder(roster), scoring };
    const changes = rounds.flatMap(({ date, games }) =>
      games.map((game) =>
        changeFor({ ...game, id: randomUUID(), date, time: plan.time }, undefined, leagueId, rules),
      ),
    );
    return { changes, removed };
  });
