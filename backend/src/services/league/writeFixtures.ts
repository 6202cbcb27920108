import {
  type Fixture,
  type FixtureChange,
  type LeagueSettings,
  fixtureNews,
  refuseIfTooMany,
} from '@bowls/domain/league';
import type { Caller, Context } from '../../context';
import { countFixtures, deleteFixtures, insertFixtures } from '../../database/league/fixtures';
import { settingsOf } from '../../database/league/leagues';
import { type ItemWrite, writeItem } from '../items/writeItem';

// Past this, fetching the compressed league again costs an open screen less than the patch would.
const MOST_ROWS_PATCHED = 64;

interface Plan {
  changes?: FixtureChange[];
  removed?: Fixture[];
}

/** Every write to a league's fixtures: whatever `plan` asks for is saved whole, with one notice. */
export async function writeFixtures(
  context: Context,
  caller: Caller,
  leagueId: string,
  plan: (write: ItemWrite, settings: LeagueSettings) => Promise<Plan>,
) {
  const { answer, change } = await writeItem(
    context,
    caller,
    { kind: 'league', id: leagueId },
    async (write) => {
      const { db, item } = write;
      const settings = await settingsOf(db, item);
      const { changes = [], removed = [] } = await plan(write, settings);
      const replaced = changes.flatMap(({ before }) => before ?? []);
      const fixtures = changes.map(({ after }) => after);
      const added = changes.length - replaced.length;
      if (added > 0) refuseIfTooMany((await countFixtures(db, leagueId)) + added - removed.length);

      await deleteFixtures(db, [...replaced, ...removed]);
      await insertFixtures(db, fixtures, settings.roster);
      const patch = { rows: { fixtures }, removed: { fixtures: removed.map(({ id }) => id) } };
      return {
        answer: { added, changed: replaced.length },
        ...fixtureNews(changes, removed, settings),
        patch: changes.length + removed.length <= MOST_ROWS_PATCHED ? patch : undefined,
      };
    },
  );
  return { ...answer, change };
}
