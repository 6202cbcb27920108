import { CompetitionGate } from '../CompetitionGate';
import { CompetitionEditor } from './CompetitionEditor';

export function EditCompetitionPage() {
  return (
    <CompetitionGate>
      {(opened) => <CompetitionEditor clubId={opened.competition.clubId} {...opened} />}
    </CompetitionGate>
  );
}
