import { IN_HAND, OwnCardGate } from './OwnCardGate';
import { Scoring } from './Scoring';
import { useScreensAhead } from './useScreensAhead';
import { Waiting } from './Waiting';

export function OwnCardPage() {
  useScreensAhead();
  return (
    <OwnCardGate>
      {(card) => (IN_HAND.includes(card.status) ? <Scoring card={card} /> : <Waiting card={card} />)}
    </OwnCardGate>
  );
}
