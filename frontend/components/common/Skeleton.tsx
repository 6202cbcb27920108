import { View } from 'react-native';
import { radius, space, themed } from '../theme';
import { Card } from './Card';
import { Column } from './layout';

/** Grey cards in the shape of what is coming. */
export function Skeleton({ cards = 3, lines = 2 }: { cards?: number; lines?: number }) {
  const styles = useStyles();
  return (
    <Column role="progressbar" aria-label="Loading">
      {Array.from({ length: cards }, (_, card) => (
        <Card key={card}>
          {Array.from({ length: lines }, (_, line) => (
            <View key={line} style={[styles.line, { width: line % 2 ? '45%' : '70%' }]} />
          ))}
        </Card>
      ))}
    </Column>
  );
}

const useStyles = themed((colors) => ({
  line: { height: space.lg, borderRadius: radius.round, backgroundColor: colors.hairline },
}));
