import { USUAL_SCHEME } from '@bowls/domain/league';
import { ClubGate } from '../shell/ClubGate';
import { NewLeagueForm } from './NewLeagueForm';

const BLANK = { name: '', roster: [], ...USUAL_SCHEME };

export function NewLeaguePage() {
  const screen = { title: 'Create a league', parent: '/leagues' } as const;
  return (
    <ClubGate {...screen} adminOnly>
      {(club) => <NewLeagueForm {...screen} subtitle={club.name} clubId={club.id} start={BLANK} />}
    </ClubGate>
  );
}
