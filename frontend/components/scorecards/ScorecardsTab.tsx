import { router } from 'expo-router';
import { useState } from 'react';
import { counted } from '@bowls/domain/common';
import { type CardSummary, cardTotals } from '@bowls/domain/scorecards';
import { usePages } from '@/hooks/usePages';
import { clubListKey } from '@/services/items';
import { type OwnCard, useOwnCards } from '@/store/ownCards';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Row } from '../common/layout';
import { Paged } from '../common/Paged';
import { Pill } from '../common/Pill';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { Totals } from '../common/Totals';
import { HomeTab } from '../shell/HomeTab';
import { useIsWide } from '../theme';
import { CardTile } from './CardTile';
import { cardTitle, ownCardPath } from './words';

const STATUS_PILLS = {
  inProgress: { label: 'In play', tone: 'good', icon: 'edit' },
  finished: { label: 'Ready to sign', tone: 'warning', icon: 'draw' },
  queued: { label: 'Waiting to send', tone: 'warning', icon: 'schedule' },
  refused: { label: 'Not sent', tone: 'error', icon: 'error' },
} as const;

const tiles = (cards: CardSummary[]) => cards.map((card) => <CardTile key={card.key} card={card} />);

export function ScorecardsTab() {
  return (
    <HomeTab<CardSummary>
      tab="scorecards"
      whenEmpty="Cards that members send to the club will appear here."
      above={() => <OnThisDevice />}
    >
      {(cards, club, next) => (
        <Section title="Sent to the club">
          {tiles(cards)}
          {next && <Older clubId={club.id} from={next} />}
        </Section>
      )}
    </HomeTab>
  );
}

function OnThisDevice() {
  const cards = useOwnCards() ?? [];
  const grow = !useIsWide();
  return (
    <>
      <Row wrap>
        <Button grow={grow} icon="add" label="New card" onPress={() => router.push('/scorecards/new')} />
        <Button
          grow={grow}
          kind="plain"
          icon="inventory-2"
          label="Archive"
          onPress={() => router.push('/archive')}
        />
      </Row>
      {cards.length > 0 && (
        <Section title="Your unsent cards">
          {cards.map((card) => (
            <OwnTile key={card.id} card={card} />
          ))}
        </Section>
      )}
    </>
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

interface OlderProps {
  clubId: string;
  from: string;
}

function Older(props: OlderProps) {
  const [wanted, setWanted] = useState(false);
  return wanted ? (
    <OlderPages {...props} />
  ) : (
    <Button kind="plain" label="Show older" onPress={() => setWanted(true)} />
  );
}

function OlderPages({ clubId, from }: OlderProps) {
  const key = [...clubListKey(clubId, 'scorecards'), from];
  return <Paged query={usePages<CardSummary>(key, `/clubs/${clubId}/scorecards`, from)}>{tiles}</Paged>;
}
