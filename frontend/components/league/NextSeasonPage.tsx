import { nextSeasonName } from '@bowls/domain/league';
import { Banner } from '../common/Banner';
import { LeagueGate, type LeagueProps } from './LeagueGate';
import { NewLeague } from './NewLeaguePage';

export const NextSeasonPage = () => <LeagueGate page={NextSeason} adminOnly />;

function NextSeason({ league }: LeagueProps) {
  return (
    <NewLeague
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
    </NewLeague>
  );
}
