import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sayFullDate } from '@bowls/domain/common';
import { type CardSummary, cardPath } from '@bowls/domain/scorecards';
import { Card } from '../common/Card';
import { Column, Row } from '../common/layout';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';
import { Totals } from '../common/Totals';
import { space } from '../theme';
import { cardTitle } from './words';

/** A sent card in a list. `action` is a button of its own at the side. */
export function CardTile({ card, action }: { card: CardSummary; action?: ReactNode }) {
  return (
    <Card flush>
      <Row gap="none">
        <Tappable onPress={() => router.push(cardPath(card.key))} style={styles.main}>
          <Column gap="none">
            <Text variant="label">{cardTitle(card)}</Text>
            <Text variant="small" color="quiet">
              {sayFullDate(card.date)} · Key {card.key}
            </Text>
          </Column>
          <Totals sideA={card.sideA} sideB={card.sideB} totalA={card.totalA} totalB={card.totalB} />
        </Tappable>
        {action}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ main: { flex: 1, padding: space.lg, gap: space.xs } });
