import { CompetitionGate } from '../CompetitionGate';
import { CompetitionEditor } from './CompetitionEditor';

export function EditCompetitionPage() {
  return (
    <CompetitionGate>
      {(competition) => <CompetitionEditor clubId={competition.clubId} competition={competition} />}
    </CompetitionGate>
  );
}
