import { ClubGate } from '../../shell/ClubGate';
import { CompetitionEditor } from './CompetitionEditor';

export function NewCompetitionPage() {
  return (
    <ClubGate title="New competition" parent="/" adminOnly>
      {(club) => <CompetitionEditor key={club.id} clubId={club.id} />}
    </ClubGate>
  );
}
