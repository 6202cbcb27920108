import { router } from 'expo-router';
import { counted } from '@bowls/domain/common';
import { cardTotals } from '@bowls/domain/scorecards';
import { type OwnCard, useOwnCards } from '@/store/ownCards';
import { Card } from '../common/Card';
import { Row } from '../common/layout';
import { Pill } from '../common/Pill';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { Totals } from '../common/Totals';
import { cardTitle, ownCardPath } from './words';

const STATUS_PILLS = {
  inProgress: { label: 'In play', tone: 'good', icon: 'edit' },
  finished: { label: 'Ready to sign', tone: 'warning', icon: 'draw' },
  queued: { label: 'Waiting to send', tone: 'warning', icon: 'schedule' },
  refused: { label: 'Not sent', tone: 'error', icon: 'error' },
} as const;

export function UnsentCards() {
  const cards = useOwnCards();
  if (!cards?.length) return null;
  return (
    <Section title="Your unsent cards">
      {cards.map((card) => (
        <OwnTile key={card.id} card={card} />
      ))}
    </Section>
  );
}

function OwnTile({ card }: { card: OwnCard }) {
  return (
    <Card onPress={() => router.push(ownCardPath(card.id))}>
      <Row wrap gap="sm">
        <Pill {...STATUS_PILLS[card.status]} />
        <Text variant="small" color="quiet" style={{ flexShrink: 1 }}>
          {cardTitle(card)} · {counted(card.ends.length, 'end')}
        </Text>
      </Row>
      <Totals {...card} {...cardTotals(card.ends)} />
    </Card>
  );
}
