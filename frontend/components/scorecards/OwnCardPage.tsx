import { IN_HAND, OwnCardGate } from './OwnCardGate';
import { Scoring } from './Scoring';
import { Waiting } from './Waiting';

export function OwnCardPage() {
  return (
    <OwnCardGate>
      {(card) => (IN_HAND.includes(card.status) ? <Scoring card={card} /> : <Waiting card={card} />)}
    </OwnCardGate>
  );
}
