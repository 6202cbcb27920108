import type { ZodType } from 'zod';
import { type Scorecard, type SentCard, cardKey, cardPath, scorecard } from '@bowls/domain/scorecards';
import { api } from '../api';
import { Failure } from '../failure';
import { cardShelf } from './shelf';

const shelf = cardShelf<{ card: SentCard; fetchedAt: string }>('archive');

/** False if the device has no room. */
export function archiveCard(userId: string, { signatureA, signatureB, ...card }: Scorecard) {
  // Never erased: of two tabs sending one card, the slower may find that its signatures have moved here.
  const signatures = signatureA || signatureB ? { signatureA, signatureB } : undefined;
  return shelf.write(userId, card.key, { card, fetchedAt: new Date().toISOString() }, signatures).then(
    () => true,
    () => false,
  );
}

export const deleteArchived = shelf.remove;

/** The latest played first. */
export async function readArchive(userId: string) {
  const cards = (await shelf.readAll(userId)).map(({ card }) => card);
  return cards.sort((a, b) => Date.parse(b.playedAt) - Date.parse(a.playedAt));
}

/** A sent card never changes, so the server is asked only for one that the archive lacks. */
export async function openByKey(userId: string, typed: string): Promise<{ card: Scorecard; kept: boolean }> {
  const { data: key } = cardKey.safeParse(typed);
  if (!key) throw new Failure('refused', 'That is not the key of a card. The link may be mistyped.');
  const entry = await shelf.read(userId, key);
  if (entry) return { card: { ...entry.card, ...(await shelf.readSignatures(userId, key)) }, kept: true };

  const card = expecting(scorecard, await api.get(cardPath(key)));
  return { card, kept: await archiveCard(userId, card) };
}

/** A Wi-Fi sign-in page answers 200 too, and must never be taken for a card. */
export function expecting<Answer>(schema: ZodType<Answer>, answer: unknown) {
  const { data } = schema.safeParse(answer);
  if (!data) throw new Failure('server', 'Something other than the server answered. Check your connection.');
  return data;
}
