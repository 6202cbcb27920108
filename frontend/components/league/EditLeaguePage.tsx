import { useState } from 'react';
import {
  type League,
  type LeagueEdit,
  sayFixture,
  settingsHistory,
  teamsMissingFrom,
} from '@bowls/domain/league';
import { useEditedVersion } from '@/hooks/useEditedVersion';
import { api } from '@/services/api';
import { refusedAs } from '@/services/failure';
import { confirm } from '@/store/confirm';
import { Banner } from '../common/Banner';
import { type FormEdit, LeagueForm } from './LeagueForm';
import { LeagueGate, type LeagueProps } from './LeagueGate';

export const EditLeaguePage = () => <LeagueGate page={EditLeague} adminOnly />;

/** What was changed in the form, laid over the league as it now is, so that another admin's changes survive. */
function changesMade(opened: League, now: League, { teams, ...typed }: FormEdit): LeagueEdit {
  const nameIn = ({ roster }: League, id: string) => roster.find((team) => team.id === id)?.name;
  const kept = teams.flatMap(({ id, name }) => {
    const current = name === nameIn(opened, id) ? nameIn(now, id) : name;
    return current ? [{ id, name: current }] : [];
  });
  return {
    ...Object.fromEntries(
      Object.entries(typed).filter(([key, value]) => opened[key as keyof League] !== value),
    ),
    teams: [...kept, ...teamsMissingFrom([...opened.roster, ...teams], now.roster)],
  };
}

function EditLeague({ league, query }: LeagueProps) {
  const [opened] = useState(league);
  const { withVersion, isOvertaken } = useEditedVersion(league.version, query.refetch);
  const put = (edit: LeagueEdit) =>
    withVersion((version) => api.put<League>(`/leagues/${league.id}`, { ...edit, version }));

  function save(typed: FormEdit) {
    const edit = changesMade(opened, league, typed);
    return put(edit).catch(async (error) => {
      if (!refusedAs(error, 'would_clear_results')) throw error;
      const struck = error.answer?.details?.fixtureIds as string[];
      const agreed = await confirm({
        title: 'Strike out these results?',
        message: `${error.message} They will no longer count for either side.`,
        lines: league.fixtures
          .filter(({ id }) => struck.includes(id))
          .map((fixture) => sayFixture(fixture, league)),
        action: 'Strike out',
        danger: true,
      });
      return agreed ? put({ ...edit, confirmClear: true }) : undefined;
    });
  }

  const others = settingsHistory(opened, league).map(({ summary }) => summary);
  return (
    <LeagueForm
      title="Edit league"
      subtitle={league.name}
      parent={`/leagues/${league.id}`}
      start={opened}
      save={save}
    >
      {isOvertaken && <Banner tone="warning" message={`Someone else has just saved: ${others.join('; ')}`} />}
      <Banner
        tone="plain"
        message="A renamed team keeps its results. A removed team takes its fixtures with it."
      />
    </LeagueForm>
  );
}
