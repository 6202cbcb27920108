import { create } from 'zustand';
import type { CardDetails, CardEnd, Signatures } from '@bowls/domain/scorecards';
import { onWriteByOtherTab } from '@/lib/deviceStorage';
import { takingTurns } from '@/lib/inTurn';
import { cardShelf } from '@/services/scorecards/shelf';
import { useUserId } from './session';

/** A card that this device is keeping, until its club has it. */
export interface OwnCard extends CardDetails {
  id: string;
  ends: CardEnd[];
  playedAt: string;
  /** A queued card may have reached the club already, so it can't be changed. A refused one has not. */
  status: 'inProgress' | 'finished' | 'queued' | 'refused';
  refusal?: string;
}

const shelf = cardShelf<OwnCard>('card');
const inTurn = takingTurns();

// By account. It shows only what the device has stored, so an end on screen is an end that is safe.
const useStore = create<Record<string, OwnCard[] | undefined>>(() => ({}));

const show = (userId: string, cards: OwnCard[]) =>
  useStore.setState({ [userId]: cards.sort((a, b) => b.playedAt.localeCompare(a.playedAt)) });

const allBut = (userId: string, id: string) =>
  (useStore.getState()[userId] ?? []).filter((card) => card.id !== id);

/** The latest first, or undefined until they have been read. */
export function useOwnCards() {
  const userId = useUserId();
  return useStore((state) => state[userId]);
}

export const loadOwnCards = (userId: string) =>
  inTurn(async () => {
    const cards = await shelf.readAll(userId);
    show(userId, cards);
    return cards;
  });

// Or a second window would undo, or have signed, a score other than the one that it shows.
onWriteByOtherTab((key) => {
  for (const userId of Object.keys(useStore.getState()))
    if (shelf.holds(userId, key)) void loadOwnCards(userId);
});

export const readOwnCard = (userId: string, id: string) =>
  inTurn(async () => {
    const card = await shelf.read(userId, id);
    return card && { card, signatures: await shelf.readSignatures(userId, id) };
  });

async function store(userId: string, card: OwnCard, signatures?: Signatures) {
  await shelf.write(userId, card.id, card, signatures);
  show(userId, [card, ...allBut(userId, card.id)]);
}

export const startCard = (userId: string, id: string, details: CardDetails) =>
  inTurn(() =>
    store(userId, { ...details, id, ends: [], playedAt: new Date().toISOString(), status: 'inProgress' }),
  );

/**
 * Changes the card as it is stored, so that neither quick taps nor a second browser tab can lose an end.
 * One that has moved on from the statuses in `from` is left alone.
 */
export const changeCard = (
  userId: string,
  id: string,
  from: OwnCard['status'][],
  change: (card: OwnCard) => Partial<OwnCard>,
  signatures?: Signatures,
) =>
  inTurn(async () => {
    const card = await shelf.read(userId, id);
    if (card && from.includes(card.status)) await store(userId, { ...card, ...change(card) }, signatures);
    else show(userId, await shelf.readAll(userId));
  });

export const discardCard = (userId: string, id: string) =>
  inTurn(async () => {
    await shelf.remove(userId, id);
    show(userId, allBut(userId, id));
  });
