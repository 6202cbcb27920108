import { StyleSheet } from 'react-native';
import { space } from '../theme';
import { Column, Row } from './layout';
import { Text } from './Text';

interface Props {
  sideA: string;
  sideB: string;
  totalA: number;
  totalB: number;
  /** Reads each new score aloud to a screen reader. */
  live?: boolean;
}

/** A game's score, a side to a line, with the leader's total in green. */
export function Totals({ sideA, sideB, totalA, totalB, live }: Props) {
  return (
    <Column gap="none" aria-live={live ? 'polite' : undefined}>
      <Line side={sideA} total={totalA} ahead={totalA > totalB} />
      <Line side={sideB} total={totalB} ahead={totalB > totalA} />
    </Column>
  );
}

function Line({ side, total, ahead }: { side: string; total: number; ahead: boolean }) {
  return (
    <Row>
      <Text variant="strong" grow style={styles.side}>
        {side}
      </Text>
      <Text variant="score" color={ahead ? 'green' : 'text'} style={styles.total}>
        {total}
      </Text>
    </Row>
  );
}

// Names wrap the same whatever the score, so that buttons below do not move between ends.
const styles = StyleSheet.create({
  side: { paddingVertical: space.xs },
  total: { minWidth: 40, textAlign: 'right' },
});
