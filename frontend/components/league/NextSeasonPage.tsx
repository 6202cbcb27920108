import { nextSeasonName } from '@bowls/domain/league';
import { Banner } from '../common/Banner';
import { LeagueGate, type LeagueProps } from './LeagueGate';
import { NewLeagueForm } from './NewLeagueForm';

export const NextSeasonPage = () => <LeagueGate page={NextSeason} adminOnly />;

function NextSeason({ league }: LeagueProps) {
  return (
    <NewLeagueForm
      title="Start next season"
      subtitle={`From ${league.name}`}
      parent={`/leagues/${league.id}`}
      clubId={league.clubId}
      start={{ ...league, name: nextSeasonName(league.name) }}
    >
      <Banner
        tone="plain"
        message="This makes a new league with the same teams and points. The old one stays as it is."
      />
    </NewLeagueForm>
  );
}
