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

/** A game's score, a side to a line, with the leader in bold. */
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
      <Text variant={ahead ? 'strong' : 'body'} grow>
        {side}
      </Text>
      <Text variant="score" color={ahead ? 'green' : 'text'}>
        {total}
      </Text>
    </Row>
  );
}
