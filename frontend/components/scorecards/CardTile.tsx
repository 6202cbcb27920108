import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { sayFullDate } from '@bowls/domain/common';
import { type CardSummary, cardPath } from '@bowls/domain/scorecards';
import { IconButton } from '../common/Button';
import { Card } from '../common/Card';
import { Column } from '../common/layout';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';
import { Totals } from '../common/Totals';
import { TARGET, space } from '../theme';
import { cardTitle } from './words';

interface Props {
  card: CardSummary;
  onDelete?: (card: CardSummary) => void;
}

/** A sent card in a list. */
export function CardTile({ card, onDelete }: Props) {
  const { key, date, sideA, sideB, totalA, totalB } = card;
  return (
    <Card flush>
      <Tappable onPress={() => router.push(cardPath(key))} style={styles.main}>
        <Column gap="none" style={onDelete && styles.besideBin}>
          <Text variant="label">{cardTitle(card)}</Text>
          <Text variant="small" color="quiet">
            {sayFullDate(date)} · Key {key}
          </Text>
        </Column>
        <Totals {...{ sideA, sideB, totalA, totalB }} />
      </Tappable>
      {onDelete && (
        <IconButton
          icon="delete-outline"
          label={`Delete card ${key}`}
          onPress={() => onDelete(card)}
          style={styles.bin}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  main: { padding: space.lg, gap: space.xs },
  besideBin: { paddingRight: TARGET - space.md },
  bin: { position: 'absolute', top: space.sm, right: space.xs },
});
