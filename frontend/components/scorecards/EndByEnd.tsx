import { type CardDetails, type CardEnd, shotsBySide } from '@bowls/domain/scorecards';
import { Card } from '../common/Card';
import { EndsTable } from '../common/EndsTable';
import { Section } from '../common/Section';

export function EndByEnd({ card }: { card: CardDetails & { ends: CardEnd[] } }) {
  if (card.ends.length === 0) return null;
  return (
    <Section title="End by end">
      <Card>
        <EndsTable sideA={card.sideA} sideB={card.sideB} ends={shotsBySide(card.ends)} />
      </Card>
    </Section>
  );
}
